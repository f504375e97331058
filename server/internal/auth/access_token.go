package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
)

const accessTokenLifetime = 15 * time.Minute

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// Authenticate returns the viewer that accessToken identifies, or access.ErrUnauthenticated.
// It reads the session and the user, so a revocation, suspension or role change applies to the next request.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (access.Viewer, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.SigningKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return access.Viewer{}, access.ErrUnauthenticated
	}

	var viewer access.Viewer
	err = s.Pool.QueryRow(ctx, `
		SELECT users.id, users.role = 'moderator', users.nickname IS NOT NULL, users.suspended_at IS NOT NULL
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = $1 AND users.deleted_at IS NULL`,
		claims.SessionID,
	).Scan(&viewer.UserID, &viewer.IsModerator, &viewer.HasNickname, &viewer.IsSuspended)
	if errors.Is(err, pgx.ErrNoRows) {
		return access.Viewer{}, access.ErrUnauthenticated
	}
	if err != nil {
		return access.Viewer{}, fmt.Errorf("select session %s: %w", claims.SessionID, err)
	}
	return viewer, nil
}

func (s *Service) signAccessToken(userID, sessionID uuid.UUID) (string, error) {
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   userID.String(),
			ExpiresAt: jwt.NewNumericDate(s.Now().Add(accessTokenLifetime)),
		},
		SessionID: sessionID,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.SigningKey)
}
