package httpapi

import (
	"context"
	"time"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/notifications"
)

func (a *API) ListNotifications(
	ctx context.Context, request apigen.ListNotificationsRequestObject,
) (apigen.ListNotificationsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	page, err := a.Notifications.ListNotifications(ctx, getViewer(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.ListNotifications200JSONResponse{
		Items:      mapSlice(page.Items, a.presentNotification),
		NextCursor: page.NextCursor,
	}, nil
}

func (a *API) GetUnreadCount(
	ctx context.Context, _ apigen.GetUnreadCountRequestObject,
) (apigen.GetUnreadCountResponseObject, error) {
	unreadCount, err := a.Notifications.CountUnread(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return apigen.GetUnreadCount200JSONResponse{UnreadCount: unreadCount}, nil
}

func (a *API) MarkNotificationsRead(
	ctx context.Context, request apigen.MarkNotificationsReadRequestObject,
) (apigen.MarkNotificationsReadResponseObject, error) {
	if err := a.Notifications.MarkRead(ctx, getViewer(ctx), time.UnixMilli(request.Body.Until)); err != nil {
		return nil, err
	}
	unreadCount, err := a.Notifications.CountUnread(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return apigen.MarkNotificationsRead200JSONResponse{UnreadCount: unreadCount}, nil
}

func (a *API) presentNotification(notification notifications.Notification) apigen.Notification {
	return apigen.Notification{
		ID:         notification.ID,
		Type:       apigen.NotificationType(notification.Type),
		Actor:      a.presentAuthor(notification.Actor),
		ActorCount: notification.ActorCount,
		PostID:     notification.PostID,
		Store:      a.presentStoreReference(notification.Store),
		Excerpt:    notification.Excerpt,
		Reason:     (*apigen.ReportReason)(notification.Reason),
		IsRead:     notification.IsRead,
		CreatedAt:  notification.CreatedAt.UnixMilli(),
	}
}
