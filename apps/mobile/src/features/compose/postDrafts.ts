import { randomUUID } from 'expo-crypto';

import { createPersistedState } from '../../lib/persistedState';
import type { ImageFiles } from '../../services/types';
import { type DraftImage, listFileNames } from '../photos/draftImage';

export interface TaggedStore {
  id: string;
  name: string;
}

export interface PostContent {
  text: string;
  images: DraftImage[];
  store: TaggedStore | null;
}

export const emptyContent: PostContent = { text: '', images: [], store: null };

interface PostDraft extends PostContent {
  /** Sent with every attempt to publish this draft, so that a retry cannot create a second post. */
  idempotencyKey: string;
}

/** The key is `feed`, or `{kind}:{storeId}` for a post that was started from a store's page. */
export const usePostDrafts = createPersistedState<Record<string, PostDraft>>('post-drafts', {});

export function getPostDraft(draftKey: string): PostDraft {
  return usePostDrafts.getState()[draftKey] ?? { ...emptyContent, idempotencyKey: randomUUID() };
}

export function updatePostDraft(draftKey: string, changes: Partial<PostDraft>): void {
  const draft = getPostDraft(draftKey);
  // Text that is written anew is another post, even if an earlier attempt reached the server.
  const idempotencyKey = changes.text === '' ? randomUUID() : draft.idempotencyKey;
  usePostDrafts.setState({ [draftKey]: { ...draft, idempotencyKey, ...changes } });
}

export function removePostDraft(draftKey: string): void {
  usePostDrafts.setState(
    (drafts) => Object.fromEntries(Object.entries(drafts).filter(([key]) => key !== draftKey)),
    true,
  );
}

/** Drops draft images whose file is missing, and deletes the files that no draft uses. */
export function reconcileDraftImages(imageFiles: ImageFiles): void {
  const storedFileNames = imageFiles.listFileNames();
  const drafts = Object.entries(usePostDrafts.getState());

  for (const [draftKey, { images }] of drafts) {
    updatePostDraft(draftKey, {
      images: images.filter((image) => 'url' in image || storedFileNames.includes(image.fileName)),
    });
  }

  const usedFileNames = drafts.flatMap(([, draft]) => listFileNames(draft.images));
  storedFileNames
    .filter((fileName) => !usedFileNames.includes(fileName))
    .forEach((fileName) => imageFiles.removeFile(fileName));
}

export function discardPostDrafts(imageFiles: ImageFiles): void {
  usePostDrafts.resetState();
  reconcileDraftImages(imageFiles);
}
