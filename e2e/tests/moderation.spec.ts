import { applyModerationAction, blockUser } from '@degul/api-client';
import { expect } from '@playwright/test';

import { clickButtons, getButton, getText, openTab } from '../support/actions';
import { createPost, createStore, uploadPhoto } from '../support/content';
import { test } from '../support/fixtures';

const emptyFeedText = 'No posts yet — be the first';

function hidePost({ client }, post) {
  return applyModerationAction({
    client,
    body: { targetType: 'post', targetId: post.id, action: 'hide', reason: 'spam' },
  });
}

test('a reported post is hidden from the queue and leaves its open screen', async ({
  createMember,
  openApp,
}) => {
  const post = await createPost(await createMember('spammer'));
  const reporterPage = await openApp({ member: await createMember('yuna'), path: `/p/${post.id}` });
  await clickButtons(reporterPage, 'Report', 'Spam');
  await expect(getText(reporterPage, 'Report sent. Thank you.')).toBeVisible();

  const moderatorPage = await openApp({ member: await createMember('moderator') });
  await openTab(moderatorPage, 'Me');
  await clickButtons(moderatorPage, 'Reports', 'Hide', 'Spam');

  await expect(getText(moderatorPage, 'No reports here')).toBeVisible();
  await expect(getText(reporterPage, 'This post is gone')).toBeVisible();
});

test('the author sees a hidden post with its reason and its photo', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember('bori');
  await hidePost(
    await createMember('moderator'),
    await createPost(member, { images: [await uploadPhoto(member)] }),
  );

  const page = await openApp({ member });

  await expect(getText(page, 'Hidden · Spam')).toBeVisible();
  await expect(getButton(page, 'Photo 1 of 1').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    720,
  );
});

test('an unhidden post returns to the Feed', async ({ createMember, openApp }) => {
  const moderator = await createMember('moderator');
  await hidePost(moderator, await createPost(await createMember('bori')));
  const moderatorPage = await openApp({ member: moderator });

  await clickButtons(moderatorPage, 'Post options', 'Unhide');
  await expect(getText(moderatorPage, 'Visible again')).toBeVisible();

  await expect(getText(await openApp(), 'Got the rare one!')).toBeVisible();
});

test("a blocked member's posts leave the Feed", async ({ createMember, openApp }) => {
  await createPost(await createMember('bori'));
  const page = await openApp({ member: await createMember('yuna') });

  await clickButtons(page, 'Post options', 'Block bori', 'Block');

  await expect(getText(page, emptyFeedText)).toBeVisible();
});

test("a post names a blocked member's store as such", async ({ createMember, openApp }) => {
  const store = await createStore(await createMember('owner'));
  await createPost(await createMember('bori'), { storeId: store.id });
  const member = await createMember('yuna');
  await blockUser({ client: member.client, path: { id: store.ownerId } });

  const page = await openApp({ member });

  await expect(page.getByRole('article')).toHaveText([/Blocked member's store/]);
});

test('unblocking in Settings brings the posts back', async ({ createMember, openApp }) => {
  const post = await createPost(await createMember('bori'));
  const member = await createMember('yuna');
  await blockUser({ client: member.client, path: { id: post.authorId } });
  const page = await openApp({ member });
  await expect(getText(page, emptyFeedText)).toBeVisible();

  await openTab(page, 'Me');
  await clickButtons(page, 'Settings', 'Blocked members', 'Unblock', 'Back', 'Back');
  await openTab(page, 'Feed');

  await expect(getText(page, 'Got the rare one!')).toBeVisible();
});

test("a profile reset replaces the nickname in the member's open app", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember('offensive');
  await createPost(member);
  const memberPage = await openApp({ member });
  await openTab(memberPage, 'Me');
  const moderatorPage = await openApp({ member: await createMember('moderator') });
  await getText(moderatorPage, 'offensive').click();

  await clickButtons(moderatorPage, 'Member options', 'Reset profile', 'Inappropriate');

  await expect(getText(memberPage, /^degul\w{8}$/)).toBeVisible();
});
