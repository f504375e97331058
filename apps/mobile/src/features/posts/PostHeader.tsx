import type { Post } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AgeText } from '../../components/AgeText';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { StoreChip } from './StoreChip';

export function PostHeader({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const publishingStore = post.kind === 'store' ? post.store : undefined;

  return (
    <Row gap="md">
      <Avatar uri={publishingStore ? publishingStore.thumbnailUrl : post.author?.avatarUrl} />
      <View style={styles.details}>
        <Row gap="xs">
          <AppText weight="bold" numberOfLines={1}>
            {publishingStore?.name ?? post.author?.nickname ?? t('common.deletedUser')}
          </AppText>
          <AgeText time={post.createdAt} isEdited={post.editedAt !== undefined} />
        </Row>
        <Row>
          {publishingStore && <Badge icon="storefront" tone="accent" text={t('post.storePost')} />}
          {!publishingStore && post.storeId !== undefined && <StoreChip store={post.store} />}
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 2 },
});
