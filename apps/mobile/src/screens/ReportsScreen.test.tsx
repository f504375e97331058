import { screen } from '@testing-library/react-native';

import { listRequests, mockRoute } from '../../tests/fakeApi';
import { buildPage, buildReportGroup, moderatorUser } from '../../tests/fixtures';
import { findRequest, pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

function openQueue(overrides) {
  mockRoute('GET /moderation/reports', buildPage([buildReportGroup(overrides)]));
  return renderScreen('Reports', { viewer: moderatorUser });
}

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
