package posts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
)

// SetLike sets whether the viewer likes postID and returns the resulting like count.
// It returns ErrNotFound if postID is not visible to the viewer.
func (s *Service) SetLike(ctx context.Context, viewer access.Viewer, postID uuid.UUID, liked bool) (int, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return 0, err
	}

	var likeCount int
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := CheckVisible(ctx, tx, viewer, postID); err != nil {
			return err
		}
		if err := s.writeLike(ctx, tx, postID, viewer.UserID, liked); err != nil {
			return err
		}
		return tx.QueryRow(ctx, `SELECT like_count FROM post_counters WHERE post_id = $1`, postID).Scan(&likeCount)
	})
	if err != nil {
		return 0, fmt.Errorf("set like on post %s: %w", postID, err)
	}
	return likeCount, nil
}

// writeLike inserts or deletes the like row. The update_like_count trigger adjusts the counter.
func (s *Service) writeLike(ctx context.Context, tx pgx.Tx, postID, userID uuid.UUID, liked bool) error {
	if !liked {
		_, err := tx.Exec(ctx, `DELETE FROM likes WHERE post_id = $1 AND user_id = $2`, postID, userID)
		return err
	}

	_, err := tx.Exec(ctx, `
		INSERT INTO likes (post_id, user_id, created_at)
		VALUES ($1, $2, $3)
		ON CONFLICT DO NOTHING`,
		postID, userID, s.Now())
	return err
}
