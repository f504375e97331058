import { expect } from '@playwright/test';

import { getButton, openTab } from '../support/actions';
import { createStore } from '../support/content';
import { test } from '../support/fixtures';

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

test('acceptance 6: "Search this area" loads the stores of the panned area', async ({
  createMember,
  openApp,
}) => {
  const owner = await createMember('owner');
  await createStore(owner, { name: 'Hongdae store', lng: 126.91 });
  await createStore(owner, { name: 'Sinchon store', lng: 126.945 });
  const page = await openApp();
  await openTab(page, 'Map');
  await expect(getRows(page)).toHaveText([/Hongdae store/]);

  const map = page.getByRole('application');
  await map.dragTo(map, {
    sourcePosition: { x: 350, y: 400 },
    targetPosition: { x: 40, y: 400 },
    steps: 5,
  });
  await getButton(page, 'Search this area').click();

  await expect(getButton(page, 'Sinchon store pin')).toBeVisible();
  await expect(getRows(page)).toHaveText([/Sinchon store2\.3 km/]);
});

test('acceptance 7: without location the map starts on Seoul and place search moves it', async ({
  createMember,
  openApp,
}) => {
  const owner = await createMember('owner');
  await createStore(owner, { name: 'Seoul store', lat: 37.5648, lng: 126.9858 });
  await createStore(owner, { name: 'Busan store', lat: 35.1575, lng: 129.059 });
  const page = await openApp({ path: '/?location=denied' });

  await openTab(page, 'Map');
  await expect(getButton(page, 'Enable location to see nearby stores')).toBeVisible();
  await expect(getRows(page)).toHaveText([/Seoul store/]);

  await page.getByRole('searchbox').fill('부산 서면');
  await getButton(page, /^Seomyeon/)
    .first()
    .click();
  await expect(getRows(page)).toHaveText([/Busan store/]);
});
