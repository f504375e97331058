import type { Post } from '@degul/api-client';
import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/context';
import { sharePost } from '../links/links';
import { LikeButton } from './LikeButton';

interface PostActionsProps {
  post: Post;
  showsViewCount: boolean;
  onPressComments: () => void;
}

export function PostActions({
  post,
  showsViewCount,
  onPressComments,
}: PostActionsProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  return (
    <Row style={styles.actions}>
      <LikeButton post={post} />
      <Touchable
        label={t('post.commentCount', { count: post.commentCount })}
        onPress={onPressComments}
        style={styles.comments}
      >
        <Icon name="chatbubble-outline" color="textSecondary" />
        <AppText weight="semibold" color="textSecondary">
          {post.commentCount}
        </AppText>
      </Touchable>
      <IconButton
        icon="share-outline"
        variant="plain"
        label={t('common.share')}
        onPress={() => sharePost(services, post)}
      />
      {showsViewCount && (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.viewCount}>
          {t('post.viewCount', { count: post.viewCount })}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  comments: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  viewCount: { flex: 1 },
});
