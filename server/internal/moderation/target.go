package moderation

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

const reasonClosedDown access.Reason = "closed_down"

// ErrTargetNotFound means that a target does not exist, or is not visible to the member who reports it.
var ErrTargetNotFound = apperror.NewNotFound("target")

// TargetType is the type of resource that is reported or moderated.
type TargetType string

// The target types.
const (
	TargetPost     TargetType = "post"
	TargetComment  TargetType = "comment"
	TargetReview   TargetType = "review"
	TargetStore    TargetType = "store"
	TargetGoodsTag TargetType = "goods_tag"
	TargetUser     TargetType = "user"
)

// Target identifies content or a member.
type Target struct {
	Type TargetType
	ID   uuid.UUID
}

// targetDetails is a row of the moderation_targets view.
type targetDetails struct {
	Target
	AuthorID uuid.UUID
	Status   access.Status
	Text     string
	PostID   *uuid.UUID
	StoreID  *uuid.UUID
}

// targetTables holds, for each target type, its table and the predicate for its visible rows.
var targetTables = map[TargetType]struct{ name, visibleSQL string }{
	TargetPost:     {"posts", access.PostVisibleSQL},
	TargetComment:  {"comments", access.CommentVisibleSQL + " AND " + hasVisiblePostSQL},
	TargetReview:   {"reviews", access.ReviewVisibleSQL},
	TargetStore:    {"stores", access.StoreVisibleSQL},
	TargetGoodsTag: {"goods_tags", access.GoodsTagVisibleSQL + " AND " + hasVisibleStoreSQL},
	TargetUser:     {"users", "nickname IS NOT NULL"},
}

var (
	hasVisiblePostSQL  = "post_id IN (SELECT id FROM posts WHERE " + access.PostVisibleSQL + ")"
	hasVisibleStoreSQL = "store_id IN (SELECT id FROM stores WHERE " + access.StoreVisibleSQL + ")"
)

// getTargetDetails finds target whatever its status, so that the reports of deleted content can be closed.
func getTargetDetails(ctx context.Context, tx *transaction.Tx, target Target) (targetDetails, error) {
	details := targetDetails{Target: target}
	err := tx.QueryRow(ctx, `
		SELECT author_id, status, text, post_id, store_id
		FROM moderation_targets
		WHERE type = $1 AND id = $2`,
		target.Type, target.ID,
	).Scan(&details.AuthorID, &details.Status, &details.Text, &details.PostID, &details.StoreID)
	if errors.Is(err, pgx.ErrNoRows) {
		return targetDetails{}, ErrTargetNotFound
	}
	return details, err
}

func checkVisible(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, target Target) error {
	table := targetTables[target.Type]
	err := tx.QueryRow(ctx, `
		SELECT
		FROM `+table.name+`
		WHERE id = @target_id AND `+table.visibleSQL,
		viewer.BindArgs(postgres.NamedArgs{"target_id": target.ID}),
	).Scan()
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrTargetNotFound
	}
	return err
}

func checkReason(target Target, reason access.Reason) error {
	if reason == reasonClosedDown && target.Type != TargetStore {
		return apperror.NewInvalidField("reason", apperror.FieldInvalid,
			"reason %q requires targetType %q, received %q", reason, TargetStore, target.Type)
	}
	return nil
}

func (t targetDetails) buildSubject() notifications.Subject {
	switch t.Type {
	case TargetPost:
		return notifications.Subject{PostID: &t.ID}
	case TargetComment:
		return notifications.Subject{PostID: t.PostID, CommentID: &t.ID}
	case TargetReview:
		return notifications.Subject{StoreID: t.StoreID, ReviewID: &t.ID}
	case TargetStore:
		return notifications.Subject{StoreID: &t.ID}
	case TargetGoodsTag:
		return notifications.Subject{StoreID: t.StoreID, GoodsTagID: &t.ID}
	default:
		return notifications.Subject{}
	}
}
