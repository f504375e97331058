package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

// newNonceScenario returns a server whose provider signs the nonce, and a credential with a new nonce.
func newNonceScenario(t *testing.T) (*testServer, apigen.Credential) {
	t.Helper()
	server := newTestServer(t, withVerifier(&stubVerifier{isNonceBound: true}))
	nonce := decodeBody[apigen.Nonce](t, server.visitor.post(t, "/auth/nonce", nil), http.StatusOK).Nonce
	return server, apigen.Credential{Token: "subject", Nonce: &nonce}
}

func TestSignIn_SameIdentityFindsSameUser(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	first := server.signIn(t, "subject")

	second := server.signIn(t, "subject")

	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestSignIn_SameSubjectAtOtherProviderIsOtherUser(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	kakaoUser := server.signIn(t, "subject").User

	response := server.visitor.post(t, "/auth/regionalB", apigen.Credential{Token: "subject"})

	assert.NotEqual(t, kakaoUser.ID, decodeBody[apigen.Session](t, response, http.StatusOK).User.ID)
}

func TestSignIn_AcceptsNonceOnce(t *testing.T) {
	t.Parallel()
	server, credential := newNonceScenario(t)
	requireStatus(t, server.visitor.post(t, "/auth/regionalA", credential), http.StatusOK)

	response := server.visitor.post(t, "/auth/regionalA", credential)

	assertProblem(t, response, http.StatusUnauthorized, "sign_in_refused")
}

func TestSignIn_RejectsExpiredNonce(t *testing.T) {
	t.Parallel()
	server, credential := newNonceScenario(t)

	server.advanceClock(11 * time.Minute)

	assertProblem(t, server.visitor.post(t, "/auth/regionalA", credential), http.StatusUnauthorized, "sign_in_refused")
}

func TestSignIn_RejectsNonceThatServerDidNotIssue(t *testing.T) {
	t.Parallel()
	server, credential := newNonceScenario(t)

	credential.Nonce = new("chosen by the client")

	assertProblem(t, server.visitor.post(t, "/auth/regionalA", credential), http.StatusUnauthorized, "sign_in_refused")
}

func TestSignIn_ReportsUnconfiguredProviderAsUnavailable(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, withVerifier(&stubVerifier{}))

	response := server.visitor.post(t, "/auth/platform", apigen.Credential{Token: "subject"})

	assertProblem(t, response, http.StatusServiceUnavailable, "unavailable")
}

func TestNaverCallback_ForwardsOnlyCodeStateAndError(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.getPage(t, "/auth/naver/callback?code=a%26b&state=s&error=e&error_description=d&next=/me")

	assert.Equal(t, http.StatusFound, response.status)
	assert.Equal(t, "degul://auth/naver?code=a%26b&error=e&state=s", response.header.Get("Location"))
}

func TestSignIn_CreatesUserWithoutNickname(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	user := server.signIn(t, "subject").User

	assert.Nil(t, user.Nickname)
}

func TestSignIn_RejectsUnknownProvider(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.post(t, "/auth/regionalC", apigen.Credential{Token: "subject"})

	assertFieldError(t, response, "provider", "invalid")
}

func TestSignIn_CreatesNoUserForRefusedCredential(t *testing.T) {
	t.Parallel()
	server, credential := newNonceScenario(t)
	credential.Nonce = nil

	requireStatus(t, server.visitor.post(t, "/auth/regionalA", credential), http.StatusUnauthorized)

	assert.Zero(t, server.countRows(t, "users"))
}

func TestNonce_IsStoredHashed(t *testing.T) {
	t.Parallel()

	server, credential := newNonceScenario(t)

	assert.Equal(t, 1, server.countRows(t, "nonces WHERE nonce_hash = sha256($1)", []byte(*credential.Nonce)))
}
