package identity

import (
	"context"
	"crypto/ecdsa"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
)

const (
	appleIssuer    = "https://appleid.apple.com"
	appleKeysURL   = appleIssuer + "/auth/keys"
	appleTokenURL  = appleIssuer + "/auth/token"
	appleRevokeURL = appleIssuer + "/auth/revoke"

	appleClientSecretLifetime = 5 * time.Minute
)

type appleVerifier struct {
	idTokens   idTokenVerifier
	client     *http.Client
	now        func() time.Time
	bundleID   string
	teamID     string
	keyID      string
	privateKey *ecdsa.PrivateKey
}

func newAppleVerifier(cfg Config, client *http.Client, now func() time.Time) (*appleVerifier, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(cfg.ApplePrivateKey))
	if err != nil {
		return nil, fmt.Errorf("APPLE_PRIVATE_KEY must be the PEM content of a .p8 file: %w", err)
	}
	return &appleVerifier{
		idTokens:   newIDTokenVerifier(appleIssuer, appleKeysURL, cfg.AppleBundleID, client, now),
		client:     client,
		now:        now,
		bundleID:   cfg.AppleBundleID,
		teamID:     cfg.AppleTeamID,
		keyID:      cfg.AppleKeyID,
		privateKey: privateKey,
	}, nil
}

// VerifyCredential expects the SHA-256 hash of the nonce, which is what the app sends to Apple.
func (v *appleVerifier) VerifyCredential(ctx context.Context, credential auth.Credential) (accounts.Identity, error) {
	nonceHash := fmt.Sprintf("%x", sha256.Sum256([]byte(credential.Nonce)))
	return v.idTokens.verifyWithNonce(ctx, credential.Token, nonceHash)
}

// RevokeLink needs a fresh authorization code, because the server stores no provider tokens.
func (v *appleVerifier) RevokeLink(ctx context.Context, subject string, credential *auth.Credential) error {
	if credential == nil || credential.AuthorizationCode == "" {
		return nil
	}

	clientSecret, err := v.signClientSecret()
	if err != nil {
		return fmt.Errorf("sign Apple client secret: %w", err)
	}
	oauthConfig := oauth2.Config{
		ClientID:     v.bundleID,
		ClientSecret: clientSecret,
		Endpoint:     oauth2.Endpoint{TokenURL: appleTokenURL, AuthStyle: oauth2.AuthStyleInParams},
	}

	tokens, err := exchangeCode(ctx, v.client, oauthConfig, credential.AuthorizationCode)
	if err != nil {
		return err
	}
	identity, err := v.idTokens.verifyWithoutNonce(ctx, tokens.idToken)
	if err != nil {
		return err
	}
	if identity.Subject != subject {
		return nil
	}
	return revokeToken(ctx, v.client, oauthConfig, appleRevokeURL, tokens.refreshToken)
}

func (v *appleVerifier) signClientSecret() (string, error) {
	now := v.now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": v.teamID,
		"sub": v.bundleID,
		"aud": appleIssuer,
		"iat": now.Unix(),
		"exp": now.Add(appleClientSecretLifetime).Unix(),
	})
	token.Header["kid"] = v.keyID
	return token.SignedString(v.privateKey)
}
