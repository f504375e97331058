import { screen } from '@testing-library/react-native';

import { listRequests, mockRoute } from '../../tests/fakeApi';
import {
  buildPage,
  buildProfile,
  buildReview,
  buildStore,
  currentUser,
  moderatorUser,
} from '../../tests/fixtures';
import { findButton, findRequest, pressButtons, queryButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

function openProfile(overrides, viewer = currentUser) {
  const profile = buildProfile(overrides);
  mockRoute(`GET /users/${profile.id}`, profile);
  return renderScreen('Profile', { params: { userId: profile.id }, viewer });
}

it("lists the member's reviews with their store", async () => {
  mockRoute('GET /users/user-2/reviews', buildPage([buildReview({ store: buildStore() })]));
  const { user } = await openProfile({ reviewCount: 1 });

  await user.press(await screen.findByRole('tab', { name: 'Reviews 1' }));

  expect(await screen.findByRole('link', { name: 'Orbit Capsules' })).toBeVisible();
});

it('reports the member', async () => {
  const { user } = await openProfile();

  await pressButtons(user, 'Member options', 'Report', 'Harassment');

  expect((await findRequest('POST /reports')).body).toEqual({
    targetType: 'user',
    targetId: 'user-2',
    reason: 'harassment',
  });
});

it("offers Unblock in place of a blocked member's content", async () => {
  await openProfile({ isBlocked: true });

  expect(await findButton('Unblock')).toBeVisible();
});

it('lets a moderator end a suspension', async () => {
  const { user } = await openProfile({ isSuspended: true }, moderatorUser);

  await pressButtons(user, 'Member options', 'End suspension');

  await screen.findByText('Suspension ended');
  expect(listRequests('DELETE /moderation/suspensions/user-2')).toHaveLength(1);
});

it("has no menu on the member's own profile", async () => {
  await openProfile(currentUser);

  await screen.findByText('yuna_spins');
  expect(queryButton('Member options')).toBeNull();
});

it('lets a moderator reset the profile with a reason', async () => {
  const { user } = await openProfile({}, moderatorUser);

  await pressButtons(user, 'Member options', 'Reset profile', 'Inappropriate');

  await screen.findByText('Nickname and photo reset');
  expect(listRequests('POST /moderation/actions')[0].body).toEqual({
    targetType: 'user',
    targetId: 'user-2',
    action: 'reset_profile',
    reason: 'inappropriate',
  });
});
