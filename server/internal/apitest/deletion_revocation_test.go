package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/auth"
)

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
