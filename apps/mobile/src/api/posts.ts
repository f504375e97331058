import { createPost, listPosts, type Post, type PostInput } from '@degul/api-client';

import type { PagedQuery } from '../lib/queryState';
import { updateCachedPages } from './pages';
import { type PostFilter, postKeys } from './postCache';
import { queryClient } from './queryClient';
import { storeKeys } from './stores';
import { usePagedQuery } from './usePagedQuery';

export function usePostsQuery(filter: PostFilter, enabled = true): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: postKeys.list(filter),
    fetchPage: (cursor, signal) => listPosts({ query: { ...filter, cursor }, signal }),
    enabled,
  });
}

export async function publishPost(body: PostInput, idempotencyKey: string): Promise<Post> {
  const { data: post } = await createPost({ body, headers: { 'Idempotency-Key': idempotencyKey } });

  updateCachedPages<Post>(postKeys.list({}), (posts, pageIndex) =>
    pageIndex === 0 ? [post, ...posts] : posts,
  );
  void queryClient.invalidateQueries({ queryKey: postKeys.lists });
  void queryClient.invalidateQueries({ queryKey: storeKeys.details });
  return post;
}
