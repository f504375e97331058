import {
  type Category,
  getStore,
  listStoresInArea,
  search,
  type Store,
  type StoreArea,
  type StoreSummary,
} from '@degul/api-client';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Bounds, clampBounds, getGeohashCover } from '../lib/geo';
import type { PagedQuery } from '../lib/queryState';
import { usePagedQuery } from './usePagedQuery';

export interface AreaFilter {
  categories: Category[];
}

export const storeKeys = {
  all: ['stores'],
  details: ['stores', 'detail'],
  detail: (storeId: string) => ['stores', 'detail', storeId] as const,
  areas: ['stores', 'area'],
  lists: ['stores', 'list'],
};

export function useStoreQuery(storeId: string): UseQueryResult<Store> {
  return useQuery({
    queryKey: storeKeys.detail(storeId),
    queryFn: async ({ signal }) => (await getStore({ path: { id: storeId }, signal })).data,
  });
}

/** Each area and filter has its own key, so a slow response cannot replace a newer one. */
export function useStoreAreaQuery(
  bounds: Bounds | undefined,
  filter: AreaFilter,
): UseQueryResult<StoreArea> {
  return useQuery({
    queryKey: [...storeKeys.areas, bounds, filter],
    queryFn: bounds
      ? ({ signal }) => fetchStoreArea(clampBounds(bounds), filter, signal)
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

async function fetchStoreArea(
  bounds: Bounds,
  filter: AreaFilter,
  signal: AbortSignal,
): Promise<StoreArea> {
  const query = {
    ...filter,
    bbox: [bounds.west, bounds.south, bounds.east, bounds.north].join(','),
    geohashPrefix: getGeohashCover(bounds),
    categories: filter.categories.length > 0 ? filter.categories : undefined,
  };
  return (await listStoresInArea({ query, signal })).data;
}

export function useStoreSearchQuery(term: string): PagedQuery<StoreSummary> {
  return usePagedQuery({
    queryKey: [...storeKeys.lists, 'search', term],
    fetchPage: (cursor, signal) => search({ query: { scope: 'stores', q: term, cursor }, signal }),
  });
}
