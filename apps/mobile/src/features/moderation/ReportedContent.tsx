import type { ReportGroup } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';

/** The text as it was reported. It opens the screen that shows the target. */
export function ReportedContent({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { author, postId, storeId, texts, thumbnailUrl } = group;
  const nickname = author?.nickname ?? t('common.deletedUser');

  function openTarget(): void {
    if (postId) {
      navigation.navigate('PostDetail', { postId });
    } else if (storeId) {
      navigation.navigate('StoreDetail', { storeId });
    } else if (author) {
      navigation.navigate('Profile', { userId: author.id });
    }
  }

  return (
    <Touchable
      role="link"
      label={[nickname, ...texts].join(', ')}
      onPress={openTarget}
      style={styles.content}
    >
      {thumbnailUrl ? (
        <Photo uri={thumbnailUrl} style={styles.photo} />
      ) : (
        <Avatar uri={author?.avatarUrl} size={56} />
      )}
      <View style={styles.texts}>
        <AppText variant="caption" weight="bold">
          {nickname}
        </AppText>
        {texts.map((text) => (
          <AppText key={text}>{text}</AppText>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSubtle,
  },
  photo: { width: 56, height: 56, borderRadius: radii.sm },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
}));
