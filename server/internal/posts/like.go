package posts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/events"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/transaction"
)

// SetLike sets whether the viewer likes postID and returns the resulting like count, which the
// update_like_count trigger keeps. It returns ErrNotFound if postID is not visible to the viewer.
// A member who is suspended, or blocked by the author, can only remove a like.
func (s *Service) SetLike(ctx context.Context, viewer access.Viewer, postID uuid.UUID, liked bool) (int, error) {
	var likeCount int
	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		post, err := GetMetadata(ctx, tx, viewer, postID)
		if err != nil {
			return err
		}
		if liked {
			err = s.insertLike(ctx, tx, viewer, postID, post.AuthorID)
		} else {
			_, err = tx.Exec(ctx, `DELETE FROM likes WHERE post_id = $1 AND user_id = $2`, postID, viewer.UserID)
		}
		if err != nil {
			return err
		}

		err = tx.QueryRow(ctx, `SELECT like_count FROM post_counters WHERE post_id = $1`, postID).Scan(&likeCount)
		if post.Status == access.StatusActive {
			tx.PublishEvent(events.NewPostLike(postID, likeCount))
		}
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("set like on post %s: %w", postID, err)
	}
	return likeCount, nil
}

func (s *Service) insertLike(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, postID, authorID uuid.UUID) error {
	if err := viewer.CheckCanWrite(); err != nil {
		return err
	}
	if err := accounts.CheckNotBlockedBy(ctx, tx, viewer, authorID); err != nil {
		return err
	}

	inserted, err := tx.Exec(ctx, `
		INSERT INTO likes (post_id, user_id, created_at)
		VALUES ($1, $2, $3)
		ON CONFLICT DO NOTHING`,
		postID, viewer.UserID, s.Now())
	if err != nil || inserted.RowsAffected() == 0 {
		return err
	}
	return notifications.EnqueueActivity(ctx, tx, notifications.Activity{
		ID:           postID,
		Type:         notifications.TypeLike,
		ActorID:      &viewer.UserID,
		RecipientIDs: []uuid.UUID{authorID},
		Subject:      notifications.Subject{PostID: &postID},
		OccurredAt:   s.Now(),
	})
}
