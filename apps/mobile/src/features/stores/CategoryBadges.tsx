import type { Category } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { useTheme } from '../../theme/useTheme';
import { CategoryIcon } from './CategoryIcon';

export function CategoryBadges({
  categories,
  isSmall,
}: {
  categories: Category[];
  isSmall?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();

  return (
    <Row wrap gap="xs">
      {categories.map((category) => (
        <Badge
          key={category}
          isSmall={isSmall}
          text={t(`categories.${category}`)}
          tone={theme.categories[category]}
          icon={<CategoryIcon category={category} size={13} />}
        />
      ))}
    </Row>
  );
}
