import { expect } from '@playwright/test';

import { clickButtons, getButton, getField, getText, openTab } from '../support/actions';
import { createPost } from '../support/content';
import { test } from '../support/fixtures';

test('acceptance 12: offline keeps the feed readable and disables submit', async ({
  createMember,
  openApp,
}) => {
  await createPost(await createMember('bori'));
  const page = await openApp({ member: await createMember('yuna') });
  await expect(getText(page, 'Got the rare one!')).toBeVisible();

  await page.context().setOffline(true);

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getText(page, 'Got the rare one!')).toBeVisible();
  await getButton(page, 'New post').click();
  await getField(page, 'Post text').fill('Written offline');
  await expect(getButton(page, 'Post')).toBeDisabled();
});

test('an open dialog disables its write when the connection drops', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember('yuna');
  await createPost(member);
  const page = await openApp({ member });
  await clickButtons(page, 'Post options', 'Delete');

  await page.context().setOffline(true);

  await expect(getButton(page.getByRole('alertdialog'), 'Delete')).toBeDisabled();
});

test('a menu says why its items are disabled', async ({ createMember, openApp }) => {
  await createPost(await createMember('bori'));
  const page = await openApp();
  await getButton(page, 'Post options').click();

  await page.context().setOffline(true);

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText("You're offline");
});

test('a member can sign out while offline', async ({ createMember, openApp }) => {
  const page = await openApp({ member: await createMember('yuna') });
  await openTab(page, 'Me');
  await page.context().setOffline(true);

  await clickButtons(page, 'Sign out', 'Sign out');

  await expect(getText(page, 'Your collection starts here')).toBeVisible();
});
