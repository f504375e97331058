package httpapi

import (
	"context"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/stores"
)

func (a *API) ListSavedStores(
	ctx context.Context, request apigen.ListSavedStoresRequestObject,
) (apigen.ListSavedStoresResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	page, err := a.Stores.ListSavedStores(ctx, getViewer(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.ListSavedStores200JSONResponse{
		Items:      mapSlice(page.Items, a.presentSavedStore),
		NextCursor: page.NextCursor,
	}, nil
}

func (a *API) SaveStore(
	ctx context.Context, request apigen.SaveStoreRequestObject,
) (apigen.SaveStoreResponseObject, error) {
	return apigen.SaveStore204Response{}, a.Stores.SaveStore(ctx, getViewer(ctx), request.ID)
}

func (a *API) UnsaveStore(
	ctx context.Context, request apigen.UnsaveStoreRequestObject,
) (apigen.UnsaveStoreResponseObject, error) {
	return apigen.UnsaveStore204Response{}, a.Stores.UnsaveStore(ctx, getViewer(ctx), request.ID)
}

func (a *API) presentSavedStore(store stores.SavedStore) apigen.StoreSummary {
	return a.presentStoreSummary(store.Summary)
}
