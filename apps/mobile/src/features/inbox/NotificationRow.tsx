import type { Notification, NotificationType } from '@degul/api-client';
import { radii, sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { formatAge } from '../../i18n/formatAge';
import { useCurrentTime } from '../../lib/useCurrentTime';
import { createStyles } from '../../theme/createStyles';
import { ContentLink } from '../links/ContentLink';
import { ProfileLink } from '../profile/ProfileLink';

/** The types without an icon show their actor's avatar. */
const typeIcons: Partial<Record<NotificationType, IconName>> = {
  store_post: 'megaphone',
  goods_seen: 'pricetag',
  content_hidden: 'eye-off',
  content_restored: 'eye',
  report_actioned: 'shield-checkmark',
  report_dismissed: 'shield-outline',
};

export function NotificationRow({
  notification,
  isUnread,
}: {
  notification: Notification;
  isUnread: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentTime = useCurrentTime();
  const { type, actor, actorCount, postId, store, excerpt, reason } = notification;
  const icon = typeIcons[type];

  const names = {
    nickname: actor?.nickname ?? t('common.deletedUser'),
    store: store?.name,
    label: excerpt,
  };
  const isProfileReset = type === 'content_hidden' && !postId && !store;
  const title =
    actorCount > 1
      ? t('inbox.groupedLike', { ...names, count: actorCount - 1 })
      : t(`notifications.${isProfileReset ? 'profile_reset' : type}`, names);
  const detail = [reason && t(`reasons.${reason}`), type !== 'goods_seen' && excerpt]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={[styles.card, isUnread && styles.unread]}>
      {actor && !icon ? (
        <ProfileLink author={actor}>
          <Avatar uri={actor.avatarUrl} />
        </ProfileLink>
      ) : (
        <IconTile
          icon={icon ?? 'person'}
          tone={type === 'content_hidden' ? 'danger' : 'accent'}
          size={sizes.touchTarget}
        />
      )}
      <ContentLink
        postId={postId}
        storeId={store?.id}
        label={[isUnread && t('inbox.unread'), title, detail].filter(Boolean).join(', ')}
        style={styles.texts}
      >
        <AppText weight="semibold">{title}</AppText>
        {detail !== '' && (
          <AppText color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {formatAge(notification.createdAt, currentTime)}
        </AppText>
      </ContentLink>
      {isUnread && <View style={styles.unreadDot} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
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
