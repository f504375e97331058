import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildProblem, createPendingResponse, mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost } from '../../tests/fixtures';
import { findButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';
import { invalidateAllQueries } from '../api/queryClient';

it('shows a skeleton while loading', async () => {
  mockRoute('GET /posts', createPendingResponse());

  await renderScreen('Feed');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

it('invites the first post when empty', async () => {
  await renderScreen('Feed');

  expect(await screen.findByText('No posts yet — be the first')).toBeVisible();
});

it('loads on Retry after an error', async () => {
  mockRoute('GET /posts', buildProblem(500, 'internal'));
  const { user } = await renderScreen('Feed');
  const retryButton = await findButton('Retry');
  mockRoute('GET /posts', buildPage([buildPost()]));

  await user.press(retryButton);

  expect(await screen.findByText('Got the rare one!')).toBeVisible();
});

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

it.each([
  ['a removed store', { storeId: 'store-1' }, 'Store removed'],
  ['a deleted author', { author: undefined }, 'Deleted user'],
  [
    'the store of a store post',
    { kind: 'store', storeId: 'store-1', store: { id: 'store-1', name: 'Orbit' } },
    'Orbit',
  ],
])('names %s', async (_name, overrides, expectedText) => {
  mockRoute('GET /posts', buildPage([buildPost(overrides)]));

  await renderScreen('Feed');

  expect(await screen.findByText(expectedText)).toBeVisible();
});
