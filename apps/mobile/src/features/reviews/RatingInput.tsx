import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { starValues } from './Stars';

export function RatingInput({
  rating,
  onChange,
}: {
  rating: number;
  onChange: (rating: number) => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" justify="center">
      {starValues.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === rating}
          label={t('reviews.stars', { count: value })}
          onPress={() => onChange(value)}
        >
          <Icon
            name={value <= rating ? 'star' : 'star-outline'}
            size={40}
            color={value <= rating ? 'accent' : 'textSecondary'}
          />
        </Touchable>
      ))}
    </Row>
  );
}
