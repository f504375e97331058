package comments

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/events"
	"degul.app/server/internal/transaction"
)

// UpdateComment replaces the text of the viewer's comment. A hidden comment stays hidden.
func (s *Service) UpdateComment(
	ctx context.Context, viewer access.Viewer, commentID uuid.UUID, rawText string,
) (Comment, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Comment{}, err
	}
	text, err := s.normalizeText(rawText)
	if err != nil {
		return Comment{}, err
	}

	err = s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		if err := checkIsAuthor(ctx, tx, viewer, commentID); err != nil {
			return err
		}
		if err := checkNotBlockedInThread(ctx, tx, viewer, commentID); err != nil {
			return err
		}
		_, err := tx.ExecAndPublish(ctx, events.NewPostUpdate, `
			UPDATE comments
			SET text = $3, edited_at = $4
			WHERE id = $1 AND author_id = $2 AND text <> $3
			RETURNING post_id`,
			commentID, viewer.UserID, text, s.Now())
		return err
	})
	if err != nil {
		return Comment{}, fmt.Errorf("update comment %s: %w", commentID, err)
	}
	return getComment(ctx, s.Pool, viewer, commentID)
}

func checkIsAuthor(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, commentID uuid.UUID) error {
	comment, err := getComment(ctx, tx, viewer, commentID)
	if err != nil {
		return err
	}
	return viewer.CheckIsAuthor(comment.Author.ID)
}

// checkNotBlockedInThread fails if the author of the comment's post or parent blocks the viewer.
func checkNotBlockedInThread(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, commentID uuid.UUID) error {
	var postAuthorID, parentAuthorID uuid.UUID
	err := tx.QueryRow(ctx, `
		SELECT posts.author_id, coalesce(parents.author_id, posts.author_id)
		FROM comments
		JOIN posts ON posts.id = comments.post_id
		LEFT JOIN comments AS parents ON parents.id = comments.parent_id
		WHERE comments.id = $1`,
		commentID,
	).Scan(&postAuthorID, &parentAuthorID)
	if err != nil {
		return err
	}
	return accounts.CheckNotBlockedBy(ctx, tx, viewer, postAuthorID, parentAuthorID)
}
