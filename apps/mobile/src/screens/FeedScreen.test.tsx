import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildProblem, listRequests, mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost } from '../../tests/fixtures';
import { findButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';
import { invalidateAllQueries } from '../api/queryClient';

it('offers a retry above cached posts that could not be updated', async () => {
  mockRoute('GET /posts', buildPage([buildPost()]));
  await renderScreen('Feed');
  await screen.findByText('Got the rare one!');
  mockRoute('GET /posts', buildProblem(503, 'unavailable'));

  await act(async () => invalidateAllQueries());

  expect(await findButton("Couldn't update, Retry")).toBeVisible();
  expect(screen.getByText('Got the rare one!')).toBeVisible();
});

it('loads the next page at the end of the list', async () => {
  mockRoute('GET /posts', ({ query }) =>
    query.cursor === 'next'
      ? buildPage([buildPost({ id: 'post-2', text: 'Older post' })])
      : buildPage([buildPost()], 'next'),
  );

  await renderScreen('Feed');

  expect(await screen.findByText('Older post')).toBeVisible();
});

it('shows new posts after a pull to refresh', async () => {
  await renderScreen('Feed');
  await screen.findByText('No posts yet — be the first');
  mockRoute('GET /posts', buildPage([buildPost()]));

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Got the rare one!')).toBeVisible();
});

it('loads a failed next page on Retry', async () => {
  mockRoute('GET /posts', ({ query }) =>
    query.cursor ? buildProblem(503, 'unavailable') : buildPage([buildPost()], 'next'),
  );
  const { user } = await renderScreen('Feed');
  const retryButton = await findButton('Retry');
  mockRoute('GET /posts', buildPage([buildPost({ id: 'post-2', text: 'Older post' })]));

  await user.press(retryButton);

  expect(await screen.findByText('Older post')).toBeVisible();
});

it('needs one request for a page', async () => {
  mockRoute(
    'GET /posts',
    buildPage([buildPost(), buildPost({ id: 'post-2', text: 'Older post' })]),
  );

  await renderScreen('Feed');
  await screen.findByText('Older post');

  expect(listRequests()).toMatchObject([{ route: 'GET /posts' }]);
});
