import type { Comment } from '@degul/api-client';
import { useState } from 'react';

import { removeComment, useCommentsQuery } from '../../api/comments';
import type { PagedQuery } from '../../lib/queryState';

interface CommentThread {
  query: PagedQuery<Comment>;
  /** The comment that the member published last. */
  newCommentId: string | undefined;
  handlePublished: (comment: Comment) => void;
  handleEdited: (comment: Comment) => void;
  deleteComment: (comment: Comment) => Promise<void>;
}

/** Puts a reply after the other replies to its parent, and a top-level comment last. */
function insertComment(comments: Comment[], comment: Comment): Comment[] {
  const threadIds = comments.map(({ id, parentId }) => parentId ?? id);
  const index = comment.parentId ? threadIds.lastIndexOf(comment.parentId) + 1 : comments.length;
  return [...comments.slice(0, index), comment, ...comments.slice(index)];
}

/** The comments of a post, including the member's new ones whose page has not loaded yet. */
export function useCommentThread(postId: string): CommentThread {
  const query = useCommentsQuery(postId);
  const [newCommentId, setNewCommentId] = useState<string>();
  const [unlistedComments, setUnlistedComments] = useState<Comment[]>([]);

  const missingComments = unlistedComments.filter(
    ({ id }) => !query.items?.some((listed) => listed.id === id),
  );
  if (missingComments.length < unlistedComments.length) {
    setUnlistedComments(missingComments);
  }
  const items = query.items && missingComments.reduce(insertComment, query.items);

  return {
    query: { ...query, items },
    newCommentId,
    handlePublished(comment) {
      setNewCommentId(comment.id);
      setUnlistedComments((comments) => [...comments, comment]);
    },
    handleEdited: (comment) =>
      setUnlistedComments((comments) =>
        comments.map((other) => (other.id === comment.id ? comment : other)),
      ),
    async deleteComment(comment) {
      await removeComment(comment);
      setUnlistedComments((comments) => comments.filter(({ id }) => id !== comment.id));
    },
  };
}
