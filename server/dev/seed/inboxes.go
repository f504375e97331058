package seed

import (
	"context"
	"math"
	"time"

	"degul.app/server/internal/access"
	"degul.app/server/internal/app"
	"degul.app/server/internal/outbox"
)

const maxUnreadAge = 3 * time.Hour

// fillInboxes runs the pending jobs without the queue, so that the inboxes are complete when the
// server starts, and marks the older notifications as read.
func (s *seeder) fillInboxes(ctx context.Context, application *app.App) error {
	jobIDs, err := outbox.ListDueJobIDs(ctx, application.Pool, time.Now(), math.MaxInt)
	if err != nil {
		return err
	}
	if err := applyToEach(ctx, jobIDs, application.Worker.RunJob); err != nil {
		return err
	}

	return applyToEach(ctx, s.members, func(ctx context.Context, member access.Viewer) error {
		return s.services.Notifications.MarkRead(ctx, member, time.Now().Add(-maxUnreadAge))
	})
}
