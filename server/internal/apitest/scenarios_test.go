package apitest

import (
	"testing"

	"degul.app/server/internal/apigen"
)

// newPostScenario returns a server with one post, and its author.
func newPostScenario(t *testing.T, options ...serverOption) (*testServer, apigen.Post, *testClient) {
	t.Helper()
	server := newTestServer(t, options...)
	author := server.createMember(t)
	return server, author.createPost(t), author
}

// newStoreScenario returns a server with one store, and a member who does not own it.
func newStoreScenario(t *testing.T) (*testServer, apigen.Store, *testClient) {
	t.Helper()
	server := newTestServer(t)
	return server, server.createMember(t).createStore(t), server.createMember(t)
}
