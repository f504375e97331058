import type { Post, PostInput } from '@degul/api-client';
import { randomUUID } from 'expo-crypto';

import { isNotFoundError } from '../../api/errors';
import { publishPost } from '../../api/posts';
import { removePostDraft, updatePostDraft } from './postDrafts';

/** Publishes the draft under `draftKey` and removes it. On failure the draft stays. */
export async function publishDraft(
  draftKey: string,
  body: PostInput,
  idempotencyKey: string,
): Promise<Post> {
  const post = await publishPost(body, idempotencyKey).catch((error: unknown) => {
    if (!isNotFoundError(error)) {
      throw error;
    }
    // An earlier attempt did create a post, which the member has since deleted.
    const newKey = randomUUID();
    updatePostDraft(draftKey, { idempotencyKey: newKey });
    return publishPost(body, newKey);
  });

  removePostDraft(draftKey);
  return post;
}
