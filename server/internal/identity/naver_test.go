package identity

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apperror"
)

func TestNaver_ExchangeSendsCodeVerifierAndClientSecret(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testNaver)

	_, err := fixture.verifier.VerifyCredential(t.Context(), fixture.issueCredential(t))

	require.NoError(t, err)
	requests := fixture.issuer.listRequests("https://nid.naver.com/oauth2/token")
	require.Len(t, requests, 1)
	assert.Equal(t, url.Values{
		"grant_type":    {"authorization_code"},
		"client_id":     {"naver-client"},
		"client_secret": {"naver-secret"},
		"redirect_uri":  {"https://degul.test/auth/naver/callback"},
		"code":          {"authorization-code"},
		"code_verifier": {"code-verifier"},
		"state":         {testNonce},
	}, requests[0].form)
}

func TestNaver_MissingCodeVerifierIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testNaver)
	credential := fixture.issueCredential(t)
	credential.CodeVerifier = ""

	_, err := fixture.verifier.VerifyCredential(t.Context(), credential)

	assertErrorCode(t, "sign_in_refused", err)
}

func TestNaver_ExchangeFailureIsClassified(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name         string
		statusCode   int
		oauthError   string
		expectedCode string
	}{
		{"wrong code or verifier", http.StatusBadRequest, "invalid_grant", "sign_in_refused"},
		{"error with status 200", http.StatusOK, "invalid_request", "sign_in_refused"},
		{"wrong client secret", http.StatusUnauthorized, "invalid_client", "unavailable"},
		{"rate limit", http.StatusTooManyRequests, "", "unavailable"},
		{"outage", http.StatusInternalServerError, "server_error", "unavailable"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := newFixture(t, testNaver)
			credential := fixture.issueCredential(t)
			fixture.issuer.setResponse(naverTokenURL, testCase.statusCode, map[string]any{"error": testCase.oauthError})

			_, err := fixture.verifier.VerifyCredential(t.Context(), credential)

			assertErrorCode(t, testCase.expectedCode, err)
		})
	}
}

func TestNaver_ClientMessageOmitsProviderResponse(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t, testNaver)
	credential := fixture.issueCredential(t)
	fixture.issuer.setResponse(naverTokenURL, http.StatusBadRequest, map[string]any{"error": "provider_detail"})

	_, err := fixture.verifier.VerifyCredential(t.Context(), credential)

	var clientErr *apperror.Error
	require.ErrorAs(t, err, &clientErr)
	require.ErrorContains(t, err, "provider_detail")
	assert.NotContains(t, clientErr.Message, "provider_detail")
}
