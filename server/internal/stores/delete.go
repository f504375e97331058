package stores

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/transaction"
)

// DeleteStore deletes storeID, which the viewer must own, and erases its details and images. Its
// posts and reviews stay.
func (s *Service) DeleteStore(ctx context.Context, viewer access.Viewer, storeID uuid.UUID) error {
	return s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		if err := checkIsOwner(ctx, tx, viewer, storeID); err != nil {
			return err
		}
		return s.markDeleted(ctx, tx, "owner_id = $1 AND id = $2", viewer.UserID, storeID)
	})
}

// DeleteStoresByOwner deletes every store of ownerID.
func (s *Service) DeleteStoresByOwner(ctx context.Context, tx *transaction.Tx, ownerID uuid.UUID) error {
	return s.markDeleted(ctx, tx, "owner_id = $1", ownerID)
}

func (s *Service) markDeleted(ctx context.Context, tx *transaction.Tx, condition string, args ...any) error {
	storeIDs, err := tx.ExecAndPublish(ctx, events.NewStoreUpdate, `
		UPDATE stores
		SET status = 'deleted', name = '', name_key = '', search_key = '', description = '', tags = '{}',
			address = '', lat = 0, lng = 0, geohash = 's00000000', phone = '', website = '', image_ids = '{}',
			opening_hours = '[]', open_bounds = NULL
		WHERE status <> 'deleted' AND `+condition+`
		RETURNING id`,
		args...)
	if err != nil {
		return fmt.Errorf("delete stores: %w", err)
	}
	return s.Media.DeleteAttachments(ctx, tx, storeIDs)
}
