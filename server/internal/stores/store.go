// Package stores manages the shops that members register.
package stores

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/media"
)

// ErrNotFound means that a store does not exist or is not visible to the viewer.
var ErrNotFound = apperror.NewNotFound("store")

// Reference is the part of a store that other content shows.
type Reference struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	Name         string
	CoverImageID *uuid.UUID
}

// Summary is the part of a store that pins and list rows show.
type Summary struct {
	ID           uuid.UUID
	Name         string
	Categories   []string
	CoverImageID *uuid.UUID
	Lat          float64
	Lng          float64
	Address      string
	ReviewCount  int
	RatingSum    int
	Status       access.Status
	CreatedAt    time.Time
}

// Store is a complete store. Phone and Website are empty if the owner gave none.
type Store struct {
	Summary
	Owner          accounts.Author
	Description    string
	Tags           []string
	ImageIDs       []uuid.UUID
	Phone          string
	Website        string
	Geohash        string
	PostCount      int
	StorePostCount int
	UpdatedAt      time.Time
}

// Service implements the operations on stores.
type Service struct {
	Pool  *pgxpool.Pool
	Media *media.Service
	Now   func() time.Time
}
