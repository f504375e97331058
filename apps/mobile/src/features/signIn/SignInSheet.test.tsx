import { screen, waitFor } from '@testing-library/react-native';

import { buildProblem, mockRoute } from '../../../tests/fakeApi';
import { buildSession, currentUser } from '../../../tests/fixtures';
import { getButton, pressButtons } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';
import { getSession } from '../../auth/session';

async function openSheetFromNewPost() {
  const app = await renderScreen('Feed');
  await app.user.press(getButton('New post'));
  return app;
}

async function submitNickname(nickname) {
  mockRoute('POST /auth/regionalA', buildSession({ ...currentUser, nickname: undefined }));
  const { user } = await openSheetFromNewPost();
  await user.press(getButton('Continue with Kakao'));
  await user.paste(await screen.findByLabelText('Nickname'), nickname);
  await user.press(getButton(/continue$/i));
}

it('continues the interrupted action after sign-in', async () => {
  mockRoute('POST /auth/regionalA', buildSession());
  const { user } = await openSheetFromNewPost();

  await user.press(getButton('Continue with Kakao'));

  expect(await screen.findByLabelText('Post text')).toBeVisible();
});

it('continues the interrupted action after the nickname step', async () => {
  mockRoute('PUT /me', currentUser);

  await submitNickname('yuna_spins');

  expect(await screen.findByLabelText('Post text')).toBeVisible();
});

it('rejects a one-character nickname', async () => {
  await submitNickname('a');

  expect(await screen.findByText('Use at least 2 characters.')).toBeVisible();
});

it('stays open with a retry message when the provider refuses', async () => {
  const { user, services } = await openSheetFromNewPost();
  services.signInProviders.requestCredential.mockRejectedValue(new Error('refused'));

  await user.press(getButton('Continue with Naver'));

  expect(await screen.findByText("Sign-in didn't go through. Please try again.")).toBeVisible();
});

it('shows no message when the user cancels', async () => {
  const { user, services } = await openSheetFromNewPost();
  services.signInProviders.requestCredential.mockResolvedValue(null);

  await user.press(getButton('Continue with Apple'));

  await waitFor(() => expect(getButton('Continue with Apple')).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps no session when the nickname step is dismissed', async () => {
  mockRoute('POST /auth/regionalA', buildSession({ ...currentUser, nickname: undefined }));
  const { user } = await openSheetFromNewPost();
  await pressButtons(user, 'Continue with Kakao');
  await screen.findByLabelText('Nickname');

  await pressButtons(user, 'Close');

  expect(getSession()).toBeNull();
});

describe('when the nickname is taken', () => {
  beforeEach(async () => {
    mockRoute('PUT /me', buildProblem(409, 'nickname_taken'));
    await submitNickname('bori_bear');
    await screen.findByRole('alert');
  });

  it('names the cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('That nickname is taken.');
  });

  it('keeps it in the field', () => {
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('bori_bear');
  });
});
