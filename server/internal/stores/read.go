package stores

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
)

// TableSQL is the stores table with the local_time column that a Summary needs. It uses @now.
const TableSQL = `(SELECT *, ` + localTimeColumnSQL + ` FROM stores) AS stores`

// JoinByIDSQL continues a FROM clause that has a store_id column with that row of TableSQL.
// LIMIT 1 makes the join a nested loop, which keeps the order and stops when the page is full.
const JoinByIDSQL = ` CROSS JOIN LATERAL (SELECT * FROM ` + TableSQL + ` WHERE id = store_id LIMIT 1) AS stores`

// summaryColumnsSQL lists columns of TableSQL in the order of Summary.listScanTargets.
const summaryColumnsSQL = `
	stores.id, stores.name, stores.categories, stores.image_ids[1], stores.lat, stores.lng,
	stores.address, stores.review_count, stores.rating_sum, stores.status, stores.created_at,
	` + openStateColumnsSQL

// selectStoreSQL lists its columns in the order of Store.listScanTargets.
var selectStoreSQL = `
	SELECT ` + summaryColumnsSQL + `,
		users.id, users.nickname, users.avatar_id,
		stores.description, stores.tags, stores.image_ids, stores.phone, stores.website,
		stores.geohash, stores.post_count, stores.store_post_count, stores.rating_counts,
		stores.opening_hours, stores.time_zone, stores.hidden_reason, stores.updated_at,
		EXISTS (SELECT FROM saved_stores WHERE user_id = @viewer_id AND store_id = @store_id)
	FROM ` + TableSQL + `
	JOIN users ON users.id = stores.owner_id
	WHERE stores.id = @store_id AND ` + access.StoreVisibleSQL

// NewestPageSQL ends the clauses of SelectSummaries for a page in the order of BuildCursor.
const NewestPageSQL = `
		AND (created_at, id) < (@cursor_time, @cursor_id)
	ORDER BY created_at DESC, id DESC`

func (s *Summary) listScanTargets() []any {
	return []any{
		&s.ID, &s.Name, &s.Categories, &s.CoverImageID, &s.Lat, &s.Lng,
		&s.Address, &s.ReviewCount, &s.RatingSum, (*string)(&s.Status), &s.CreatedAt,
		&s.OpenState.IsOpen, &s.OpenState.NextChangeLocalTime, &s.OpenState.NextChangeAt,
	}
}

// listScanTargets converts the types that pgx would otherwise scan by reflection.
func (s *Store) listScanTargets() []any {
	return append(s.Summary.listScanTargets(),
		&s.Owner.ID, &s.Owner.Nickname, &s.Owner.AvatarID,
		&s.Description, &s.Tags, (*pgtype.FlatArray[uuid.UUID])(&s.ImageIDs), &s.Phone, &s.Website,
		&s.Geohash, &s.PostCount, &s.StorePostCount, (*pgtype.FlatArray[int])(&s.RatingCounts),
		&s.OpeningHours, &s.TimeZone, &s.HiddenReason, &s.UpdatedAt,
		&s.IsSaved,
	)
}

// GetStore returns the store with storeID, or ErrNotFound if it is not visible to the viewer.
func (s *Service) GetStore(ctx context.Context, viewer access.Viewer, storeID uuid.UUID) (Store, error) {
	return s.BuildStoreQuery(viewer, storeID).SelectRow(ctx, s.Pool, ErrNotFound)
}

// BuildStoreQuery returns the query of GetStore.
func (s *Service) BuildStoreQuery(viewer access.Viewer, storeID uuid.UUID) postgres.Query[Store] {
	return postgres.Query[Store]{
		SQL:             selectStoreSQL,
		Args:            viewer.BindArgs(postgres.NamedArgs{"store_id": storeID, "now": s.Now()}),
		ListScanTargets: (*Store).listScanTargets,
	}
}

// ListStoresByOwner returns the stores of ownerID that are visible to the viewer, newest first.
func (s *Service) ListStoresByOwner(
	ctx context.Context, viewer access.Viewer, ownerID uuid.UUID, page pagination.Request,
) (pagination.Page[Summary], error) {
	rows, err := s.SelectSummaries(ctx, s.Pool, TableSQL, " AND owner_id = @owner_id"+NewestPageSQL, page.RowLimit(),
		page.BindArgs(viewer.BindArgs(postgres.NamedArgs{"owner_id": ownerID})))
	return pagination.NewPage(rows, page, BuildCursor), err
}

// BuildCursor returns the position of store in a list that is ordered by creation time.
func BuildCursor(store Summary) pagination.Cursor {
	return pagination.NewTimeCursor(store.CreatedAt, store.ID)
}

// GetMetadata returns the metadata of storeID, or ErrNotFound if it is not visible to the viewer.
func GetMetadata(
	ctx context.Context, querier postgres.Querier, viewer access.Viewer, storeID uuid.UUID,
) (Metadata, error) {
	var store Metadata
	err := querier.QueryRow(ctx, `
		SELECT owner_id, status
		FROM stores
		WHERE id = @store_id AND `+access.StoreVisibleSQL,
		viewer.BindArgs(postgres.NamedArgs{"store_id": storeID}),
	).Scan(&store.OwnerID, &store.Status)
	if errors.Is(err, pgx.ErrNoRows) {
		return Metadata{}, ErrNotFound
	}
	return store, err
}

// SelectSummaries returns the first rowLimit visible stores that clauses select. source is a FROM
// clause that has the columns of TableSQL, and clauses continues the WHERE clause.
func (s *Service) SelectSummaries(
	ctx context.Context, querier postgres.Querier, source, clauses string, rowLimit int, args postgres.NamedArgs,
) ([]Summary, error) {
	args["now"], args["row_limit"] = s.Now(), rowLimit
	return postgres.Query[Summary]{
		SQL: `
			SELECT ` + summaryColumnsSQL + `
			FROM ` + source + `
			WHERE ` + access.StoreVisibleSQL + clauses + `
			LIMIT @row_limit`,
		Args:             args,
		ListScanTargets:  (*Summary).listScanTargets,
		ExpectedRowCount: rowLimit,
	}.SelectRows(ctx, querier)
}
