import { infiniteQueryOptions, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedQuery } from '../lib/queryState';
import { flattenPages, type Identified, isLongList, type Page } from './pages';
import { type persistedQueryOptions, queryClient } from './queryClient';

interface PagedQueryOptions<ResponsePage> extends Partial<typeof persistedQueryOptions> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: ResponsePage }>;
  enabled?: boolean;
  staleTime?: number;
}

/** Loads a cursor-paginated list and flattens its pages. */
export function usePagedQuery<ResponsePage extends Page<Identified>>({
  queryKey,
  fetchPage,
  ...queryOptions
}: PagedQueryOptions<ResponsePage>): PagedQuery<ResponsePage['items'][number]> & {
  pages?: ResponsePage[];
} {
  const options = infiniteQueryOptions({
    ...queryOptions,
    queryKey,
    initialPageParam: '',
    queryFn: async ({ pageParam, signal }) =>
      (await fetchPage(pageParam || undefined, signal)).data,
    getNextPageParam: (page) => page.nextCursor,
    // A long list waits for a pull to refresh.
    refetchOnWindowFocus: ({ state }) => !isLongList(state.data),
    refetchOnReconnect: ({ state }) => !isLongList(state.data),
  });
  const query = useInfiniteQuery(options);
  const pages = query.data?.pages;
  const items = useMemo(() => pages && flattenPages(pages), [pages]);

  /** Repeats the request if a refetch of the loaded pages took its place. */
  async function fetchNextPage(): Promise<void> {
    const result = await query.fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.hasNextPage && result.data.pages.length === pages?.length) {
      await fetchNextPage();
    }
  }

  /** The loaded pages stay readable until the first page has arrived, and after a failure. */
  async function refresh(): Promise<boolean> {
    await queryClient.cancelQueries({ queryKey, exact: true });
    try {
      await queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 });
      return true;
    } catch {
      return false;
    }
  }

  return {
    items,
    pages,
    isError: query.isError,
    isPaused: query.isPaused,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    isNextPageError: query.isFetchNextPageError,
    fetchNextPage: () => void fetchNextPage(),
    refetch: query.refetch,
    refresh,
  };
}
