package identity

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestVerifyCredential_MatchingNonceBindsIdentity(t *testing.T) {
	t.Parallel()
	for _, provider := range providersWithNonce {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)

			identity, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

			require.NoError(t, err)
			assert.True(t, identity.IsNonceBound)
		})
	}
}

func TestVerifyCredential_WrongNonceIsRefused(t *testing.T) {
	t.Parallel()
	for _, provider := range providersWithNonce {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			fixture.claims["nonce"] = "another-nonce"

			_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

			assertErrorCode(t, "sign_in_refused", err)
		})
	}
}

func TestVerifyCredential_SignInWithoutNonceIsRefused(t *testing.T) {
	t.Parallel()
	for _, provider := range providersWithNonce {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			delete(fixture.claims, "nonce")
			credential := fixture.issueCredential(t)
			credential.Nonce = ""

			_, err := fixture.verifier.VerifyCredential(t.Context(), credential)

			assertErrorCode(t, "sign_in_refused", err)
		})
	}
}

func TestVerifyCredential_GoogleIdentityIsNotNonceBound(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testGoogle)

	identity, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

	require.NoError(t, err)
	assert.False(t, identity.IsNonceBound)
}

func TestVerifyCredential_UnhashedAppleNonceIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testApple)
	fixture.claims["nonce"] = testNonce

	_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

	assertErrorCode(t, "sign_in_refused", err)
}
