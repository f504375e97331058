import { type InfiniteData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedQuery } from '../lib/queryState';
import { flattenPages, type Identified, keepFirstPages, type Page } from './pages';
import { type persistedQueryOptions, queryClient } from './queryClient';

interface PagedQueryOptions<ResponsePage> extends Partial<typeof persistedQueryOptions> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: ResponsePage }>;
  enabled?: boolean;
  staleTime?: number;
}

const maxAutoRefetchPageCount = 3;

/** A refetch requests every loaded page, so a long list waits for a pull to refresh. */
function isShortList(data: InfiniteData<unknown> | undefined): boolean {
  return (data?.pages.length ?? 0) <= maxAutoRefetchPageCount;
}

/** Loads a cursor-paginated list and flattens its pages. */
export function usePagedQuery<ResponsePage extends Page<Identified>>({
  queryKey,
  fetchPage,
  ...queryOptions
}: PagedQueryOptions<ResponsePage>): PagedQuery<ResponsePage['items'][number]> & {
  pages?: ResponsePage[];
} {
  const query = useInfiniteQuery({
    ...queryOptions,
    queryKey,
    initialPageParam: '',
    queryFn: async ({ pageParam, signal }) =>
      (await fetchPage(pageParam || undefined, signal)).data,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnWindowFocus: ({ state }) => isShortList(state.data),
    refetchOnReconnect: ({ state }) => isShortList(state.data),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages && flattenPages(pages), [pages]);

  /** Repeats the request if a refetch of the loaded pages took its place. */
  async function fetchNextPage(): Promise<void> {
    const result = await query.fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.hasNextPage && result.data.pages.length === pages?.length) {
      await fetchNextPage();
    }
  }

  /** Restores the other pages on failure, so that what was loaded stays readable. */
  async function refresh(): Promise<boolean> {
    const loadedData = queryClient.getQueryData<InfiniteData<ResponsePage>>(queryKey);
    queryClient.setQueryData(queryKey, loadedData && keepFirstPages(loadedData, 1));
    const { isSuccess } = await query.refetch();
    if (!isSuccess) {
      queryClient.setQueryData(queryKey, loadedData);
    }
    return isSuccess;
  }

  return {
    items,
    pages,
    isError: query.isError,
    isPaused: query.isPaused,
    hasNextPage: query.hasNextPage,
    isNextPageError: query.isFetchNextPageError,
    fetchNextPage: () => void fetchNextPage(),
    refetch: query.refetch,
    refresh,
  };
}
