import { expect } from '@playwright/test';

import { clickButtons, getButton, getField, openTab, pickPhotos } from '../support/actions';
import { createStore } from '../support/content';
import { test } from '../support/fixtures';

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

test('a draft with a photo can be posted after a restart', async ({ createMember, openApp }) => {
  const page = await openApp({ member: await createMember('yuna') });
  await getButton(page, 'New post').click();
  await getField(page, 'Post text').fill('Saved for later');
  await pickPhotos(page, 1);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();

  await page.reload();
  await clickButtons(page, 'New post', 'Post');

  await expect(
    getButton(page.getByRole('article').filter({ hasText: 'Saved for later' }), 'Photo 1 of 1'),
  ).toBeVisible();
});

test('a retry after a lost response leaves one post with the latest text', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember('yuna') });
  await getButton(page, 'Write a post').click();
  await getField(page, 'Post text').fill('First attempt');
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Post').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await getField(page, 'Post text').fill('Second attempt');
  await getButton(page, 'Post').click();

  await expect(page.getByRole('article')).toHaveText([/Second attempt/]);
});
