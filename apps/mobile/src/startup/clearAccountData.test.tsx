import { act, screen, waitFor } from '@testing-library/react-native';

import { composePost } from '../../tests/composePost';
import { buildProblem, createPendingResponse, mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost, buildSession, currentUser } from '../../tests/fixtures';
import { findButton, findSavedCache, getButton, pressButtons, pressTab } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';
import { getPendingLike } from '../api/likes';
import { updatePostDraft } from '../features/compose/postDrafts';
import { saveRecentSearch } from '../features/search/recentSearches';

async function signOut(user) {
  await pressTab(user, 'Me');
  await pressButtons(user, 'Sign out', 'Sign out');
}

async function openFeedWithSavedPost(text) {
  mockRoute('GET /posts', ({ headers }) =>
    buildPage(headers.Authorization ? [buildPost({ text })] : []),
  );
  const app = await renderScreen('Me', { viewer: currentUser });
  await pressTab(app.user, 'Feed');
  await findSavedCache(app.services, text);
  return app;
}

describe('sign-out', () => {
  it("leaves nothing of the account in the device's storage", async () => {
    const { user, services } = await openFeedWithSavedPost('private post');
    await services.imageFiles.saveResizedCopy('private.jpg');
    updatePostDraft('feed', { text: 'private draft', images: [{ fileName: 'private.jpg' }] });
    saveRecentSearch('stores', 'private search');

    await signOut(user);

    const storedValues = [
      ...services.keyValueStorage.items.values(),
      ...services.secureStorage.items.values(),
      ...services.imageFiles.listFileNames(),
    ];
    expect(storedValues.join()).not.toMatch(/private|refresh-1/);
  });

  it("never saves the member's posts as the visitor's cache", async () => {
    const { user, services, setOnline, restartApp } = await openFeedWithSavedPost('private post');
    setOnline(false);
    await restartApp();
    const setItemSpy = jest.spyOn(services.keyValueStorage, 'setItem');

    await signOut(user);

    await findSavedCache(services, 'visitor');
    expect(setItemSpy.mock.calls.join()).not.toContain('private post');
  });

  it('discards posts that were restored from storage', async () => {
    const { user, setOnline, restartApp } = await openFeedWithSavedPost('private post');
    setOnline(false);
    await restartApp();

    await signOut(user);
    await pressTab(user, 'Feed');

    expect(await screen.findByText('Not available offline')).toBeVisible();
  });

  it('empties the search box', async () => {
    const { user } = await renderScreen('Search', { viewer: currentUser });
    await user.paste(screen.getByRole('searchbox'), 'private');
    await screen.findByText('No matches for ‘private’');

    await signOut(user);
    await pressTab(user, 'Search');

    expect(await screen.findByText('Recently added stores')).toBeVisible();
  });

  it('does not show the visitor a like whose response arrives afterwards', async () => {
    const likeResponse = createPendingResponse();
    mockRoute('GET /posts', buildPage([buildPost()]));
    mockRoute('POST /posts/post-1/like', likeResponse);
    const { user } = await renderScreen('Feed', { viewer: currentUser });
    await pressButtons(user, 'Like, 3 likes');
    await signOut(user);
    await pressTab(user, 'Feed');
    await findButton(/likes$/);

    await act(async () => likeResponse.resolve({ liked: true, likeCount: 4 }));

    await waitFor(() => expect(getPendingLike('post-1')).toBeUndefined());
    expect(getButton(/^Like,/)).toBeVisible();
  });
});

describe('an expired session', () => {
  async function signInAfterExpiry(nextUser) {
    const { user } = await composePost('Hello');
    mockRoute('POST /posts', buildProblem(401, 'unauthenticated'));
    mockRoute('POST /auth/refresh', buildProblem(401, 'unauthenticated'));
    mockRoute('POST /auth/regionalA', buildSession(nextUser));
    await pressButtons(user, 'Post');
    await screen.findByText('Your session has ended. Sign in again.');

    await pressTab(user, 'Feed');
    await pressButtons(user, 'New post', 'Continue with Kakao');
  }

  it('keeps the draft for the same member', async () => {
    await signInAfterExpiry(currentUser);

    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('Hello');
  });

  it('does not show the draft to another member', async () => {
    await signInAfterExpiry({ ...currentUser, id: 'user-3' });

    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');
  });
});
