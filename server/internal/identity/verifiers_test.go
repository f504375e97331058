package identity

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/accounts"
)

func TestNewVerifiers_OmitsProvidersWithoutSettings(t *testing.T) {
	t.Parallel()
	config := Config{KakaoNativeAppKey: "app-key", KakaoAdminKey: "admin-key"}

	verifiers, err := NewVerifiers(config, testPublicURL, getTestTime)

	require.NoError(t, err)
	assert.Equal(t, []accounts.Provider{accounts.ProviderKakao}, slices.Collect(maps.Keys(verifiers)))
}

func TestNewVerifiers_NamesMissingVariable(t *testing.T) {
	t.Parallel()
	configsByMissingName := map[string]Config{
		"APPLE_PRIVATE_KEY": {AppleBundleID: "app.degul", AppleTeamID: "team", AppleKeyID: "key"},
		"KAKAO_ADMIN_KEY":   {KakaoNativeAppKey: "app-key"},
		"NAVER_CLIENT_ID":   {NaverClientSecret: "secret"},
	}
	for missingName, config := range configsByMissingName {
		t.Run(missingName, func(t *testing.T) {
			_, err := NewVerifiers(config, testPublicURL, getTestTime)

			assert.ErrorContains(t, err, missingName+" must be set")
		})
	}
}

func TestNewVerifiers_RejectsMalformedAppleKey(t *testing.T) {
	t.Parallel()
	config := buildConfig(t)
	config.ApplePrivateKey = "AuthKey.p8"

	_, err := NewVerifiers(config, testPublicURL, getTestTime)

	assert.ErrorContains(t, err, "APPLE_PRIVATE_KEY must be the PEM content")
}

func TestNewVerifiers_SendsNoRequest(t *testing.T) {
	t.Parallel()

	fixture := newFixture(t, testApple)

	assert.Empty(t, fixture.issuer.requests)
}
