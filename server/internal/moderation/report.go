package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/outbox"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

var errOwnTarget = apperror.NewForbidden("a member cannot report their own content or account")

// Report is one member's open report of a target.
type Report struct {
	ID         uuid.UUID
	Target     Target
	ReporterID uuid.UUID
	Reason     access.Reason
	CreatedAt  time.Time
}

// CreateReport reports target with a copy of its current text, and mails the moderators. If the
// viewer already has an open report of target, it returns that one and changes nothing.
func (s *Service) CreateReport(
	ctx context.Context, viewer access.Viewer, target Target, reason access.Reason,
) (Report, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Report{}, err
	}
	if err := checkReason(target, reason); err != nil {
		return Report{}, err
	}

	newReport := Report{ID: postgres.NewID(), Target: target, ReporterID: viewer.UserID, Reason: reason, CreatedAt: s.Now()}
	var report Report
	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		targetText, err := getReportableText(ctx, tx, viewer, target)
		if err != nil {
			return err
		}
		report, err = findOrInsertReport(ctx, tx, newReport, targetText)
		if isRepeated := report.ID != newReport.ID; err != nil || isRepeated {
			return err
		}
		return tx.EnqueueJob(ctx, outbox.JobMailReport, ReportMail{Target: target, Reason: reason, TargetText: targetText})
	})
	if err != nil {
		return Report{}, fmt.Errorf("report %s %s: %w", target.Type, target.ID, err)
	}
	return report, nil
}

// getReportableText returns the text of target, which must be visible to the viewer and not their own.
func getReportableText(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, target Target) (string, error) {
	if err := checkVisible(ctx, tx, viewer, target); err != nil {
		return "", err
	}
	details, err := getTargetDetails(ctx, tx, target)
	if err != nil {
		return "", err
	}
	// A goods tag is shared by the members who added it, and outlives its creator's addition.
	if details.AuthorID == viewer.UserID && target.Type != TargetGoodsTag {
		return "", errOwnTarget
	}
	return details.Text, nil
}

// findOrInsertReport uses no-op updates, which make RETURNING yield the existing row on a conflict.
func findOrInsertReport(ctx context.Context, tx *transaction.Tx, report Report, targetText string) (Report, error) {
	err := tx.QueryRow(ctx, `
		WITH open_group AS (
			INSERT INTO report_groups (id, target_type, target_id, created_at)
			VALUES (@id, @target_type, @target_id, @created_at)
			ON CONFLICT (target_type, target_id) WHERE state = 'open' DO UPDATE SET state = 'open'
			RETURNING id
		)
		INSERT INTO reports (id, group_id, reporter_id, reason, target_text, created_at)
		VALUES (@id, (SELECT id FROM open_group), @reporter_id, @reason, @target_text, @created_at)
		ON CONFLICT (group_id, reporter_id) DO UPDATE SET reason = reports.reason
		RETURNING id, reason, created_at`,
		postgres.NamedArgs{
			"id":          report.ID,
			"target_type": report.Target.Type,
			"target_id":   report.Target.ID,
			"target_text": targetText,
			"reporter_id": report.ReporterID,
			"reason":      report.Reason,
			"created_at":  report.CreatedAt,
		},
	).Scan(&report.ID, &report.Reason, &report.CreatedAt)
	return report, err
}
