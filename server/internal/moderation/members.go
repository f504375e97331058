package moderation

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/transaction"
)

var errModeratorSuspension = apperror.NewForbidden("a moderator cannot be suspended")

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

func unsuspendUser(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE users SET suspended_at = NULL WHERE id = $1`, userID)
	return err
}

// resetProfile changes nothing if the account is deleted.
func (s *Service) resetProfile(ctx context.Context, tx *transaction.Tx, user targetDetails, reason *access.Reason) error {
	if err := s.Accounts.ResetProfile(ctx, tx, user.ID); err != nil {
		return err
	}
	return s.notifyAuthor(ctx, tx, user, notifications.TypeContentHidden, reason)
}
