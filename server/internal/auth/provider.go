package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apperror"
)

// Link is the connection between a user and the app that a provider records.
type Link struct {
	Provider accounts.Provider
	Subject  string
}

// GetLink returns the provider link of userID, or accounts.ErrNotFound.
func (s *Service) GetLink(ctx context.Context, userID uuid.UUID) (Link, error) {
	var link Link
	err := s.Pool.QueryRow(ctx, `
		SELECT provider, provider_sub
		FROM users
		WHERE id = $1 AND deleted_at IS NULL`,
		userID,
	).Scan(&link.Provider, &link.Subject)
	if errors.Is(err, pgx.ErrNoRows) {
		return Link{}, accounts.ErrNotFound
	}
	return link, err
}

// RevokeLink removes link at its provider. credential is nil if the user gave no fresh one.
func (s *Service) RevokeLink(ctx context.Context, link Link, credential *Credential) error {
	verifier, err := s.getVerifier(link.Provider)
	if err != nil {
		return err
	}
	return verifier.RevokeLink(ctx, link.Subject, credential)
}

// RevokeUnusedLink is RevokeLink without a credential. It does nothing if a user has link, which
// happens when someone signs up again before a delayed revocation runs.
func (s *Service) RevokeUnusedLink(ctx context.Context, link Link) error {
	var isInUse bool
	err := s.Pool.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM users WHERE provider = $1 AND provider_sub = $2)`,
		link.Provider, link.Subject,
	).Scan(&isInUse)
	if err != nil || isInUse {
		return err
	}
	return s.RevokeLink(ctx, link, nil)
}

// verifyIdentity consumes the nonce that the provider signed, so that credential cannot be replayed.
func (s *Service) verifyIdentity(
	ctx context.Context, provider accounts.Provider, credential Credential,
) (accounts.Identity, error) {
	verifier, err := s.getVerifier(provider)
	if err != nil {
		return accounts.Identity{}, err
	}
	identity, err := verifier.VerifyCredential(ctx, credential)
	if err != nil || !identity.IsNonceBound {
		return identity, err
	}
	return identity, s.consumeNonce(ctx, credential.Nonce)
}

func (s *Service) getVerifier(provider accounts.Provider) (Verifier, error) {
	verifier, ok := s.Verifiers[provider]
	if !ok {
		return nil, apperror.New(apperror.KindUnavailable, "unavailable", "provider %s is not configured", provider)
	}
	return verifier, nil
}
