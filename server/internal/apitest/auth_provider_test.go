package apitest

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/auth"
)

type revocation struct {
	subject    string
	credential *auth.Credential
}

// stubVerifier uses the token as the subject and reports each revocation attempt.
type stubVerifier struct {
	isNonceBound bool
	// failureCount is the number of revocations that fail before one succeeds.
	failureCount int64
	attemptCount atomic.Int64
	revocations  chan revocation
}

func (v *stubVerifier) VerifyCredential(_ context.Context, credential auth.Credential) (accounts.Identity, error) {
	return accounts.Identity{Subject: credential.Token, InitialRole: accounts.RoleMember, IsNonceBound: v.isNonceBound}, nil
}

func (v *stubVerifier) RevokeLink(_ context.Context, subject string, credential *auth.Credential) error {
	if v.attemptCount.Add(1) <= v.failureCount {
		return errors.New("provider is unreachable")
	}
	v.revocations <- revocation{subject, credential}
	return nil
}

func withVerifier(verifier *stubVerifier) serverOption {
	verifier.revocations = make(chan revocation, 1)
	return func(s *testServer) {
		s.dependencies.Verifiers = map[accounts.Provider]auth.Verifier{
			accounts.ProviderKakao: verifier,
			accounts.ProviderNaver: verifier,
		}
	}
}

// newNonceScenario returns a server whose provider signs the nonce, and a credential with a new nonce.
func newNonceScenario(t *testing.T) (*testServer, apigen.Credential) {
	t.Helper()
	server := newTestServer(t, withVerifier(&stubVerifier{isNonceBound: true}))
	nonce := decodeBody[apigen.Nonce](t, server.visitor.post(t, "/auth/nonce", nil), http.StatusOK).Nonce
	return server, apigen.Credential{Token: "subject", Nonce: &nonce}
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

func TestDeleteMe_RevokesLinkWithFreshCredential(t *testing.T) {
	t.Parallel()
	verifier := &stubVerifier{}
	user := newTestServer(t, withVerifier(verifier)).signInWith(t, accounts.ProviderNaver, "subject")

	user.deleteAccount(t, apigen.AccountDeletion{Credential: &apigen.Credential{Token: "code", CodeVerifier: new("pkce")}})

	require.Len(t, verifier.revocations, 1)
	assert.Equal(t, revocation{"subject", &auth.Credential{Token: "code", CodeVerifier: "pkce"}}, <-verifier.revocations)
}

func TestDeleteMe_SucceedsWhenRevocationFails(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, withVerifier(&stubVerifier{failureCount: 1}))
	user := server.signInWith(t, accounts.ProviderNaver, "subject")

	user.deleteAccount(t, apigen.AccountDeletion{Credential: &apigen.Credential{Token: "code"}})

	assert.Equal(t, 1, server.countRows(t, "users WHERE deleted_at IS NOT NULL"))
}

func TestDeleteMe_RetriesKakaoRevocationWithoutCredential(t *testing.T) {
	t.Parallel()
	verifier := &stubVerifier{failureCount: 1}
	server := newTestServer(t, withVerifier(verifier))

	server.signIn(t, "subject").deleteAccount(t, apigen.AccountDeletion{Credential: &apigen.Credential{Token: "token"}})

	server.waitForJobs(t)
	require.Len(t, verifier.revocations, 1)
	assert.Equal(t, revocation{subject: "subject"}, <-verifier.revocations)
}

func TestDeleteMe_KeepsKakaoLinkOfNewAccountWhenRevocationIsDelayed(t *testing.T) {
	t.Parallel()
	verifier, proxy := &stubVerifier{}, &redisProxy{}
	server := newTestServer(t, withVerifier(verifier), withRedisProxy(t, proxy))
	server.signIn(t, "subject").deleteAccount(t, nil)
	server.signIn(t, "subject")

	proxy.isEnabled.Store(true)

	server.waitForJobs(t)
	assert.Empty(t, verifier.revocations)
}
