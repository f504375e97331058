package httpapi

import (
	"context"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/auth"
)

func (a *API) SignIn(ctx context.Context, request apigen.SignInRequestObject) (apigen.SignInResponseObject, error) {
	session, err := a.Auth.SignIn(ctx, accounts.Provider(request.Provider), auth.Credential{Token: request.Body.Token})
	if err != nil {
		return nil, err
	}
	return apigen.SignIn200JSONResponse(a.presentSession(session)), nil
}

func (a *API) RefreshSession(
	ctx context.Context, request apigen.RefreshSessionRequestObject,
) (apigen.RefreshSessionResponseObject, error) {
	session, err := a.Auth.RefreshSession(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return apigen.RefreshSession200JSONResponse(a.presentSession(session)), nil
}

func (a *API) RevokeSession(
	ctx context.Context, request apigen.RevokeSessionRequestObject,
) (apigen.RevokeSessionResponseObject, error) {
	if err := a.Auth.RevokeSession(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return apigen.RevokeSession204Response{}, nil
}

func (a *API) presentSession(session auth.Session) apigen.Session {
	return apigen.Session{
		AccessToken:  session.AccessToken,
		RefreshToken: session.RefreshToken,
		User:         a.presentUser(session.User),
	}
}
