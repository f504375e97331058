import { addGoodsTag } from '@degul/api-client';
import { expect } from '@playwright/test';

import { clickButtons, getButton, getField, openTab } from '../support/actions';
import { createStore } from '../support/content';
import { test } from '../support/fixtures';

async function submitSearch(page, term) {
  await page.getByRole('searchbox').fill(term);
  await page.getByRole('searchbox').press('Enter');
}

test('Enter moves the map to the first suggested place', async ({ createMember, openApp }) => {
  await createStore(await createMember('owner'), { name: 'Busan', lat: 35.1575, lng: 129.059 });
  const page = await openApp();
  await openTab(page, 'Map');

  await submitSearch(page, '부산 서면');

  await expect(getButton(page, 'Busan pin')).toBeVisible();
});

test('Enter filters the map by the first suggested goods', async ({ createMember, openApp }) => {
  const owner = await createMember('owner');
  const { id } = await createStore(owner);
  await addGoodsTag({ client: owner.client, path: { id }, body: { label: 'tiny bear' } });
  const page = await openApp();
  await openTab(page, 'Map');

  await submitSearch(page, 'bear');

  await expect(getButton(page, 'Remove tiny bear')).toBeVisible();
});

test("Enter moves a new store's pin to the first suggested place", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember('owner') });
  await openTab(page, 'Me');
  await clickButtons(page, 'Register Store', 'Search a place');

  await submitSearch(page, '부산 서면');

  await expect(getField(page, 'Address')).toHaveValue(/Busan$/);
});

test('a tap on the map closes the suggestions and keeps the term', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'Map');
  await page.getByRole('searchbox').fill('부산 서면');
  const suggestion = getButton(page, /^Seomyeon/).first();
  await expect(suggestion).toBeVisible();

  await page.mouse.click(100, 480);

  await expect(suggestion).toBeHidden();
  await expect(page.getByRole('searchbox')).toHaveValue('부산 서면');
});

test('a selected place collapses the store list that covers the map', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'Map');
  const listHeader = getButton(page, '0 stores in this area');
  await listHeader.click();
  await expect(listHeader).toHaveAttribute('aria-expanded', 'true');

  await submitSearch(page, '부산 서면');

  await expect(listHeader).toHaveAttribute('aria-expanded', 'false');
});
