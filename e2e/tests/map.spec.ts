import { expect } from '@playwright/test';

import { getButton, openTab } from '../support/actions';
import { test } from '../support/fixtures';
import { createStore } from '../support/members';

const getPins = (page) => getButton(page, / pin$/);
const getRows = (page) => getButton(page, /, [\d.]+ k?m$/);

test('acceptance 5: a category chip filters pins and rows', async ({ createMember, openApp }) => {
  const owner = await createMember('owner');
  await createStore(owner, { name: 'Capsule Corner', categories: ['capsule_toys'] });
  await createStore(owner, { name: 'Tiny Shelf', categories: ['figures'], lng: 126.912 });
  const page = await openApp();
  await openTab(page, 'Map');
  await expect(getPins(page)).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Figures' }).click();

  await expect(getPins(page)).toHaveCount(1);
  await expect(getRows(page)).toHaveText([/Tiny Shelf/]);
});

test('a pin opens its store', async ({ createMember, openApp }) => {
  await createStore(await createMember('owner'));
  const page = await openApp();
  await openTab(page, 'Map');

  await getButton(page, 'Orbit Capsules pin').click();

  await expect(page.getByRole('heading', { name: 'Orbit Capsules' })).toBeVisible();
});
