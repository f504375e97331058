import { overrideFields } from '../routes';
import type { Scene, Step, Translations } from '../scene';
import {
  clickElement,
  dispatchPress,
  matchPrefix,
  pressButton,
  scrollToElement,
  waitForElement,
} from '../steps';
import { buildNavigation } from './navigation';

export function listStoreScenes(text: Translations): Scene[] {
  const { store } = buildNavigation(text);
  const storeMenu = [...store, pressButton(text.store.options)];
  const selectTab = (label: string): Step => clickElement('tab', matchPrefix(label));

  return [
    { name: 'store', steps: store, dataPath: /^\/stores\/[^/]+$/ },
    {
      name: 'store-minimal',
      routes: [
        overrideFields(/^\/stores\/[^/]+$/, {
          images: [],
          description: '',
          tags: [],
          goodsTags: [],
          phone: undefined,
          website: undefined,
          openState: undefined,
        }),
      ],
      steps: store,
      hasFixedText: true,
    },
    {
      name: 'store-goods',
      steps: store,
      repeatedStep: scrollToElement('heading', text.goods.title),
    },
    {
      name: 'store-owner',
      login: 'owner',
      steps: [...store, pressButton(matchPrefix(text.hours.title))],
      repeatedStep: scrollToElement('button', matchPrefix(text.hours.title)),
    },
    {
      name: 'store-reviews',
      steps: store,
      repeatedStep: selectTab(text.storeTabs.reviews.label),
      dataPath: /\/reviews$/,
    },
    {
      name: 'store-feed-posts',
      steps: [...store, selectTab(text.storeTabs.feed.label)],
      repeatedStep: selectTab(text.storeTabs.feed.label),
    },
    {
      name: 'store-posts',
      steps: [...store, selectTab(text.storeTabs.store.label)],
      repeatedStep: selectTab(text.storeTabs.store.label),
    },
    { name: 'store-menu', steps: storeMenu },
    { name: 'own-store-menu', login: 'owner', steps: storeMenu, hasFixedText: true },
    {
      name: 'delete-store-dialog',
      login: 'owner',
      steps: [...storeMenu, pressButton(text.common.delete)],
      hasFixedText: true,
    },
    {
      name: 'photo-viewer',
      steps: [
        ...store,
        waitForElement('button', text.store.options),
        pressButton(matchPrefix(text.photos.position)),
      ],
      hasFixedText: true,
    },
    {
      name: 'toast',
      steps: store,
      repeatedStep: dispatchPress(text.store.copy),
      hasFixedText: true,
    },
    {
      name: 'directions-sheet',
      steps: [...store, pressButton(text.store.directions)],
      hasFixedText: true,
    },
    { name: 'goods-sheet', steps: [...store, pressButton(/^tiny bear/)] },
    { name: 'add-goods-sheet', steps: [...store, pressButton(text.goods.add)] },
    {
      name: 'review-sheet',
      steps: [...store, pressButton(text.reviews.write)],
      hasFixedText: true,
    },
    {
      name: 'review-menu',
      steps: [...store, selectTab(text.storeTabs.reviews.label), pressButton(text.reviews.options)],
    },
  ];
}
