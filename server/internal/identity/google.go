package identity

import (
	"context"
	"net/http"
	"time"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
)

const (
	googleIssuer              = "https://accounts.google.com"
	googleIssuerWithoutScheme = "accounts.google.com"
	googleKeysURL             = "https://www.googleapis.com/oauth2/v3/certs"
)

type googleVerifier struct {
	idTokens idTokenVerifier
}

func newGoogleVerifier(cfg Config, client *http.Client, now func() time.Time) *googleVerifier {
	return &googleVerifier{idTokens: newIDTokenVerifier(googleIssuer, googleKeysURL, cfg.GoogleWebClientID, client, now)}
}

// VerifyCredential checks no nonce, because the app's Google Sign-In library cannot send one.
func (v *googleVerifier) VerifyCredential(ctx context.Context, credential auth.Credential) (accounts.Identity, error) {
	return v.idTokens.verifyWithoutNonce(ctx, credential.Token)
}
