import { screen, waitFor } from '@testing-library/react-native';

import { buildProblem, listRequests, mockRoute } from '../../tests/fakeApi';
import { currentUser } from '../../tests/fixtures';
import { findButton, findRequest, getButton, pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

const naverUser = { ...currentUser, provider: 'regionalB' };

function openDeletion(member = currentUser) {
  return renderScreen('DeleteAccount', { params: { member }, viewer: member });
}

it('deletes the content on request', async () => {
  const { user } = await openDeletion();

  await user.press(
    screen.getByRole('checkbox', { name: 'Also delete my posts, comments and reviews' }),
  );
  await pressButtons(user, 'Delete my account', 'Delete');

  expect((await findRequest('DELETE /me')).body).toEqual({ deleteContent: true });
});

it('ends signed out', async () => {
  const { user } = await openDeletion();

  await pressButtons(user, 'Delete my account', 'Delete');

  expect(await findButton('Sign in')).toBeVisible();
});

it('sends a fresh Naver credential', async () => {
  const { user } = await openDeletion(naverUser);

  await pressButtons(user, 'Delete my account', 'Delete');

  expect((await findRequest('DELETE /me')).body.credential).toEqual({ token: 'provider-token' });
});

it('keeps the account when the member cancels at the provider', async () => {
  const { user, services } = await openDeletion(naverUser);
  services.signInProviders.requestCredential.mockResolvedValue(null);

  await pressButtons(user, 'Delete my account', 'Delete');

  await waitFor(() => expect(getButton('Delete my account')).toBeEnabled());
  expect(listRequests('DELETE /me')).toEqual([]);
});

it('deletes the account although the provider fails', async () => {
  const { user, services } = await openDeletion(naverUser);
  services.signInProviders.requestCredential.mockRejectedValue(new Error('refused'));

  await pressButtons(user, 'Delete my account', 'Delete');

  expect((await findRequest('DELETE /me')).body).toEqual({ deleteContent: false });
});

it('offers a retry when the deletion fails', async () => {
  mockRoute('DELETE /me', buildProblem(503, 'unavailable'));
  const { user } = await openDeletion();

  await pressButtons(user, 'Delete my account', 'Delete');

  expect(await findButton('Retry')).toBeVisible();
});
