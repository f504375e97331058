package identity

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/golang-jwt/jwt/v5"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
)

// platformVerifier delegates to Apple or Google. A field is nil if that provider is not configured.
type platformVerifier struct {
	apple  *appleVerifier
	google *googleVerifier
}

// VerifyCredential reads the unverified iss claim only to select the verifier, which checks it again.
func (v platformVerifier) VerifyCredential(ctx context.Context, credential auth.Credential) (accounts.Identity, error) {
	var claims jwt.RegisteredClaims
	if _, _, err := jwt.NewParser().ParseUnverified(credential.Token, &claims); err != nil {
		return accounts.Identity{}, newRefusedError(err)
	}

	switch claims.Issuer {
	case appleIssuer:
		if v.apple == nil {
			return accounts.Identity{}, newUnavailableError(errors.New("APPLE_BUNDLE_ID is not set"))
		}
		return v.apple.VerifyCredential(ctx, credential)
	case googleIssuer, googleIssuerWithoutScheme:
		if v.google == nil {
			return accounts.Identity{}, newUnavailableError(errors.New("GOOGLE_WEB_CLIENT_ID is not set"))
		}
		return v.google.VerifyCredential(ctx, credential)
	default:
		return accounts.Identity{}, newRefusedError(fmt.Errorf("iss must name Apple or Google, received %q", claims.Issuer))
	}
}

// RevokeLink does nothing for a Google subject, whose link the app revokes on the device.
func (v platformVerifier) RevokeLink(ctx context.Context, subject string, credential *auth.Credential) error {
	if v.apple == nil || !strings.HasPrefix(subject, appleIssuer+subjectSeparator) {
		return nil
	}
	return v.apple.RevokeLink(ctx, subject, credential)
}
