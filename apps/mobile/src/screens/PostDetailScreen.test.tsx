import { screen } from '@testing-library/react-native';

import { buildProblem, createPendingResponse, listRequests, mockRoute } from '../../tests/fakeApi';
import { receiveMessage } from '../../tests/fakeSocket';
import { buildComment, buildPage, buildPost, currentUser, ownContent } from '../../tests/fixtures';
import { findButton, getButton, pressButtons, queryButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

async function openPost(overrides, viewer = currentUser) {
  mockRoute('GET /posts/post-1', buildPost(overrides));
  const app = await renderScreen('PostDetail', { params: { postId: 'post-1' }, viewer });
  await screen.findByText('No comments yet');
  return app;
}

it('shows the cached post before its own request completes', async () => {
  mockRoute('GET /posts', buildPage([buildPost({ viewCount: 312 })]));
  mockRoute('GET /posts/post-1', createPendingResponse());
  const { user } = await renderScreen('Feed');

  await user.press(await screen.findByText('Got the rare one!'));

  expect(screen.getByText('312 views')).toBeVisible();
});

it("records a member's view", async () => {
  await openPost();

  expect(listRequests('POST /posts/post-1/view')).toHaveLength(1);
});

it("records no visitor's view", async () => {
  await openPost({}, null);

  expect(listRequests('POST /posts/post-1/view')).toEqual([]);
});

it('shares the link of the post', async () => {
  const { user, services } = await openPost();

  await pressButtons(user, 'Share');

  expect(services.shareLink).toHaveBeenCalledWith('Got the rare one!', 'https://api.test/p/post-1');
});

it('opens the pressed photo full screen', async () => {
  const { user } = await openPost({ images: ['a', 'b'], thumbnails: ['a', 'b'] });

  await pressButtons(user, 'Photo 2 of 2');

  expect(await screen.findByText('2 / 2')).toBeVisible();
});

it('offers another member Report instead of Edit', async () => {
  const { user } = await openPost();

  await pressButtons(user, 'Post options');

  expect(getButton('Report')).toBeVisible();
  expect(queryButton('Edit')).toBeNull();
});

it('shows the author why the post is hidden', async () => {
  await openPost({ ...ownContent, status: 'hidden', hiddenReason: 'spam' });

  expect(screen.getByText('Hidden · Spam')).toBeVisible();
});

it('returns to the feed after the author deletes the post', async () => {
  const { user } = await openPost(ownContent);

  await pressButtons(user, 'Post options', 'Delete', 'Delete');

  expect(await screen.findByText('No posts yet — be the first')).toBeVisible();
});

it("shows another member's like as it happens", async () => {
  const { services } = await openPost();

  await receiveMessage(services, { type: 'post:like', channel: 'post:post-1', likeCount: 4 });

  expect(await findButton('Like, 4 likes')).toBeVisible();
});

it('does not count its own like twice when the event precedes the response', async () => {
  mockRoute('POST /posts/post-1/like', createPendingResponse());
  const { user, services } = await openPost();
  await pressButtons(user, 'Like, 3 likes');

  await receiveMessage(services, { type: 'post:like', channel: 'post:post-1', likeCount: 4 });
  await pressButtons(user, 'Unlike, 4 likes');

  expect(getButton('Like, 3 likes')).toBeVisible();
});

it('refetches the comments after a reconnection', async () => {
  const { services } = await openPost();
  mockRoute('GET /posts/post-1/comments', buildPage([buildComment()]));

  await receiveMessage(services, { type: 'joined', channel: 'post:post-1' });

  expect(await screen.findByText('Which machine?')).toBeVisible();
});

it('does not show a removed post again after a later failure', async () => {
  const update = { type: 'post:update', channel: 'post:post-1' };
  const { services } = await openPost();
  mockRoute('GET /posts/post-1', buildProblem(404, 'not_found'));
  await receiveMessage(services, update);
  await screen.findByText('This post is gone');

  mockRoute('GET /posts/post-1', buildProblem(503, 'unavailable'));
  await receiveMessage(services, update);

  expect(await findButton('Retry')).toBeVisible();
  expect(screen.queryByText('Got the rare one!')).toBeNull();
});

it("opens the author's post for editing", async () => {
  const { user } = await openPost(ownContent);

  await pressButtons(user, 'Post options', 'Edit');

  expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Got the rare one!');
});
