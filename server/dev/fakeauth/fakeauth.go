// Package fakeauth stands in for the sign-in providers in development and tests.
package fakeauth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
)

type verifier struct{}

// NewVerifiers returns verifiers that accept any token. Equal tokens identify the same user of a
// provider, and a token that starts with "moderator" creates a moderator.
func NewVerifiers() map[accounts.Provider]auth.Verifier {
	return map[accounts.Provider]auth.Verifier{
		accounts.ProviderPlatform: verifier{},
		accounts.ProviderKakao:    verifier{},
		accounts.ProviderNaver:    verifier{},
	}
}

// BuildIdentity returns the identity that token signs in.
func BuildIdentity(token string) accounts.Identity {
	role := accounts.RoleMember
	if strings.HasPrefix(token, "moderator") {
		role = accounts.RoleModerator
	}

	// The hash keeps a long token within the size limit of an index entry.
	return accounts.Identity{Subject: fmt.Sprintf("fake|%x", sha256.Sum256([]byte(token))), InitialRole: role}
}

func (verifier) VerifyCredential(_ context.Context, credential auth.Credential) (accounts.Identity, error) {
	return BuildIdentity(credential.Token), nil
}

func (verifier) RevokeLink(context.Context, string, *auth.Credential) error {
	return nil
}
