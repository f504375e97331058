// Package notifications fills and reads the inbox of each member.
package notifications

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/transaction"
)

// Type is what a notification is about.
type Type string

// The notification types.
const (
	TypeComment         Type = "comment"
	TypeReply           Type = "reply"
	TypeLike            Type = "like"
	TypeReview          Type = "review"
	TypeStorePost       Type = "store_post"
	TypeGoodsSeen       Type = "goods_seen"
	TypeContentHidden   Type = "content_hidden"
	TypeContentRestored Type = "content_restored"
	TypeReportActioned  Type = "report_actioned"
	TypeReportDismissed Type = "report_dismissed"
)

// Notification is an inbox entry. It includes only what its recipient can see at the time of reading.
type Notification struct {
	ID   uuid.UUID
	Type Type
	// Actor is the zero value for a moderation result, and the latest of ActorCount members for a like.
	Actor      accounts.Author
	ActorCount int
	PostID     *uuid.UUID
	Store      stores.Reference
	Excerpt    *string
	Reason     *access.Reason
	IsRead     bool
	CreatedAt  time.Time
}

// Service implements the operations on notifications.
type Service struct {
	Pool         *pgxpool.Pool
	Transactions *transaction.Runner
}
