import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { getSession } from '../auth/session';
import type { KeyValueStorage } from '../services/types';
import { isPagedData, keepFirstPages } from './pages';
import { feedQueryHash } from './postCache';
import { persistedQueryOptions, queryClient } from './queryClient';

type SavedQuery = PersistedClient['clientState']['queries'][number];

export const cacheStorageKey = 'query-cache';

/** Increment it when a cached response changes shape. The cache is then refetched. */
const cacheFormatVersion = 1;
const maxQueryCount = 60;
const maxPagesPerList = 3;
/** At 3 bytes a character, this stays under Android's limit of about 2 MB for one value. */
const maxCharacterCount = 600_000;
const saveDelayMs = 1000;

/** A cache that another account or format version saved is discarded. */
function getCacheOwner(): string {
  return `${cacheFormatVersion}:${getSession()?.user.id ?? 'visitor'}`;
}

function shouldSaveQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && state.data !== undefined;
}

/** Drops later pages, and the last error, whose request holds the access token. */
function trimQuery(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPagedData(data) ? keepFirstPages(data, maxPagesPerList) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the feed and then the most recently loaded queries that fit. */
function serializeCache(client: PersistedClient): string {
  const getPriority = (query: SavedQuery): number =>
    query.queryHash === feedQueryHash ? Infinity : query.state.dataUpdatedAt;
  const candidates = [...client.clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, maxQueryCount);

  const queries: SavedQuery[] = [];
  let characterCount = 0;
  for (const query of candidates.map(trimQuery)) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= maxCharacterCount) {
      queries.push(query);
      characterCount += queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Loads the saved queries as outdated data, which is shown at once and refetched. */
export async function restoreCache(storage: KeyValueStorage): Promise<void> {
  const { gcTime } = persistedQueryOptions;
  await persistQueryClientRestore({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: cacheStorageKey }),
    buster: getCacheOwner(),
    maxAge: gcTime,
    hydrateOptions: { defaultOptions: { queries: { gcTime } } },
  });
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves the queries that use `persistedQueryOptions` when they change. Returns the function that stops. */
export function startSavingCache(storage: KeyValueStorage): () => void {
  const persister = createAsyncStoragePersister({
    storage,
    key: cacheStorageKey,
    serialize: serializeCache,
    // The library's throttle cannot be canceled, so `saveTimer` takes its place.
    throttleTime: 0,
  });
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    saveTimer = undefined;
    void persistQueryClientSave({
      queryClient,
      persister,
      buster: getCacheOwner(),
      dehydrateOptions: { shouldDehydrateQuery: shouldSaveQuery },
    });
  }

  // A snapshot within the event would include the queries that a sign-out has not discarded yet.
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') {
      saveTimer ??= setTimeout(saveCache, saveDelayMs);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
  };
}
