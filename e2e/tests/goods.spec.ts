import { addGoodsTag } from '@degul/api-client';
import { expect } from '@playwright/test';

import { clickButtons, getButton, getField, openTab } from '../support/actions';
import { test } from '../support/fixtures';
import { createStore } from '../support/members';

test('a watcher follows goods from their first tag until they sell out', async ({
  createMember,
  openApp,
}) => {
  const store = await createStore(await createMember('owner'));
  const watcherPage = await openApp({ member: await createMember('watcher') });
  await openTab(watcherPage, 'Me');
  await clickButtons(watcherPage, 'Watched goods', 'Watch goods');
  await getField(watcherPage, 'Goods name').fill('tiny bear');
  await clickButtons(watcherPage, 'Watch', 'Back');
  await openTab(watcherPage, 'Feed');

  const taggerPage = await openApp({
    member: await createMember('tagger'),
    path: `/s/${store.id}`,
  });
  await getButton(taggerPage, 'Add goods tag').click();
  await getField(taggerPage, 'Goods name').fill('Tiny Bear');
  await getButton(taggerPage, 'Add').click();

  await getButton(watcherPage, 'Inbox, 1 unread').click();
  await watcherPage.getByRole('link', { name: '‘tiny bear’ was seen at Orbit Capsules' }).click();
  await expect(getButton(watcherPage, 'tiny bear, 1, seen just now')).toBeVisible();

  await clickButtons(taggerPage, 'tiny bear, 1, seen just now', 'Sold out');

  await clickButtons(watcherPage, 'tiny bear, 1, sold out', 'Find nearby');
  await expect(getButton(watcherPage, /^Orbit Capsules, tiny bear sold out/)).toBeVisible();
});

test('the nearest store with given goods is four taps and one word away', async ({
  createMember,
  openApp,
}) => {
  const owner = await createMember('owner');
  await createStore(owner, { name: 'Nearest without bears' });
  for (const overrides of [
    { name: 'Far', lat: 37.562 },
    { name: 'Near', lat: 37.558 },
  ]) {
    const { id } = await createStore(owner, overrides);
    await addGoodsTag({ client: owner.client, path: { id }, body: { label: 'tiny bear' } });
  }
  const page = await openApp();

  await openTab(page, 'Map');
  await page.getByRole('searchbox').click();
  await page.keyboard.type('bear');
  await getButton(page, 'tiny bear, At 2 stores').click();
  await getButton(page, /tiny bear seen/)
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Near', exact: true })).toBeVisible();
});
