package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/devdb"
	"degul.app/server/dev/fakeauth"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/app"
	"degul.app/server/internal/config"
)

type testServer struct {
	*app.App
	config       config.Config
	dependencies app.Dependencies
	clockOffset  atomic.Int64
	visitor      *testClient
}

// serverOption changes the configuration or the dependencies before the server starts.
type serverOption func(*testServer)

func newTestServer(t *testing.T, options ...serverOption) *testServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	baseURL := "http://" + listener.Addr().String()

	server := &testServer{visitor: &testClient{baseURL: baseURL}}
	server.config, err = config.Load(map[string]string{
		"PUBLIC_URL":        baseURL,
		"DATABASE_URL":      createTestDatabase(t).URL(),
		"MEDIA_BUCKET_URL":  "file://" + t.TempDir(),
		"TOKEN_SIGNING_KEY": "test-signing-key-with-at-least-32-bytes",
	})
	require.NoError(t, err)
	server.dependencies = app.Dependencies{
		Verifiers: fakeauth.NewVerifiers(),
		Logger:    slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Now:       func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) },
	}
	for _, option := range options {
		option(server)
	}

	server.start(t, listener)
	return server
}

func createTestDatabase(t *testing.T) devdb.Database {
	t.Helper()
	database := templateDatabase.WithRandomName("degul_test")
	require.NoError(t, database.CreateFromTemplate(t.Context(), templateDatabase))
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.Background())) })
	return database
}

func (s *testServer) start(t *testing.T, listener net.Listener) {
	t.Helper()
	var err error
	s.App, err = app.New(t.Context(), s.config, s.dependencies)
	require.NoError(t, err)

	serveResult := make(chan error)
	go func() { serveResult <- s.Serve(t.Context(), listener) }()
	t.Cleanup(func() {
		assert.NoError(t, <-serveResult)
		s.Close()
	})
}

func (s *testServer) advanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// signIn returns a client for the user that token identifies. A new user has no nickname.
func (s *testServer) signIn(t *testing.T, token string) *testClient {
	t.Helper()
	response := s.visitor.post(t, "/auth/regionalA", apigen.Credential{Token: token})
	return &testClient{baseURL: s.visitor.baseURL, Session: decodeBody[apigen.Session](t, response, http.StatusOK)}
}

func (s *testServer) createMember(t *testing.T) *testClient {
	t.Helper()
	member := s.signIn(t, rand.Text())
	member.setNickname(t, rand.Text()[:12])
	return member
}

// countRows returns the result of "SELECT count(*) FROM " + fromClause.
func (s *testServer) countRows(t *testing.T, fromClause string, args ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}
