package httpapi

import (
	"context"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/comments"
)

func (a *API) ListComments(
	ctx context.Context, request apigen.ListCommentsRequestObject,
) (apigen.ListCommentsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	page, err := a.Comments.ListComments(ctx, getViewer(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.ListComments200JSONResponse{
		Items:      mapSlice(page.Items, a.presentComment),
		NextCursor: page.NextCursor,
	}, nil
}

func (a *API) CreateComment(
	ctx context.Context, request apigen.CreateCommentRequestObject,
) (apigen.CreateCommentResponseObject, error) {
	input := comments.Input{PostID: request.ID, ParentID: request.Body.ParentID, Text: request.Body.Text}
	comment, err := a.Comments.CreateComment(ctx, getViewer(ctx), input, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return apigen.CreateComment201JSONResponse(a.presentComment(comment)), nil
}

func (a *API) UpdateComment(
	ctx context.Context, request apigen.UpdateCommentRequestObject,
) (apigen.UpdateCommentResponseObject, error) {
	comment, err := a.Comments.UpdateComment(ctx, getViewer(ctx), request.ID, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return apigen.UpdateComment200JSONResponse(a.presentComment(comment)), nil
}

func (a *API) DeleteComment(
	ctx context.Context, request apigen.DeleteCommentRequestObject,
) (apigen.DeleteCommentResponseObject, error) {
	return apigen.DeleteComment204Response{}, a.Comments.DeleteComment(ctx, getViewer(ctx), request.ID)
}

func (a *API) presentComment(comment comments.Comment) apigen.Comment {
	return apigen.Comment{
		ID:           comment.ID,
		PostID:       comment.PostID,
		ParentID:     comment.ParentID,
		AuthorID:     omitZero(comment.Author.ID),
		Author:       a.presentAuthor(comment.Author),
		Text:         comment.Text,
		Status:       apigen.CommentStatus(comment.Status),
		HiddenReason: (*apigen.ReportReason)(comment.HiddenReason),
		CreatedAt:    comment.CreatedAt.UnixMilli(),
		EditedAt:     presentOptionalTime(comment.EditedAt),
	}
}
