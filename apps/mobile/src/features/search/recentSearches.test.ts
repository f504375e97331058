import { clearRecentSearches, saveRecentSearch, useRecentSearches } from './recentSearches';

const listTerms = (scope) => useRecentSearches.getState()[scope].map(({ term }) => term);

it('does not save a blank term', () => {
  saveRecentSearch('stores', '  ');

  expect(listTerms('stores')).toEqual([]);
});

it('moves a duplicate to the top', () => {
  saveRecentSearch('stores', 'dino');
  saveRecentSearch('stores', 'whale');

  saveRecentSearch('stores', ' Dino');

  expect(listTerms('stores')).toEqual(['Dino', 'whale']);
});

it('clears only one scope', () => {
  saveRecentSearch('stores', 'dino');
  saveRecentSearch('posts', 'whale');

  clearRecentSearches('stores');

  expect([listTerms('stores'), listTerms('posts')]).toEqual([[], ['whale']]);
});
