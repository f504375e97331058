package reviews

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/stores"
)

// BuildOwnReviewQuery returns the query for the viewer's review of storeID.
func BuildOwnReviewQuery(viewer access.Viewer, storeID uuid.UUID) postgres.Query[Review] {
	return buildReviewsQuery(" AND reviews.store_id = @store_id AND reviews.author_id = @viewer_id",
		viewer.BindArgs(postgres.NamedArgs{"store_id": storeID}))
}

// ListReviewsByStore returns the visible reviews of storeID, newest first. It returns
// stores.ErrNotFound if storeID is not visible to the viewer.
func (s *Service) ListReviewsByStore(
	ctx context.Context, viewer access.Viewer, storeID uuid.UUID, page pagination.Request,
) (pagination.Page[Review], error) {
	if _, err := stores.GetMetadata(ctx, s.Pool, viewer, storeID); err != nil {
		return pagination.Page[Review]{}, err
	}
	return s.selectPage(ctx, "reviews.store_id = @store_id", page, viewer.BindArgs(postgres.NamedArgs{"store_id": storeID}))
}

// ListReviewsByAuthor returns the visible reviews of authorID, newest first.
func (s *Service) ListReviewsByAuthor(
	ctx context.Context, viewer access.Viewer, authorID uuid.UUID, page pagination.Request,
) (pagination.Page[Review], error) {
	return s.selectPage(ctx, "reviews.author_id = @author_id", page, viewer.BindArgs(postgres.NamedArgs{"author_id": authorID}))
}

func (s *Service) selectPage(
	ctx context.Context, condition string, page pagination.Request, args postgres.NamedArgs,
) (pagination.Page[Review], error) {
	rows, err := buildReviewsQuery(`
			AND `+condition+`
			AND (reviews.created_at, reviews.id) < (@cursor_time, @cursor_id)
		ORDER BY reviews.created_at DESC, reviews.id DESC
		LIMIT @row_limit`,
		page.BindArgs(args),
	).SelectRows(ctx, s.Pool)
	return pagination.NewPage(rows, page, func(review Review) pagination.Cursor {
		return pagination.NewTimeCursor(review.CreatedAt, review.ID)
	}), err
}

// buildReviewsQuery returns the query for the visible reviews that clauses select. clauses
// continues the WHERE clause.
func buildReviewsQuery(clauses string, args postgres.NamedArgs) postgres.Query[Review] {
	sql := `
		SELECT
			reviews.id, reviews.store_id, reviews.rating, reviews.text,
			reviews.status, reviews.hidden_reason, reviews.created_at, reviews.edited_at,
			users.id, users.nickname, users.avatar_id,
			` + stores.ReferenceColumnsSQL + `
		FROM reviews
		JOIN users ON users.id = reviews.author_id
		LEFT JOIN stores ON stores.id = reviews.store_id AND ` + stores.IsReferableSQL + `
		WHERE ` + access.ReviewVisibleSQL + clauses
	return postgres.Query[Review]{SQL: sql, Args: args, ListScanTargets: listScanTargets}
}

func listScanTargets(review *Review) []any {
	return []any{
		&review.ID, &review.StoreID, &review.Rating, &review.Text,
		&review.Status, &review.HiddenReason, &review.CreatedAt, &review.EditedAt,
		&review.Author.ID, &review.Author.Nickname, &review.Author.AvatarID,
		&review.Store.ID, &review.Store.OwnerID, &review.Store.Name, &review.Store.CoverImageID, &review.Store.IsOwnerBlocked,
	}
}
