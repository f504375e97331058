import {
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
  type Notification,
} from '@degul/api-client';
import { useQuery } from '@tanstack/react-query';

import type { PagedQuery } from '../lib/queryState';
import { currentUserKey } from './account';
import { invalidateQueries } from './queryClient';
import { refetchForMessage, useChannel } from './realtime/useChannel';
import { usePagedQuery } from './usePagedQuery';

const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unreadCount'],
};

export function useNotificationsQuery(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: (cursor, signal) => listNotifications({ query: { cursor }, signal }),
    staleTime: 0,
  });
}

/** Returns the unread count, which the member's channel keeps current. */
export function useLiveUnreadCount(userId: string): number {
  // A notification can also mean that a moderator has reset the member's profile.
  useChannel(`user:${userId}`, (message) =>
    refetchForMessage(message, [notificationKeys.all, currentUserKey]),
  );

  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: async ({ signal }) => (await getUnreadCount({ signal })).data,
  });
  return data?.unreadCount ?? 0;
}

/** On failure the notifications stay unread, which needs no message. */
export async function markReadUntil(until: number): Promise<void> {
  await markNotificationsRead({ body: { until }, throwOnError: false });
  invalidateQueries(notificationKeys.all);
}
