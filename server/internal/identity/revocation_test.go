package identity

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// revokeURLs lists the providers that need a fresh credential.
var revokeURLs = map[testProvider]string{testApple: appleRevokeURL, testNaver: naverRevokeURL}

func TestRevokeLink_AppleRevokesRefreshToken(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testApple)

	err := fixture.verifier.RevokeLink(t.Context(), fixture.subject, new(fixture.issueCredential(t)))

	require.NoError(t, err)
	requests := fixture.issuer.listRequests("https://appleid.apple.com/auth/revoke")
	require.Len(t, requests, 1)
	assert.Equal(t, "app.degul", requests[0].form.Get("client_id"))
	assert.Equal(t, "refresh-token", requests[0].form.Get("token"))
}

func TestRevokeLink_AppleClientSecretIsSignedWithTeamKey(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testApple)
	teamKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(fixture.config.ApplePrivateKey))
	require.NoError(t, err)

	err = fixture.verifier.RevokeLink(t.Context(), fixture.subject, new(fixture.issueCredential(t)))

	require.NoError(t, err)
	clientSecret, err := jwt.Parse(
		fixture.issuer.listRequests(appleTokenURL)[0].form.Get("client_secret"),
		func(*jwt.Token) (any, error) { return teamKey.Public(), nil },
		jwt.WithIssuer("apple-team"),
		jwt.WithSubject("app.degul"),
		jwt.WithAudience("https://appleid.apple.com"),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(getTestTime),
	)
	require.NoError(t, err)
	assert.Equal(t, "apple-key", clientSecret.Header["kid"])
}

func TestRevokeLink_NaverRevokesAccessToken(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testNaver)

	err := fixture.verifier.RevokeLink(t.Context(), fixture.subject, new(fixture.issueCredential(t)))

	require.NoError(t, err)
	requests := fixture.issuer.listRequests("https://nid.naver.com/oauth2/revoke")
	require.Len(t, requests, 1)
	expected := url.Values{"client_id": {"naver-client"}, "client_secret": {"naver-secret"}, "token": {"access-token"}}
	assert.Equal(t, expected, requests[0].form)
}

func TestRevokeLink_KakaoUnlinksWithAdminKey(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testKakao)

	err := fixture.verifier.RevokeLink(t.Context(), fixture.subject, nil)

	require.NoError(t, err)
	requests := fixture.issuer.listRequests("https://kapi.kakao.com/v1/user/unlink")
	require.Len(t, requests, 1)
	assert.Equal(t, "KakaoAK kakao-admin-key", requests[0].header.Get("Authorization"))
	assert.Equal(t, url.Values{"target_id_type": {"user_id"}, "target_id": {"1234"}}, requests[0].form)
}

func TestRevokeLink_KakaoAcceptsAlreadyUnlinkedUser(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testKakao)
	fixture.issuer.setResponse(kakaoUnlinkURL, http.StatusBadRequest, map[string]any{"code": -101})

	err := fixture.verifier.RevokeLink(t.Context(), fixture.subject, nil)

	assert.NoError(t, err)
}

func TestRevokeLink_KakaoReportsRejectedAdminKey(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testKakao)
	fixture.issuer.setResponse(kakaoUnlinkURL, http.StatusUnauthorized, map[string]any{"code": -401})

	err := fixture.verifier.RevokeLink(t.Context(), fixture.subject, nil)

	assertErrorCode(t, "unavailable", err)
}

func TestRevokeLink_GoogleNeedsNoRequest(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testGoogle)
	fixture.issuer.isUnreachable.Store(true)

	err := fixture.verifier.RevokeLink(t.Context(), fixture.subject, new(fixture.issueCredential(t)))

	assert.NoError(t, err)
}

func TestRevokeLink_WithoutCredentialRevokesNothing(t *testing.T) {
	t.Parallel()
	for provider, revokeURL := range revokeURLs {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)

			err := fixture.verifier.RevokeLink(t.Context(), fixture.subject, nil)

			require.NoError(t, err)
			assert.Empty(t, fixture.issuer.listRequests(revokeURL))
		})
	}
}

func TestRevokeLink_CredentialOfAnotherSubjectRevokesNothing(t *testing.T) {
	t.Parallel()
	for provider, revokeURL := range revokeURLs {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			fixture.claims["sub"] = "another-user"

			err := fixture.verifier.RevokeLink(t.Context(), fixture.subject, new(fixture.issueCredential(t)))

			require.NoError(t, err)
			assert.Empty(t, fixture.issuer.listRequests(revokeURL))
		})
	}
}

func TestRevokeLink_UnreachableProviderIsUnavailable(t *testing.T) {
	t.Parallel()
	for _, provider := range []testProvider{testApple, testKakao, testNaver} {
		t.Run(provider.name, func(t *testing.T) {
			fixture := newFixture(t, provider)
			fixture.issuer.isUnreachable.Store(true)

			err := fixture.verifier.RevokeLink(t.Context(), fixture.subject, new(fixture.issueCredential(t)))

			assertErrorCode(t, "unavailable", err)
		})
	}
}
