package httpapi

import (
	"context"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/deletion"
)

func (a *API) GetMe(ctx context.Context, _ apigen.GetMeRequestObject) (apigen.GetMeResponseObject, error) {
	user, err := a.Accounts.GetUser(ctx, getViewer(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return apigen.GetMe200JSONResponse(a.presentUser(user)), nil
}

func (a *API) UpdateMe(
	ctx context.Context, request apigen.UpdateMeRequestObject,
) (apigen.UpdateMeResponseObject, error) {
	input := accounts.ProfileInput{Nickname: request.Body.Nickname, AvatarURL: request.Body.AvatarURL}
	user, err := a.Accounts.UpdateProfile(ctx, getViewer(ctx), input)
	if err != nil {
		return nil, err
	}
	return apigen.UpdateMe200JSONResponse(a.presentUser(user)), nil
}

func (a *API) DeleteMe(
	ctx context.Context, request apigen.DeleteMeRequestObject,
) (apigen.DeleteMeResponseObject, error) {
	body := getOrZero(request.Body)
	options := deletion.Options{ShouldDeleteContent: getOrZero(body.DeleteContent)}
	if body.Credential != nil {
		options.Credential = new(convertCredential(body.Credential))
	}
	return apigen.DeleteMe204Response{}, a.Deletion.DeleteAccount(ctx, getViewer(ctx), options)
}

func (a *API) GetProfile(
	ctx context.Context, request apigen.GetProfileRequestObject,
) (apigen.GetProfileResponseObject, error) {
	profile, err := a.Accounts.GetProfile(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.GetProfile200JSONResponse{
		ID:          profile.ID,
		Nickname:    profile.Nickname,
		AvatarURL:   a.Media.BuildThumbnailURL(profile.AvatarID),
		PostCount:   profile.PostCount,
		StoreCount:  profile.StoreCount,
		ReviewCount: profile.ReviewCount,
		IsBlocked:   profile.IsBlocked,
		IsSuspended: profile.IsSuspended,
		CreatedAt:   profile.CreatedAt.UnixMilli(),
	}, nil
}

func (a *API) presentUser(user accounts.User) apigen.User {
	return apigen.User{
		ID:          user.ID,
		Provider:    apigen.Provider(user.Provider),
		Nickname:    user.Nickname,
		AvatarURL:   a.Media.BuildThumbnailURL(user.AvatarID),
		Role:        apigen.UserRole(user.Role),
		IsSuspended: user.IsSuspended,
		CreatedAt:   user.CreatedAt.UnixMilli(),
	}
}

// presentAuthor returns nil for a deleted account.
func (a *API) presentAuthor(author accounts.Author) *apigen.Author {
	if author.Nickname == nil {
		return nil
	}
	return &apigen.Author{
		ID:        author.ID,
		Nickname:  *author.Nickname,
		AvatarURL: a.Media.BuildThumbnailURL(author.AvatarID),
	}
}
