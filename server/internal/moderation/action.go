package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

// ActionType is what a moderator does to a target.
type ActionType string

// The action types. Hiding applies to content, dismissing to any target, and the rest to a member.
const (
	ActionHide         ActionType = "hide"
	ActionUnhide       ActionType = "unhide"
	ActionDismiss      ActionType = "dismiss"
	ActionSuspend      ActionType = "suspend"
	ActionUnsuspend    ActionType = "unsuspend"
	ActionResetProfile ActionType = "reset_profile"
)

// Action is a moderator's decision. Reason is required for ActionHide and ActionResetProfile.
type Action struct {
	Type   ActionType
	Target Target
	Reason *access.Reason
}

// ApplyAction applies and logs action, and resolves the open reports that it answers. The viewer
// must be a moderator. An action can be repeated, and deleted content stays deleted.
func (s *Service) ApplyAction(ctx context.Context, viewer access.Viewer, action Action) error {
	if err := viewer.CheckIsModerator(); err != nil {
		return err
	}
	if err := checkAction(action); err != nil {
		return err
	}

	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		target, err := getTargetDetails(ctx, tx, action.Target)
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
	isContentAction := action.Type == ActionHide || action.Type == ActionUnhide
	isContentTarget := action.Target.Type != TargetUser
	if action.Type != ActionDismiss && isContentAction != isContentTarget {
		return apperror.NewInvalidField("action", apperror.FieldInvalid,
			"action %q does not apply to targetType %q", action.Type, action.Target.Type)
	}
	if action.Type != ActionHide && action.Type != ActionResetProfile {
		return nil
	}
	if action.Reason == nil {
		return apperror.NewInvalidField("reason", apperror.FieldRequired, "reason is required when action is %q", action.Type)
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
		return unsuspendUser(ctx, tx, target.ID)
	case ActionResetProfile:
		return s.resetProfile(ctx, tx, target, action.Reason)
	default:
		return nil
	}
}

func (s *Service) notifyAuthor(
	ctx context.Context, tx *transaction.Tx, target targetDetails, notificationType notifications.Type, reason *access.Reason,
) error {
	return notifications.EnqueueActivity(ctx, tx, notifications.Activity{
		ID:           postgres.NewID(),
		Type:         notificationType,
		RecipientIDs: []uuid.UUID{target.AuthorID},
		Subject:      target.buildSubject(),
		Reason:       reason,
		OccurredAt:   s.Now(),
	})
}
