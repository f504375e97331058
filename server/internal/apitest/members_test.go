package apitest

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
)

// signIn returns a client for the user that token identifies. A new user has no nickname.
func (s *testServer) signIn(t *testing.T, token string) *testClient {
	t.Helper()
	return s.signInWith(t, accounts.ProviderKakao, token)
}

func (s *testServer) signInWith(t *testing.T, provider accounts.Provider, token string) *testClient {
	t.Helper()
	response := s.visitor.post(t, "/auth/"+string(provider), apigen.Credential{Token: token})
	return &testClient{baseURL: s.visitor.baseURL, Session: decodeBody[apigen.Session](t, response, http.StatusOK)}
}

func (s *testServer) createMember(t *testing.T) *testClient {
	t.Helper()
	member := s.signIn(t, rand.Text())
	member.setNickname(t, buildRandomNickname())
	return member
}

func (s *testServer) createModerator(t *testing.T) *testClient {
	t.Helper()
	moderator := s.signIn(t, "moderator"+rand.Text())
	moderator.setNickname(t, buildRandomNickname())
	return moderator
}

// buildRandomNickname uses hexadecimal digits, which cannot spell a blocked word.
func buildRandomNickname() string {
	return uuid.NewString()[:13]
}
