package apitest

import (
	"log/slog"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProviderSub_IsInNoResponse(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.createReport(t, fixture.getTarget("user"), "spam")
	link, err := fixture.server.Services.Auth.GetLink(t.Context(), fixture.author.User.ID)
	require.NoError(t, err)

	for _, viewer := range []*testClient{fixture.server.visitor, fixture.member, fixture.author, fixture.moderator} {
		assert.Empty(t, fixture.listRoutesContaining(t, viewer, link.Subject))
	}
	assert.NotContains(t, string(fixture.server.sendRefresh(t, fixture.author.RefreshToken).body), link.Subject)
}

func TestRequestLog_OmitsQueryString(t *testing.T) {
	t.Parallel()
	logFile, err := os.CreateTemp(t.TempDir(), "log-")
	require.NoError(t, err)
	defer logFile.Close()
	server := newTestServer(t, func(s *testServer) { s.dependencies.Logger = slog.New(slog.NewTextHandler(logFile, nil)) })

	server.visitor.searchPosts(t, "keychain")

	// The entry is written after the response, and shutdown waits for it.
	server.stop()
	entries, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Contains(t, string(entries), "path=/search")
	assert.NotContains(t, string(entries), "keychain")
}

func TestPrivateReadRoutes_RefuseVisitor(t *testing.T) {
	t.Parallel()
	visitor := newTestServer(t).visitor

	for _, path := range []string{
		"/me", "/me/blocks", "/me/saved-stores", "/me/watched-goods",
		"/notifications", "/notifications/unread-count", "/moderation/reports",
	} {
		t.Run(path, func(t *testing.T) {
			assertProblem(t, visitor.get(t, path), http.StatusUnauthorized, "unauthenticated")
		})
	}
}
