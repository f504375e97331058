package identity

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/accounts"
)

func TestVerifyCredential_ValidTokenIdentifiesMemberByIssuerAndSubject(t *testing.T) {
	t.Parallel()
	for _, provider := range allProviders {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)

			identity, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

			require.NoError(t, err)
			assert.Equal(t, provider.issuer+"|1234", identity.Subject)
			assert.Equal(t, accounts.RoleMember, identity.InitialRole)
		})
	}
}

func TestVerifyCredential_WrongAudienceIsRefused(t *testing.T) {
	t.Parallel()
	for _, provider := range allProviders {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			fixture.claims["aud"] = "another-app"

			_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

			assertErrorCode(t, "sign_in_refused", err)
		})
	}
}

func TestVerifyCredential_WrongIssuerIsRefused(t *testing.T) {
	t.Parallel()
	for _, provider := range allProviders {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			fixture.claims["iss"] = "https://issuer.test"

			_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

			assertErrorCode(t, "sign_in_refused", err)
		})
	}
}

func TestVerifyCredential_ExpiredTokenIsRefused(t *testing.T) {
	t.Parallel()
	for _, provider := range allProviders {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			fixture.claims["exp"] = getTestTime().Add(-time.Second).Unix()

			_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

			assertErrorCode(t, "sign_in_refused", err)
		})
	}
}

func TestVerifyCredential_MissingSubjectIsRefused(t *testing.T) {
	t.Parallel()
	for _, provider := range allProviders {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			delete(fixture.claims, "sub")

			_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

			assertErrorCode(t, "sign_in_refused", err)
		})
	}
}

func TestVerifyCredential_UnpublishedSigningKeyIsRefused(t *testing.T) {
	t.Parallel()
	for _, provider := range allProviders {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			fixture.issuer.signingKey = newTestIssuer(t).signingKey

			_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

			assertErrorCode(t, "sign_in_refused", err)
		})
	}
}

func TestVerifyCredential_UnreachableProviderIsUnavailable(t *testing.T) {
	t.Parallel()
	for _, provider := range allProviders {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			fixture.issuer.isUnreachable.Store(true)

			_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

			assertErrorCode(t, "unavailable", err)
		})
	}
}

func TestVerifyCredential_RotatedKeyIsFetched(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testKakao)
	_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))
	require.NoError(t, err)

	fixture.issuer.rotateKey(t)
	credential := fixture.issueCredential(t)

	// go-oidc completes the first key request in a goroutine, and reuses its result until then.
	assert.EventuallyWithT(t, func(collect *assert.CollectT) {
		_, err := fixture.verifier.VerifyCredential(t.Context(), credential)
		assert.NoError(collect, err)
	}, 10*time.Second, 10*time.Millisecond)
}
