import type { StockReport } from '@degul/api-client';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

import { formatAge } from '../../i18n/formatAge';

export type Freshness = 'today' | 'recent' | 'soldOut' | 'outdated';

const outdatedAfterDays = 14;

export function getFreshness(
  { availability, reportedAt }: StockReport,
  currentTime: number,
): Freshness {
  const ageInDays = differenceInDays(currentTime, reportedAt);
  if (ageInDays >= outdatedAfterDays) {
    return 'outdated';
  }
  if (availability === 'sold_out') {
    return 'soldOut';
  }
  return ageInDays < 1 ? 'today' : 'recent';
}

export function formatStockReport(
  { availability, reportedAt }: StockReport,
  currentTime: number,
): string {
  if (availability === 'sold_out') {
    return t('goods.soldOutState');
  }
  return differenceInMinutes(currentTime, reportedAt) < 1
    ? t('goods.seenNow')
    : t('goods.seenAgo', { age: formatAge(reportedAt, currentTime) });
}
