package identity

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"degul.app/server/internal/accounts"
)

// subjectSeparator joins the issuer and the sub claim in accounts.Identity.Subject.
const subjectSeparator = "|"

// keyFetchErrorPrefix identifies a failed JWKS request, which go-oidc reports only as text.
const keyFetchErrorPrefix = "failed to verify signature: fetching keys"

// idTokenVerifier verifies the ID tokens of one issuer.
type idTokenVerifier struct {
	issuer   string
	verifier *oidc.IDTokenVerifier
}

func newIDTokenVerifier(issuer, keysURL, audience string, client *http.Client, now func() time.Time) idTokenVerifier {
	keys := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), client), keysURL)
	return idTokenVerifier{
		issuer:   issuer,
		verifier: oidc.NewVerifier(issuer, keys, &oidc.Config{ClientID: audience, Now: now}),
	}
}

// verifyWithoutNonce checks the signature, issuer, audience and expiry of rawToken.
func (v idTokenVerifier) verifyWithoutNonce(ctx context.Context, rawToken string) (accounts.Identity, error) {
	token, err := v.verifyToken(ctx, rawToken)
	if err != nil {
		return accounts.Identity{}, err
	}
	return v.buildIdentity(token), nil
}

// verifyWithNonce also checks that the nonce claim equals expectedNonce.
func (v idTokenVerifier) verifyWithNonce(ctx context.Context, rawToken, expectedNonce string) (accounts.Identity, error) {
	token, err := v.verifyToken(ctx, rawToken)
	if err != nil {
		return accounts.Identity{}, err
	}
	if token.Nonce == "" || token.Nonce != expectedNonce {
		return accounts.Identity{}, newRefusedError(errors.New("the nonce claim is missing or differs from expectedNonce"))
	}

	identity := v.buildIdentity(token)
	identity.IsNonceBound = true
	return identity, nil
}

func (v idTokenVerifier) verifyToken(ctx context.Context, rawToken string) (*oidc.IDToken, error) {
	token, err := v.verifier.Verify(ctx, rawToken)
	if err != nil {
		if strings.HasPrefix(err.Error(), keyFetchErrorPrefix) {
			return nil, newUnavailableError(err)
		}
		return nil, newRefusedError(err)
	}
	if token.Subject == "" {
		return nil, newRefusedError(errors.New("the sub claim is missing"))
	}
	return token, nil
}

// buildIdentity uses the configured issuer, because Google's iss claim has two spellings.
func (v idTokenVerifier) buildIdentity(token *oidc.IDToken) accounts.Identity {
	return accounts.Identity{Subject: v.issuer + subjectSeparator + token.Subject, InitialRole: accounts.RoleMember}
}
