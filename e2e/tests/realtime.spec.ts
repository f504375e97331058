import { addGoodsTag } from '@degul/api-client';
import { expect } from '@playwright/test';

import { getButton, getField, getText } from '../support/actions';
import { createPost, createStore } from '../support/content';
import { test } from '../support/fixtures';

test('a like appears on another device without a refresh', async ({ createMember, openApp }) => {
  const path = `/p/${(await createPost(await createMember('bori'))).id}`;
  const readerPage = await openApp({ path });
  await expect(getButton(readerPage, 'Like, 0 likes')).toBeVisible();
  const writerPage = await openApp({ member: await createMember('yuna'), path });

  await getButton(writerPage, 'Like, 0 likes').click();

  await expect(getButton(readerPage, 'Like, 1 like')).toBeVisible();
});

test('a comment appears on another device without a refresh', async ({ createMember, openApp }) => {
  const path = `/p/${(await createPost(await createMember('bori'))).id}`;
  const readerPage = await openApp({ path });
  await expect(getText(readerPage, 'No comments yet')).toBeVisible();
  const writerPage = await openApp({ member: await createMember('yuna'), path });

  await getField(writerPage, 'Write a comment').fill('Congratulations');
  await getButton(writerPage, 'Send').click();

  await expect(getText(readerPage, 'Congratulations')).toBeVisible();
});

test('a goods tag appears on an open store without a refresh', async ({
  createMember,
  openApp,
}) => {
  const owner = await createMember('owner');
  const { id } = await createStore(owner);
  const page = await openApp({ path: `/s/${id}` });
  await expect(getText(page, 'No reviews yet')).toBeVisible();

  await addGoodsTag({ client: owner.client, path: { id }, body: { label: 'tiny bear' } });

  await expect(getButton(page, 'tiny bear, 1, seen just now')).toBeVisible();
});
