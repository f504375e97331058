package reviews

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/transaction"
)

// DeleteReview deletes the viewer's review of storeID and erases its text, even if the store has
// been removed. It returns ErrNotFound if there is no such review.
func (s *Service) DeleteReview(ctx context.Context, viewer access.Viewer, storeID uuid.UUID) error {
	return s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		deletedCount, err := markDeleted(ctx, tx, "author_id = $1 AND store_id = $2", viewer.UserID, storeID)
		if err == nil && deletedCount == 0 {
			return ErrNotFound
		}
		return err
	})
}

// DeleteReviewsByAuthor deletes every review of authorID.
func DeleteReviewsByAuthor(ctx context.Context, tx *transaction.Tx, authorID uuid.UUID) error {
	_, err := markDeleted(ctx, tx, "author_id = $1", authorID)
	return err
}

// markDeleted returns the number of reviews that it deleted.
func markDeleted(ctx context.Context, tx *transaction.Tx, condition string, args ...any) (int, error) {
	storeIDs, err := tx.ExecAndPublish(ctx, events.NewStoreUpdate, `
		UPDATE reviews
		SET status = 'deleted', text = ''
		WHERE status <> 'deleted' AND `+condition+`
		RETURNING store_id`,
		args...)
	return len(storeIDs), err
}
