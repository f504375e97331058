package httpapi

import (
	"context"

	"degul.app/server/internal/apigen"
)

func (a *API) Search(ctx context.Context, request apigen.SearchRequestObject) (apigen.SearchResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	page, err := a.Stores.ListStoresByName(ctx, getViewer(ctx), getOrZero(request.Params.Q), pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.Search200JSONResponse{
		Items:      mapSlice(page.Items, a.presentStoreSummary),
		NextCursor: page.NextCursor,
	}, nil
}
