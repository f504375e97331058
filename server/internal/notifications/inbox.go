package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/transaction"
)

const maxUnreadCount = 100

// likersSQL selects the likes that a like notification stands for.
var likersSQL = `
	FROM likes
	WHERE likes.post_id = notifications.post_id
		AND likes.user_id <> @viewer_id
		AND ` + access.BuildNotBlockedSQL("likes.user_id")

// isSubjectVisibleSQL holds if the joins of inboxSQL found a row for each reference.
const isSubjectVisibleSQL = `
	(notifications.post_id, notifications.comment_id, notifications.store_id,
		notifications.review_id, notifications.goods_tag_id)
	IS NOT DISTINCT FROM (posts.id, comments.id, stores.id, reviews.id, goods_tags.id)`

// inboxSQL selects the viewer's notifications whose subject is still visible and whose actor is not
// blocked. The result of a report stays without its subject, which the report may have hidden.
var inboxSQL = `
	FROM notifications
	LEFT JOIN posts ON posts.id = notifications.post_id AND ` + access.PostVisibleSQL + `
	LEFT JOIN comments ON comments.id = notifications.comment_id AND ` + access.CommentVisibleSQL + `
	LEFT JOIN stores ON stores.id = notifications.store_id AND ` + access.StoreVisibleSQL + `
	LEFT JOIN reviews ON reviews.id = notifications.review_id AND ` + access.ReviewVisibleSQL + `
	LEFT JOIN goods_tags ON goods_tags.id = notifications.goods_tag_id AND ` + access.GoodsTagVisibleSQL + `
	LEFT JOIN users AS actors ON ` + access.BuildNotBlockedSQL("actors.id") + ` AND actors.id = CASE
		WHEN notifications.type = 'like' THEN (SELECT user_id ` + likersSQL + ` ORDER BY likes.created_at DESC LIMIT 1)
		ELSE notifications.actor_id
	END
	WHERE notifications.recipient_id = @viewer_id
		AND (notifications.actor_id IS NULL OR actors.id IS NOT NULL)
		AND (notifications.type IN ('report_actioned', 'report_dismissed') OR ` + isSubjectVisibleSQL + `)`

// ListNotifications returns the viewer's notifications, newest first.
func (s *Service) ListNotifications(
	ctx context.Context, viewer access.Viewer, page pagination.Request,
) (pagination.Page[Notification], error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT
			notifications.id, notifications.type, notifications.reason,
			notifications.is_read, notifications.created_at, posts.id,
			actors.id, actors.nickname, actors.avatar_id,
			`+stores.ReferenceColumnsSQL+`,
			CASE WHEN notifications.type = 'like' THEN (SELECT count(*) `+likersSQL+`) ELSE 1 END,
			CASE WHEN `+isSubjectVisibleSQL+` THEN coalesce(comments.text, reviews.text, goods_tags.label, posts.text) END
		`+inboxSQL+`
			AND (notifications.created_at, notifications.id) < (@cursor_time, @cursor_id)
		ORDER BY notifications.created_at DESC, notifications.id DESC
		LIMIT @row_limit`,
		page.BindArgs(viewer.BindArgs(postgres.NamedArgs{})))
	if err != nil {
		return pagination.Page[Notification]{}, fmt.Errorf("select notifications: %w", err)
	}

	notifications, err := pgx.CollectRows(rows, scanNotification)
	return pagination.NewPage(notifications, page, func(notification Notification) pagination.Cursor {
		return pagination.NewTimeCursor(notification.CreatedAt, notification.ID)
	}), err
}

// CountUnread returns the number of the viewer's unread notifications, up to 100.
func (s *Service) CountUnread(ctx context.Context, viewer access.Viewer) (int, error) {
	var unreadCount int
	err := s.Pool.QueryRow(ctx, `
		SELECT count(*)
		FROM (SELECT `+inboxSQL+` AND NOT notifications.is_read LIMIT @row_limit) AS unread`,
		viewer.BindArgs(postgres.NamedArgs{"row_limit": maxUnreadCount}),
	).Scan(&unreadCount)
	if err != nil {
		return 0, fmt.Errorf("count unread notifications: %w", err)
	}
	return unreadCount, nil
}

// MarkRead marks the viewer's notifications as read, up to and including the millisecond of until.
func (s *Service) MarkRead(ctx context.Context, viewer access.Viewer, until time.Time) error {
	return s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		_, err := tx.ExecAndPublish(ctx, events.NewInboxUpdate, `
			UPDATE notifications
			SET is_read = true
			WHERE recipient_id = $1 AND NOT is_read AND created_at < $2
			RETURNING recipient_id`,
			viewer.UserID, until.Add(time.Millisecond))
		return err
	})
}

func scanNotification(row pgx.CollectableRow) (Notification, error) {
	var notification Notification
	actor, store := &notification.Actor, &notification.Store
	err := row.Scan(
		&notification.ID, &notification.Type, &notification.Reason,
		&notification.IsRead, &notification.CreatedAt, &notification.PostID,
		&actor.ID, &actor.Nickname, &actor.AvatarID,
		&store.ID, &store.OwnerID, &store.Name, &store.CoverImageID, &store.IsOwnerBlocked,
		&notification.ActorCount,
		&notification.Excerpt,
	)
	return notification, err
}
