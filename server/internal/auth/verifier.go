package auth

import (
	"context"

	"degul.app/server/internal/accounts"
)

// Credential is the proof of identity that the app obtained from a provider.
type Credential struct {
	Token             string
	Nonce             string
	CodeVerifier      string
	AuthorizationCode string
}

// Verifier is the server's side of one sign-in provider.
type Verifier interface {
	// VerifyCredential fails with the code sign_in_refused if credential is invalid, and with
	// unavailable if the provider is unreachable.
	VerifyCredential(ctx context.Context, credential Credential) (accounts.Identity, error)
	// RevokeLink disconnects subject from the app at the provider. A provider that needs a fresh
	// credential does nothing if credential is nil or belongs to another subject.
	RevokeLink(ctx context.Context, subject string, credential *Credential) error
}
