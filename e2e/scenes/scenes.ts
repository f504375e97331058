import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';

import type * as translations from '../../apps/mobile/src/i18n/en';
import { pickPhotos } from '../support/actions';

type Step = (page: Page) => Promise<unknown>;

/** A screen, sheet or dialog over the sample community, and the way to it. No scene writes content. */
export interface Scene {
  name: string;
  /** A seeded member's token, or null for a visitor. The default is the collector. */
  login?: string | null;
  query?: string;
  steps: Step[];
  /** The paths of the requests whose loading, empty and error states the scene has. */
  dataPath?: RegExp;
}

function click(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Step {
  return (page) => page.getByRole(role, { name, exact: true }).first().click();
}

function fill(role: 'textbox' | 'searchbox', text: string): Step {
  return (page) => page.getByRole(role).first().fill(text);
}

const press = (name: string | RegExp): Step => click('button', name);
const startsWith = (text: string): RegExp => new RegExp(`^${text}`);

export function listScenes(language: string): Scene[] {
  const text = createRequire(import.meta.url)(
    `../../apps/mobile/src/i18n/${language}/index.ts`,
  ) as typeof translations;

  const map = [click('tab', text.tabs.Map)];
  const search = [click('tab', text.tabs.Search)];
  const me = [click('tab', text.tabs.Me)];
  const settings = [...me, press(text.settings.title)];
  const post = [press(startsWith(text.post.commentCount_other.replace('{{count}}', '\\d+')))];
  const store = [click('link', /^Orbit Capsules/)];
  const compose = [
    press(text.compose.newPost),
    fill('textbox', '드디어 다 모았어요! Finally finished the whole set.'),
  ];
  const storeForm = [...me, press(text.storeForm.registerTitle)];
  const editStore = [...store, press(text.common.edit)];
  const postSearch = [...search, click('radio', text.search.posts), fill('searchbox', 'keychain')];
  const signIn = [press(text.signIn.action)];

  return [
    { name: 'feed', steps: [], dataPath: /^\/posts$/ },
    { name: 'post', steps: post, dataPath: /\/comments$/ },
    { name: 'post-reply', steps: [...post, press(text.comments.reply)] },
    { name: 'post-menu', login: 'moderator', steps: [press(text.post.options)] },
    { name: 'report-sheet', steps: [...post, press(text.moderation.report)] },
    {
      name: 'photo-viewer',
      steps: [
        ...store,
        press(text.photos.position.replace('{{position}}', '1').replace('{{total}}', '4')),
      ],
    },
    { name: 'compose', steps: [...compose, (page) => pickPhotos(page, 3, text.photos.add)] },
    {
      name: 'store-tag-sheet',
      steps: [...compose, press(text.compose.tagStore)],
      dataPath: /^\/search/,
    },
    {
      name: 'edit-post',
      steps: [
        ...me,
        press(text.profileTabs.posts.mine),
        press(text.post.options),
        press(text.common.edit),
      ],
    },
    { name: 'sign-in', login: null, steps: signIn },
    {
      name: 'nickname',
      login: null,
      steps: [
        ...signIn,
        press(text.signIn.kakao),
        press('New member'),
        press(text.nickname.submit),
      ],
    },
    { name: 'map', steps: map, dataPath: /^\/stores$/ },
    { name: 'map-location-denied', query: '?location=denied', steps: map },
    {
      name: 'map-suggestions',
      steps: [...map, fill('searchbox', 'h')],
      dataPath: /^\/(places|goods)$/,
    },
    { name: 'map-goods', steps: [...map, fill('searchbox', 'bear'), press(/^tiny bear/)] },
    { name: 'store', steps: store, dataPath: /^\/stores\/[^/]+$/ },
    {
      name: 'store-reviews',
      steps: [...store, click('tab', startsWith(text.storeTabs.reviews.label))],
      dataPath: /\/reviews$/,
    },
    {
      name: 'store-posts',
      steps: [...store, click('tab', startsWith(text.storeTabs.store.label))],
    },
    { name: 'store-owner', login: 'owner', steps: [...store, press(startsWith(text.hours.title))] },
    {
      name: 'delete-dialog',
      login: 'owner',
      steps: [...store, press(text.store.options), press(text.common.delete)],
    },
    { name: 'directions-sheet', steps: [...store, press(text.store.directions)] },
    { name: 'goods-sheet', steps: [...store, press(/^tiny bear/)] },
    { name: 'add-goods-sheet', steps: [...store, press(text.goods.add)] },
    { name: 'review-sheet', steps: [...store, press(text.reviews.write)] },
    { name: 'register-store', steps: [...storeForm, press(text.storeForm.submit)] },
    {
      name: 'place-sheet',
      steps: [...storeForm, press(text.storeForm.searchPlace), fill('searchbox', '성수')],
    },
    {
      name: 'discard-dialog',
      steps: [...storeForm, fill('textbox', 'Whale Pod'), press(text.common.close)],
    },
    { name: 'edit-store', login: 'owner', steps: editStore },
    {
      name: 'edit-store-hours',
      login: 'owner',
      steps: [...editStore, (page) => page.getByRole('textbox').last().focus()],
    },
    { name: 'search', steps: search, dataPath: /^\/(search|posts|goods\/trending)$/ },
    { name: 'search-stores', steps: [...search, fill('searchbox', 'dino')], dataPath: /^\/search/ },
    { name: 'search-posts', steps: postSearch },
    { name: 'sort-sheet', steps: [...postSearch, press(startsWith(text.search.sortBy))] },
    { name: 'inbox', steps: [press(startsWith(text.inbox.title))], dataPath: /^\/notifications$/ },
    { name: 'profile', steps: [click('link', /^bori_bear/)], dataPath: /^\/users\// },
    { name: 'me', steps: me },
    { name: 'me-signed-out', login: null, steps: me },
    {
      name: 'my-reviews',
      steps: [...me, press(text.profileTabs.reviews.mine)],
      dataPath: /\/reviews$/,
    },
    { name: 'edit-profile', steps: [...me, press(text.profile.edit)] },
    {
      name: 'saved-stores',
      steps: [...me, press(text.savedStores.title)],
      dataPath: /saved-stores$/,
    },
    {
      name: 'watched-goods',
      steps: [...me, press(text.watches.title)],
      dataPath: /watched-goods$/,
    },
    { name: 'sign-out-dialog', steps: [...me, press(text.me.signOut)] },
    {
      name: 'delete-account',
      login: 'owner',
      steps: [...me, press(text.deleteAccount.title)],
      dataPath: /\/stores$/,
    },
    {
      name: 'reports',
      login: 'moderator',
      steps: [...me, press(text.reports.title)],
      dataPath: /\/reports$/,
    },
    { name: 'settings', steps: settings },
    {
      name: 'blocked-members',
      steps: [...settings, press(text.blocks.title)],
      dataPath: /\/blocks$/,
    },
    { name: 'licenses', steps: [...settings, press(text.settings.licenses)] },
  ];
}
