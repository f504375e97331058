package httpapi

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/stores"
)

func (a *API) GetStore(
	ctx context.Context, request apigen.GetStoreRequestObject,
) (apigen.GetStoreResponseObject, error) {
	detail, err := a.loadStoreDetail(ctx, request.ID)
	return apigen.GetStore200JSONResponse(detail), err
}

func (a *API) CreateStore(
	ctx context.Context, request apigen.CreateStoreRequestObject,
) (apigen.CreateStoreResponseObject, error) {
	storeID, err := a.Stores.CreateStore(ctx, getViewer(ctx), convertStoreInput(request.Body), request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	detail, err := a.loadStoreDetail(ctx, storeID)
	return apigen.CreateStore201JSONResponse(detail), err
}

func (a *API) UpdateStore(
	ctx context.Context, request apigen.UpdateStoreRequestObject,
) (apigen.UpdateStoreResponseObject, error) {
	if err := a.Stores.UpdateStore(ctx, getViewer(ctx), request.ID, convertStoreInput(request.Body)); err != nil {
		return nil, err
	}
	detail, err := a.loadStoreDetail(ctx, request.ID)
	return apigen.UpdateStore200JSONResponse(detail), err
}

func (a *API) DeleteStore(
	ctx context.Context, request apigen.DeleteStoreRequestObject,
) (apigen.DeleteStoreResponseObject, error) {
	return apigen.DeleteStore204Response{}, a.Stores.DeleteStore(ctx, getViewer(ctx), request.ID)
}

func (a *API) loadStoreDetail(ctx context.Context, storeID uuid.UUID) (apigen.Store, error) {
	detail, err := a.StoreDetail.GetDetail(ctx, getViewer(ctx), storeID)
	if err != nil {
		return apigen.Store{}, err
	}

	store := a.presentStore(detail.Store)
	store.GoodsTags = mapSlice(detail.GoodsTags, presentGoodsTag)
	if detail.OwnReview != nil {
		store.MyReview = new(a.presentReview(*detail.OwnReview))
	}
	return store, nil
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
