import type { Comment, Post } from '@degul/api-client';
import { spacing } from '@degul/theme';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListHeader } from '../../components/ListHeader';
import { openSheet } from '../../components/overlays/sheetState';
import { PagedList } from '../../components/PagedList';
import { PostCard } from '../posts/PostCard';
import { CommentBar, type CommentBarHandle } from './CommentBar';
import { CommentRow } from './CommentRow';
import { EditCommentSheet } from './EditCommentSheet';
import { useCommentThread } from './useCommentThread';

interface PostThreadProps {
  post: Post;
  onRefresh: () => void;
}

/** A post, its comments and the comment bar. */
export function PostThread({ post, onRefresh }: PostThreadProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const barRef = useRef<CommentBarHandle>(null);
  const { query, newCommentId, handlePublished, handleEdited, deleteComment } = useCommentThread(
    post.id,
  );

  const scrollToComment = useEffectEvent((commentId: string | undefined) => {
    const index = query.items?.findIndex(({ id }) => id === commentId) ?? -1;
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 1 });
    }
  });
  useEffect(() => scrollToComment(newCommentId), [newCommentId]);

  const header = (
    <ListHeader>
      <PostCard
        post={post}
        detail={{
          onDeleted: () => barRef.current?.leaveScreen(),
          onPressComments: () => barRef.current?.startComment(),
        }}
      />
      <AppText role="heading" variant="heading" style={styles.heading}>
        {t('comments.title')}{' '}
        <AppText variant="heading" color="textSecondary">
          {post.commentCount}
        </AppText>
      </AppText>
    </ListHeader>
  );

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        header={header}
        onRefresh={onRefresh}
        renderItem={(comment, index) => (
          <CommentRow
            comment={comment}
            post={post}
            hasReplyBelow={query.items?.[index + 1]?.parentId !== undefined}
            onReply={() => barRef.current?.startComment(comment)}
            onEdit={() => openSheet(<EditCommentSheet comment={comment} onSaved={handleEdited} />)}
            onDelete={() => deleteComment(comment)}
          />
        )}
        emptyState={
          <EmptyState
            icon="chatbubble-outline"
            title={t('comments.emptyTitle')}
            message={t('comments.emptyMessage')}
          />
        }
      />
      <CommentBar ref={barRef} postId={post.id} onPublished={handlePublished} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
