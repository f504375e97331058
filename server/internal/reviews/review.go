// Package reviews manages the ratings that members give to stores. The update_store_rating trigger
// keeps the totals of each store.
package reviews

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

// ErrNotFound means that a review does not exist or is not visible to the viewer.
var ErrNotFound = apperror.NewNotFound("review")

// Review is a review as one viewer sees it.
type Review struct {
	ID           uuid.UUID
	StoreID      uuid.UUID
	Store        stores.Reference
	Author       accounts.Author
	Rating       int
	Text         string
	Status       access.Status
	HiddenReason *access.Reason
	CreatedAt    time.Time
	EditedAt     *time.Time
}

// Service implements the operations on reviews.
type Service struct {
	Pool         *pgxpool.Pool
	Transactions *transaction.Runner
	BlockedWords validation.BlockedWords
	Now          func() time.Time
}
