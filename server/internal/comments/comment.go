// Package comments manages the comments of posts and their one level of replies.
package comments

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

// ErrNotFound means that a comment does not exist or is not visible to the viewer.
var ErrNotFound = apperror.NewNotFound("comment")

// Comment is a comment as one viewer sees it. With the status access.StatusDeleted it is a
// placeholder for an invisible comment that has visible replies, and has no author.
type Comment struct {
	ID           uuid.UUID
	PostID       uuid.UUID
	ParentID     *uuid.UUID
	Author       accounts.Author
	Text         string
	Status       access.Status
	HiddenReason *access.Reason
	CreatedAt    time.Time
	EditedAt     *time.Time
	// cursor holds the sequence number and the thread ID.
	cursor pagination.Cursor
}

// Service implements the operations on comments.
type Service struct {
	Pool         *pgxpool.Pool
	Transactions *transaction.Runner
	BlockedWords validation.BlockedWords
	Now          func() time.Time
}
