package posts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/transaction"
)

// DeletePost deletes the viewer's post, and erases its text and images.
func (s *Service) DeletePost(ctx context.Context, viewer access.Viewer, postID uuid.UUID) error {
	return s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		if _, err := getOwnMetadata(ctx, tx, viewer, postID); err != nil {
			return err
		}
		return s.markDeleted(ctx, tx, "author_id = $1 AND id = $2", viewer.UserID, postID)
	})
}

// DeletePostsByAuthor deletes every post of authorID.
func (s *Service) DeletePostsByAuthor(ctx context.Context, tx *transaction.Tx, authorID uuid.UUID) error {
	return s.markDeleted(ctx, tx, "author_id = $1", authorID)
}

func (s *Service) markDeleted(ctx context.Context, tx *transaction.Tx, condition string, args ...any) error {
	rows, err := tx.Query(ctx, `
		UPDATE posts
		SET status = 'deleted', text = '', text_key = '', image_ids = '{}'
		WHERE status <> 'deleted' AND `+condition+`
		RETURNING id, store_id`,
		args...)
	if err != nil {
		return fmt.Errorf("delete posts: %w", err)
	}

	var postIDs []uuid.UUID
	var postID uuid.UUID
	var storeID *uuid.UUID
	_, err = pgx.ForEachRow(rows, []any{&postID, &storeID}, func() error {
		postIDs = append(postIDs, postID)
		tx.PublishEvent(events.NewPostUpdate(postID))
		publishStoreUpdate(tx, storeID)
		return nil
	})
	if err != nil {
		return err
	}
	return s.Media.DeleteAttachments(ctx, tx, postIDs)
}
