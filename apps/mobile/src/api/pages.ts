import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

export interface Identified {
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Removes duplicates, which occur when an item's sort value changes between two page requests. */
export function flattenPages<Item extends Identified>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function keepFirstPages<Data>(
  data: InfiniteData<Data>,
  pageCount: number,
): InfiniteData<Data> {
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}

/** Applies `updateItems` to each page of every cached list whose key starts with `queryKey`. */
export function updateCachedPages<Item>(
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  updateCachedQueries<InfiniteData<Page<Item>>>(queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({
      ...page,
      items: updateItems(page.items, pageIndex),
    })),
  }));
}

/** Applies `update` to every cached query whose key starts with `queryKey`. Stale data stays stale. */
export function updateCachedQueries<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.state.data !== undefined) {
      // setQueryData clears the invalidated flag, so a zero update time stands in for it.
      const updatedAt = query.state.isInvalidated ? 0 : query.state.dataUpdatedAt;
      queryClient.setQueryData(query.queryKey, update(query.state.data as Data), { updatedAt });
    }
  }
}

export function removeCachedItems<Item>(
  queryKey: QueryKey,
  shouldRemove: (item: Item) => boolean,
): void {
  updateCachedPages<Item>(queryKey, (items) => items.filter((item) => !shouldRemove(item)));
}

export function findCachedItem<Item extends Identified>(
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => flattenPages(data?.pages ?? []))
    .find((item) => item.id === id);
}
