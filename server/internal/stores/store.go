// Package stores manages the shops that members register.
package stores

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/paulmach/orb"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/gazetteer"
	"degul.app/server/internal/media"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

// ErrNotFound means that a store does not exist or is not visible to the viewer.
var ErrNotFound = apperror.NewNotFound("store")

// Summary is the part of a store that pins and list rows show.
type Summary struct {
	ID           uuid.UUID
	Name         string
	Categories   []string
	CoverImageID uuid.UUID
	Lat          float64
	Lng          float64
	Address      string
	ReviewCount  int
	RatingSum    int
	Status       access.Status
	CreatedAt    time.Time
	OpenState    OpenState
	// MatchedGoods and MatchedTag are what a search or a goods filter matched, if anything.
	MatchedGoods *GoodsMatch
	MatchedTag   string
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
	// RatingCounts holds the numbers of 1-star to 5-star reviews.
	RatingCounts []int
	OpeningHours []DailyHours
	TimeZone     string
	IsSaved      bool
	HiddenReason *access.Reason
	UpdatedAt    time.Time
}

// Metadata is the part of a store that permission checks need.
type Metadata struct {
	OwnerID uuid.UUID
	Status  access.Status
}

// Geocoder finds the time zone of a store's coordinate.
type Geocoder interface {
	ReverseGeocode(ctx context.Context, point orb.Point, language gazetteer.Language) (gazetteer.Location, error)
}

// Service implements the operations on stores.
type Service struct {
	Pool         *pgxpool.Pool
	Transactions *transaction.Runner
	Media        *media.Service
	Geocoder     Geocoder
	BlockedWords validation.BlockedWords
	Now          func() time.Time
}
