import { expect } from '@playwright/test';

import { getButton, getField, getText } from '../support/actions';
import { createPost } from '../support/content';
import { test } from '../support/fixtures';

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
