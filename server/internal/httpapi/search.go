package httpapi

import (
	"cmp"
	"context"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/search"
)

func (a *API) Search(ctx context.Context, request apigen.SearchRequestObject) (apigen.SearchResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	searchScope := a.searchStores
	if request.Params.Scope == apigen.SearchScopePosts {
		searchScope = a.searchPosts
	}
	page, err := searchScope(ctx, request.Params, pageRequest)
	return apigen.Search200JSONResponse(page), err
}

func (a *API) searchStores(
	ctx context.Context, params apigen.SearchParams, pageRequest pagination.Request,
) (page apigen.SearchPage, err error) {
	result, err := a.Services.Search.SearchStores(ctx, getViewer(ctx), getOrZero(params.Q), pageRequest)
	if err != nil {
		return page, err
	}
	err = page.FromStoreSearchPage(apigen.StoreSearchPage{
		Scope:      apigen.SearchScopeStores,
		Items:      mapSlice(result.Items, a.presentStoreSummary),
		NextCursor: result.NextCursor,
		Limited:    result.IsLimited,
	})
	return page, err
}

func (a *API) searchPosts(
	ctx context.Context, params apigen.SearchParams, pageRequest pagination.Request,
) (page apigen.SearchPage, err error) {
	sort := cmp.Or(search.Sort(getOrZero(params.Sort)), search.SortNewest)
	result, err := a.Services.Search.SearchPosts(ctx, getViewer(ctx), getOrZero(params.Q), sort, pageRequest)
	if err != nil {
		return page, err
	}
	err = page.FromPostSearchPage(apigen.PostSearchPage{
		Scope:      apigen.SearchScopePosts,
		Items:      mapSlice(result.Items, a.presentPost),
		NextCursor: result.NextCursor,
		Limited:    result.IsLimited,
	})
	return page, err
}
