import type { OpenState } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useCurrentTime } from '../../lib/useCurrentTime';
import { formatNextChange } from './formatHours';

/** "Open · until 22:00". A cached state is not shown once its next change has passed. */
export function OpenStateText({
  openState,
  variant = 'caption',
  numberOfLines,
}: {
  openState: OpenState;
  variant?: 'body' | 'caption';
  numberOfLines?: number;
}): ReactNode {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { isOpen, nextChange } = openState;

  if (nextChange && nextChange.at <= currentTime) {
    return (
      <AppText variant={variant} color="textSecondary">
        {t('hours.check')}
      </AppText>
    );
  }
  return (
    <AppText variant={variant} color="textSecondary" numberOfLines={numberOfLines}>
      <AppText variant={variant} weight="bold" color={isOpen ? 'primaryText' : 'dangerText'}>
        {t(isOpen ? 'hours.open' : 'hours.closed')}
      </AppText>
      {` · ${formatNextChange(isOpen, nextChange, currentTime)}`}
    </AppText>
  );
}
