import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { flattenPages, type Identified, type Page } from './pages';
import { queryClient } from './queryClient';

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
