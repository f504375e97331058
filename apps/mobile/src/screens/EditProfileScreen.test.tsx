import { screen } from '@testing-library/react-native';

import { buildProblem, mockRoute } from '../../tests/fakeApi';
import { currentUser } from '../../tests/fixtures';
import { findRequest, pressButtons, pressTab } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

function openEditor(member = currentUser) {
  return renderScreen('EditProfile', { params: { member }, viewer: member });
}

async function submitNickname(nickname) {
  const app = await openEditor();
  await app.user.paste(screen.getByLabelText('Nickname'), nickname);
  await pressButtons(app.user, 'Save');
  return app;
}

beforeEach(() => mockRoute('PUT /me', ({ body }) => ({ ...currentUser, ...body })));

it('shows a changed nickname on Me', async () => {
  const { user } = await submitNickname('renamed');

  await pressTab(user, 'Me');

  expect(await screen.findByText('renamed')).toBeVisible();
});

it.each([
  [409, 'nickname_taken', 'That nickname is taken.'],
  [503, 'unavailable', 'Degul is busy right now. Try again in a moment.'],
])('keeps the nickname after a %d %s', async (status, code, message) => {
  mockRoute('PUT /me', buildProblem(status, code));

  await submitNickname('renamed');

  await screen.findByText(message);
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('renamed');
});

it('uploads a new avatar', async () => {
  mockRoute('POST /media', { url: 'avatar-url' });
  const { user } = await openEditor();

  await pressButtons(user, 'Change photo', 'Save');

  expect((await findRequest('PUT /me')).body.avatarUrl).toBe('avatar-url');
});

it('removes the avatar', async () => {
  const { user } = await openEditor({ ...currentUser, avatarUrl: 'avatar-url' });

  await pressButtons(user, 'Remove photo', 'Save');

  expect((await findRequest('PUT /me')).body.avatarUrl).toBe('');
});
