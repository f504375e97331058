package httpapi

import (
	"context"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
)

func (a *API) ListBlockedUsers(
	ctx context.Context, request apigen.ListBlockedUsersRequestObject,
) (apigen.ListBlockedUsersResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}

	page, err := a.Accounts.ListBlocks(ctx, getViewer(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return apigen.ListBlockedUsers200JSONResponse{
		Items:      mapSlice(page.Items, func(block accounts.Block) apigen.Author { return *a.presentAuthor(block.User) }),
		NextCursor: page.NextCursor,
	}, nil
}

func (a *API) BlockUser(
	ctx context.Context, request apigen.BlockUserRequestObject,
) (apigen.BlockUserResponseObject, error) {
	return apigen.BlockUser204Response{}, a.Accounts.BlockUser(ctx, getViewer(ctx), request.ID)
}

func (a *API) UnblockUser(
	ctx context.Context, request apigen.UnblockUserRequestObject,
) (apigen.UnblockUserResponseObject, error) {
	return apigen.UnblockUser204Response{}, a.Accounts.UnblockUser(ctx, getViewer(ctx), request.ID)
}
