import { expect } from '@playwright/test';

import { clickButtons, getButton, getField, getText, openTab } from '../support/actions';
import { createPost } from '../support/content';
import { test } from '../support/fixtures';

test('the posts of a deleted account read "Deleted user"', async ({ createMember, openApp }) => {
  const member = await createMember('yuna');
  await createPost(member);
  const page = await openApp({ member });

  await openTab(page, 'Me');
  await clickButtons(page, 'Delete account', 'Delete my account', 'Delete');
  await openTab(page, 'Feed');

  await expect(page.getByRole('article')).toHaveText([/Deleted user/]);
});

test('a count of one on Me has a singular label', async ({ createMember, openApp }) => {
  const member = await createMember('yuna');
  await createPost(member);
  const page = await openApp({ member });

  await openTab(page, 'Me');

  await expect(getButton(page, /^\d+ (Post|Store|Review)s?$/)).toHaveText([
    '1Post',
    '0Stores',
    '0Reviews',
  ]);
});

test('Enter saves a new nickname', async ({ createMember, openApp }) => {
  const page = await openApp({ member: await createMember('yuna') });
  await openTab(page, 'Me');
  await getButton(page, 'Edit profile').click();

  await getField(page, 'Nickname').fill('yuna_spins');
  await getField(page, 'Nickname').press('Enter');

  await expect(getText(page, 'yuna_spins')).toBeVisible();
});
