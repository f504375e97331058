import type { Post } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AgeText } from '../../components/AgeText';
import { AppText } from '../../components/AppText';
import { Highlight } from '../../components/Highlight';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { HiddenBadge } from '../moderation/HiddenBadge';

export const PostRow = memo(function PostRow({
  post,
  searchTerm,
}: {
  post: Post;
  searchTerm?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const authorName =
    (post.kind === 'store' ? post.store?.name : undefined) ??
    post.author?.nickname ??
    t('common.deletedUser');
  const counters = [
    { icon: 'heart-outline', count: post.likeCount },
    { icon: 'chatbubble-outline', count: post.commentCount },
    { icon: 'eye-outline', count: post.viewCount },
  ] as const;

  return (
    <Touchable
      role="link"
      label={`${post.text}, ${authorName}`}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      style={styles.row}
    >
      <Photo
        uri={post.thumbnails[0]}
        fallbackIcon="chatbox-ellipses-outline"
        style={styles.photo}
      />
      <View style={styles.details}>
        <HiddenBadge content={post} />
        <AppText weight="semibold" numberOfLines={searchTerm ? undefined : 2}>
          <Highlight text={post.text} term={searchTerm} />
        </AppText>
        <Row wrap justify="space-between" rowGap={0}>
          <Row gap="xs" style={styles.author}>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {authorName}
            </AppText>
            <AgeText time={post.createdAt} />
          </Row>
          <Row>
            {counters.map(({ icon, count }) => (
              <Row key={icon} gap="xs">
                <Icon name={icon} size={14} color="textSecondary" />
                <AppText variant="caption" color="textSecondary">
                  {count}
                </AppText>
              </Row>
            ))}
          </Row>
        </Row>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  photo: { width: 56, height: 56, borderRadius: radii.sm },
  details: { flex: 1, justifyContent: 'center', gap: 2 },
  author: { maxWidth: '100%' },
});
