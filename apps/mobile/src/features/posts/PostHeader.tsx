import type { Post } from '@degul/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removePost } from '../../api/posts';
import { AgeText } from '../../components/AgeText';
import { Badge } from '../../components/Badge';
import { MoreButton } from '../../components/MoreButton';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { Row } from '../../components/Row';
import { buildContentMenuItems } from '../moderation/menuItems';
import { Byline } from '../profile/Byline';
import { buildAuthorMenuItems } from '../writes/authorMenuItems';
import { StoreChip } from './StoreChip';

interface PostHeaderProps {
  post: Post;
  onDeleted?: () => void;
}

export function PostHeader({ post, onDeleted }: PostHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishingStore = post.kind === 'store' ? post.store : undefined;

  function getMenuItems(): MenuItem[] {
    const authorItems = buildAuthorMenuItems(
      'post',
      () => navigation.navigate('EditPost', { post }),
      () => removePost(post.id).then(onDeleted),
    );
    return buildContentMenuItems('post', post, authorItems);
  }

  return (
    <Byline
      author={post.author}
      store={publishingStore}
      age={<AgeText time={post.createdAt} isEdited={post.editedAt !== undefined} />}
      menu={<MoreButton label={t('post.options')} getItems={getMenuItems} />}
    >
      <Row>
        {publishingStore && <Badge icon="storefront" tone="accent" text={t('post.storePost')} />}
        {!publishingStore && post.storeId !== undefined && <StoreChip content={post} />}
      </Row>
    </Byline>
  );
}
