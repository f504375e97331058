package stores

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/postgres"
)

// VisibleSQL is the visibility predicate for the stores table.
var VisibleSQL = access.BuildVisibleSQL("stores.status", "stores.owner_id")

// summaryColumnsSQL lists the columns in the order of Summary.listScanTargets.
const summaryColumnsSQL = `
	stores.id, stores.name, stores.categories, stores.image_ids[1], stores.lat, stores.lng,
	stores.address, stores.review_count, stores.rating_sum, stores.status, stores.created_at`

func (s *Summary) listScanTargets() []any {
	return []any{
		&s.ID, &s.Name, &s.Categories, &s.CoverImageID, &s.Lat, &s.Lng,
		&s.Address, &s.ReviewCount, &s.RatingSum, &s.Status, &s.CreatedAt,
	}
}

// GetStore returns the store with storeID, or ErrNotFound if it is not visible to the viewer.
func (s *Service) GetStore(ctx context.Context, viewer access.Viewer, storeID uuid.UUID) (Store, error) {
	var store Store
	err := s.Pool.QueryRow(ctx, `
		SELECT `+summaryColumnsSQL+`,
			users.id, users.nickname, users.avatar_id,
			stores.description, stores.tags, stores.image_ids, stores.phone, stores.website,
			stores.geohash, stores.post_count, stores.store_post_count, stores.updated_at
		FROM stores
		JOIN users ON users.id = stores.owner_id
		WHERE stores.id = @store_id AND `+VisibleSQL,
		viewer.BindArgs(pgx.NamedArgs{"store_id": storeID}),
	).Scan(append(store.listScanTargets(),
		&store.Owner.ID, &store.Owner.Nickname, &store.Owner.AvatarID,
		&store.Description, &store.Tags, &store.ImageIDs, &store.Phone, &store.Website,
		&store.Geohash, &store.PostCount, &store.StorePostCount, &store.UpdatedAt,
	)...)
	if errors.Is(err, pgx.ErrNoRows) {
		return Store{}, ErrNotFound
	}
	if err != nil {
		return Store{}, fmt.Errorf("select store %s: %w", storeID, err)
	}
	return store, nil
}

// GetOwnerID returns the owner of storeID, or ErrNotFound if it is not visible to the viewer.
func GetOwnerID(
	ctx context.Context, querier postgres.Querier, viewer access.Viewer, storeID uuid.UUID,
) (uuid.UUID, error) {
	var ownerID uuid.UUID
	err := querier.QueryRow(ctx, `
		SELECT owner_id
		FROM stores
		WHERE stores.id = @store_id AND `+VisibleSQL,
		viewer.BindArgs(pgx.NamedArgs{"store_id": storeID}),
	).Scan(&ownerID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, ErrNotFound
	}
	return ownerID, err
}

// selectSummaries returns the visible stores that clauses select. clauses continues the WHERE clause.
func (s *Service) selectSummaries(ctx context.Context, clauses string, args pgx.NamedArgs) ([]Summary, error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT `+summaryColumnsSQL+`
		FROM stores
		WHERE `+VisibleSQL+clauses,
		args)
	if err != nil {
		return nil, fmt.Errorf("select stores: %w", err)
	}
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (Summary, error) {
		var summary Summary
		err := row.Scan(summary.listScanTargets()...)
		return summary, err
	})
}
