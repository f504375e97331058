package notifications

import (
	"context"

	"degul.app/server/internal/events"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

const (
	listedRecipientsSQL = `SELECT unnest(@recipient_ids::uuid[])`
	storeSaversSQL      = `SELECT user_id FROM saved_stores WHERE store_id = @store_id`
	// goodsWatchersSQL omits the watchers who were notified of the same tag within a day.
	goodsWatchersSQL = `
		SELECT user_id
		FROM watches
		WHERE label_key = (SELECT label_key FROM goods_tags WHERE id = @goods_tag_id)
		EXCEPT
		SELECT recipient_id
		FROM notifications
		WHERE type = 'goods_seen'
			AND goods_tag_id = @goods_tag_id
			AND created_at > @occurred_at::timestamptz - interval '24 hours'`
)

const isSubjectActiveSQL = `'active' = ALL(
	SELECT status FROM posts WHERE id = @post_id
	UNION ALL SELECT status FROM comments WHERE id = @comment_id
	UNION ALL SELECT status FROM stores WHERE id = @store_id
	UNION ALL SELECT status FROM reviews WHERE id = @review_id
	UNION ALL SELECT status FROM goods_tags WHERE id = @goods_tag_id
)`

// DeliverActivity adds activity to the inboxes of its recipients, except for the actor and the
// members who block the actor. Only a moderation result can be about content that is not active.
// A like by another member makes the post's existing notification new again.
func (s *Service) DeliverActivity(ctx context.Context, activity Activity) error {
	return s.Transactions.Run(ctx, func(tx *transaction.Tx) error {
		// The lock makes concurrent reports of one tag see each other's notifications.
		if tagID := activity.Subject.GoodsTagID; tagID != nil {
			if _, err := tx.Exec(ctx, `SELECT FROM goods_tags WHERE id = $1 FOR NO KEY UPDATE`, tagID); err != nil {
				return err
			}
		}

		_, err := tx.ExecAndPublish(ctx, events.NewInboxUpdate, `
			INSERT INTO notifications (
				recipient_id, id, type, actor_id, reason, created_at,
				post_id, comment_id, store_id, review_id, goods_tag_id
			)
			SELECT
				users.id, @id, @type, @actor_id::uuid, @reason, @occurred_at::timestamptz,
				@post_id::uuid, @comment_id::uuid, @store_id::uuid, @review_id::uuid, @goods_tag_id::uuid
			FROM users
			WHERE users.id IN (`+getRecipientsSQL(activity.Type)+`)
				AND users.id IS DISTINCT FROM @actor_id
				AND users.deleted_at IS NULL
				AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = @actor_id)
				AND (@actor_id IS NULL OR `+isSubjectActiveSQL+`)
			ON CONFLICT (recipient_id, id) DO UPDATE
			SET actor_id = excluded.actor_id, created_at = excluded.created_at, is_read = false
			WHERE excluded.type = 'like'
				AND excluded.actor_id <> notifications.actor_id
				AND excluded.created_at > notifications.created_at
			RETURNING recipient_id`,
			buildActivityArgs(activity))
		return err
	})
}

func getRecipientsSQL(notificationType Type) string {
	switch notificationType {
	case TypeStorePost:
		return storeSaversSQL
	case TypeGoodsSeen:
		return goodsWatchersSQL
	default:
		return listedRecipientsSQL
	}
}

func buildActivityArgs(activity Activity) postgres.NamedArgs {
	return postgres.NamedArgs{
		"id":            activity.ID,
		"type":          activity.Type,
		"actor_id":      activity.ActorID,
		"recipient_ids": activity.RecipientIDs,
		"reason":        activity.Reason,
		"occurred_at":   activity.OccurredAt,
		"post_id":       activity.Subject.PostID,
		"comment_id":    activity.Subject.CommentID,
		"store_id":      activity.Subject.StoreID,
		"review_id":     activity.Subject.ReviewID,
		"goods_tag_id":  activity.Subject.GoodsTagID,
	}
}
