package transaction

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/postgres"
)

// CreateOnce is RunAs for a new resource: it calls create with a new ID and returns that ID. If the
// viewer has used idempotencyKey for resourceType before, it returns the earlier ID instead, and
// does not call create. idempotencyKey is nil if the request has none.
func (r *Runner) CreateOnce(
	ctx context.Context, viewer access.Viewer, resourceType string, idempotencyKey *string,
	create func(tx *Tx, newID uuid.UUID) error,
) (uuid.UUID, error) {
	newID := postgres.NewID()
	resourceID := newID

	err := r.RunAs(ctx, viewer, func(tx *Tx) error {
		if idempotencyKey == nil {
			return create(tx, newID)
		}

		// The no-op update makes RETURNING yield the existing row on a conflict.
		err := tx.QueryRow(ctx, `
			INSERT INTO idempotency_keys (user_id, resource_type, key, resource_id)
			VALUES ($1, $2, $3, $4)
			ON CONFLICT (user_id, resource_type, key) DO UPDATE SET resource_id = idempotency_keys.resource_id
			RETURNING resource_id`,
			viewer.UserID, resourceType, idempotencyKey, newID,
		).Scan(&resourceID)
		if isReplay := resourceID != newID; err != nil || isReplay {
			return err
		}
		return create(tx, newID)
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create %s: %w", resourceType, err)
	}
	return resourceID, nil
}
