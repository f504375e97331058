import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButtons } from '../../tests/queries';
import { requestTestCredential } from './credentialRequest';
import { TestLoginDialog } from './TestLoginDialog';

async function chooseLogin(buttonName) {
  const pendingCredential = requestTestCredential();
  render(<TestLoginDialog />);
  await pressButtons(userEvent.setup(), buttonName);
  return pendingCredential;
}

it('returns the token of the chosen login', async () => {
  expect(await chooseLogin('Store owner')).toEqual({ token: 'owner' });
});

it('returns null on cancel', async () => {
  expect(await chooseLogin('Cancel')).toBeNull();
});

it('closes after a choice', async () => {
  await chooseLogin('Collector');

  await waitFor(() => expect(screen.queryByText('Choose a test login')).toBeNull());
});
