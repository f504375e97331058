import { screen } from '@testing-library/react-native';

import { buildProblem, createPendingResponse, mockRoute } from '../../tests/fakeApi';
import {
  buildNotification,
  buildPage,
  buildPost,
  buildProfile,
  buildReportGroup,
  buildStore,
  currentUser,
  moderatorUser,
  otherAuthor,
} from '../../tests/fixtures';
import { findButton, pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

/** Each screen with the request that its content depends on. One without `emptyText` shows a single item. */
const screens = [
  {
    name: 'Feed',
    route: 'GET /posts',
    response: buildPage([buildPost()]),
    loadedText: 'Got the rare one!',
    emptyText: 'No posts yet — be the first',
  },
  {
    name: 'Map',
    route: 'GET /stores',
    response: { items: [buildStore()], hasMore: false },
    loadedText: 'Orbit Capsules',
    emptyText: 'No stores here yet',
  },
  {
    name: 'Search',
    route: 'GET /search',
    response: buildPage([buildStore()]),
    loadedText: 'Orbit Capsules',
    emptyText: 'No stores yet',
  },
  {
    name: 'PostDetail',
    params: { postId: 'post-1' },
    route: 'GET /posts/post-1',
    response: buildPost(),
    loadedText: 'Got the rare one!',
  },
  {
    name: 'StoreDetail',
    params: { storeId: 'store-1' },
    route: 'GET /stores/store-1',
    response: buildStore(),
    loadedText: '18 Jandari-ro 6-gil',
  },
  {
    name: 'Profile',
    params: { userId: 'user-2' },
    route: 'GET /users/user-2',
    response: buildProfile(),
    loadedText: 'bori_bear',
  },
  {
    name: 'Inbox',
    route: 'GET /notifications',
    response: buildPage([buildNotification({ isRead: true })]),
    loadedText: 'bori_bear liked your post',
    emptyText: 'Nothing new yet',
  },
  {
    name: 'SavedStores',
    route: 'GET /me/saved-stores',
    response: buildPage([buildStore()]),
    loadedText: 'Orbit Capsules',
    emptyText: 'No saved stores yet',
  },
  {
    name: 'WatchedGoods',
    route: 'GET /me/watched-goods',
    response: buildPage([{ id: 'watch-1', label: 'tiny bear' }]),
    loadedText: 'tiny bear',
    emptyText: 'Hunting for something?',
  },
  {
    name: 'BlockedMembers',
    route: 'GET /me/blocks',
    response: buildPage([otherAuthor]),
    loadedText: 'bori_bear',
    emptyText: "You haven't blocked anyone",
  },
  {
    name: 'Reports',
    viewer: moderatorUser,
    route: 'GET /moderation/reports',
    response: buildPage([buildReportGroup()]),
    loadedText: 'Reported text',
    emptyText: 'No reports here',
  },
  {
    name: 'DeleteAccount',
    params: { member: currentUser },
    route: 'GET /users/user-1/stores',
    response: buildPage([buildStore()]),
    loadedText: 'Orbit Capsules',
    emptyText: 'You have no stores.',
  },
];

function openScreen({ name, params, viewer = currentUser }, options) {
  return renderScreen(name, { params, viewer, ...options });
}

describe.each(screens)('$name', (screenCase) => {
  const { route, response, loadedText } = screenCase;

  it('shows a skeleton while loading', async () => {
    mockRoute(route, createPendingResponse());

    await openScreen(screenCase);

    expect(screen.getAllByRole('progressbar', { name: 'Loading' })[0]).toBeVisible();
  });

  it('shows the loaded content', async () => {
    mockRoute(route, response);

    await openScreen(screenCase);

    expect(await screen.findByText(loadedText)).toBeVisible();
  });

  it('loads on Retry after an error', async () => {
    mockRoute(route, buildProblem(500, 'internal'));
    const { user } = await openScreen(screenCase);
    const retryButton = await findButton('Retry');
    mockRoute(route, response);

    await user.press(retryButton);

    expect(await screen.findByText(loadedText)).toBeVisible();
  });

  it('keeps loaded content below the offline banner', async () => {
    mockRoute(route, response);
    const { setOnline } = await openScreen(screenCase);
    await screen.findByText(loadedText);

    setOnline(false);

    await screen.findByText("You're offline");
    expect(screen.getByText(loadedText)).toBeVisible();
  });

  it('explains that uncached content needs a connection', async () => {
    await openScreen(screenCase, { isOnline: false });

    expect(screen.getAllByText('Not available offline')[0]).toBeVisible();
  });

  it('loads after reconnecting', async () => {
    mockRoute(route, response);
    const { setOnline } = await openScreen(screenCase, { isOnline: false });

    setOnline(true);

    expect(await screen.findByText(loadedText)).toBeVisible();
  });
});

it.each(screens.filter(({ emptyText }) => emptyText))(
  '$name has an empty state',
  async (screenCase) => {
    await openScreen(screenCase);

    expect(await screen.findByText(screenCase.emptyText)).toBeVisible();
  },
);

it.each(screens.filter(({ emptyText }) => !emptyText))(
  '$name leads back when its item has gone',
  async (screenCase) => {
    mockRoute(screenCase.route, buildProblem(404, 'not_found'));
    const { user } = await openScreen(screenCase);

    await pressButtons(user, 'Go back');

    expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
  },
);
