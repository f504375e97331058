import { addGoodsTag } from '@degul/api-client';
import { expect } from '@playwright/test';

import { clickButtons, getButton, getField, openTab } from '../support/actions';
import { createStore } from '../support/content';
import { test } from '../support/fixtures';

function addBearTag({ client }, { id }) {
  return addGoodsTag({ client, path: { id }, body: { label: 'tiny bear' } });
}

test('a new goods tag appears in lower case with its count', async ({ createMember, openApp }) => {
  const store = await createStore(await createMember('owner'));
  const page = await openApp({ member: await createMember('yuna'), path: `/s/${store.id}` });

  await getButton(page, 'Add goods tag').click();
  await getField(page, 'Goods name').fill('Tiny Bear');
  await getButton(page, 'Add').click();

  await expect(getButton(page, 'tiny bear, 1, seen just now')).toBeVisible();
});

test('the inbox leads a watcher to the store where the goods were seen', async ({
  createMember,
  openApp,
}) => {
  const owner = await createMember('owner');
  const store = await createStore(owner);
  const page = await openApp({ member: await createMember('watcher') });
  await openTab(page, 'Me');
  await clickButtons(page, 'Watched goods', 'Watch goods');
  await getField(page, 'Goods name').fill('tiny bear');
  await clickButtons(page, 'Watch', 'Back');
  await openTab(page, 'Feed');

  await addBearTag(owner, store);
  await getButton(page, 'Inbox, 1 unread').click();
  await page.getByRole('link', { name: '‘tiny bear’ was seen at Orbit Capsules' }).click();

  await expect(page.getByRole('heading', { name: 'Orbit Capsules' })).toBeVisible();
});

test('goods reported as sold out read so on the map', async ({ createMember, openApp }) => {
  const member = await createMember('yuna');
  const store = await createStore(await createMember('owner'));
  await addBearTag(member, store);
  const page = await openApp({ member, path: `/s/${store.id}` });

  await clickButtons(page, 'tiny bear, 1, seen just now', 'Sold out');
  await clickButtons(page, 'tiny bear, 1, sold out', 'Find nearby');

  await expect(getButton(page, /^Orbit Capsules, tiny bear sold out/)).toBeVisible();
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
    await addBearTag(owner, await createStore(owner, overrides));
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
