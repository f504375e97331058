package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
)

const (
	accessTokenLifetime = 15 * time.Minute
	maxCachedTokenCount = 10_000
)

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// TokenCache holds the claims of access tokens whose signature has been verified.
type TokenCache = lru.Cache[string, accessClaims]

// NewTokenCache returns an empty TokenCache.
func NewTokenCache() *TokenCache {
	// New fails only if the size is not positive.
	cache, _ := lru.New[string, accessClaims](maxCachedTokenCount)
	return cache
}

// Authenticate returns the viewer that accessToken identifies, or access.ErrUnauthenticated.
// It reads the session and the user, so a revocation, suspension or role change applies to the next request.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (access.Viewer, error) {
	claims, err := s.verifyAccessToken(accessToken)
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

func (s *Service) verifyAccessToken(accessToken string) (accessClaims, error) {
	if claims, ok := s.VerifiedTokens.Get(accessToken); ok && s.Now().Before(claims.ExpiresAt.Time) {
		return claims, nil
	}

	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.SigningKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return accessClaims{}, err
	}
	s.VerifiedTokens.Add(accessToken, claims)
	return claims, nil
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
