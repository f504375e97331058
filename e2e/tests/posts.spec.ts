import { createComment, setLike } from '@degul/api-client';
import { expect } from '@playwright/test';

import { clickButtons, getButton, getField, getText } from '../support/actions';
import { createPost } from '../support/content';
import { test } from '../support/fixtures';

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
