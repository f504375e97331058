import {
  createStore,
  deleteStore,
  getStore,
  listUserStores,
  type Store,
  type StoreInput,
  type StoreSummary,
  updateStore,
} from '@degul/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PagedQuery } from '../lib/queryState';
import { removeCachedItems } from './cachedPages';
import { postKeys } from './postCache';
import { invalidateAllQueries, persistedQueryOptions, queryClient } from './queryClient';
import { refetchForMessage, useChannel } from './realtime/useChannel';
import { reviewKeys } from './reviews';
import { storeKeys } from './storeCache';
import { usePagedQuery } from './usePagedQuery';

export async function fetchStore(storeId: string, signal?: AbortSignal): Promise<Store> {
  return (await getStore({ path: { id: storeId }, signal })).data;
}

export function useStoreQuery(storeId: string): UseQueryResult<Store> {
  return useQuery({
    ...persistedQueryOptions,
    queryKey: storeKeys.detail(storeId),
    queryFn: ({ signal }) => fetchStore(storeId, signal),
  });
}

export function useStoreChannel(storeId: string): void {
  useChannel(`store:${storeId}`, (message) =>
    refetchForMessage(message, [
      storeKeys.detail(storeId),
      reviewKeys.ofStore(storeId),
      postKeys.listsOfStore(storeId),
    ]),
  );
}

export function useUserStoresQuery(userId: string, enabled = true): PagedQuery<StoreSummary> {
  return usePagedQuery({
    queryKey: [...storeKeys.lists, 'user', userId],
    fetchPage: (cursor, signal) =>
      listUserStores({ path: { id: userId }, query: { cursor }, signal }),
    enabled,
  });
}

/** After a lost response, a retry returns the first attempt. `isRetry` then applies the current form to it. */
export async function registerStore(
  body: StoreInput,
  idempotencyKey: string,
  isRetry: boolean,
): Promise<Store> {
  const { data: store } = await createStore({
    body,
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return isRetry ? editStore(store.id, body) : cacheWrittenStore(store);
}

export async function editStore(storeId: string, body: StoreInput): Promise<Store> {
  return cacheWrittenStore((await updateStore({ path: { id: storeId }, body })).data);
}

export async function removeStore(storeId: string): Promise<void> {
  await deleteStore({ path: { id: storeId } });
  removeCachedItems<StoreSummary>(storeKeys.lists, (store) => store.id === storeId);
  invalidateAllQueries();
}

function cacheWrittenStore(store: Store): Store {
  queryClient.setQueryData(storeKeys.detail(store.id), store);
  invalidateAllQueries();
  return store;
}
