package apitest

import (
	"context"
	"errors"
	"sync/atomic"

	"degul.app/server/internal/accounts"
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
