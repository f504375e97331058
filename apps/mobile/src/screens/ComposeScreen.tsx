import type { PostKind } from '@degul/api-client';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/overlays/toast';
import { type TaggedStore, updatePostDraft, usePostDrafts } from '../features/compose/postDrafts';
import { PostEditor } from '../features/compose/PostEditor';
import { publishDraft } from '../features/compose/publishDraft';

const emptyDraft = { text: '', images: [], store: null, idempotencyKey: '' };

/** The parameters are present when the post is started from a store's page. */
export function ComposeScreen({
  route,
}: StaticScreenProps<{ store: TaggedStore; kind: PostKind } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store: initialStore, kind = 'feed' } = route.params ?? {};
  const draftKey = kind === 'store' && initialStore ? initialStore.id : 'feed';
  const draft = usePostDrafts((drafts) => drafts[draftKey] ?? emptyDraft);

  useLayoutEffect(() => {
    if (initialStore) {
      updatePostDraft(draftKey, { store: initialStore });
    }
  }, [draftKey, initialStore]);

  async function handleSubmit(images: string[]): Promise<void> {
    const post = await publishDraft(
      draftKey,
      { text: draft.text, kind, storeId: draft.store?.id, images },
      draft.idempotencyKey,
    );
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
      content={draft}
      isStorePost={kind === 'store'}
      isDraftSaved={draft.text !== '' || draft.images.length > 0}
      onChange={(changes) => updatePostDraft(draftKey, changes)}
      onSubmit={handleSubmit}
    />
  );
}
