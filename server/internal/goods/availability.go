package goods

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

// ReportAvailability records the viewer's stock report for tagID, without changing the tag's count.
// It returns ErrNotFound if tagID is not visible to the viewer.
func (s *Service) ReportAvailability(
	ctx context.Context, viewer access.Viewer, tagID uuid.UUID, availability Availability,
) (Tag, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Tag{}, err
	}

	var tag Tag
	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) (err error) {
		tag, err = s.writeStockReport(ctx, tx, viewer, tagID, availability)
		return err
	})
	if err != nil {
		return Tag{}, fmt.Errorf("report availability of goods tag %s: %w", tagID, err)
	}
	return tag, nil
}

// writeStockReport returns the updated tag, and notifies its watchers if it is in stock.
func (s *Service) writeStockReport(
	ctx context.Context, tx *transaction.Tx, viewer access.Viewer, tagID uuid.UUID, availability Availability,
) (Tag, error) {
	tag, err := getTag(ctx, tx, viewer, tagID)
	if err != nil {
		return Tag{}, err
	}
	tag.Availability, tag.ReportedAt = availability, s.Now()

	_, err = tx.Exec(ctx, `
		WITH report AS (
			INSERT INTO stock_reports (tag_id, user_id, reported_at)
			VALUES ($1, $2, $3)
			ON CONFLICT (user_id, tag_id) DO UPDATE SET reported_at = $3
		)
		UPDATE goods_tags
		SET reported_at = $3, availability = $4
		WHERE id = $1`,
		tagID, viewer.UserID, tag.ReportedAt, availability)
	if err != nil {
		return Tag{}, err
	}

	tx.PublishEvent(events.NewStoreUpdate(tag.StoreID))
	if availability != InStock {
		return tag, nil
	}
	return tag, notifications.EnqueueActivity(ctx, tx, notifications.Activity{
		ID:         postgres.NewID(),
		Type:       notifications.TypeGoodsSeen,
		ActorID:    &viewer.UserID,
		Subject:    notifications.Subject{StoreID: &tag.StoreID, GoodsTagID: &tagID},
		OccurredAt: tag.ReportedAt,
	})
}
