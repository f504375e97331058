import type { Post } from '@degul/api-client';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { editPost } from '../api/posts';
import { showToast } from '../components/overlays/toast';
import { useDiscardPrompt } from '../components/useDiscardPrompt';
import type { PostContent } from '../features/compose/postDrafts';
import { PostEditor } from '../features/compose/PostEditor';
import { formatStoreName } from '../features/posts/StoreChip';

export function EditPostScreen({ route }: StaticScreenProps<{ post: Post }>): ReactNode {
  const { post } = route.params;
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<PostContent>>();
  const leaveAfterSave = useDiscardPrompt(changes !== undefined);

  const content: PostContent = {
    text: post.text,
    images: post.images.map((url) => ({ url })),
    store: post.storeId ? { id: post.storeId, name: formatStoreName(post, t) } : null,
    ...changes,
  };

  async function handleSubmit(images: string[]): Promise<void> {
    await editPost(post.id, {
      text: content.text,
      kind: post.kind,
      storeId: content.store?.id,
      images,
    });
    showToast(t('common.changesSaved'));
    leaveAfterSave();
  }

  return (
    <PostEditor
      title={t('compose.editPost')}
      submitLabel={t('common.save')}
      content={content}
      isStorePost={post.kind === 'store'}
      onChange={(newChanges) => setChanges((current) => ({ ...current, ...newChanges }))}
      onSubmit={handleSubmit}
    />
  );
}
