// Package auth signs users in and manages their sessions.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/postgres"
)

// Session is a new token pair and its user.
type Session struct {
	AccessToken  string
	RefreshToken string
	User         accounts.User
}

// Service implements the operations on sessions.
type Service struct {
	Pool           *pgxpool.Pool
	Accounts       *accounts.Service
	Verifiers      map[accounts.Provider]Verifier
	SigningKey     []byte
	VerifiedTokens *TokenCache
	Now            func() time.Time
}

// SignIn verifies credential with provider and starts a session, creating the user on first use.
func (s *Service) SignIn(ctx context.Context, provider accounts.Provider, credential Credential) (Session, error) {
	identity, err := s.verifyIdentity(ctx, provider, credential)
	if err != nil {
		return Session{}, err
	}
	userID, err := s.Accounts.FindOrCreateUser(ctx, provider, identity)
	if err != nil {
		return Session{}, err
	}

	sessionID := postgres.NewID()
	var refreshToken string
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `
			INSERT INTO sessions (id, user_id, created_at)
			VALUES ($1, $2, $3)`,
			sessionID, userID, s.Now())
		if err != nil {
			return err
		}
		refreshToken, err = s.issueRefreshToken(ctx, tx, sessionID)
		return err
	})
	if err != nil {
		return Session{}, fmt.Errorf("create session of user %s: %w", userID, err)
	}
	return s.buildSession(ctx, userID, sessionID, refreshToken)
}

func (s *Service) buildSession(ctx context.Context, userID, sessionID uuid.UUID, refreshToken string) (Session, error) {
	accessToken, err := s.signAccessToken(userID, sessionID)
	if err != nil {
		return Session{}, fmt.Errorf("sign access token: %w", err)
	}
	user, err := s.Accounts.GetUser(ctx, userID)
	if err != nil {
		return Session{}, err
	}
	return Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, nil
}
