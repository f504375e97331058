package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
)

// ReportGroup is the reports of one target that are resolved together. Its ID is that of the first.
type ReportGroup struct {
	ID           uuid.UUID
	Target       Target
	TargetStatus access.Status
	Author       accounts.Author
	ImageID      uuid.UUID
	// PostID is the post that shows the target. If it is nil, StoreID is the store that does.
	PostID  *uuid.UUID
	StoreID *uuid.UUID
	// Texts holds each distinct text of the target as it was reported, oldest first.
	Texts       []string
	ReportCount int
	Reasons     []ReasonCount
	State       ReportState
	CreatedAt   time.Time
	// ResolvedBy is the zero value while the group is open.
	ResolvedBy accounts.Author
	ResolvedAt *time.Time
}

// ReasonCount is the number of reports in a group that give Reason.
type ReasonCount struct {
	Reason access.Reason
	Count  int
}

// Queue is one page of report groups, and the number of open groups on all pages.
type Queue struct {
	pagination.Page[ReportGroup]
	OpenCount int
}

// selectReportGroupsSQL has LIMIT 1 so that the planner looks up each target instead of joining the whole view.
const selectReportGroupsSQL = `
	SELECT
		groups.id, groups.target_type, groups.target_id, groups.state, groups.created_at, groups.resolved_at,
		targets.status, targets.image_id, targets.post_id, CASE WHEN targets.post_id IS NULL THEN targets.store_id END,
		authors.id, authors.nickname, authors.avatar_id,
		moderators.id, moderators.nickname, moderators.avatar_id,
		ARRAY(SELECT target_text FROM reports WHERE group_id = groups.id GROUP BY target_text ORDER BY min(created_at)),
		(SELECT count(*) FROM reports WHERE group_id = groups.id),
		(
			SELECT json_agg(reasons ORDER BY count DESC, reason)
			FROM (SELECT reason, count(*) FROM reports WHERE group_id = groups.id GROUP BY reason) AS reasons
		)
	FROM report_groups AS groups
	CROSS JOIN LATERAL (
		SELECT * FROM moderation_targets WHERE type = groups.target_type AND id = groups.target_id LIMIT 1
	) AS targets
	JOIN users AS authors ON authors.id = targets.author_id
	LEFT JOIN users AS moderators ON moderators.id = groups.resolved_by
	WHERE (groups.created_at, groups.id) < (@cursor_time, @cursor_id)`

// ListReportGroups returns the groups in state, or in every state if it is nil, newest first.
// The viewer must be a moderator, and their blocks do not apply.
func (s *Service) ListReportGroups(
	ctx context.Context, viewer access.Viewer, state *ReportState, page pagination.Request,
) (Queue, error) {
	if err := viewer.CheckIsModerator(); err != nil {
		return Queue{}, err
	}

	// Each case is a separate statement, so that each is planned with its own index.
	statement := selectReportGroupsSQL
	if state != nil {
		statement += " AND groups.state = @state"
	}
	rows, err := s.Pool.Query(ctx, statement+`
		ORDER BY groups.created_at DESC, groups.id DESC
		LIMIT @row_limit`,
		page.BindArgs(postgres.NamedArgs{"state": state}))
	if err != nil {
		return Queue{}, fmt.Errorf("select report groups: %w", err)
	}
	groups, err := pgx.CollectRows(rows, scanReportGroup)
	if err != nil {
		return Queue{}, err
	}

	queue := Queue{Page: pagination.NewPage(groups, page, func(group ReportGroup) pagination.Cursor {
		return pagination.NewTimeCursor(group.CreatedAt, group.ID)
	})}
	err = s.Pool.QueryRow(ctx, `SELECT count(*) FROM report_groups WHERE state = 'open'`).Scan(&queue.OpenCount)
	return queue, err
}

func scanReportGroup(row pgx.CollectableRow) (ReportGroup, error) {
	var group ReportGroup
	err := row.Scan(
		&group.ID, &group.Target.Type, &group.Target.ID, &group.State, &group.CreatedAt, &group.ResolvedAt,
		&group.TargetStatus, &group.ImageID, &group.PostID, &group.StoreID,
		&group.Author.ID, &group.Author.Nickname, &group.Author.AvatarID,
		&group.ResolvedBy.ID, &group.ResolvedBy.Nickname, &group.ResolvedBy.AvatarID,
		&group.Texts, &group.ReportCount, &group.Reasons,
	)
	return group, err
}
