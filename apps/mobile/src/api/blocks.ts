import {
  type Author,
  blockUser,
  listBlockedUsers,
  type Post,
  unblockUser,
} from '@degul/api-client';

import type { PagedQuery } from '../lib/queryState';
import { removeCachedItems, updateCachedPages } from './cachedPages';
import { commentKeys } from './comments';
import { isLongFeed, postKeys, restartPostRequests } from './postCache';
import { invalidateAllQueries, queryClient } from './queryClient';
import { reviewKeys } from './reviews';
import { usePagedQuery } from './usePagedQuery';

export function useBlockedMembersQuery(): PagedQuery<Author> {
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (cursor, signal) => listBlockedUsers({ query: { cursor }, signal }),
  });
}

export async function blockMember(userId: string): Promise<void> {
  await blockUser({ path: { id: userId } });

  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  for (const queryKey of [postKeys.lists, commentKeys.all, reviewKeys.all]) {
    removeCachedItems<{ authorId?: string }>(queryKey, (item) => item.authorId === userId);
  }
  updateCachedPages<Post>(postKeys.lists, (posts) =>
    posts.map((post) =>
      post.store?.ownerId === userId
        ? { ...post, store: undefined, isStoreOwnerBlocked: true }
        : post,
    ),
  );

  // A long feed is now up to date, and dropping its pages would lose the scroll position.
  invalidateAllQueries({ predicate: (query) => !isLongFeed(query) });
  restartPostRequests();
}

export async function unblockMember(userId: string): Promise<void> {
  await unblockUser({ path: { id: userId } });
  invalidateAllQueries();
}
