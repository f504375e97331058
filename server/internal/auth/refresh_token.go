package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
)

const (
	refreshTokenLifetime = 90 * 24 * time.Hour
	// reuseGracePeriod lets a client retry a refresh whose response was lost.
	reuseGracePeriod = 2 * time.Minute
)

var errTokenReused = errors.New("refresh token reused after the grace period")

// RefreshSession exchanges refreshToken for a new token pair. It returns access.ErrUnauthenticated
// if the token is unknown or expired. Reuse after the grace period also revokes the session.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (Session, error) {
	var userID, sessionID uuid.UUID
	var nextToken string

	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var rotatedAt *time.Time
		err := tx.QueryRow(ctx, `
			SELECT sessions.user_id, sessions.id, refresh_tokens.rotated_at
			FROM refresh_tokens
			JOIN sessions ON sessions.id = refresh_tokens.session_id
			WHERE refresh_tokens.token_hash = $1 AND refresh_tokens.expires_at > $2
			FOR UPDATE OF sessions`,
			hashToken(refreshToken), s.Now(),
		).Scan(&userID, &sessionID, &rotatedAt)
		if err != nil {
			return err
		}
		if rotatedAt != nil && s.Now().Sub(*rotatedAt) > reuseGracePeriod {
			return errTokenReused
		}

		if err := s.markRotated(ctx, tx, sessionID, refreshToken); err != nil {
			return err
		}
		nextToken, err = s.issueRefreshToken(ctx, tx, sessionID)
		return err
	})

	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return Session{}, access.ErrUnauthenticated
	case errors.Is(err, errTokenReused):
		if err := s.RevokeSession(ctx, refreshToken); err != nil {
			return Session{}, err
		}
		return Session{}, access.ErrUnauthenticated
	case err != nil:
		return Session{}, fmt.Errorf("rotate refresh token: %w", err)
	}
	return s.buildSession(ctx, userID, sessionID, nextToken)
}

// RevokeSession ends the session that refreshToken belongs to. An unknown token is not an error.
func (s *Service) RevokeSession(ctx context.Context, refreshToken string) error {
	_, err := s.Pool.Exec(ctx, `
		DELETE FROM sessions
		WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)`,
		hashToken(refreshToken))
	if err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// markRotated marks every current token of sessionID as rotated, if refreshToken is one of them.
// A retry therefore leaves the first successor valid, since either response may reach the app.
func (s *Service) markRotated(ctx context.Context, tx pgx.Tx, sessionID uuid.UUID, refreshToken string) error {
	_, err := tx.Exec(ctx, `
		UPDATE refresh_tokens
		SET rotated_at = $3
		WHERE session_id = $1
			AND rotated_at IS NULL
			AND EXISTS (SELECT FROM refresh_tokens WHERE token_hash = $2 AND rotated_at IS NULL)`,
		sessionID, hashToken(refreshToken), s.Now())
	return err
}

func (s *Service) issueRefreshToken(ctx context.Context, tx pgx.Tx, sessionID uuid.UUID) (string, error) {
	token := rand.Text()
	_, err := tx.Exec(ctx, `
		INSERT INTO refresh_tokens (token_hash, session_id, expires_at)
		VALUES ($1, $2, $3)`,
		hashToken(token), sessionID, s.Now().Add(refreshTokenLifetime))
	return token, err
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
