import { radii, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveUnreadCount } from '../../api/notifications';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { createStyles } from '../../theme/createStyles';

const maxShownCount = 99;

export function InboxButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useLiveUnreadCount(userId);

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? t('inbox.unreadLabel', { total: unreadCount }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="small" weight="bold" color="textOnFill">
            {unreadCount > maxShownCount ? `${maxShownCount}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
