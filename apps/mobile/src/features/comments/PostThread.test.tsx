import { act, screen } from '@testing-library/react-native';

import {
  buildProblem,
  createPendingResponse,
  listIdempotencyKeys,
  mockRoute,
} from '../../../tests/fakeApi';
import {
  buildComment,
  buildPage,
  buildPost,
  currentUser,
  ownContent,
} from '../../../tests/fixtures';
import { findButton, findRequest, pressButtons, queryButton } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';

const createRoute = 'POST /posts/post-1/comments';

async function openThread(comments) {
  mockRoute('GET /posts/post-1', buildPost());
  mockRoute('GET /posts/post-1/comments', buildPage(comments));
  const app = await renderScreen('PostDetail', {
    params: { postId: 'post-1' },
    viewer: currentUser,
  });
  await screen.findByLabelText('Write a comment');
  return app;
}

async function sendComment(user, text) {
  await user.paste(screen.getByLabelText(/^Write a (comment|reply)$/), text);
  await pressButtons(user, 'Send');
}

beforeEach(() =>
  mockRoute(createRoute, ({ body }) => buildComment({ id: 'new', ...ownContent, ...body })),
);

it('sends a reply with its parent', async () => {
  const { user } = await openThread([buildComment()]);
  await pressButtons(user, 'Reply');

  await sendComment(user, 'Second row');

  expect((await findRequest(createRoute)).body).toEqual({
    text: 'Second row',
    parentId: 'comment-1',
  });
});

it('shows a new comment before the list contains it', async () => {
  const { user } = await openThread([buildComment()]);

  await sendComment(user, 'Congratulations');

  expect(await screen.findByText('Congratulations')).toBeVisible();
});

it('shows a deleted parent as a placeholder without Reply', async () => {
  await openThread([
    buildComment({ status: 'deleted' }),
    buildComment({ id: 'reply', parentId: 'comment-1' }),
  ]);

  expect(await screen.findByText('Deleted comment')).toBeVisible();
  expect(queryButton('Reply')).toBeNull();
});

it('retries with the same idempotency key', async () => {
  mockRoute(createRoute, buildProblem(503, 'unavailable'));
  const { user } = await openThread([]);
  await sendComment(user, 'Hello');
  await screen.findByRole('alert');

  await pressButtons(user, 'Send');

  const [firstKey, secondKey] = listIdempotencyKeys(createRoute);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

it('applies the current text when a retry returns an earlier attempt', async () => {
  mockRoute(createRoute, buildComment({ text: 'First attempt' }));
  mockRoute('PUT /comments/comment-1', ({ body }) => buildComment(body));
  const { user } = await openThread([]);

  await sendComment(user, 'Second attempt');

  expect(await screen.findByText('Second attempt')).toBeVisible();
});

it('treats text that is written anew after a failure as another comment', async () => {
  mockRoute(createRoute, buildProblem(503, 'unavailable'));
  const { user } = await openThread([]);
  await sendComment(user, 'First comment');
  await screen.findByRole('alert');

  await user.clear(screen.getByLabelText('Write a comment'));
  await sendComment(user, 'Second comment');

  const [firstKey, secondKey] = listIdempotencyKeys(createRoute);
  expect(secondKey).not.toBe(firstKey);
});

it("updates the feed's count when the member leaves before the response", async () => {
  const response = createPendingResponse();
  mockRoute(createRoute, response);
  mockRoute('GET /posts', buildPage([buildPost()]));
  const { user } = await openThread([]);
  await sendComment(user, 'Which machine?');
  await pressButtons(user, 'Back', 'Discard');
  mockRoute('GET /posts/post-1', buildPost({ commentCount: 1 }));

  await act(async () => response.resolve(buildComment()));

  expect(await findButton('1 comment')).toBeVisible();
});

it("edits the member's own comment", async () => {
  const { user } = await openThread([buildComment(ownContent)]);
  await pressButtons(user, 'Comment options', 'Edit');

  await user.paste(screen.getByLabelText('Comment'), 'Edited');
  await pressButtons(user, 'Save');

  expect((await findRequest('PUT /comments/comment-1')).body).toEqual({ text: 'Edited' });
});

it('asks before leaving with an unsent comment', async () => {
  const { user } = await openThread([]);
  await user.paste(screen.getByLabelText('Write a comment'), 'Unsent');

  await pressButtons(user, 'Back');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeVisible();
});

describe('when the server refuses the text', () => {
  beforeEach(async () => {
    mockRoute(
      createRoute,
      buildProblem(422, 'validation_failed', [{ field: 'text', code: 'blocked_word' }]),
    );
    const { user } = await openThread([]);
    await sendComment(user, 'Refused text');
    await screen.findByRole('alert');
  });

  it('names the cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      "This has a word that isn't allowed on Degul.",
    );
  });

  it('keeps the text', () => {
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Refused text');
  });
});
