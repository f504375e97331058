import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { markReadUntil, useNotificationsQuery } from '../api/notifications';
import { Button } from '../components/Button';
import { CardListSkeleton } from '../components/CardListSkeleton';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { NotificationRow } from '../features/inbox/NotificationRow';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const notificationsQuery = useNotificationsQuery();
  const unreadItems =
    notificationsQuery.items?.filter((notification) => !notification.isRead) ?? [];
  const newestUnreadTime = unreadItems[0]?.createdAt;

  // What was unread during this visit keeps its mark after the server has recorded it as read.
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const unmarkedIds = unreadItems.map(({ id }) => id).filter((id) => !markedIds.includes(id));
  if (unmarkedIds.length > 0) {
    setMarkedIds([...markedIds, ...unmarkedIds]);
  }

  useEffect(() => {
    if (isFocused && newestUnreadTime !== undefined) {
      void markReadUntil(newestUnreadTime);
    }
  }, [isFocused, newestUnreadTime]);

  const watchButton = (
    <Button
      icon="notifications-outline"
      label={t('watches.add')}
      onPress={() => navigation.navigate('WatchedGoods')}
    />
  );
  return (
    <Screen>
      <StackHeader title={t('inbox.title')} />
      <PagedList
        query={notificationsQuery}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            isUnread={markedIds.includes(notification.id)}
          />
        )}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={watchButton}
          />
        }
      />
    </Screen>
  );
}
