import {
  deleteReview,
  listStoreReviews,
  listUserReviews,
  type Review,
  type ReviewInput,
  saveReview,
} from '@degul/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { PagedQuery } from '../lib/queryState';
import { removeCachedItems } from './cachedPages';
import { profileKeys } from './profiles';
import { invalidateQueries, persistedQueryOptions } from './queryClient';
import { storeKeys } from './storeCache';
import { usePagedQuery } from './usePagedQuery';

export const reviewKeys = {
  all: ['reviews'],
  ofStore: (storeId: string) => ['reviews', 'store', storeId] as const,
  ofUser: (userId: string) => ['reviews', 'user', userId] as const,
};

export function useStoreReviewsQuery(storeId: string): PagedQuery<Review> {
  return usePagedQuery({
    ...persistedQueryOptions,
    queryKey: reviewKeys.ofStore(storeId),
    fetchPage: (cursor, signal) =>
      listStoreReviews({ path: { id: storeId }, query: { cursor }, signal }),
  });
}

export function useUserReviewsQuery(userId: string, enabled: boolean): PagedQuery<Review> {
  return usePagedQuery({
    queryKey: reviewKeys.ofUser(userId),
    fetchPage: (cursor, signal) =>
      listUserReviews({ path: { id: userId }, query: { cursor }, signal }),
    enabled,
  });
}

export function useSaveReviewMutation(
  storeId: string,
): UseMutationResult<Review, Error, ReviewInput> {
  return useMutation({
    mutationFn: async (body) => (await saveReview({ path: { id: storeId }, body })).data,
    onSuccess: invalidateRatings,
  });
}

export async function removeReview({ id, storeId }: Review): Promise<void> {
  await deleteReview({ path: { id: storeId } });
  removeCachedItems<Review>(reviewKeys.all, (review) => review.id === id);
  invalidateRatings();
}

function invalidateRatings(): void {
  invalidateQueries(reviewKeys.all, storeKeys.all, profileKeys.all);
}
