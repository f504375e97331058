package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/events"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

var errModeratorSuspension = apperror.NewForbidden("a moderator cannot be suspended")

// ActionType is what a moderator does to a target.
type ActionType string

// The action types. Hiding applies to content, suspending to a member, and dismissing to both.
const (
	ActionHide      ActionType = "hide"
	ActionUnhide    ActionType = "unhide"
	ActionDismiss   ActionType = "dismiss"
	ActionSuspend   ActionType = "suspend"
	ActionUnsuspend ActionType = "unsuspend"
)

// Action is a moderator's decision. Reason is required for ActionHide.
type Action struct {
	Type   ActionType
	Target Target
	Reason *access.Reason
}

// ApplyAction applies and logs action, and resolves the open reports that it answers. The viewer
// must be a moderator. Repeating an action changes nothing, and deleted content stays deleted.
func (s *Service) ApplyAction(ctx context.Context, viewer access.Viewer, action Action) error {
	if err := viewer.CheckIsModerator(); err != nil {
		return err
	}
	if err := checkAction(action); err != nil {
		return err
	}

	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		target, err := getDetails(ctx, tx, action.Target)
		if err != nil {
			return err
		}
		if err := s.updateTarget(ctx, tx, action, target); err != nil {
			return err
		}
		if err := s.resolveReports(ctx, tx, viewer, action, target); err != nil {
			return err
		}

		_, err = tx.Exec(ctx, `
			INSERT INTO moderation_log (id, moderator_id, action, target_type, target_id, reason, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7)`,
			postgres.NewID(), viewer.UserID, action.Type, target.Type, target.ID, action.Reason, s.Now())
		return err
	})
	if err != nil {
		return fmt.Errorf("%s %s %s: %w", action.Type, action.Target.Type, action.Target.ID, err)
	}
	return nil
}

func checkAction(action Action) error {
	if (action.Type == ActionHide || action.Type == ActionUnhide) && action.Target.Type == TargetUser {
		return apperror.NewInvalidField("action", apperror.FieldInvalid,
			"action %q does not apply to targetType %q", action.Type, TargetUser)
	}
	if action.Type != ActionHide {
		return nil
	}
	if action.Reason == nil {
		return apperror.NewInvalidField("reason", apperror.FieldRequired, "reason is required when action is %q", ActionHide)
	}
	return checkReason(action.Target, *action.Reason)
}

func (s *Service) updateTarget(ctx context.Context, tx *transaction.Tx, action Action, target targetDetails) error {
	switch action.Type {
	case ActionHide:
		return s.setHiddenReason(ctx, tx, target, action.Reason)
	case ActionUnhide:
		return s.setHiddenReason(ctx, tx, target, nil)
	case ActionSuspend:
		return s.suspendUser(ctx, tx, target.ID)
	case ActionUnsuspend:
		_, err := tx.Exec(ctx, `UPDATE users SET suspended_at = NULL WHERE id = $1`, target.ID)
		return err
	default:
		return nil
	}
}

// setHiddenReason hides target, or unhides it if reason is nil. Triggers adjust the counters.
func (s *Service) setHiddenReason(ctx context.Context, tx *transaction.Tx, target targetDetails, reason *access.Reason) error {
	status, notificationType := access.StatusHidden, notifications.TypeContentHidden
	if reason == nil {
		status, notificationType = access.StatusActive, notifications.TypeContentRestored
	}

	_, err := tx.Exec(ctx, `
		UPDATE `+targetTables[target.Type].name+`
		SET hidden_reason = $2, status = CASE WHEN status = 'deleted' THEN status ELSE $3 END
		WHERE id = $1`,
		target.ID, reason, status)
	if err != nil || target.Status == status || target.Status == access.StatusDeleted {
		return err
	}

	if target.PostID != nil {
		tx.PublishEvent(events.NewPostUpdate(*target.PostID))
	}
	if target.StoreID != nil {
		tx.PublishEvent(events.NewStoreUpdate(*target.StoreID))
	}
	return notifications.EnqueueActivity(ctx, tx, notifications.Activity{
		ID:           postgres.NewID(),
		Type:         notificationType,
		RecipientIDs: []uuid.UUID{target.AuthorID},
		Subject:      target.buildSubject(),
		Reason:       reason,
		OccurredAt:   s.Now(),
	})
}

func (s *Service) suspendUser(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error {
	suspended, err := tx.Exec(ctx, `
		UPDATE users
		SET suspended_at = coalesce(suspended_at, $2)
		WHERE id = $1 AND role = 'member'`,
		userID, s.Now())
	if err == nil && suspended.RowsAffected() == 0 {
		return errModeratorSuspension
	}
	return err
}
