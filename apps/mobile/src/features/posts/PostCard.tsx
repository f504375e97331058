import type { Post } from '@degul/api-client';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PhotoGrid } from '../../components/PhotoGrid';
import { HiddenBadge } from '../moderation/HiddenBadge';
import { PostActions } from './PostActions';
import { PostHeader } from './PostHeader';

interface PostCardProps {
  post: Post;
  /** Present on Post Detail, where the card does not open anything. */
  detail?: { onPressComments: () => void; onDeleted: () => void };
}

export const PostCard = memo(function PostCard({ post, detail }: PostCardProps): ReactNode {
  const navigation = useNavigation();
  const openPost = (): void => navigation.navigate('PostDetail', { postId: post.id });
  const openPhoto = (initialIndex: number): void =>
    navigation.navigate('PhotoViewer', {
      uris: post.images,
      thumbnailUris: post.thumbnails,
      initialIndex,
    });

  const card = (
    <Card role="article">
      <HiddenBadge content={post} />
      <PostHeader post={post} onDeleted={detail?.onDeleted} />
      <AppText selectable={detail !== undefined}>{post.text}</AppText>
      {post.images.length > 0 && (
        <PhotoGrid uris={post.thumbnails} onPressPhoto={detail ? openPhoto : openPost} />
      )}
      <PostActions
        post={post}
        showsViewCount={detail !== undefined}
        onPressComments={detail?.onPressComments ?? openPost}
      />
    </Card>
  );

  if (detail) {
    return card;
  }
  // Not one accessibility element, which would hide the controls inside. The comment button opens the post too.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openPost}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {card}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
});
