import {
  createPost,
  deletePost,
  listPosts,
  type Post,
  type PostInput,
  recordView,
  updatePost,
} from '@degul/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PagedQuery } from '../lib/queryState';
import { normalizeText } from '../lib/text';
import { findCachedItem, removeCachedItems, updateCachedPages } from './cachedPages';
import { commentKeys } from './comments';
import { getPendingLike } from './likes';
import {
  fetchPost,
  isLongFeed,
  type PostFilter,
  postKeys,
  restartPostRequests,
  updateCachedPost,
} from './postCache';
import { profileKeys } from './profiles';
import {
  invalidateMatchingQueries,
  invalidateQueries,
  persistedQueryOptions,
  truncateLists,
} from './queryClient';
import { refetchForMessage, useChannel } from './realtime/useChannel';
import { storeKeys } from './storeCache';
import { usePagedQuery } from './usePagedQuery';

export function usePostsQuery(filter: PostFilter, enabled = true): PagedQuery<Post> {
  return usePagedQuery({
    ...persistedQueryOptions,
    queryKey: postKeys.list(filter),
    fetchPage: (cursor, signal) => listPosts({ query: { ...filter, cursor }, signal }),
    enabled,
  });
}

/** Starts from the copy in a cached list, if there is one. */
export function usePostQuery(postId: string): UseQueryResult<Post> {
  return useQuery({
    ...persistedQueryOptions,
    queryKey: postKeys.detail(postId),
    queryFn: ({ signal }) => fetchPost(postId, signal),
    initialData: () => findCachedItem<Post>(postKeys.lists, postId),
    initialDataUpdatedAt: 0,
  });
}

export function usePostChannel(postId: string): void {
  useChannel(`post:${postId}`, (message) => {
    const { likeCount } = message;
    if (likeCount === undefined) {
      refetchForMessage(message, [postKeys.detail(postId), commentKeys.list(postId)]);
    } else if (getPendingLike(postId) === undefined) {
      // During the viewer's own request, the count may or may not include their like.
      updateCachedPost(postId, (post) => ({ ...post, likeCount }));
    }
  });
}

/** A view that fails to be recorded is not worth a message. */
export async function countView(postId: string): Promise<void> {
  const { data } = await recordView({ path: { id: postId }, throwOnError: false });
  if (data) {
    updateCachedPost(postId, (post) => ({ ...post, ...data }));
    restartPostRequests();
  }
}

function matchesInput(post: Post, { text, storeId, images = [] }: PostInput): boolean {
  return (
    post.text === normalizeText(text) &&
    post.storeId === storeId &&
    post.images.join() === images.join()
  );
}

export async function publishPost(body: PostInput, idempotencyKey: string): Promise<Post> {
  const { data: createdPost } = await createPost({
    body,
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  // After a lost response, a retry returns the first attempt, and the draft may have changed since.
  const post = matchesInput(createdPost, body) ? createdPost : await editPost(createdPost.id, body);

  updateCachedPages<Post>(postKeys.list({}), (posts, pageIndex) =>
    pageIndex === 0 ? [post, ...posts] : posts,
  );
  truncateLists({ queryKey: postKeys.lists });
  invalidatePostLists();
  return post;
}

export async function editPost(postId: string, body: PostInput): Promise<Post> {
  const { data: post } = await updatePost({ path: { id: postId }, body });
  updateCachedPost(postId, () => post);
  invalidatePostLists();
  return post;
}

export async function removePost(postId: string): Promise<void> {
  await deletePost({ path: { id: postId } });
  removeCachedItems<Post>(postKeys.lists, (post) => post.id === postId);
  invalidateQueries(postKeys.detail(postId));
  invalidatePostLists();
}

/** A long feed is not refetched, since the caller has applied the change to it and it has no filter. */
function invalidatePostLists(): void {
  invalidateMatchingQueries({
    queryKey: postKeys.lists,
    predicate: (query) => !isLongFeed(query),
  });
  invalidateQueries(storeKeys.details, profileKeys.all);
  restartPostRequests();
}
