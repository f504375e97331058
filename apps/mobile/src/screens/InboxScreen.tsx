import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { markReadUntil, useNotificationsQuery } from '../api/notifications';
import { Button } from '../components/Button';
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
  const newestUnreadTime = notificationsQuery.items?.find(
    (notification) => !notification.isRead,
  )?.createdAt;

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
        renderItem={(notification) => <NotificationRow notification={notification} />}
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
