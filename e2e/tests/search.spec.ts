import { createComment } from '@degul/api-client';
import { expect } from '@playwright/test';

import { clickButtons, getButton, openTab } from '../support/actions';
import { createPost } from '../support/content';
import { test } from '../support/fixtures';

test('acceptance 10: posts sort by comment count', async ({ createMember, openApp }) => {
  const member = await createMember('bori');
  for (const commentCount of [1, 2, 0]) {
    const post = await createPost(member, { text: `Keychain with ${commentCount}` });
    for (let index = 0; index < commentCount; index++) {
      await createComment({ client: member.client, path: { id: post.id }, body: { text: 'Nice' } });
    }
  }
  const page = await openApp();
  await openTab(page, 'Search');

  await page.getByRole('radio', { name: 'Posts' }).click();
  await page.getByRole('searchbox').fill('keychain');
  await clickButtons(page, 'Sort by: Newest', 'Comments');

  await expect(page.getByRole('link')).toHaveText([/with 2/, /with 1/, /with 0/]);
});

test('acceptance 11: recent searches keep the newest ten and delete one at a time', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Search');
  const recentSearches = getButton(page, /^term \d+$/);
  const listTerms = (...numbers) => numbers.map((number) => new RegExp(`term ${number}$`));

  for (let number = 1; number <= 11; number++) {
    await page.getByRole('searchbox').fill(`term ${number}`);
    await page.getByRole('searchbox').press('Enter');
  }
  await getButton(page, 'Clear text').click();
  await expect(recentSearches).toHaveText(listTerms(11, 10, 9, 8, 7, 6, 5, 4, 3, 2));

  await getButton(page, 'Remove term 7').click();
  await expect(recentSearches).toHaveText(listTerms(11, 10, 9, 8, 6, 5, 4, 3, 2));
});
