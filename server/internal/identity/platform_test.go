package identity

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/auth"
)

func TestPlatform_BothGoogleIssuersGiveOneSubject(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testGoogle)
	fixture.claims["iss"] = "accounts.google.com"

	identity, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

	require.NoError(t, err)
	assert.Equal(t, "https://accounts.google.com|1234", identity.Subject)
}

func TestPlatform_MalformedTokenIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testApple)

	_, err := fixture.verifier.VerifyCredential(t.Context(), auth.Credential{Token: "not-a-jwt"})

	assertErrorCode(t, "sign_in_refused", err)
}

func TestPlatform_UnconfiguredAppleIsUnavailable(t *testing.T) {
	t.Parallel()
	fixture := newFixtureWithConfig(t, testApple, Config{GoogleWebClientID: "google-client"})

	_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

	assertErrorCode(t, "unavailable", err)
}

func TestPlatform_UnconfiguredGoogleIsUnavailable(t *testing.T) {
	t.Parallel()
	config := buildConfig(t)
	config.GoogleWebClientID = ""
	fixture := newFixtureWithConfig(t, testGoogle, config)

	_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

	assertErrorCode(t, "unavailable", err)
}
