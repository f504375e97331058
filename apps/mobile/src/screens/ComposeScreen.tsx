import type { PostKind } from '@degul/api-client';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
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
  const draftKey = kind === 'store' && initialStore ? initialStore.id : 'feed';
  // The store enters the saved draft only with the first change.
  const [unsavedContent, setUnsavedContent] = useState(initialStore && { store: initialStore });
  const content = {
    ...usePostDrafts((drafts) => drafts[draftKey] ?? emptyContent),
    ...unsavedContent,
  };

  function handleChange(changes: Partial<PostContent>): void {
    updatePostDraft(draftKey, { ...unsavedContent, ...changes });
    setUnsavedContent(undefined);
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
      navigation.goBack();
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
