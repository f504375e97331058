package posts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/transaction"
)

// updatePostSQL leaves an unchanged post without the "edited" mark.
const updatePostSQL = `
	UPDATE posts
	SET text = @text, text_key = @text_key, store_id = @store_id, image_ids = @image_ids, edited_at = @now
	WHERE id = @post_id
		AND author_id = @viewer_id
		AND (text, store_id, image_ids) IS DISTINCT FROM (@text, @store_id, @image_ids)`

// UpdatePost replaces the text, images and store of the viewer's post. The kind of a post, the
// store of a store post and a hidden status do not change.
func (s *Service) UpdatePost(ctx context.Context, viewer access.Viewer, postID uuid.UUID, input Input) (Post, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Post{}, err
	}

	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		return s.applyUpdate(ctx, tx, viewer, postID, input)
	})
	if err != nil {
		return Post{}, fmt.Errorf("update post %s: %w", postID, err)
	}
	return s.GetPost(ctx, viewer, postID)
}

func (s *Service) applyUpdate(
	ctx context.Context, tx *transaction.Tx, viewer access.Viewer, postID uuid.UUID, input Input,
) error {
	post, err := getOwnMetadata(ctx, tx, viewer, postID)
	if err != nil {
		return err
	}
	input.Kind = post.Kind
	if post.Kind == KindStore {
		input.StoreID = post.StoreID
	}
	input, err = s.normalizeInput(input)
	if err != nil {
		return err
	}

	// A post can keep a store that has since been removed.
	if isStoreKept := input.StoreID != nil && post.StoreID != nil && *input.StoreID == *post.StoreID; !isStoreKept {
		if err := checkTaggedStore(ctx, tx, viewer, input); err != nil {
			return err
		}
		publishStoreUpdate(tx, input.StoreID)
	}
	publishStoreUpdate(tx, post.StoreID)
	tx.PublishEvent(events.NewPostUpdate(postID))
	return s.writePost(ctx, tx, viewer, postID, input, updatePostSQL)
}

// getOwnMetadata is GetMetadata for a post that the viewer must have written.
func getOwnMetadata(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, postID uuid.UUID) (Metadata, error) {
	post, err := GetMetadata(ctx, tx, viewer, postID)
	if err != nil {
		return Metadata{}, err
	}
	return post, viewer.CheckIsAuthor(post.AuthorID)
}
