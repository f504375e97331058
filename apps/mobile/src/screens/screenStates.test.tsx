import { screen } from '@testing-library/react-native';

import { buildProblem, createPendingResponse, mockRoute } from '../../tests/fakeApi';
import { currentUser } from '../../tests/fixtures';
import { findButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

const member = currentUser;

/** Each screen with the request that its content depends on. */
const screens = [
  { name: 'PostDetail', params: { postId: 'post-1' }, route: 'GET /posts/post-1' },
  { name: 'StoreDetail', params: { storeId: 'store-1' }, route: 'GET /stores/store-1' },
  { name: 'Profile', params: { userId: 'user-2' }, route: 'GET /users/user-2' },
  { name: 'Search', route: 'GET /search', emptyText: 'No stores yet' },
  { name: 'Inbox', route: 'GET /notifications', emptyText: 'Nothing new yet' },
  { name: 'SavedStores', route: 'GET /me/saved-stores', emptyText: 'No saved stores yet' },
  { name: 'WatchedGoods', route: 'GET /me/watched-goods', emptyText: 'Hunting for something?' },
  { name: 'BlockedMembers', route: 'GET /me/blocks', emptyText: "You haven't blocked anyone" },
  { name: 'Reports', route: 'GET /moderation/reports', emptyText: 'No reports here' },
  {
    name: 'DeleteAccount',
    params: { member },
    route: 'GET /users/user-1/stores',
    emptyText: 'You have no stores.',
  },
];

describe.each(screens)('$name', ({ name, params, route }) => {
  it('shows a skeleton while loading', async () => {
    mockRoute(route, createPendingResponse());

    await renderScreen(name, { params, viewer: member });

    expect(screen.getAllByRole('progressbar', { name: 'Loading' })[0]).toBeVisible();
  });

  it('offers a retry after an error', async () => {
    mockRoute(route, buildProblem(500, 'internal'));

    await renderScreen(name, { params, viewer: member });

    expect(await findButton('Retry')).toBeVisible();
  });

  it('explains that uncached content needs a connection', async () => {
    await renderScreen(name, { params, viewer: member, isOnline: false });

    expect(screen.getAllByText('Not available offline')[0]).toBeVisible();
  });
});

it.each(screens.filter(({ emptyText }) => emptyText))(
  '$name has an empty state',
  async ({ name, params, emptyText }) => {
    await renderScreen(name, { params, viewer: member });

    expect(await screen.findByText(emptyText)).toBeVisible();
  },
);

it.each(screens.filter(({ emptyText }) => !emptyText))(
  '$name leads back when its item has gone',
  async ({ name, params, route }) => {
    mockRoute(route, buildProblem(404, 'not_found'));

    await renderScreen(name, { params, viewer: member });

    expect(await findButton('Go back')).toBeVisible();
  },
);
