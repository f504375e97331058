import { expect } from '@playwright/test';

import { clickButtons, getButton, openTab } from '../support/actions';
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
