import * as api from '@degul/api-client';
import { expect } from '@playwright/test';

import {
  clickButtons,
  getButton,
  getField,
  getText,
  openTab,
  pickPhotos,
} from '../support/actions';
import { createPost, createStore } from '../support/content';
import { test } from '../support/fixtures';

test('acceptance 8: a registered store opens and appears on the map and in Search', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember('yuna') });
  await openTab(page, 'Me');
  await getButton(page, 'Register Store').click();

  await pickPhotos(page, 3);
  await getField(page, 'Name').fill('Whale Pod Toys');
  await page.getByRole('checkbox', { name: 'Capsule toys' }).click();
  await page.getByRole('checkbox', { name: 'Figures' }).click();
  await getButton(page, 'Go to my location').click();
  await expect(getField(page, 'Address')).toHaveValue('Seogyo-dong, Mapo-gu, Seoul');
  await getButton(page, 'Save store').click();

  await expect(page.getByRole('heading', { name: 'Whale Pod Toys' })).toBeVisible();
  await expect(getText(page, '1 / 3')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Map');
  await expect(getButton(page, 'Whale Pod Toys pin')).toBeVisible();
  await openTab(page, 'Search');
  await expect(getButton(page, 'Whale Pod Toys')).toBeVisible();
});

test('acceptance 9: only the owner can write a store post', async ({ createMember, openApp }) => {
  const store = await createStore(await createMember('owner'));
  const member = await createMember('yuna');

  const page = await openApp({ member, path: `/s/${store.id}` });

  await expect(getButton(page, 'Directions')).toBeVisible();
  await expect(getButton(page, 'New store post')).toHaveCount(0);
  await expect(createPost(member, { kind: 'store', storeId: store.id })).rejects.toMatchObject({
    status: 403,
  });
});

test("the owner's store post is listed under Store posts", async ({ createMember, openApp }) => {
  const member = await createMember('owner');
  const page = await openApp({ member, path: `/s/${(await createStore(member)).id}` });

  await getButton(page, 'New store post').click();
  await getField(page, 'Post text').fill('Restocked today');
  await getButton(page, 'Post').click();

  await expect(page.getByRole('article')).toHaveText([/Restocked today/]);
});

test('a review changes the rating', async ({ createMember, openApp }) => {
  const store = await createStore(await createMember('owner'));
  const page = await openApp({ member: await createMember('yuna'), path: `/s/${store.id}` });

  await getButton(page, 'Write review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getField(page, 'Review').fill('Every machine was full.');
  await getButton(page, 'Save review').click();

  await expect(getText(page, '4.0 · 1 review')).toBeVisible();
});

test('dragging the pin moves the store', async ({ createMember, openApp }) => {
  const member = await createMember('owner');
  const store = await createStore(member);
  const page = await openApp({ member, path: `/s/${store.id}` });
  await getButton(page, 'Edit').click();

  await getButton(page, 'Store pin').dragTo(page.getByRole('application'), {
    targetPosition: { x: 40, y: 100 },
    steps: 5,
  });
  await getButton(page, 'Save store').click();

  await expect(getText(page, 'Changes saved')).toBeVisible();
  const { data: movedStore } = await api.getStore({
    client: member.client,
    path: { id: store.id },
  });
  expect(movedStore.lng).toBeLessThan(store.lng);
});

test('posts of a deleted store read "Store removed"', async ({ createMember, openApp }) => {
  const member = await createMember('owner');
  const store = await createStore(member);
  await createPost(await createMember('yuna'), { storeId: store.id });
  const page = await openApp({ member, path: `/s/${store.id}` });

  await clickButtons(page, 'Store options', 'Delete', 'Delete');

  await expect(page.getByRole('article')).toHaveText([/Store removed/]);
});
