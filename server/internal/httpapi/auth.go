package httpapi

import (
	"context"
	"net/http"
	"net/url"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/auth"
)

const naverAppRedirectURL = "degul://auth/naver"

func (a *API) SignIn(ctx context.Context, request apigen.SignInRequestObject) (apigen.SignInResponseObject, error) {
	session, err := a.Auth.SignIn(ctx, accounts.Provider(request.Provider), convertCredential(request.Body))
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
	return apigen.RevokeSession204Response{}, a.Auth.RevokeSession(ctx, request.Body.RefreshToken)
}

func (a *API) CreateNonce(ctx context.Context, _ apigen.CreateNonceRequestObject) (apigen.CreateNonceResponseObject, error) {
	nonce, err := a.Auth.CreateNonce(ctx)
	if err != nil {
		return nil, err
	}
	return apigen.CreateNonce200JSONResponse{Nonce: nonce}, nil
}

// redirectNaverCallback passes Naver's authorization response from the browser to the app.
func redirectNaverCallback(w http.ResponseWriter, r *http.Request) {
	received, forwarded := r.URL.Query(), url.Values{}
	for _, name := range []string{"code", "state", "error"} {
		if received.Has(name) {
			forwarded.Set(name, received.Get(name))
		}
	}
	w.Header().Set("Cache-Control", "no-store")
	http.Redirect(w, r, naverAppRedirectURL+"?"+forwarded.Encode(), http.StatusFound)
}

func convertCredential(body *apigen.Credential) auth.Credential {
	return auth.Credential{
		Token:             body.Token,
		Nonce:             getOrZero(body.Nonce),
		CodeVerifier:      getOrZero(body.CodeVerifier),
		AuthorizationCode: getOrZero(body.AuthorizationCode),
	}
}

func (a *API) presentSession(session auth.Session) apigen.Session {
	return apigen.Session{
		AccessToken:  session.AccessToken,
		RefreshToken: session.RefreshToken,
		User:         a.presentUser(session.User),
	}
}
