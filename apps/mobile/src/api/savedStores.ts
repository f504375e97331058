import { listSavedStores, saveStore, type StoreSummary, unsaveStore } from '@degul/api-client';

import type { PagedQuery } from '../lib/queryState';
import { invalidateQueries, persistedQueryOptions } from './queryClient';
import { storeKeys, updateCachedStore } from './storeCache';
import { usePagedQuery } from './usePagedQuery';

const savedStoresKey = [...storeKeys.lists, 'saved'];

export function useSavedStoresQuery(): PagedQuery<StoreSummary> {
  return usePagedQuery({
    ...persistedQueryOptions,
    queryKey: savedStoresKey,
    fetchPage: (cursor, signal) => listSavedStores({ query: { cursor }, signal }),
  });
}

export async function setStoreSaved(storeId: string, saved: boolean): Promise<void> {
  await (saved ? saveStore : unsaveStore)({ path: { id: storeId } });
  updateCachedStore(storeId, (store) => ({ ...store, saved }));
  invalidateQueries(savedStoresKey, storeKeys.detail(storeId));
}
