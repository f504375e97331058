package reviews

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/events"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

const maxTextLength = 300

var errOwnStore = apperror.NewForbidden("an owner cannot review their own store")

// Input holds the fields that a reviewer writes.
type Input struct {
	Rating int
	Text   string
}

// upsertReviewSQL reuses the row of a deleted review, which then has a new date and no "edited" mark.
const upsertReviewSQL = `
	INSERT INTO reviews (id, store_id, author_id, rating, text, created_at)
	VALUES (@new_id, @store_id, @viewer_id, @rating, @text, @now)
	ON CONFLICT (store_id, author_id) DO UPDATE SET
		rating = @rating,
		text = @text,
		status = CASE WHEN reviews.hidden_reason IS NULL THEN 'active' ELSE 'hidden' END,
		created_at = CASE WHEN reviews.status = 'deleted' THEN @now ELSE reviews.created_at END,
		edited_at = CASE
			WHEN reviews.status = 'deleted' THEN NULL
			WHEN (reviews.rating, reviews.text) = (@rating, @text) THEN reviews.edited_at
			ELSE @now
		END
	RETURNING id`

// SaveReview writes or replaces the viewer's review of storeID, which must be visible to the viewer
// and have another owner. A hidden review stays hidden.
func (s *Service) SaveReview(ctx context.Context, viewer access.Viewer, storeID uuid.UUID, input Input) (Review, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Review{}, err
	}
	validator := validation.Validator{BlockedWords: s.BlockedWords}
	input.Text = validator.CheckText("text", input.Text, 1, maxTextLength)
	if err := validator.Err(); err != nil {
		return Review{}, err
	}

	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		return s.upsertReview(ctx, tx, viewer, storeID, input)
	})
	if err != nil {
		return Review{}, fmt.Errorf("save review of store %s: %w", storeID, err)
	}
	return BuildOwnReviewQuery(viewer, storeID).SelectRow(ctx, s.Pool, ErrNotFound)
}

func (s *Service) upsertReview(
	ctx context.Context, tx *transaction.Tx, viewer access.Viewer, storeID uuid.UUID, input Input,
) error {
	store, err := stores.GetMetadata(ctx, tx, viewer, storeID)
	if err != nil {
		return err
	}
	if store.OwnerID == viewer.UserID {
		return errOwnStore
	}

	var reviewID uuid.UUID
	err = tx.QueryRow(ctx, upsertReviewSQL, viewer.BindArgs(postgres.NamedArgs{
		"new_id":   postgres.NewID(),
		"store_id": storeID,
		"rating":   input.Rating,
		"text":     input.Text,
		"now":      s.Now(),
	})).Scan(&reviewID)
	if err != nil {
		return err
	}

	tx.PublishEvent(events.NewStoreUpdate(storeID))
	return notifications.EnqueueActivity(ctx, tx, notifications.Activity{
		ID:           reviewID,
		Type:         notifications.TypeReview,
		ActorID:      &viewer.UserID,
		RecipientIDs: []uuid.UUID{store.OwnerID},
		Subject:      notifications.Subject{StoreID: &storeID, ReviewID: &reviewID},
		OccurredAt:   s.Now(),
	})
}
