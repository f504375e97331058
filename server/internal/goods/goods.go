// Package goods manages what stores sell: goods tags, their stock reports, and watches. Triggers
// keep the counts of each tag and label.
package goods

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/textnorm"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

const maxLabelLength = 20

// ErrNotFound means that a goods tag does not exist or is not visible to the viewer.
var ErrNotFound = apperror.NewNotFound("goods tag")

// Availability is what a member found at a store.
type Availability string

// The availabilities.
const (
	InStock Availability = "in_stock"
	SoldOut Availability = "sold_out"
)

// Tag is a label at one store, with its latest stock report, as one viewer sees it.
type Tag struct {
	ID              uuid.UUID
	StoreID         uuid.UUID
	Label           string
	AdditionCount   int
	Availability    Availability
	ReportedAt      time.Time
	Status          access.Status
	HiddenReason    *access.Reason
	IsAddedByViewer bool
	// WatchID is uuid.Nil unless the viewer watches the label.
	WatchID uuid.UUID
}

// Service implements the operations on goods.
type Service struct {
	Pool         *pgxpool.Pool
	Transactions *transaction.Runner
	BlockedWords validation.BlockedWords
	Now          func() time.Time
}

// normalizeLabel returns the displayed form of a label. Labels with equal textnorm.BuildKey are the same.
func (s *Service) normalizeLabel(rawLabel string) (string, error) {
	validator := validation.Validator{BlockedWords: s.BlockedWords}
	label := validator.CheckLine("label", strings.ToLower(textnorm.NormalizeTag(rawLabel)), 1, maxLabelLength)
	return label, validator.Err()
}
