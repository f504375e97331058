package posts

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

const (
	maxTextLength = 300
	maxImageCount = 4
)

// Input holds the fields that an author writes. An empty Kind means KindFeed.
type Input struct {
	Text      string
	Kind      Kind
	StoreID   *uuid.UUID
	ImageURLs []string
}

func (s *Service) normalizeInput(input Input) (Input, error) {
	validator := validation.Validator{BlockedWords: s.BlockedWords}
	input.Kind = cmp.Or(input.Kind, KindFeed)
	input.Text = validator.CheckText("text", input.Text, 1, maxTextLength)
	validator.CheckCount("images", len(input.ImageURLs), 0, maxImageCount)
	if input.Kind == KindStore && input.StoreID == nil {
		validator.Reject("storeId", "is required when kind is %q", KindStore)
	}
	return input, validator.Err()
}

// checkTaggedStore verifies that the viewer can see the tagged store, and owns it for a store post.
func checkTaggedStore(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, input Input) error {
	if input.StoreID == nil {
		return nil
	}

	store, err := stores.GetMetadata(ctx, tx, viewer, *input.StoreID)
	if errors.Is(err, stores.ErrNotFound) {
		return apperror.NewInvalidField("storeId", apperror.FieldNotFound, "store %s not found", *input.StoreID)
	}
	if err != nil {
		return err
	}
	if input.Kind == KindStore && store.OwnerID != viewer.UserID {
		return apperror.NewForbidden("only the owner of store %s can write its store posts", *input.StoreID)
	}
	if input.Kind == KindStore && store.Status == access.StatusHidden {
		return apperror.NewForbidden("store %s is hidden and cannot publish store posts", *input.StoreID)
	}
	return nil
}
