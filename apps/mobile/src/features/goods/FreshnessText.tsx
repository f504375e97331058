import type { StockReport } from '@degul/api-client';
import type { ColorName } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useCurrentTime } from '../../lib/useCurrentTime';
import { formatStockReport, type Freshness, getFreshness } from './freshness';

const textColors: Record<Freshness, ColorName> = {
  today: 'primaryText',
  recent: 'textSecondary',
  soldOut: 'dangerText',
  outdated: 'textSecondary',
};

export function FreshnessText({ report }: { report: StockReport }): ReactNode {
  const currentTime = useCurrentTime();
  useTranslation(); // Renders again when the language changes.

  return (
    <AppText variant="small" color={textColors[getFreshness(report, currentTime)]}>
      {formatStockReport(report, currentTime)}
    </AppText>
  );
}
