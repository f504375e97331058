import { screen } from '@testing-library/react-native';

import { createPendingResponse, mockRoute } from '../../tests/fakeApi';
import { buildProfile, currentUser, moderatorUser } from '../../tests/fixtures';
import { findButton, getButton, pressButtons, queryButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

const profileRoute = 'GET /users/user-1';

function openMe(viewer = currentUser) {
  return renderScreen('Me', { viewer });
}

it('invites a visitor to sign in', async () => {
  await renderScreen('Me');

  expect(getButton('Sign in')).toBeVisible();
});

it("shows the member's counts", async () => {
  mockRoute(profileRoute, buildProfile({ ...currentUser, postCount: 12 }));

  await openMe();

  expect(await findButton('12 Posts')).toBeVisible();
});

it('shows the member without counts while they load', async () => {
  mockRoute(profileRoute, createPendingResponse());

  await openMe();

  expect(getButton('Posts')).toHaveTextContent(/–/);
});

it('shows the member after a cold start offline', async () => {
  await renderScreen('Me', { viewer: currentUser, isOnline: false });

  expect(screen.getByText('yuna_spins')).toBeVisible();
});

it.each([
  ['Edit profile', 'Edit profile'],
  ['My posts', 'Profile'],
  ['Saved stores', 'Saved stores'],
  ['Watched goods', 'Watched goods'],
  ['Reports', 'Reports'],
  ['Settings', 'Settings'],
  ['Delete account', 'Delete account'],
])('leads from %s to the screen "%s"', async (buttonName, expectedTitle) => {
  const { user } = await openMe(moderatorUser);

  await pressButtons(user, buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

it('shows no report queue to a member', async () => {
  await openMe();

  expect(queryButton('Reports')).toBeNull();
});

it('shows a suspended member the suspension', async () => {
  await openMe({ ...currentUser, isSuspended: true });

  expect(screen.getByText('Suspended')).toBeVisible();
});
