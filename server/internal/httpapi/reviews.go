package httpapi

import (
	"context"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/reviews"
)

func (a *API) ListStoreReviews(
	ctx context.Context, request apigen.ListStoreReviewsRequestObject,
) (apigen.ListStoreReviewsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	page, err := a.Reviews.ListReviewsByStore(ctx, getViewer(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.ListStoreReviews200JSONResponse{
		Items:      mapSlice(page.Items, a.presentReview),
		NextCursor: page.NextCursor,
	}, nil
}

func (a *API) ListUserReviews(
	ctx context.Context, request apigen.ListUserReviewsRequestObject,
) (apigen.ListUserReviewsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	page, err := a.Reviews.ListReviewsByAuthor(ctx, getViewer(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.ListUserReviews200JSONResponse{
		Items:      mapSlice(page.Items, a.presentReview),
		NextCursor: page.NextCursor,
	}, nil
}

func (a *API) SaveReview(
	ctx context.Context, request apigen.SaveReviewRequestObject,
) (apigen.SaveReviewResponseObject, error) {
	input := reviews.Input{Rating: request.Body.Rating, Text: request.Body.Text}
	review, err := a.Reviews.SaveReview(ctx, getViewer(ctx), request.ID, input)
	if err != nil {
		return nil, err
	}
	return apigen.SaveReview200JSONResponse(a.presentReview(review)), nil
}

func (a *API) DeleteReview(
	ctx context.Context, request apigen.DeleteReviewRequestObject,
) (apigen.DeleteReviewResponseObject, error) {
	return apigen.DeleteReview204Response{}, a.Reviews.DeleteReview(ctx, getViewer(ctx), request.ID)
}

func (a *API) presentReview(review reviews.Review) apigen.Review {
	return apigen.Review{
		ID:                  review.ID,
		StoreID:             review.StoreID,
		Store:               a.presentStoreReference(review.Store),
		IsStoreOwnerBlocked: omitZero(review.Store.IsOwnerBlocked),
		AuthorID:            review.Author.ID,
		Author:              a.presentAuthor(review.Author),
		Rating:              review.Rating,
		Text:                review.Text,
		Status:              apigen.ContentStatus(review.Status),
		HiddenReason:        (*apigen.ReportReason)(review.HiddenReason),
		CreatedAt:           review.CreatedAt.UnixMilli(),
		EditedAt:            presentOptionalTime(review.EditedAt),
	}
}
