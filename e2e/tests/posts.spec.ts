import { createComment, setLike } from '@degul/api-client';
import { expect } from '@playwright/test';

import { clickButtons, getButton, getField, getText } from '../support/actions';
import { test } from '../support/fixtures';
import { createPost } from '../support/members';

test('acceptance 3: like and unlike move the count from 3 to 4 and back', async ({
  createMember,
  openApp,
}) => {
  const post = await createPost(await createMember('bori'));
  for (const nickname of ['first', 'second', 'third']) {
    const { client } = await createMember(nickname);
    await setLike({ client, path: { id: post.id }, body: { liked: true } });
  }
  const page = await openApp({ member: await createMember('yuna'), path: `/p/${post.id}` });

  for (const [buttonName, expectedState] of [
    ['Like, 3 likes', { liked: true, likeCount: 4 }],
    ['Unlike, 4 likes', { liked: false, likeCount: 3 }],
  ]) {
    const response = page.waitForResponse('**/like');
    await getButton(page, buttonName).click();
    expect(await (await response).json()).toEqual(expectedState);
  }

  await expect(getButton(page, 'Like, 3 likes')).toBeVisible();
});

test('acceptance 4: a reply is indented, is counted and has no Reply action', async ({
  createMember,
  openApp,
}) => {
  const author = await createMember('bori');
  const post = await createPost(author);
  await createComment({
    client: author.client,
    path: { id: post.id },
    body: { text: 'Which machine?' },
  });
  const page = await openApp({ member: await createMember('yuna'), path: `/p/${post.id}` });

  await getButton(page, 'Reply').click();
  await getField(page, 'Write a reply').fill('Second row');
  await getButton(page, 'Send').click();

  await expect(getButton(page, '2 comments')).toBeVisible();
  const rows = page.getByRole('listitem');
  await expect(rows).toHaveText([/Which machine/, /Second row/]);
  expect((await rows.last().boundingBox()).x).toBeGreaterThan((await rows.first().boundingBox()).x);
  await expect(getButton(rows.last(), 'Reply')).toHaveCount(0);
});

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

test('a like and a comment appear on another device without a refresh', async ({
  createMember,
  openApp,
}) => {
  const path = `/p/${(await createPost(await createMember('bori'))).id}`;
  const readerPage = await openApp({ path });
  await expect(getText(readerPage, 'No comments yet')).toBeVisible();
  const writerPage = await openApp({ member: await createMember('yuna'), path });

  await getButton(writerPage, 'Like, 0 likes').click();
  await expect(getButton(readerPage, 'Like, 1 like')).toBeVisible();

  await getField(writerPage, 'Write a comment').fill('Congratulations');
  await getButton(writerPage, 'Send').click();
  await expect(getText(readerPage, 'Congratulations')).toBeVisible();
});

test('a retry after a lost response leaves one post with the latest text', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember('yuna') });
  await getButton(page, 'Write a post').click();
  await getField(page, 'Post text').fill('First attempt');
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Post').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await getField(page, 'Post text').fill('Second attempt');
  await getButton(page, 'Post').click();

  await expect(page.getByRole('article')).toHaveText([/Second attempt/]);
});

test('an edit shows in the Feed with its mark', async ({ createMember, openApp }) => {
  const member = await createMember('yuna');
  await createPost(member);
  const page = await openApp({ member });

  await clickButtons(page, 'Post options', 'Edit');
  await getField(page, 'Post text').fill('Got two rare ones!');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('article')).toHaveText([/edited.*Got two rare ones!/]);
});

test('deleting a post from its own screen returns to the Feed', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember('yuna');
  await createPost(member);
  const page = await openApp({ member });
  await getButton(page, '0 comments').click();
  await getField(page, 'Write a comment').fill('Unsent');

  await clickButtons(page, 'Post options', 'Delete', 'Delete');

  await expect(getText(page, 'No posts yet — be the first')).toBeVisible();
});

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
