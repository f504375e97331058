import { type LikeState, type Post, setLike } from '@degul/api-client';
import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { getSession } from '../auth/session';
import { restartPostRequests, updateCachedPost } from './postCache';

/** The intended state of each post whose request is in progress. The cache holds confirmed state only. */
const usePendingLikes = create<Record<string, boolean | undefined>>(() => ({}));

export function getPendingLike(postId: string): boolean | undefined {
  return usePendingLikes.getState()[postId];
}

/** Returns the confirmed state of `post` with the pending intent applied. */
export function useLikeState({ id, liked, likeCount }: Post): LikeState {
  const intendedLiked = usePendingLikes((pendingLikes) => pendingLikes[id] ?? liked);
  return { liked: intendedLiked, likeCount: likeCount + Number(intendedLiked) - Number(liked) };
}

/**
 * Shows `liked` at once and sends one request at a time until the server has the latest intent.
 * On failure the post returns to its confirmed state and the promise rejects.
 */
export async function submitLike(postId: string, liked: boolean): Promise<void> {
  const isSending = getPendingLike(postId) !== undefined;
  usePendingLikes.setState({ [postId]: liked });
  if (isSending) {
    return;
  }

  try {
    await sendUntilCurrent(postId, liked);
    restartPostRequests();
  } finally {
    usePendingLikes.setState({ [postId]: undefined });
  }
}

async function sendUntilCurrent(postId: string, liked: boolean): Promise<void> {
  const userId = getSession()?.user.id;
  const { data } = await setLike({ path: { id: postId }, body: { liked } });
  if (getSession()?.user.id !== userId) {
    return;
  }

  updateCachedPost(postId, (post) => ({ ...post, ...data }));
  // The intent must outlast the cache's batched notification, or the old state would flash.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));

  if (getPendingLike(postId) === !liked) {
    await sendUntilCurrent(postId, !liked);
  }
}
