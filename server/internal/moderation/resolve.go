package moderation

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/transaction"
)

// resolutions holds the actions that resolve open reports, and what the reporters are told.
var resolutions = map[ActionType]struct {
	state            ReportState
	notificationType notifications.Type
}{
	ActionHide:         {StateActioned, notifications.TypeReportActioned},
	ActionSuspend:      {StateActioned, notifications.TypeReportActioned},
	ActionResetProfile: {StateActioned, notifications.TypeReportActioned},
	ActionDismiss:      {StateDismissed, notifications.TypeReportDismissed},
}

// resolveReports closes the open reports of target if action answers them, and notifies the reporters.
func (s *Service) resolveReports(
	ctx context.Context, tx *transaction.Tx, viewer access.Viewer, action Action, target targetDetails,
) error {
	resolution, ok := resolutions[action.Type]
	if !ok {
		return nil
	}

	activity := notifications.Activity{Type: resolution.notificationType, Subject: target.buildSubject(), OccurredAt: s.Now()}
	err := tx.QueryRow(ctx, `
		UPDATE report_groups
		SET state = $3, resolved_by = $4, resolved_at = $5
		WHERE target_type = $1 AND target_id = $2 AND state = 'open'
		RETURNING id, ARRAY(SELECT reporter_id FROM reports WHERE group_id = report_groups.id)`,
		target.Type, target.ID, resolution.state, viewer.UserID, activity.OccurredAt,
	).Scan(&activity.ID, &activity.RecipientIDs)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	return notifications.EnqueueActivity(ctx, tx, activity)
}
