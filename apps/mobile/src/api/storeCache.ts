import type { Store, StoreArea, StoreSummary } from '@degul/api-client';

import { findCachedItem, updateCachedQueries } from './cachedPages';
import { queryClient } from './queryClient';

export const storeKeys = {
  all: ['stores'],
  details: ['stores', 'detail'],
  detail: (storeId: string) => ['stores', 'detail', storeId] as const,
  /** Unpaginated results around a coordinate. */
  areas: ['stores', 'area'],
  lists: ['stores', 'list'],
};

export function findCachedStoreSummary(storeId: string): StoreSummary | undefined {
  const areaStores = queryClient
    .getQueriesData<StoreArea>({ queryKey: storeKeys.areas })
    .flatMap(([, area]) => area?.items ?? []);
  return (
    areaStores.find((store) => store.id === storeId) ??
    findCachedItem<StoreSummary>(storeKeys.lists, storeId)
  );
}

export function updateCachedStore(storeId: string, update: (store: Store) => Store): void {
  updateCachedQueries(storeKeys.detail(storeId), update);
}
