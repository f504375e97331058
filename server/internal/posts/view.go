package posts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/transaction"
)

const viewInterval = 24 * time.Hour

// RecordView counts a view of postID unless one of the viewer's was counted in the last 24 hours.
// It returns the resulting view count, which the update_view_count trigger keeps.
func (s *Service) RecordView(ctx context.Context, viewer access.Viewer, postID uuid.UUID) (int, error) {
	var viewCount int
	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		if _, err := GetMetadata(ctx, tx, viewer, postID); err != nil {
			return err
		}
		now := s.Now()
		_, err := tx.Exec(ctx, `
			INSERT INTO post_views (user_id, post_id, last_counted_at)
			VALUES ($1, $2, $3)
			ON CONFLICT (user_id, post_id) DO UPDATE SET last_counted_at = $3
			WHERE post_views.last_counted_at < $4`,
			viewer.UserID, postID, now, now.Add(-viewInterval))
		if err != nil {
			return err
		}
		return tx.QueryRow(ctx, `SELECT view_count FROM post_counters WHERE post_id = $1`, postID).Scan(&viewCount)
	})
	if err != nil {
		return 0, fmt.Errorf("record view of post %s: %w", postID, err)
	}
	return viewCount, nil
}
