import type { InfiniteData } from '@tanstack/react-query';

export interface Identified {
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A refetch requests every loaded page in turn, so the app avoids refetching a longer list. */
export const maxRefetchPageCount = 5;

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

export function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function isLongList(data: unknown): data is InfiniteData<unknown> {
  return isPagedData(data) && data.pages.length > maxRefetchPageCount;
}
