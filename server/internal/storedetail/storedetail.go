// Package storedetail reads a store together with its goods tags and the viewer's review.
package storedetail

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/access"
	"degul.app/server/internal/goods"
	"degul.app/server/internal/reviews"
	"degul.app/server/internal/stores"
)

// Detail is a store's page as one viewer sees it.
type Detail struct {
	Store     stores.Store
	GoodsTags []goods.Tag
	// OwnReview is nil unless the viewer has reviewed the store.
	OwnReview *reviews.Review
}

// Service implements the read of a Detail.
type Service struct {
	Pool   *pgxpool.Pool
	Stores *stores.Service
}

// GetDetail returns the detail of storeID in one round trip, or stores.ErrNotFound if it is not
// visible to the viewer.
func (s *Service) GetDetail(ctx context.Context, viewer access.Viewer, storeID uuid.UUID) (Detail, error) {
	var (
		batch         pgx.Batch
		visibleStores []stores.Store
		tags          []goods.Tag
		ownReviews    []reviews.Review
	)
	s.Stores.BuildStoreQuery(viewer, storeID).AddToBatch(&batch, &visibleStores)
	goods.BuildStoreTagsQuery(viewer, storeID).AddToBatch(&batch, &tags)
	if viewer.IsSignedIn() {
		reviews.BuildOwnReviewQuery(viewer, storeID).AddToBatch(&batch, &ownReviews)
	}
	if err := s.Pool.SendBatch(ctx, &batch).Close(); err != nil {
		return Detail{}, fmt.Errorf("read detail of store %s: %w", storeID, err)
	}
	if len(visibleStores) == 0 {
		return Detail{}, stores.ErrNotFound
	}

	detail := Detail{Store: visibleStores[0], GoodsTags: tags}
	if len(ownReviews) > 0 {
		detail.OwnReview = &ownReviews[0]
	}
	return detail, nil
}
