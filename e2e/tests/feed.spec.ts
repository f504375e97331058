import { expect } from '@playwright/test';

import { getButton, getField, getText, openTab, pickPhotos } from '../support/actions';
import { test } from '../support/fixtures';
import { createPost, createStore } from '../support/members';

test('acceptance 1: Like opens the sign-in sheet for a visitor', async ({
  createMember,
  openApp,
}) => {
  await createPost(await createMember('bori'));
  const page = await openApp();

  await getButton(page, 'Like, 0 likes').click();

  await expect(getText(page, 'Sign in to Degul')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
});

test('acceptance 2: a first post tops the Feed and is listed by its store', async ({
  createMember,
  openApp,
}) => {
  await createStore(await createMember('owner'));
  const page = await openApp({ member: await createMember('yuna') });

  await getButton(page, 'Write a post').click();
  await getField(page, 'Post text').fill('Got the rare one!');
  await getButton(page, 'Tag a store').click();
  await page.getByRole('searchbox').fill('orbit');
  await getButton(page, 'Orbit Capsules').click();
  await getButton(page, 'Post').click();

  await expect(page.getByRole('article').first()).toContainText('Got the rare one!');
  await page.getByRole('link', { name: 'Orbit Capsules' }).click();
  await openTab(page, 'Feed posts 1');
  await expect(page.getByRole('article')).toContainText('Got the rare one!');
});

test('a new member signs up and the interrupted like completes', async ({
  createMember,
  openApp,
}) => {
  await createPost(await createMember('bori'));
  const page = await openApp();

  await getButton(page, 'Like, 0 likes').click();
  await getButton(page, 'Continue with Kakao').click();
  await getButton(page, 'New member').click();
  await getField(page, 'Nickname').fill('새싹');
  await getButton(page, /continue$/i).click();

  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
});

test('a posted photo loads in the Feed', async ({ createMember, openApp }) => {
  const page = await openApp({ member: await createMember('yuna') });
  await getButton(page, 'New post').click();
  await getField(page, 'Post text').fill('Sea set complete');

  await pickPhotos(page, 1);
  await getButton(page, 'Post').click();

  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    720,
  );
});
