package identity

import (
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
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

func TestVerifyCredential_InvalidClaimIsRefused(t *testing.T) {
	t.Parallel()
	invalidClaimsByName := map[string]jwt.MapClaims{
		"wrong audience":  {"aud": "another-app"},
		"wrong issuer":    {"iss": "https://issuer.test"},
		"expired":         {"exp": getTestTime().Add(-time.Second).Unix()},
		"missing subject": {"sub": nil},
	}

	for _, provider := range allProviders {
		for name, invalidClaims := range invalidClaimsByName {
			t.Run(provider.name+" "+name, func(t *testing.T) {
				fixture := newFixture(t, provider)
				maps.Copy(fixture.claims, invalidClaims)

				_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

				assertErrorCode(t, "sign_in_refused", err)
			})
		}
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
