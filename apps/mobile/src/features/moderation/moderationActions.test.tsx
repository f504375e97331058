import { screen } from '@testing-library/react-native';

import { createPendingResponse, listRequests, mockRoute } from '../../../tests/fakeApi';
import {
  buildPage,
  buildPost,
  buildStore,
  currentUser,
  moderatorUser,
  otherAuthor,
} from '../../../tests/fixtures';
import { findRequest, pressButtons, queryButton } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';

function openQueue(overrides) {
  const group = {
    id: 'report-1',
    targetType: 'post',
    targetId: 'post-1',
    targetStatus: 'active',
    author: otherAuthor,
    texts: ['Reported text'],
    reportCount: 1,
    reasons: [{ reason: 'spam', count: 1 }],
    state: 'open',
    createdAt: Date.now(),
    ...overrides,
  };
  mockRoute('GET /moderation/reports', buildPage([group]));
  return renderScreen('Reports', { viewer: moderatorUser });
}

it('removes the posts of a blocked member before the feed reloads', async () => {
  mockRoute('GET /posts', buildPage([buildPost()]));
  const { user } = await renderScreen('Feed', { viewer: currentUser });
  await pressButtons(user, 'Post options');
  mockRoute('GET /posts', createPendingResponse());

  await pressButtons(user, 'Block bori_bear', 'Block');

  expect(await screen.findByText('No posts yet — be the first')).toBeVisible();
});

it('reports a store as closed down', async () => {
  mockRoute('GET /stores/store-1', buildStore());
  const { user } = await renderScreen('StoreDetail', {
    params: { storeId: 'store-1' },
    viewer: currentUser,
  });

  await pressButtons(user, 'Store options', 'Report', 'Closed down');

  expect((await findRequest('POST /reports')).body).toEqual({
    targetType: 'store',
    targetId: 'store-1',
    reason: 'closed_down',
  });
});

it('offers no Hide to a member', async () => {
  mockRoute('GET /posts', buildPage([buildPost()]));
  const { user } = await renderScreen('Feed', { viewer: currentUser });

  await pressButtons(user, 'Post options');

  expect(queryButton('Hide')).toBeNull();
});

it('dismisses the reports of deleted content', async () => {
  const { user } = await openQueue({ targetStatus: 'deleted' });

  await pressButtons(user, 'Dismiss', 'Dismiss');

  expect((await findRequest('POST /moderation/actions')).body).toEqual({
    targetType: 'post',
    targetId: 'post-1',
    action: 'dismiss',
  });
});

it('suspends a reported member', async () => {
  const { user } = await openQueue({ targetType: 'user', targetId: 'user-2' });

  await pressButtons(user, 'Suspend', 'Suspend');

  await screen.findByText('Member suspended');
  expect(listRequests('PUT /moderation/suspensions/user-2')).toHaveLength(1);
});

it('shows who resolved a report', async () => {
  await openQueue({ state: 'actioned', resolvedBy: moderatorUser, resolvedAt: Date.now() });

  expect(await screen.findByText('Actioned by yuna_spins')).toBeVisible();
});
