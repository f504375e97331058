package posts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/media"
	"degul.app/server/internal/postgres"
)

// CreatePost publishes a post by the viewer. If the viewer has used idempotencyKey before, it
// returns the post of that request and changes nothing.
func (s *Service) CreatePost(
	ctx context.Context, viewer access.Viewer, input Input, idempotencyKey *string,
) (Post, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Post{}, err
	}
	input, err := normalizeInput(input)
	if err != nil {
		return Post{}, err
	}

	newID := postgres.NewID()
	var postID uuid.UUID
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := checkTaggedStore(ctx, tx, viewer, input); err != nil {
			return err
		}

		// The no-op update makes RETURNING yield the existing row on a conflict.
		err := tx.QueryRow(ctx, `
			INSERT INTO posts (id, author_id, idempotency_key, store_id, kind, text, image_ids, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, '{}', $7)
			ON CONFLICT (author_id, idempotency_key) DO UPDATE SET edited_at = posts.edited_at
			RETURNING id`,
			newID, viewer.UserID, idempotencyKey, input.StoreID, input.Kind, input.Text, s.Now(),
		).Scan(&postID)
		if isReplay := postID != newID; err != nil || isReplay {
			return err
		}

		if _, err := tx.Exec(ctx, `INSERT INTO post_counters (post_id) VALUES ($1)`, postID); err != nil {
			return err
		}
		return s.setImages(ctx, tx, viewer.UserID, postID, input.ImageURLs)
	})
	if err != nil {
		return Post{}, fmt.Errorf("create post: %w", err)
	}
	return s.GetPost(ctx, viewer, postID)
}

func (s *Service) setImages(ctx context.Context, tx pgx.Tx, authorID, postID uuid.UUID, imageURLs []string) error {
	imageIDs, err := s.Media.ReplaceAttachments(ctx, tx,
		media.Attachments{Field: "images", OwnerID: authorID, ParentID: postID, URLs: imageURLs})
	if err != nil {
		return err
	}

	_, err = tx.Exec(ctx, `
		UPDATE posts
		SET image_ids = $3
		WHERE id = $1 AND author_id = $2`,
		postID, authorID, imageIDs)
	return err
}
