import { expect } from '@playwright/test';

import { pickPhotos } from '../../support/actions';
import { failRequests, stallRequests } from '../routes';
import type { Scene, Step, Translations } from '../scene';
import { fillField, matchPrefix, pressButton, waitForElement } from '../steps';
import { buildNavigation } from './navigation';

export function listComposeScenes(text: Translations): Scene[] {
  const { myPosts, store } = buildNavigation(text);
  const compose = [pressButton(text.compose.newPost)];
  const draft = [...compose, fillField('드디어 다 모았어요! Finally finished the whole set.')];
  const storeTagSheet = [...draft, pressButton(text.compose.tagStore)];
  const addPhotos =
    (photoCount: number): Step =>
    (page) =>
      pickPhotos(page, photoCount, text.photos.add);
  const waitForPhoto = waitForElement('button', matchPrefix(text.photos.remove));
  const waitForUploads: Step = (page) =>
    expect(page.getByText(matchPrefix(text.photos.uploading))).toHaveCount(0);

  return [
    {
      name: 'compose',
      steps: [
        ...storeTagSheet,
        pressButton(/^Minty Marble/),
        addPhotos(3),
        waitForPhoto,
        waitForUploads,
      ],
    },
    { name: 'compose-blank', steps: compose, hasFixedText: true },
    {
      name: 'compose-uploading',
      routes: [stallRequests(/^\/media$/)],
      steps: [...draft, addPhotos(1), waitForPhoto],
      hasFixedText: true,
    },
    {
      name: 'compose-failed',
      routes: [failRequests(/^\/media$/)],
      steps: [
        ...draft,
        addPhotos(1),
        waitForPhoto,
        pressButton(text.compose.submit),
        waitForElement('alert'),
      ],
      hasFixedText: true,
    },
    {
      name: 'compose-store-post',
      login: 'owner',
      steps: [...store, pressButton(text.store.newStorePost)],
    },
    { name: 'store-tag-sheet', steps: storeTagSheet, dataPath: /^\/search/ },
    {
      name: 'edit-post',
      steps: [...myPosts, pressButton(text.post.options), pressButton(text.common.edit)],
    },
  ];
}
