package httpapi

import (
	"context"

	"github.com/paulmach/orb"

	"degul.app/server/internal/apigen"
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
		Goods:           getOrZero(request.Params.Goods),
		IsOpenNow:       getOrZero(request.Params.OpenNow),
	})
	if err != nil {
		return nil, err
	}
	return longJSONResponse{apigen.ListStoresInArea200JSONResponse{
		Items:   mapSlice(area.Stores, a.presentStoreSummary),
		HasMore: area.HasMore,
	}}, nil
}

func (a *API) ListNearestStores(
	ctx context.Context, request apigen.ListNearestStoresRequestObject,
) (apigen.ListNearestStoresResponseObject, error) {
	params := request.Params
	nearest, err := a.Stores.ListNearestStores(ctx, getViewer(ctx), orb.Point{params.Lng, params.Lat}, params.Goods)
	if err != nil {
		return nil, err
	}
	return apigen.ListNearestStores200JSONResponse{Items: mapSlice(nearest, a.presentStoreSummary)}, nil
}

func (a *API) ListSimilarStores(
	ctx context.Context, request apigen.ListSimilarStoresRequestObject,
) (apigen.ListSimilarStoresResponseObject, error) {
	params := request.Params
	similar, err := a.Stores.ListSimilarStores(ctx, getViewer(ctx), orb.Point{params.Lng, params.Lat}, params.Name)
	if err != nil {
		return nil, err
	}
	return apigen.ListSimilarStores200JSONResponse{Items: mapSlice(similar, a.presentStoreSummary)}, nil
}

func (a *API) ListUserStores(
	ctx context.Context, request apigen.ListUserStoresRequestObject,
) (apigen.ListUserStoresResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	page, err := a.Stores.ListStoresByOwner(ctx, getViewer(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.ListUserStores200JSONResponse{
		Items:      mapSlice(page.Items, a.presentStoreSummary),
		NextCursor: page.NextCursor,
	}, nil
}
