package accounts

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/postgres"
)

// Profile is a member as one viewer sees them. The counts cover the content that the viewer can see.
type Profile struct {
	ID          uuid.UUID
	Nickname    string
	AvatarID    uuid.UUID
	PostCount   int
	StoreCount  int
	ReviewCount int
	IsBlocked   bool
	// IsSuspended is nil unless the viewer is a moderator.
	IsSuspended *bool
	CreatedAt   time.Time
}

// GetProfile returns the profile of userID. It returns ErrNotFound for an account that is deleted
// or has no nickname yet.
func (s *Service) GetProfile(ctx context.Context, viewer access.Viewer, userID uuid.UUID) (Profile, error) {
	var profile Profile
	err := s.Pool.QueryRow(ctx, `
		SELECT
			id, nickname, avatar_id, created_at,
			(SELECT count(*) FROM posts WHERE author_id = @user_id AND `+access.PostVisibleSQL+`),
			(SELECT count(*) FROM stores WHERE owner_id = @user_id AND `+access.StoreVisibleSQL+`),
			(SELECT count(*) FROM reviews WHERE author_id = @user_id AND `+access.ReviewVisibleSQL+`),
			EXISTS (SELECT FROM blocks WHERE blocker_id = @viewer_id AND blocked_id = @user_id),
			CASE WHEN @viewer_is_moderator THEN suspended_at IS NOT NULL END
		FROM users
		WHERE id = @user_id AND nickname IS NOT NULL`,
		viewer.BindArgs(postgres.NamedArgs{"user_id": userID}),
	).Scan(
		&profile.ID, &profile.Nickname, &profile.AvatarID, &profile.CreatedAt,
		&profile.PostCount, &profile.StoreCount, &profile.ReviewCount,
		&profile.IsBlocked, &profile.IsSuspended,
	)
	if errors.Is(err, pgx.ErrNoRows) {
		return Profile{}, ErrNotFound
	}
	if err != nil {
		return Profile{}, fmt.Errorf("select profile of user %s: %w", userID, err)
	}
	return profile, nil
}
