import type { Post } from '@degul/api-client';
import { spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PhotoGrid } from '../../components/PhotoGrid';
import { Row } from '../../components/Row';
import { LikeButton } from './LikeButton';
import { PostHeader } from './PostHeader';

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();

  return (
    <Card role="article">
      <PostHeader post={post} />
      <AppText>{post.text}</AppText>
      {post.images.length > 0 && (
        <PhotoGrid
          uris={post.thumbnails}
          onPressPhoto={(initialIndex) =>
            navigation.navigate('PhotoViewer', { uris: post.images, initialIndex })
          }
        />
      )}
      <Row style={styles.actions}>
        <LikeButton post={post} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  actions: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
