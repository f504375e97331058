package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"degul.app/server/internal/apperror"
)

const nonceLifetime = 10 * time.Minute

var errNonceRefused = apperror.New(apperror.KindUnauthenticated, "sign_in_refused",
	"nonce is unknown, expired or already used")

// CreateNonce returns a value that one sign-in can use within nonceLifetime.
func (s *Service) CreateNonce(ctx context.Context) (string, error) {
	nonce := rand.Text()
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO nonces (nonce_hash, expires_at)
		VALUES ($1, $2)`,
		hashToken(nonce), s.Now().Add(nonceLifetime))
	if err != nil {
		return "", fmt.Errorf("insert nonce: %w", err)
	}
	return nonce, nil
}

func (s *Service) consumeNonce(ctx context.Context, nonce string) error {
	deleted, err := s.Pool.Exec(ctx, `
		DELETE FROM nonces
		WHERE nonce_hash = $1 AND expires_at > $2`,
		hashToken(nonce), s.Now())
	if err != nil {
		return fmt.Errorf("delete nonce: %w", err)
	}
	if deleted.RowsAffected() == 0 {
		return errNonceRefused
	}
	return nil
}
