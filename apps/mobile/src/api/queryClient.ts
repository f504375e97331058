import { QueryCache, QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';

import { isNotFoundError, isTransientError } from './errors';
import { isLongList, keepFirstPages, maxRefetchPageCount } from './pages';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // Content that has gone must not reappear behind a later network error.
    onError: (error, query) => isNotFoundError(error) && query.setState({ data: undefined }),
  }),
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    // A write fails at once while offline instead of being queued.
    mutations: { networkMode: 'always' },
  },
});

/** The options of a query that stays readable offline for a week, also after a restart. */
export const persistedQueryOptions = {
  meta: { isPersisted: true },
  gcTime: 7 * 24 * 60 * 60 * 1000,
};

/** Marks queries as outdated and refetches those on screen, replacing any request in progress. */
export function invalidateMatchingQueries(filters: QueryFilters): void {
  // Without the cancellation, a first request that predates the change would be kept.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

export function invalidateQueries(...queryKeys: QueryKey[]): void {
  queryKeys.forEach((queryKey) => invalidateMatchingQueries({ queryKey }));
}

/** Drops the pages after `maxRefetchPageCount` from the lists that match `filters`. Scrolling loads them again. */
export function truncateLists(filters: QueryFilters): void {
  queryClient.setQueriesData(filters, (data: unknown) =>
    isLongList(data) ? keepFirstPages(data, maxRefetchPageCount) : undefined,
  );
}

/** For a change that can affect any cached item. Each page is either refetched or dropped. */
export function invalidateAllQueries(filters: QueryFilters = {}): void {
  truncateLists(filters);
  invalidateMatchingQueries(filters);
}

/** Discards all data and refetches what is on screen. `resetQueries` would keep restored and initial data. */
export function discardAllQueries(): void {
  void queryClient.cancelQueries();
  for (const query of queryClient.getQueryCache().getAll()) {
    query.setState({ data: undefined, error: null, status: 'pending' });
  }
  invalidateAllQueries();
}
