import { act, screen, waitFor } from '@testing-library/react-native';

import { listRequests, mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost, currentUser } from '../../tests/fixtures';
import { findButton, findRequest, getButton, pressButtons, queryButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';
import { cacheStorageKey } from '../api/persistedCache';
import { updatePostDraft } from '../features/compose/postDrafts';
import { saveRecentSearch } from '../features/search/recentSearches';

const openMe = (viewer = currentUser) => renderScreen('Me', { viewer });

it('invites a visitor to sign in', async () => {
  await openMe(null);

  expect(getButton('Sign in')).toBeVisible();
});

it('shows no report queue to a member', async () => {
  await openMe();

  expect(queryButton('Reports')).toBeNull();
});

it('tells a suspended member', async () => {
  await openMe({ ...currentUser, isSuspended: true });

  expect(screen.getByText('Suspended')).toBeVisible();
});

it('shows a changed nickname', async () => {
  mockRoute('PUT /me', ({ body }) => ({ ...currentUser, ...body }));
  const { user } = await openMe();
  await pressButtons(user, 'Edit profile');

  await user.paste(screen.getByLabelText('Nickname'), 'renamed');
  await pressButtons(user, 'Save');

  expect(await screen.findByText('renamed')).toBeVisible();
});

it('uploads a new avatar', async () => {
  mockRoute('POST /media', { url: 'avatar-url' });
  const { user } = await openMe();

  await pressButtons(user, 'Edit profile', 'Change photo', 'Save');

  expect((await findRequest('PUT /me')).body.avatarUrl).toBe('avatar-url');
});

it('keeps the chosen language after a restart', async () => {
  const { user, restartApp } = await openMe();
  await pressButtons(user, 'Settings');
  await user.press(screen.getByRole('radio', { name: '한국어' }));

  await restartApp();

  expect(getButton('로그아웃')).toBeVisible();
});

describe('sign-out', () => {
  it("leaves nothing of the account in the device's storage", async () => {
    const { user, services } = await openMe();
    await services.imageFiles.saveResizedCopy('private.jpg');
    updatePostDraft('feed', { text: 'private draft', images: [{ fileName: 'private.jpg' }] });
    saveRecentSearch('stores', 'private search');

    await pressButtons(user, 'Sign out', 'Sign out');

    const storedValues = [
      ...services.keyValueStorage.items.values(),
      ...services.secureStorage.items.values(),
      ...services.imageFiles.listFileNames(),
    ];
    expect(storedValues.join()).not.toMatch(/private|refresh-1/);
  });

  it('empties the search box', async () => {
    const { user } = await renderScreen('Search', { viewer: currentUser });
    await user.paste(screen.getByRole('searchbox'), 'private');
    await screen.findByText('No matches for ‘private’');

    await user.press(screen.getByRole('tab', { name: 'Me' }));
    await pressButtons(user, 'Sign out', 'Sign out');
    await user.press(screen.getByRole('tab', { name: 'Search' }));

    expect(await screen.findByText('Recently added stores')).toBeVisible();
  });

  it('discards posts that were restored from storage', async () => {
    mockRoute('GET /posts', buildPage([buildPost({ text: 'Hidden post' })]));
    const { user, services, restartApp } = await renderScreen('Feed', { viewer: currentUser });
    await waitFor(() =>
      expect(services.keyValueStorage.items.get(cacheStorageKey)).toContain('Hidden post'),
    );
    act(() => services.network.setOnline(false));
    await restartApp();

    await user.press(screen.getByRole('tab', { name: 'Me' }));
    await pressButtons(user, 'Sign out', 'Sign out');
    await user.press(screen.getByRole('tab', { name: 'Feed' }));

    expect(await screen.findByText('Not available offline')).toBeVisible();
  });
});

describe('account deletion', () => {
  const naverUser = { ...currentUser, provider: 'regionalB' };

  it('deletes the content on request', async () => {
    const { user } = await openMe();
    await pressButtons(user, 'Delete account');

    await user.press(
      screen.getByRole('checkbox', { name: 'Also delete my posts, comments and reviews' }),
    );
    await pressButtons(user, 'Delete my account', 'Delete');

    expect((await findRequest('DELETE /me')).body).toEqual({ deleteContent: true });
  });

  it('ends signed out', async () => {
    const { user } = await openMe();

    await pressButtons(user, 'Delete account', 'Delete my account', 'Delete');

    expect(await findButton('Sign in')).toBeVisible();
  });

  it('sends a fresh Naver credential', async () => {
    const { user } = await openMe(naverUser);

    await pressButtons(user, 'Delete account', 'Delete my account', 'Delete');

    expect((await findRequest('DELETE /me')).body.credential).toEqual({ token: 'provider-token' });
  });

  it('keeps the account when the member cancels at the provider', async () => {
    const { user, services } = await openMe(naverUser);
    services.signInProviders.requestCredential.mockResolvedValue(null);

    await pressButtons(user, 'Delete account', 'Delete my account', 'Delete');

    await waitFor(() => expect(getButton('Delete my account')).toBeEnabled());
    expect(listRequests('DELETE /me')).toEqual([]);
  });
});
