import { overrideFields } from '../routes';
import type { Scene, Step, Translations } from '../scene';
import {
  clickElement,
  matchPrefix,
  pressButton,
  scrollToElement,
  searchFor,
  waitForElement,
} from '../steps';

const recentTerms = ['keychain', '홍대', 'dino', 'glow whale', '아주 긴 검색어 '.repeat(11)];

const submitRecentTerms: Step = async (page) => {
  for (const term of recentTerms) {
    await page.getByRole('searchbox').fill(term);
    await page.getByRole('searchbox').press('Enter');
  }
};

export function listSearchScenes(text: Translations): Scene[] {
  const search = [clickElement('tab', text.tabs.Search)];
  const postSearch = [...search, clickElement('radio', text.search.posts), searchFor('keychain')];

  return [
    { name: 'search', steps: search, dataPath: /^\/(search|posts|goods\/trending)$/ },
    {
      name: 'search-trending',
      steps: search,
      repeatedStep: scrollToElement('heading', text.search.trendingGoods),
    },
    {
      name: 'search-recent',
      steps: [
        ...search,
        submitRecentTerms,
        pressButton(text.common.clearText),
        waitForElement('heading', text.search.recent),
      ],
      hasFixedText: true,
    },
    { name: 'search-stores', steps: [...search, searchFor('dino')], dataPath: /^\/search/ },
    {
      name: 'search-limited',
      routes: [overrideFields(/^\/search/, { limited: true })],
      steps: [...search, searchFor('capsule')],
      hasFixedText: true,
    },
    { name: 'search-posts', steps: postSearch, dataPath: /^\/search/ },
    {
      name: 'sort-sheet',
      steps: [...postSearch, pressButton(matchPrefix(text.search.sortBy))],
      hasFixedText: true,
    },
  ];
}
