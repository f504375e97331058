import { expect } from '@playwright/test';

import { getButton, getText } from '../support/actions';
import { createPost } from '../support/content';
import { test } from '../support/fixtures';

test('the Feed keeps its position after going back', async ({ createMember, openApp }) => {
  const member = await createMember('yuna');
  for (let number = 1; number <= 15; number++) {
    await createPost(member, { text: `Post ${number}` });
  }
  const page = await openApp();
  await page.getByRole('article').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getText(page, 'Post 1')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await getText(page, 'Post 1').click();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Post 1')).toBeInViewport();
});

test('a nickname opens its profile', async ({ createMember, openApp }) => {
  await createPost(await createMember('bori'));
  const page = await openApp();

  await page.getByRole('link', { name: 'bori' }).click();

  await expect(page.getByRole('tab', { name: 'Posts 1' })).toBeVisible();
});

test('the age follows a short nickname without a gap', async ({ createMember, openApp }) => {
  await createPost(await createMember('jo'));

  const page = await openApp();

  const nickname = await getText(page, 'jo').evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  });
  const age = await getText(page, /^· /).boundingBox();
  expect(age.x - nickname.right).toBeLessThan(8);
});
