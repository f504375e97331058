// Package posts manages posts, their likes and their views.
package posts

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/media"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

// ErrNotFound means that a post does not exist or is not visible to the viewer.
var ErrNotFound = apperror.NewNotFound("post")

// Kind distinguishes a member's post from a store's announcement.
type Kind string

// The post kinds.
const (
	KindFeed  Kind = "feed"
	KindStore Kind = "store"
)

// Post is a post as one viewer sees it. StoreID is uuid.Nil if the post has no store.
type Post struct {
	ID           uuid.UUID
	Author       accounts.Author
	StoreID      uuid.UUID
	Store        stores.Reference
	Kind         Kind
	Text         string
	ImageIDs     []uuid.UUID
	LikeCount    int
	CommentCount int
	ViewCount    int
	Liked        bool
	Status       access.Status
	HiddenReason *access.Reason
	CreatedAt    time.Time
	EditedAt     *time.Time
}

// Metadata is the part of a post that permission checks need.
type Metadata struct {
	AuthorID uuid.UUID
	StoreID  *uuid.UUID
	Kind     Kind
	Status   access.Status
}

// Service implements the operations on posts.
type Service struct {
	Pool         *pgxpool.Pool
	Transactions *transaction.Runner
	Media        *media.Service
	BlockedWords validation.BlockedWords
	Now          func() time.Time
}
