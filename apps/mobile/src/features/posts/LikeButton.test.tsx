import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildProblem,
  createPendingResponse,
  listRequests,
  mockRoute,
} from '../../../tests/fakeApi';
import { buildPage, buildPost, currentUser } from '../../../tests/fixtures';
import { findButton, getButton, pressButtons } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';

const likeRoute = 'POST /posts/post-1/like';

beforeEach(() => mockRoute('GET /posts', buildPage([buildPost({ likeCount: 3 })])));

it('shows the like before the server responds', async () => {
  mockRoute(likeRoute, createPendingResponse());
  const { user } = await renderScreen('Feed', { viewer: currentUser });

  await user.press(await findButton('Like, 3 likes'));

  expect(getButton('Unlike, 4 likes')).toBeVisible();
});

it.each([
  [5, [true]],
  [4, [true, false]],
])('sends only the latest intent after %d quick taps', async (tapCount, expectedStates) => {
  const response = createPendingResponse();
  mockRoute(likeRoute, response);
  const { user } = await renderScreen('Feed', { viewer: currentUser });

  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    await user.press(await findButton(/, [34] likes/));
  }
  await act(async () => response.resolve({ liked: true, likeCount: 4 }));

  await waitFor(() =>
    expect(listRequests(likeRoute).map(({ body }) => body.liked)).toEqual(expectedStates),
  );
});

it('asks a visitor to sign in instead of sending the like', async () => {
  const { user } = await renderScreen('Feed');

  await user.press(await findButton('Like, 3 likes'));

  expect(screen.getByRole('heading', { name: 'Sign in to Degul' })).toBeVisible();
  expect(listRequests(likeRoute)).toEqual([]);
});

it('is disabled while offline', async () => {
  const { setOnline } = await renderScreen('Feed', { viewer: currentUser });
  await findButton('Like, 3 likes');

  setOnline(false);

  expect(getButton('Like, 3 likes')).toBeDisabled();
});

describe('when the request fails', () => {
  async function failLike() {
    mockRoute(likeRoute, buildProblem(503, 'unavailable'));
    const app = await renderScreen('Feed', { viewer: currentUser });
    await pressButtons(app.user, 'Like, 3 likes');
    await findButton('Retry');
    return app;
  }

  it('rolls back', async () => {
    await failLike();

    expect(getButton('Like, 3 likes')).toBeVisible();
  });

  it('sends the like again on Retry', async () => {
    const { user } = await failLike();
    mockRoute(likeRoute, { liked: true, likeCount: 5 });

    await pressButtons(user, 'Retry');

    expect(await findButton('Unlike, 5 likes')).toBeVisible();
  });
});
