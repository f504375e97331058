import { act, screen } from '@testing-library/react-native';

import { mockRoute } from '../../tests/fakeApi';
import { receiveMessage } from '../../tests/fakeSocket';
import { buildNotification, buildPage, currentUser } from '../../tests/fixtures';
import { findButton, findRequest } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';
import { invalidateAllQueries } from '../api/queryClient';

function openInbox(overrides) {
  mockRoute('GET /notifications', buildPage([buildNotification(overrides)]));
  return renderScreen('Inbox', { viewer: currentUser });
}

it('groups the likes of a post', async () => {
  await openInbox({ actorCount: 3 });

  expect(await screen.findByText('bori_bear and 2 others liked your post')).toBeVisible();
});

it('marks what it shows as read', async () => {
  await openInbox();

  expect((await findRequest('POST /notifications/read')).body).toEqual({ until: 1000 });
});

it('keeps the unread marks while it is open', async () => {
  await openInbox();
  await findRequest('POST /notifications/read');
  mockRoute('GET /notifications', buildPage([buildNotification({ actorCount: 2, isRead: true })]));

  await act(async () => invalidateAllQueries());

  expect(await screen.findByRole('link', { name: /^Unread, bori_bear and 1 other/ })).toBeVisible();
});

it('updates the unread count on inbox:update', async () => {
  const { services } = await renderScreen('Feed', { viewer: currentUser });
  mockRoute('GET /notifications/unread-count', { unreadCount: 3 });

  await receiveMessage(services, { type: 'inbox:update', channel: 'user:user-1' });

  expect(await findButton('Inbox, 3 unread')).toBeVisible();
});

it('tells the member that their profile was reset', async () => {
  await openInbox({ type: 'content_hidden', actor: undefined, postId: undefined });

  expect(await screen.findByText(/^A moderator reset your nickname and photo/)).toBeVisible();
});
