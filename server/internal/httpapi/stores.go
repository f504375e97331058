package httpapi

import (
	"context"
	"errors"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/reviews"
	"degul.app/server/internal/stores"
)

func (a *API) GetStore(
	ctx context.Context, request apigen.GetStoreRequestObject,
) (apigen.GetStoreResponseObject, error) {
	store, err := a.Stores.GetStore(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	detail, err := a.loadStoreDetail(ctx, store)
	return apigen.GetStore200JSONResponse(detail), err
}

func (a *API) CreateStore(
	ctx context.Context, request apigen.CreateStoreRequestObject,
) (apigen.CreateStoreResponseObject, error) {
	store, err := a.Stores.CreateStore(ctx, getViewer(ctx), convertStoreInput(request.Body), request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	detail, err := a.loadStoreDetail(ctx, store)
	return apigen.CreateStore201JSONResponse(detail), err
}

func (a *API) UpdateStore(
	ctx context.Context, request apigen.UpdateStoreRequestObject,
) (apigen.UpdateStoreResponseObject, error) {
	store, err := a.Stores.UpdateStore(ctx, getViewer(ctx), request.ID, convertStoreInput(request.Body))
	if err != nil {
		return nil, err
	}
	detail, err := a.loadStoreDetail(ctx, store)
	return apigen.UpdateStore200JSONResponse(detail), err
}

func (a *API) DeleteStore(
	ctx context.Context, request apigen.DeleteStoreRequestObject,
) (apigen.DeleteStoreResponseObject, error) {
	return apigen.DeleteStore204Response{}, a.Stores.DeleteStore(ctx, getViewer(ctx), request.ID)
}

// loadStoreDetail presents store together with its goods tags and the viewer's review.
func (a *API) loadStoreDetail(ctx context.Context, store stores.Store) (apigen.Store, error) {
	tags, err := a.Goods.ListTags(ctx, getViewer(ctx), store.ID)
	if err != nil {
		return apigen.Store{}, err
	}
	detail := a.presentStore(store)
	detail.GoodsTags = mapSlice(tags, presentGoodsTag)

	review, err := a.Reviews.GetOwnReview(ctx, getViewer(ctx), store.ID)
	if errors.Is(err, reviews.ErrNotFound) {
		return detail, nil
	}
	detail.MyReview = new(a.presentReview(review))
	return detail, err
}

func convertStoreInput(body *apigen.StoreInput) stores.Input {
	return stores.Input{
		Name:         body.Name,
		Categories:   convertStrings[string](body.Categories),
		Lat:          body.Lat,
		Lng:          body.Lng,
		Address:      body.Address,
		Description:  getOrZero(body.Description),
		Tags:         body.Tags,
		ImageURLs:    body.Images,
		Phone:        getOrZero(body.Phone),
		Website:      getOrZero(body.Website),
		OpeningHours: mapSlice(body.OpeningHours, convertDailyHours),
	}
}

func convertDailyHours(hours apigen.DailyHours) stores.DailyHours {
	return stores.DailyHours{Weekday: hours.Weekday, OpensAt: hours.OpensAt, ClosesAt: hours.ClosesAt}
}
