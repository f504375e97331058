import {
  type Comment,
  type CommentInput,
  createComment,
  deleteComment,
  listComments,
  updateComment,
} from '@degul/api-client';

import type { PagedQuery } from '../lib/queryState';
import { normalizeText } from '../lib/text';
import { updateCachedPages } from './cachedPages';
import { fetchPost, postKeys } from './postCache';
import { invalidateQueries, persistedQueryOptions } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

const pageSize = 50;

export const commentKeys = {
  all: ['comments'],
  list: (postId: string) => ['comments', postId] as const,
};

export function useCommentsQuery(postId: string): PagedQuery<Comment> {
  return usePagedQuery({
    ...persistedQueryOptions,
    queryKey: commentKeys.list(postId),
    fetchPage: (cursor, signal) =>
      listComments({ path: { id: postId }, query: { cursor, limit: pageSize }, signal }),
  });
}

export async function publishComment(
  postId: string,
  body: CommentInput,
  idempotencyKey: string,
): Promise<Comment> {
  const { data: comment } = await createComment({
    path: { id: postId },
    body,
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  refreshThread(postId);

  // After a lost response, a retry returns the first attempt, and the text may have changed since.
  return comment.text === normalizeText(body.text) ? comment : editComment(comment, body.text);
}

export async function editComment({ id, postId }: Comment, text: string): Promise<Comment> {
  const { data: comment } = await updateComment({ path: { id }, body: { text } });
  updateCachedPages<Comment>(commentKeys.list(postId), (comments) =>
    comments.map((other) => (other.id === id ? comment : other)),
  );
  invalidateQueries(commentKeys.list(postId));
  return comment;
}

export async function removeComment({ id, postId }: Comment): Promise<void> {
  await deleteComment({ path: { id } });
  refreshThread(postId);
}

function refreshThread(postId: string): void {
  invalidateQueries(commentKeys.list(postId));
  // The lists need the new count even if Post Detail has been closed.
  fetchPost(postId).catch(() => invalidateQueries(postKeys.all));
}
