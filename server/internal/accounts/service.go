package accounts

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/apperror"
	"degul.app/server/internal/media"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

// ErrNotFound means that no user has the given ID.
var ErrNotFound = apperror.NewNotFound("user")

// Service implements the operations on users.
type Service struct {
	Pool         *pgxpool.Pool
	Transactions *transaction.Runner
	Media        *media.Service
	BlockedWords validation.BlockedWords
	Now          func() time.Time
}

// GetUser returns the user with userID, or ErrNotFound.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := s.Pool.QueryRow(ctx, `
		SELECT id, provider, nickname, avatar_id, role, suspended_at IS NOT NULL, created_at
		FROM users
		WHERE id = $1 AND deleted_at IS NULL`,
		userID,
	).Scan(&user.ID, &user.Provider, &user.Nickname, &user.AvatarID, &user.Role, &user.IsSuspended, &user.CreatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, ErrNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("select user %s: %w", userID, err)
	}
	return user, nil
}

// FindOrCreateUser returns the ID of the user with identity, creating the user on first use.
// An identity whose suspended account was deleted starts suspended.
func (s *Service) FindOrCreateUser(ctx context.Context, provider Provider, identity Identity) (uuid.UUID, error) {
	// The no-op update makes RETURNING yield the existing row on a conflict.
	var userID uuid.UUID
	err := s.Pool.QueryRow(ctx, `
		INSERT INTO users (id, provider, provider_sub, role, created_at, suspended_at)
		VALUES ($1, $2, $3, $4, $5, (
			SELECT max(suspended_at)
			FROM users
			WHERE provider = $2 AND provider_sub_hash = sha256(convert_to($3, 'UTF8'))
		))
		ON CONFLICT (provider, provider_sub) DO UPDATE SET role = users.role
		RETURNING id`,
		postgres.NewID(), provider, identity.Subject, identity.InitialRole, s.Now(),
	).Scan(&userID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("upsert user of provider %s: %w", provider, err)
	}
	return userID, nil
}

// FindUserID returns the member whose nickname has the same comparison key as nickname, or ErrNotFound.
func (s *Service) FindUserID(ctx context.Context, nickname string) (uuid.UUID, error) {
	var userID uuid.UUID
	err := s.Pool.QueryRow(ctx, `SELECT id FROM users WHERE nickname_key = $1`, textnorm.BuildKey(nickname)).Scan(&userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("nickname %q: %w", nickname, ErrNotFound)
	}
	return userID, err
}

// SetRole changes the role of userID, which applies from their next request.
func (s *Service) SetRole(ctx context.Context, userID uuid.UUID, role Role) error {
	_, err := s.Pool.Exec(ctx, `UPDATE users SET role = $2 WHERE id = $1`, userID, role)
	return err
}
