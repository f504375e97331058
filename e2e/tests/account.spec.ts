import { expect } from '@playwright/test';

import { clickButtons, getButton, getField, openTab, pickPhotos } from '../support/actions';
import { test } from '../support/fixtures';
import { createPost } from '../support/members';

test('the posts of a deleted account read "Deleted user"', async ({ createMember, openApp }) => {
  const member = await createMember('yuna');
  await createPost(member);
  const page = await openApp({ member });

  await openTab(page, 'Me');
  await clickButtons(page, 'Delete account', 'Delete my account', 'Delete');
  await openTab(page, 'Feed');

  await expect(page.getByRole('article')).toHaveText([/Deleted user/]);
});

test('an invalid access token is refreshed without a sign-out', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember('yuna');
  await createPost(member);
  member.session.accessToken = 'expired';

  const page = await openApp({ member });

  await expect(page.getByRole('article')).toBeVisible();
  await expect(getButton(page, 'Inbox')).toBeVisible();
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

test('a nickname opens its profile', async ({ createMember, openApp }) => {
  await createPost(await createMember('bori'));
  const page = await openApp();

  await page.getByRole('link', { name: 'bori' }).click();

  await expect(page.getByRole('tab', { name: 'Posts 1' })).toBeVisible();
});
