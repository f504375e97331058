package posts

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/media"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
	"degul.app/server/internal/transaction"
)

// CreatePost publishes a post by the viewer. If the viewer has used idempotencyKey before, it
// returns the post of that request and changes nothing.
func (s *Service) CreatePost(
	ctx context.Context, viewer access.Viewer, input Input, idempotencyKey *string,
) (Post, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Post{}, err
	}
	input, err := s.normalizeInput(input)
	if err != nil {
		return Post{}, err
	}

	postID, err := s.Transactions.CreateOnce(ctx, viewer, "post", idempotencyKey,
		func(tx *transaction.Tx, postID uuid.UUID) error {
			if err := checkTaggedStore(ctx, tx, viewer, input); err != nil {
				return err
			}
			if err := s.writePost(ctx, tx, viewer, postID, input, insertPostSQL); err != nil {
				return err
			}
			publishStoreUpdate(tx, input.StoreID)
			return s.notifyOfStorePost(ctx, tx, viewer, postID, input)
		})
	if err != nil {
		return Post{}, err
	}
	return s.GetPost(ctx, viewer, postID)
}

const insertPostSQL = `
	WITH post AS (
		INSERT INTO posts (id, author_id, store_id, kind, text, text_key, image_ids, created_at)
		VALUES (@post_id, @viewer_id, @store_id, @kind, @text, @text_key, @image_ids, @now)
		RETURNING id
	)
	INSERT INTO post_counters (post_id)
	SELECT id FROM post`

// writePost attaches the images of a normalized input, and runs statement with the resulting values.
func (s *Service) writePost(
	ctx context.Context, tx *transaction.Tx, viewer access.Viewer, postID uuid.UUID, input Input, statement string,
) error {
	imageIDs, err := s.Media.ReplaceAttachments(ctx, tx,
		media.Attachments{Field: "images", OwnerID: viewer.UserID, ParentID: postID, URLs: input.ImageURLs})
	if err != nil {
		return err
	}

	_, err = tx.Exec(ctx, statement, viewer.BindArgs(postgres.NamedArgs{
		"post_id":   postID,
		"store_id":  input.StoreID,
		"kind":      input.Kind,
		"text":      input.Text,
		"text_key":  textnorm.BuildKey(input.Text),
		"image_ids": imageIDs,
		"now":       s.Now(),
	}))
	return err
}

func (s *Service) notifyOfStorePost(
	ctx context.Context, tx *transaction.Tx, viewer access.Viewer, postID uuid.UUID, input Input,
) error {
	if input.Kind != KindStore {
		return nil
	}
	return notifications.EnqueueActivity(ctx, tx, notifications.Activity{
		ID:         postID,
		Type:       notifications.TypeStorePost,
		ActorID:    &viewer.UserID,
		Subject:    notifications.Subject{PostID: &postID, StoreID: input.StoreID},
		OccurredAt: s.Now(),
	})
}

// publishStoreUpdate does nothing if storeID is nil.
func publishStoreUpdate(tx *transaction.Tx, storeID *uuid.UUID) {
	if storeID != nil {
		tx.PublishEvent(events.NewStoreUpdate(*storeID))
	}
}
