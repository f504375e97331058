package notifications

import (
	"context"
	"time"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/outbox"
	"degul.app/server/internal/transaction"
)

// Subject is the content that an activity concerns, together with the post or store that shows it.
type Subject struct {
	PostID     *uuid.UUID
	CommentID  *uuid.UUID
	StoreID    *uuid.UUID
	ReviewID   *uuid.UUID
	GoodsTagID *uuid.UUID
}

// Activity is an action that members are notified of.
type Activity struct {
	// ID becomes the ID of the notification. A recipient has at most one for each ID, so the likes
	// of a post share the post's ID, and the edits of a review share the review's.
	ID   uuid.UUID
	Type Type
	// ActorID is nil for a moderation result.
	ActorID *uuid.UUID
	// RecipientIDs is empty for TypeStorePost and TypeGoodsSeen, which go to the members who saved
	// the store or watch the label.
	RecipientIDs []uuid.UUID
	Subject      Subject
	Reason       *access.Reason
	OccurredAt   time.Time
}

// EnqueueActivity makes Service.DeliverActivity run in the background after tx commits.
func EnqueueActivity(ctx context.Context, tx *transaction.Tx, activity Activity) error {
	return tx.EnqueueJob(ctx, outbox.JobDeliverNotifications, activity)
}
