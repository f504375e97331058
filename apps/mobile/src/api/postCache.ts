import { getPost, type ListPostsData, type Post } from '@degul/api-client';
import { hashKey, type Query } from '@tanstack/react-query';

import { removeCachedItems, updateCachedPages, updateCachedQueries } from './cachedPages';
import { isNotFoundError } from './errors';
import { isLongList } from './pages';
import { queryClient } from './queryClient';

export type PostFilter = Pick<NonNullable<ListPostsData['query']>, 'storeId' | 'authorId' | 'kind'>;

export const postKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  list: ({ storeId, authorId, kind }: PostFilter) =>
    ['posts', 'list', storeId ?? null, authorId ?? null, kind ?? null] as const,
  listsOfStore: (storeId: string) => ['posts', 'list', storeId] as const,
  detail: (postId: string) => ['posts', 'detail', postId] as const,
};

export const feedQueryHash = hashKey(postKeys.list({}));

export function isLongFeed({ queryHash, state }: Query): boolean {
  return queryHash === feedQueryHash && isLongList(state.data);
}

/** Applies `update` to the post wherever it is cached. */
export function updateCachedPost(postId: string, update: (post: Post) => Post): void {
  const updatePost = (post: Post): Post => (post.id === postId ? update(post) : post);

  updateCachedQueries(postKeys.detail(postId), updatePost);
  updateCachedPages<Post>(postKeys.lists, (posts) => posts.map(updatePost));
}

/** Restarts the requests in progress, whose responses could predate a write. */
export function restartPostRequests(): void {
  const filters = { queryKey: postKeys.all, fetchStatus: 'fetching' } as const;
  // usePagedQuery repeats a canceled request for a next page, without refetching the loaded ones.
  void queryClient.cancelQueries({
    ...filters,
    predicate: ({ state }) => state.fetchMeta?.fetchMore !== undefined,
  });
  void queryClient.refetchQueries(filters);
}

/** Loads a post and brings every cached copy up to date. */
export async function fetchPost(postId: string, signal?: AbortSignal): Promise<Post> {
  try {
    const { data: post } = await getPost({ path: { id: postId }, signal });
    updateCachedPost(postId, () => post);
    return post;
  } catch (error) {
    if (isNotFoundError(error)) {
      removeCachedItems<Post>(postKeys.lists, (post) => post.id === postId);
    }
    throw error;
  }
}
