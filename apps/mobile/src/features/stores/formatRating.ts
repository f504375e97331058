import type { StoreSummary } from '@degul/api-client';

export function formatRating({
  ratingSum,
  reviewCount,
}: Pick<StoreSummary, 'ratingSum' | 'reviewCount'>): string {
  // Rounding tenths first keeps 4.35 from becoming 4.3 through its binary representation.
  return reviewCount === 0 ? '—' : (Math.round((ratingSum * 10) / reviewCount) / 10).toFixed(1);
}
