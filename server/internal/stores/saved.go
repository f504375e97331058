package stores

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

// SavedStore is a store that the viewer saved.
type SavedStore struct {
	Summary
	SavedAt time.Time
}

// SaveStore adds storeID to the viewer's saved stores, whose store posts reach the inbox.
// Repeating it changes nothing.
func (s *Service) SaveStore(ctx context.Context, viewer access.Viewer, storeID uuid.UUID) error {
	return s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		if _, err := GetMetadata(ctx, tx, viewer, storeID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO saved_stores (user_id, store_id, created_at)
			VALUES ($1, $2, $3)
			ON CONFLICT DO NOTHING`,
			viewer.UserID, storeID, s.Now())
		return err
	})
}

// UnsaveStore removes storeID from the viewer's saved stores, if it is one of them.
func (s *Service) UnsaveStore(ctx context.Context, viewer access.Viewer, storeID uuid.UUID) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM saved_stores WHERE user_id = $1 AND store_id = $2`, viewer.UserID, storeID)
	return err
}

// ListSavedStores returns the viewer's saved stores that are still visible, most recently saved first.
func (s *Service) ListSavedStores(
	ctx context.Context, viewer access.Viewer, page pagination.Request,
) (pagination.Page[SavedStore], error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT `+summaryColumnsSQL+`, saved_stores.created_at
		FROM saved_stores
		JOIN `+TableSQL+` ON stores.id = saved_stores.store_id AND `+access.StoreVisibleSQL+`
		WHERE saved_stores.user_id = @viewer_id
			AND (saved_stores.created_at, stores.id) < (@cursor_time, @cursor_id)
		ORDER BY saved_stores.created_at DESC, stores.id DESC
		LIMIT @row_limit`,
		page.BindArgs(viewer.BindArgs(postgres.NamedArgs{"now": s.Now()})))
	if err != nil {
		return pagination.Page[SavedStore]{}, fmt.Errorf("select saved stores: %w", err)
	}

	savedStores, err := pgx.CollectRows(rows, scanSavedStore)
	return pagination.NewPage(savedStores, page, func(store SavedStore) pagination.Cursor {
		return pagination.NewTimeCursor(store.SavedAt, store.ID)
	}), err
}

func scanSavedStore(row pgx.CollectableRow) (SavedStore, error) {
	var store SavedStore
	err := row.Scan(append(store.listScanTargets(), &store.SavedAt)...)
	return store, err
}
