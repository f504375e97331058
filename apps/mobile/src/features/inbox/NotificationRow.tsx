import type { Notification, NotificationType } from '@degul/api-client';
import { radii, sizes, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { formatAge } from '../../i18n/formatAge';
import { useCurrentTime } from '../../lib/useCurrentTime';
import { createStyles } from '../../theme/createStyles';

const typeIcons: Record<NotificationType, IconName> = {
  comment: 'chatbubble',
  reply: 'chatbubble',
  like: 'heart',
  review: 'star',
  store_post: 'megaphone',
  goods_seen: 'pricetag',
  content_hidden: 'eye-off',
  content_restored: 'eye',
  report_actioned: 'shield-checkmark',
  report_dismissed: 'shield-outline',
};

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { type, actor, actorCount, postId, store, excerpt, reason, isRead } = notification;

  const names = {
    nickname: actor?.nickname ?? t('common.deletedUser'),
    store: store?.name,
    label: excerpt,
  };
  const title =
    actorCount > 1
      ? t('inbox.groupedLike', { ...names, count: actorCount - 1 })
      : t(`notifications.${type}`, names);
  const detail = [reason && t(`reasons.${reason}`), type !== 'goods_seen' && excerpt]
    .filter(Boolean)
    .join(' · ');

  const card = (
    <Card style={[styles.card, !isRead && styles.unread]}>
      {actor?.avatarUrl && type !== 'store_post' && type !== 'goods_seen' ? (
        <Avatar uri={actor.avatarUrl} />
      ) : (
        <IconTile
          icon={typeIcons[type]}
          tone={type === 'content_hidden' ? 'danger' : 'accent'}
          size={sizes.touchTarget}
        />
      )}
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        {detail !== '' && (
          <AppText color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {formatAge(notification.createdAt, currentTime)}
        </AppText>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </Card>
  );

  const label = [!isRead && t('inbox.unread'), title, detail].filter(Boolean).join(', ');
  if (postId) {
    return (
      <Touchable
        role="link"
        label={label}
        onPress={() => navigation.navigate('PostDetail', { postId })}
      >
        {card}
      </Touchable>
    );
  }
  if (store) {
    return (
      <Touchable
        role="link"
        label={label}
        onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
      >
        {card}
      </Touchable>
    );
  }
  return card;
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: spacing.md },
  unread: { borderColor: colors.primary },
  texts: { flex: 1, gap: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
