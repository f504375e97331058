package moderation

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/transaction"
)

// setHiddenReason hides target, or unhides it if reason is nil. Triggers adjust the counters.
func (s *Service) setHiddenReason(ctx context.Context, tx *transaction.Tx, target targetDetails, reason *access.Reason) error {
	status, notificationType := access.StatusHidden, notifications.TypeContentHidden
	if reason == nil {
		status, notificationType = access.StatusActive, notifications.TypeContentRestored
	}

	assignments := "hidden_reason = $2, status = CASE WHEN status = 'deleted' THEN status ELSE $3 END"
	if target.Type == TargetPost {
		assignments += ", is_hidden_with_store = false"
	}
	_, err := tx.Exec(ctx, `UPDATE `+targetTables[target.Type].name+` SET `+assignments+` WHERE id = $1`,
		target.ID, reason, status)
	if err != nil || target.Status == status || target.Status == access.StatusDeleted {
		return err
	}

	if target.Type == TargetStore {
		if err := setStorePostsStatus(ctx, tx, target.ID, status, reason); err != nil {
			return err
		}
	}
	if target.PostID != nil {
		tx.PublishEvent(events.NewPostUpdate(*target.PostID))
	}
	if target.StoreID != nil {
		tx.PublishEvent(events.NewStoreUpdate(*target.StoreID))
	}
	return s.notifyAuthor(ctx, tx, target, notificationType, reason)
}

// setStorePostsStatus applies the new status of a store to its store posts, except those that a
// moderator has hidden individually.
func setStorePostsStatus(
	ctx context.Context, tx *transaction.Tx, storeID uuid.UUID, status access.Status, reason *access.Reason,
) error {
	_, err := tx.ExecAndPublish(ctx, events.NewPostUpdate, `
		UPDATE posts
		SET status = $2, hidden_reason = $3, is_hidden_with_store = ($2 = 'hidden')
		WHERE store_id = $1 AND kind = 'store' AND status <> 'deleted' AND (status = 'active' OR is_hidden_with_store)
		RETURNING id`,
		storeID, status, reason)
	return err
}
