import type { SearchScope } from '@degul/api-client';

import { createPersistedState } from '../../lib/persistedState';
import { buildSearchKey, isBlank, normalizeText } from '../../lib/text';

export interface RecentSearch {
  term: string;
  scope: SearchScope;
  at: number;
}

const maxSearchesPerScope = 10;

/** Newest first. */
export const useRecentSearches = createPersistedState<Record<SearchScope, RecentSearch[]>>(
  'recent-searches',
  { stores: [], posts: [] },
);

export function saveRecentSearch(scope: SearchScope, text: string): void {
  const term = normalizeText(text);
  if (isBlank(term)) {
    return;
  }

  useRecentSearches.setState((searches) => {
    const otherSearches = searches[scope].filter(
      (other) => buildSearchKey(other.term) !== buildSearchKey(term),
    );
    return {
      [scope]: [{ term, scope, at: Date.now() }, ...otherSearches].slice(0, maxSearchesPerScope),
    };
  });
}

export function removeRecentSearch({ scope, term }: RecentSearch): void {
  useRecentSearches.setState((searches) => ({
    [scope]: searches[scope].filter((other) => other.term !== term),
  }));
}

export function clearRecentSearches(scope: SearchScope): void {
  useRecentSearches.setState({ [scope]: [] });
}
