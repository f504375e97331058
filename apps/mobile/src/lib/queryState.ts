/** The part of a query result that decides what to show in the absence of data. */
export interface QueryState {
  isError: boolean;
  /** True while the request waits for a network connection. */
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item> extends QueryState {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isNextPageError: boolean;
  fetchNextPage: () => void;
  /** Reloads the list from its first page and resolves to whether that succeeded. */
  refresh: () => Promise<boolean>;
}
