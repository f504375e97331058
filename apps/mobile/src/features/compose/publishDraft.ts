import type { Post, PostInput } from '@degul/api-client';
import { randomUUID } from 'expo-crypto';

import { isNotFoundError } from '../../api/errors';
import { publishPost } from '../../api/posts';
import { getPostDraft, removePostDraft, updatePostDraft } from './postDrafts';

async function publishWithKey(draftKey: string, body: PostInput): Promise<Post> {
  try {
    return await publishPost(body, getPostDraft(draftKey).idempotencyKey);
  } catch (error) {
    if (!isNotFoundError(error)) {
      throw error;
    }
    // An earlier attempt did create a post, which the member has since deleted.
    updatePostDraft(draftKey, { idempotencyKey: randomUUID() });
    return publishPost(body, getPostDraft(draftKey).idempotencyKey);
  }
}

/** Publishes the draft under `draftKey` and removes it. It stays on failure, or if it changed meanwhile. */
export async function publishDraft(draftKey: string, body: PostInput): Promise<Post> {
  const post = await publishWithKey(draftKey, body);

  if (getPostDraft(draftKey).text === body.text) {
    removePostDraft(draftKey);
  } else {
    updatePostDraft(draftKey, { idempotencyKey: randomUUID() });
  }
  return post;
}
