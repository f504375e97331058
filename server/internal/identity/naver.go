package identity

import (
	"context"
	"errors"
	"net/http"
	"time"

	"golang.org/x/oauth2"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
)

// Naver's OpenID Connect endpoints are under /oauth2. Those under /oauth2.0 issue no ID token.
const (
	naverIssuer    = "https://nid.naver.com"
	naverKeysURL   = naverIssuer + "/oauth2/jwks"
	naverTokenURL  = naverIssuer + "/oauth2/token"
	naverRevokeURL = naverIssuer + "/oauth2/revoke"
)

// naverVerifier completes the authorization code flow that the app starts. Credential.Token is the code.
type naverVerifier struct {
	idTokens    idTokenVerifier
	client      *http.Client
	oauthConfig oauth2.Config
}

func newNaverVerifier(cfg Config, publicURL string, client *http.Client, now func() time.Time) *naverVerifier {
	return &naverVerifier{
		idTokens: newIDTokenVerifier(naverIssuer, naverKeysURL, cfg.NaverClientID, client, now),
		client:   client,
		oauthConfig: oauth2.Config{
			ClientID:     cfg.NaverClientID,
			ClientSecret: cfg.NaverClientSecret,
			RedirectURL:  publicURL + "/auth/naver/callback",
			Endpoint:     oauth2.Endpoint{TokenURL: naverTokenURL, AuthStyle: oauth2.AuthStyleInParams},
		},
	}
}

func (v *naverVerifier) VerifyCredential(ctx context.Context, credential auth.Credential) (accounts.Identity, error) {
	tokens, err := v.exchangeCredential(ctx, credential)
	if err != nil {
		return accounts.Identity{}, err
	}
	return v.idTokens.verifyWithNonce(ctx, tokens.idToken, credential.Nonce)
}

// RevokeLink needs a fresh authorization code, because the server stores no provider tokens.
func (v *naverVerifier) RevokeLink(ctx context.Context, subject string, credential *auth.Credential) error {
	if credential == nil {
		return nil
	}

	tokens, err := v.exchangeCredential(ctx, *credential)
	if err != nil {
		return err
	}
	identity, err := v.idTokens.verifyWithNonce(ctx, tokens.idToken, credential.Nonce)
	if err != nil {
		return err
	}
	if identity.Subject != subject {
		return nil
	}
	return revokeToken(ctx, v.client, v.oauthConfig, naverRevokeURL, tokens.accessToken)
}

func (v *naverVerifier) exchangeCredential(ctx context.Context, credential auth.Credential) (tokenSet, error) {
	if credential.CodeVerifier == "" {
		return tokenSet{}, newRefusedError(errors.New("codeVerifier must not be empty"))
	}
	return exchangeCode(ctx, v.client, v.oauthConfig, credential.Token,
		oauth2.VerifierOption(credential.CodeVerifier),
		oauth2.SetAuthURLParam("state", credential.Nonce))
}
