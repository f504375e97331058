package accounts

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/media"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

const (
	minNicknameLength = 2
	maxNicknameLength = 16
)

// ErrNicknameTaken means that another user's nickname has the same comparison key.
var ErrNicknameTaken = apperror.New(apperror.KindConflict, "nickname_taken", "nickname belongs to another user")

// ProfileInput holds the editable fields of a user.
type ProfileInput struct {
	Nickname string
	// AvatarURL is nil to keep the avatar and empty to remove it.
	AvatarURL *string
}

// UpdateProfile sets the viewer's nickname and avatar. Setting the first nickname records the
// acceptance of the terms. It returns ErrNicknameTaken on a conflict.
func (s *Service) UpdateProfile(ctx context.Context, viewer access.Viewer, input ProfileInput) (User, error) {
	if viewer.IsSuspended {
		return User{}, access.ErrSuspended
	}
	validator := validation.Validator{BlockedWords: s.BlockedWords}
	nickname := validator.CheckLine("nickname", input.Nickname, minNicknameLength, maxNicknameLength)
	if err := validator.Err(); err != nil {
		return User{}, err
	}

	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		_, err := tx.Exec(ctx, `
			UPDATE users
			SET nickname = $2, nickname_key = $3, terms_accepted_at = coalesce(terms_accepted_at, $4)
			WHERE id = $1`,
			viewer.UserID, nickname, textnorm.BuildKey(nickname), s.Now())
		if err != nil || input.AvatarURL == nil {
			return err
		}
		return s.setAvatar(ctx, tx, viewer.UserID, *input.AvatarURL)
	})
	if postgres.IsConstraintViolation(err, "users_nickname_key_unique") {
		return User{}, ErrNicknameTaken
	}
	if err != nil {
		return User{}, fmt.Errorf("update profile of user %s: %w", viewer.UserID, err)
	}
	return s.GetUser(ctx, viewer.UserID)
}

// ResetProfile replaces the nickname of userID with a random one and deletes the avatar. An account
// without a nickname stays without one.
func (s *Service) ResetProfile(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error {
	nickname := "degul" + strings.ToLower(rand.Text()[:8])
	_, err := tx.Exec(ctx, `
		UPDATE users
		SET nickname = $2, nickname_key = $3
		WHERE id = $1 AND nickname IS NOT NULL`,
		userID, nickname, textnorm.BuildKey(nickname))
	if err != nil {
		return err
	}
	return s.setAvatar(ctx, tx, userID, "")
}

func (s *Service) setAvatar(ctx context.Context, tx *transaction.Tx, userID uuid.UUID, avatarURL string) error {
	attachments := media.Attachments{Field: "avatarUrl", OwnerID: userID, ParentID: userID}
	if avatarURL != "" {
		attachments.URLs = []string{avatarURL}
	}
	imageIDs, err := s.Media.ReplaceAttachments(ctx, tx, attachments)
	if err != nil {
		return err
	}

	_, err = tx.Exec(ctx, `
		UPDATE users
		SET avatar_id = ($2::uuid[])[1]
		WHERE id = $1`,
		userID, imageIDs)
	return err
}
