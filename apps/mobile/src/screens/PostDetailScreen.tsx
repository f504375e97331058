import { type StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../api/errors';
import { countView, usePostChannel, usePostQuery } from '../api/posts';
import { useMember } from '../auth/session';
import { Chip } from '../components/Chip';
import { Icon } from '../components/Icon';
import { QueryFallback } from '../components/QueryFallback';
import { RemovedState } from '../components/RemovedState';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { StackHeader } from '../components/StackHeader';
import { PostThread } from '../features/comments/PostThread';
import { startReport } from '../features/moderation/moderationActions';
import { PostListSkeleton } from '../features/posts/PostListSkeleton';
import { useIsOnline } from '../lib/useIsOnline';

export function PostDetailScreen({ route }: StaticScreenProps<{ postId: string }>): ReactNode {
  const { postId } = route.params;
  const { t } = useTranslation();

  const isOnline = useIsOnline();
  const memberId = useMember()?.id;
  const postQuery = usePostQuery(postId);
  const post = postQuery.data;

  usePostChannel(postId);
  useEffect(() => {
    if (memberId) {
      void countView(postId);
    }
  }, [memberId, postId]);

  if (isNotFoundError(postQuery.error)) {
    return (
      <RemovedState
        screenTitle={t('targets.post')}
        title={t('post.removedTitle')}
        message={t('post.removedMessage')}
      />
    );
  }

  const reportButton = post && post.authorId !== memberId && (
    <Chip
      icon={<Icon name="flag-outline" size={16} color="textSecondary" />}
      text={t('moderation.report')}
      disabled={!isOnline}
      onPress={() => startReport({ targetType: 'post', targetId: postId })}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('targets.post')} action={reportButton} />
      {post ? (
        <PostThread key={postId} post={post} onRefresh={() => void postQuery.refetch()} />
      ) : (
        <ScrollContent>
          <QueryFallback query={postQuery} skeleton={<PostListSkeleton count={1} />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
