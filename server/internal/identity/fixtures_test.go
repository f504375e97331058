package identity

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/auth"
)

const (
	testPublicURL = "https://degul.test"
	testNonce     = "abc"
	testNonceHash = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"
)

// testProvider describes the valid ID token of one provider.
type testProvider struct {
	name       string
	provider   accounts.Provider
	issuer     string
	audience   string
	nonceClaim string
}

var (
	testApple  = testProvider{"Apple", accounts.ProviderPlatform, "https://appleid.apple.com", "app.degul", testNonceHash}
	testGoogle = testProvider{"Google", accounts.ProviderPlatform, "https://accounts.google.com", "google-client", ""}
	testKakao  = testProvider{"Kakao", accounts.ProviderKakao, "https://kauth.kakao.com", "kakao-app-key", testNonce}
	testNaver  = testProvider{"Naver", accounts.ProviderNaver, "https://nid.naver.com", "naver-client", testNonce}

	allProviders       = []testProvider{testApple, testGoogle, testKakao, testNaver}
	providersWithNonce = []testProvider{testApple, testKakao, testNaver}
)

// fixture is one provider's verifier, connected to a local issuer. claims start out valid.
type fixture struct {
	provider testProvider
	config   Config
	issuer   *testIssuer
	verifier auth.Verifier
	claims   jwt.MapClaims
	subject  string
}

func newFixture(t *testing.T, provider testProvider) *fixture {
	t.Helper()
	return newFixtureWithConfig(t, provider, buildConfig(t))
}

func newFixtureWithConfig(t *testing.T, provider testProvider, config Config) *fixture {
	t.Helper()
	issuer := newTestIssuer(t)
	verifiers, err := buildVerifiers(config, testPublicURL, &http.Client{Transport: issuer}, getTestTime)
	require.NoError(t, err)

	return &fixture{
		provider: provider,
		config:   config,
		issuer:   issuer,
		verifier: verifiers[provider.provider],
		subject:  provider.issuer + "|1234",
		claims: jwt.MapClaims{
			"iss":   provider.issuer,
			"aud":   provider.audience,
			"sub":   "1234",
			"exp":   getTestTime().Add(time.Minute).Unix(),
			"nonce": provider.nonceClaim,
		},
	}
}

// issueCredential returns what the app sends after a sign-in whose ID token has f.claims.
func (f *fixture) issueCredential(t *testing.T) auth.Credential {
	t.Helper()
	if f.provider == testNaver {
		code := f.issuer.issueCode(t, naverTokenURL, f.claims)
		return auth.Credential{Token: code, Nonce: testNonce, CodeVerifier: "code-verifier"}
	}

	credential := auth.Credential{Token: f.issuer.signIDToken(t, f.claims), Nonce: testNonce}
	if f.provider == testApple {
		credential.AuthorizationCode = f.issuer.issueCode(t, appleTokenURL, f.claims)
	}
	return credential
}

func buildConfig(t *testing.T) Config {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	keyBytes, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)

	return Config{
		AppleBundleID:     testApple.audience,
		AppleTeamID:       "apple-team",
		AppleKeyID:        "apple-key",
		ApplePrivateKey:   string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyBytes})),
		GoogleWebClientID: testGoogle.audience,
		KakaoNativeAppKey: testKakao.audience,
		KakaoAdminKey:     "kakao-admin-key",
		NaverClientID:     testNaver.audience,
		NaverClientSecret: "naver-secret",
	}
}

func getTestTime() time.Time {
	return time.Date(2026, time.March, 1, 12, 0, 0, 0, time.UTC)
}

func assertErrorCode(t *testing.T, expectedCode string, err error) {
	t.Helper()
	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, expectedCode, actual.Code, "error: %v", err)
}
