import {
  type Post,
  type PostSearchPage,
  type PostSort,
  search,
  type StoreSearchPage,
  type StoreSummary,
} from '@degul/api-client';

import type { PagedQuery } from '../lib/queryState';
import { postKeys } from './postCache';
import { storeKeys } from './storeCache';
import { usePagedQuery } from './usePagedQuery';

export interface SearchQuery<Item> extends PagedQuery<Item> {
  /** True if the server could match only prefixes. */
  isLimited: boolean;
}

export function useStoreSearchQuery(term: string): SearchQuery<StoreSummary> {
  const { pages = [], ...query } = usePagedQuery({
    queryKey: [...storeKeys.lists, 'search', term],
    fetchPage: (cursor, signal) =>
      search({ query: { scope: 'stores', q: term, cursor }, signal }) as Promise<{
        data: StoreSearchPage;
      }>,
  });
  return { ...query, isLimited: pages.some((page) => page.limited) };
}

export function usePostSearchQuery(term: string, sort: PostSort): SearchQuery<Post> {
  const { pages = [], ...query } = usePagedQuery({
    queryKey: [...postKeys.lists, 'search', term, sort],
    fetchPage: (cursor, signal) =>
      search({ query: { scope: 'posts', q: term, sort, cursor }, signal }) as Promise<{
        data: PostSearchPage;
      }>,
  });
  return { ...query, isLimited: pages.some((page) => page.limited) };
}
