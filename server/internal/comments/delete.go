package comments

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/transaction"
)

// DeleteComment deletes the viewer's comment and erases its text. Its replies stay.
func (s *Service) DeleteComment(ctx context.Context, viewer access.Viewer, commentID uuid.UUID) error {
	return s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		if err := checkIsAuthor(ctx, tx, viewer, commentID); err != nil {
			return err
		}
		return markDeleted(ctx, tx, "author_id = $1 AND id = $2", viewer.UserID, commentID)
	})
}

// DeleteCommentsByAuthor deletes every comment of authorID.
func DeleteCommentsByAuthor(ctx context.Context, tx *transaction.Tx, authorID uuid.UUID) error {
	return markDeleted(ctx, tx, "author_id = $1", authorID)
}

func markDeleted(ctx context.Context, tx *transaction.Tx, condition string, args ...any) error {
	_, err := tx.ExecAndPublish(ctx, events.NewPostUpdate, `
		UPDATE comments
		SET status = 'deleted', text = ''
		WHERE status <> 'deleted' AND `+condition+`
		RETURNING post_id`,
		args...)
	return err
}
