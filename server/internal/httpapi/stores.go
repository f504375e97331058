package httpapi

import (
	"context"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/media"
	"degul.app/server/internal/stores"
)

func (a *API) ListStoresInArea(
	ctx context.Context, request apigen.ListStoresInAreaRequestObject,
) (apigen.ListStoresInAreaResponseObject, error) {
	bounds, err := stores.ParseBoundingBox(request.Params.Bbox)
	if err != nil {
		return nil, err
	}

	area, err := a.Stores.ListStoresInArea(ctx, getViewer(ctx), stores.AreaFilter{
		Bounds:          bounds,
		GeohashPrefixes: request.Params.GeohashPrefix,
		Categories:      convertStrings[string](request.Params.Categories),
	})
	if err != nil {
		return nil, err
	}
	return apigen.ListStoresInArea200JSONResponse{
		Items:   mapSlice(area.Stores, a.presentStoreSummary),
		HasMore: area.HasMore,
	}, nil
}

func (a *API) GetStore(
	ctx context.Context, request apigen.GetStoreRequestObject,
) (apigen.GetStoreResponseObject, error) {
	store, err := a.Stores.GetStore(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.GetStore200JSONResponse(a.presentStore(store)), nil
}

func (a *API) CreateStore(
	ctx context.Context, request apigen.CreateStoreRequestObject,
) (apigen.CreateStoreResponseObject, error) {
	input := convertStoreInput(request.Body)
	store, err := a.Stores.CreateStore(ctx, getViewer(ctx), input, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return apigen.CreateStore201JSONResponse(a.presentStore(store)), nil
}

func convertStoreInput(body *apigen.StoreInput) stores.Input {
	return stores.Input{
		Name:        body.Name,
		Categories:  convertStrings[string](body.Categories),
		Lat:         body.Lat,
		Lng:         body.Lng,
		Address:     body.Address,
		Description: getOrZero(body.Description),
		Tags:        body.Tags,
		ImageURLs:   body.Images,
		Phone:       getOrZero(body.Phone),
		Website:     getOrZero(body.Website),
	}
}

func (a *API) presentStoreReference(store *stores.Reference) *apigen.StoreReference {
	if store == nil {
		return nil
	}
	return &apigen.StoreReference{
		ID:           store.ID,
		OwnerID:      store.OwnerID,
		Name:         store.Name,
		ThumbnailURL: a.Media.BuildThumbnailURL(store.CoverImageID),
	}
}

func (a *API) presentStoreSummary(store stores.Summary) apigen.StoreSummary {
	return apigen.StoreSummary{
		ID:           store.ID,
		Name:         store.Name,
		Categories:   convertStrings[apigen.Category](store.Categories),
		ThumbnailURL: a.Media.BuildThumbnailURL(store.CoverImageID),
		Lat:          store.Lat,
		Lng:          store.Lng,
		Address:      store.Address,
		ReviewCount:  store.ReviewCount,
		RatingSum:    store.RatingSum,
		Status:       apigen.ContentStatus(store.Status),
		CreatedAt:    store.CreatedAt.UnixMilli(),
	}
}

func (a *API) presentStore(store stores.Store) apigen.Store {
	return apigen.Store{
		ID:             store.ID,
		Name:           store.Name,
		Categories:     convertStrings[apigen.Category](store.Categories),
		ThumbnailURL:   a.Media.BuildThumbnailURL(store.CoverImageID),
		Lat:            store.Lat,
		Lng:            store.Lng,
		Address:        store.Address,
		ReviewCount:    store.ReviewCount,
		RatingSum:      store.RatingSum,
		Status:         apigen.ContentStatus(store.Status),
		CreatedAt:      store.CreatedAt.UnixMilli(),
		OwnerID:        store.Owner.ID,
		Owner:          a.presentAuthor(store.Owner),
		Description:    store.Description,
		Tags:           store.Tags,
		Images:         a.Media.BuildURLs(store.ImageIDs, media.VariantFull),
		Phone:          omitZero(store.Phone),
		Website:        omitZero(store.Website),
		Geohash:        store.Geohash,
		PostCount:      store.PostCount,
		StorePostCount: store.StorePostCount,
		UpdatedAt:      store.UpdatedAt.UnixMilli(),
	}
}
