package httpapi

import (
	"context"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/goods"
)

func (a *API) ListWatches(
	ctx context.Context, request apigen.ListWatchesRequestObject,
) (apigen.ListWatchesResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	page, err := a.Goods.ListWatches(ctx, getViewer(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.ListWatches200JSONResponse{
		Items:      mapSlice(page.Items, presentWatch),
		NextCursor: page.NextCursor,
	}, nil
}

func (a *API) CreateWatch(
	ctx context.Context, request apigen.CreateWatchRequestObject,
) (apigen.CreateWatchResponseObject, error) {
	watch, err := a.Goods.CreateWatch(ctx, getViewer(ctx), request.Body.Label)
	if err != nil {
		return nil, err
	}
	return apigen.CreateWatch200JSONResponse(presentWatch(watch)), nil
}

func (a *API) DeleteWatch(
	ctx context.Context, request apigen.DeleteWatchRequestObject,
) (apigen.DeleteWatchResponseObject, error) {
	return apigen.DeleteWatch204Response{}, a.Goods.DeleteWatch(ctx, getViewer(ctx), request.ID)
}

func presentWatch(watch goods.Watch) apigen.Watch {
	return apigen.Watch{ID: watch.ID, Label: watch.Label}
}
