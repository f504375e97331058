package auth

import (
	"context"
	"fmt"
)

// DeleteExpiredTokens deletes expired nonces and refresh tokens, and the sessions that have no
// valid token left.
func (s *Service) DeleteExpiredTokens(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		WITH expired_nonces AS (
			DELETE FROM nonces WHERE expires_at <= $1
		), expired_tokens AS (
			DELETE FROM refresh_tokens WHERE expires_at <= $1 RETURNING session_id
		)
		DELETE FROM sessions
		WHERE id IN (SELECT session_id FROM expired_tokens)
			AND NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = sessions.id AND expires_at > $1)`,
		s.Now())
	if err != nil {
		return fmt.Errorf("delete expired tokens: %w", err)
	}
	return nil
}
