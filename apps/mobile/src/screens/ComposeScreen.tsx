import type { PostKind } from '@degul/api-client';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/overlays/toast';
import {
  emptyContent,
  type PostContent,
  type TaggedStore,
  updatePostDraft,
  usePostDrafts,
} from '../features/compose/postDrafts';
import { PostEditor } from '../features/compose/PostEditor';
import { publishDraft } from '../features/compose/publishDraft';

/** The parameters are present when the post is started from a store's page. */
export function ComposeScreen({
  route,
}: StaticScreenProps<{ store: TaggedStore; kind: PostKind } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store: initialStore, kind = 'feed' } = route.params ?? {};
  const draftKey = initialStore ? `${kind}:${initialStore.id}` : 'feed';
  const content = usePostDrafts((drafts) => drafts[draftKey]) ?? {
    ...emptyContent,
    store: initialStore ?? null,
  };

  function handleChange(changes: Partial<PostContent>): void {
    updatePostDraft(draftKey, { store: content.store, ...changes });
  }

  async function handleSubmit(images: string[]): Promise<void> {
    const post = await publishDraft(draftKey, {
      text: content.text,
      kind,
      storeId: content.store?.id,
      images,
    });
    showToast(t('compose.posted'));

    if (!navigation.isFocused()) {
      return;
    }
    if (initialStore) {
      navigation.navigate(
        'StoreDetail',
        { storeId: initialStore.id, newPost: post },
        { pop: true },
      );
    } else {
      navigation.navigate(
        'Tabs',
        { screen: 'Feed', params: { newPostId: post.id } },
        { pop: true },
      );
    }
  }

  return (
    <PostEditor
      title={t('compose.newPost')}
      submitLabel={t('compose.submit')}
      content={content}
      isStorePost={kind === 'store'}
      isDraftSaved={content.text !== '' || content.images.length > 0}
      onChange={handleChange}
      onSubmit={handleSubmit}
    />
  );
}
