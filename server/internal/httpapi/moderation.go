package httpapi

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/moderation"
)

func (a *API) CreateReport(
	ctx context.Context, request apigen.CreateReportRequestObject,
) (apigen.CreateReportResponseObject, error) {
	target := convertTarget(request.Body.TargetType, request.Body.TargetID)
	report, err := a.Moderation.CreateReport(ctx, getViewer(ctx), target, access.Reason(request.Body.Reason))
	if err != nil {
		return nil, err
	}
	return apigen.CreateReport201JSONResponse{
		ID:         report.ID,
		TargetType: apigen.TargetType(report.Target.Type),
		TargetID:   report.Target.ID,
		ReporterID: report.ReporterID,
		Reason:     apigen.ReportReason(report.Reason),
		State:      apigen.ReportStateOpen,
		CreatedAt:  report.CreatedAt.UnixMilli(),
	}, nil
}

func (a *API) ListReportGroups(
	ctx context.Context, request apigen.ListReportGroupsRequestObject,
) (apigen.ListReportGroupsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	state := (*moderation.ReportState)(request.Params.State)
	queue, err := a.Moderation.ListReportGroups(ctx, getViewer(ctx), state, pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.ListReportGroups200JSONResponse{
		Items:      mapSlice(queue.Items, a.presentReportGroup),
		NextCursor: queue.NextCursor,
		OpenCount:  queue.OpenCount,
	}, nil
}

func (a *API) ApplyModerationAction(
	ctx context.Context, request apigen.ApplyModerationActionRequestObject,
) (apigen.ApplyModerationActionResponseObject, error) {
	action := moderation.Action{
		Type:   moderation.ActionType(request.Body.Action),
		Target: convertTarget(request.Body.TargetType, request.Body.TargetID),
		Reason: (*access.Reason)(request.Body.Reason),
	}
	return apigen.ApplyModerationAction204Response{}, a.Moderation.ApplyAction(ctx, getViewer(ctx), action)
}

func (a *API) SuspendUser(
	ctx context.Context, request apigen.SuspendUserRequestObject,
) (apigen.SuspendUserResponseObject, error) {
	action := moderation.Action{Type: moderation.ActionSuspend, Target: convertTarget(apigen.TargetTypeUser, request.ID)}
	return apigen.SuspendUser204Response{}, a.Moderation.ApplyAction(ctx, getViewer(ctx), action)
}

func (a *API) UnsuspendUser(
	ctx context.Context, request apigen.UnsuspendUserRequestObject,
) (apigen.UnsuspendUserResponseObject, error) {
	action := moderation.Action{Type: moderation.ActionUnsuspend, Target: convertTarget(apigen.TargetTypeUser, request.ID)}
	return apigen.UnsuspendUser204Response{}, a.Moderation.ApplyAction(ctx, getViewer(ctx), action)
}

func convertTarget(targetType apigen.TargetType, targetID uuid.UUID) moderation.Target {
	return moderation.Target{Type: moderation.TargetType(targetType), ID: targetID}
}

func (a *API) presentReportGroup(group moderation.ReportGroup) apigen.ReportGroup {
	return apigen.ReportGroup{
		ID:           group.ID,
		TargetType:   apigen.TargetType(group.Target.Type),
		TargetID:     group.Target.ID,
		TargetStatus: apigen.ReportGroupTargetStatus(group.TargetStatus),
		Author:       a.presentAuthor(group.Author),
		Texts:        group.Texts,
		ThumbnailURL: a.Media.BuildThumbnailURL(group.ImageID),
		PostID:       group.PostID,
		StoreID:      group.StoreID,
		ReportCount:  group.ReportCount,
		Reasons:      mapSlice(group.Reasons, presentReasonCount),
		State:        apigen.ReportState(group.State),
		CreatedAt:    group.CreatedAt.UnixMilli(),
		ResolvedBy:   a.presentAuthor(group.ResolvedBy),
		ResolvedAt:   presentOptionalTime(group.ResolvedAt),
	}
}

func presentReasonCount(reasonCount moderation.ReasonCount) apigen.ReasonCount {
	return apigen.ReasonCount{Reason: apigen.ReportReason(reasonCount.Reason), Count: reasonCount.Count}
}
