import { screen } from '@testing-library/react-native';

import { createPendingResponse, mockRoute } from '../../../tests/fakeApi';
import { buildPage, buildPost, currentUser, moderatorUser } from '../../../tests/fixtures';
import { openStore } from '../../../tests/openStore';
import { findRequest, pressButtons, queryButton } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';

async function openPostMenu(viewer) {
  mockRoute('GET /posts', buildPage([buildPost()]));
  const app = await renderScreen('Feed', { viewer });
  await pressButtons(app.user, 'Post options');
  return app;
}

it('removes the posts of a blocked member before the feed reloads', async () => {
  const { user } = await openPostMenu(currentUser);
  mockRoute('GET /posts', createPendingResponse());

  await pressButtons(user, 'Block bori_bear', 'Block');

  expect(await screen.findByText('No posts yet — be the first')).toBeVisible();
});

it('reports a store as closed down', async () => {
  const { user } = await openStore();

  await pressButtons(user, 'Store options', 'Report', 'Closed down');

  expect((await findRequest('POST /reports')).body).toEqual({
    targetType: 'store',
    targetId: 'store-1',
    reason: 'closed_down',
  });
});

it('offers no Hide to a member', async () => {
  await openPostMenu(currentUser);

  expect(queryButton('Hide')).toBeNull();
});

it('lets a moderator hide a post with a reason', async () => {
  const { user } = await openPostMenu(moderatorUser);

  await pressButtons(user, 'Hide', 'Spam');

  expect((await findRequest('POST /moderation/actions')).body).toEqual({
    targetType: 'post',
    targetId: 'post-1',
    action: 'hide',
    reason: 'spam',
  });
});
