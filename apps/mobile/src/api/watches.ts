import { createWatch, deleteWatch, listWatches, type Watch } from '@degul/api-client';

import type { PagedQuery } from '../lib/queryState';
import { removeCachedItems } from './cachedPages';
import { invalidateQueries } from './queryClient';
import { storeKeys } from './storeCache';
import { usePagedQuery } from './usePagedQuery';

const watchesKey = ['watches'];

export function useWatchesQuery(): PagedQuery<Watch> {
  return usePagedQuery({
    queryKey: watchesKey,
    fetchPage: (cursor, signal) => listWatches({ query: { cursor }, signal }),
  });
}

export async function watchGoods(label: string): Promise<void> {
  await createWatch({ body: { label } });
  invalidateQueries(watchesKey, storeKeys.details);
}

export async function unwatchGoods(watchId: string): Promise<void> {
  await deleteWatch({ path: { id: watchId } });
  removeCachedItems<Watch>(watchesKey, (watch) => watch.id === watchId);
  invalidateQueries(watchesKey, storeKeys.details);
}
