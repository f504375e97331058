package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/devdb"
	"degul.app/server/dev/fakeauth"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/app"
	"degul.app/server/internal/config"
	"degul.app/server/internal/gazetteer"
	"degul.app/server/internal/mail"
)

// maxPoolSize keeps parallel tests within PostgreSQL's default limit of 100 connections.
const maxPoolSize = "4"

type testServer struct {
	*app.App
	config       config.Config
	dependencies app.Dependencies
	redis        *miniredis.Miniredis
	clockOffset  atomic.Int64
	visitor      *testClient
	// stop shuts the server down. It also runs at the end of the test.
	stop func()
}

// serverOption changes the configuration or the dependencies before the server starts.
type serverOption func(*testServer)

type discardMailer struct{}

func (discardMailer) SendMessage(context.Context, mail.Message) error { return nil }

func newTestServer(t *testing.T, options ...serverOption) *testServer {
	t.Helper()
	listener := listenOnLoopback(t)
	places, err := gazetteer.Load()
	require.NoError(t, err)

	server := &testServer{redis: miniredis.RunT(t)}
	server.config, err = config.Load(map[string]string{
		"PUBLIC_URL":        "http://" + listener.Addr().String(),
		"DATABASE_URL":      createTestDatabase(t).WithParameter("pool_max_conns", maxPoolSize).URL(),
		"REDIS_URL":         "redis://" + server.redis.Addr(),
		"MEDIA_BUCKET_URL":  "file://" + t.TempDir(),
		"TOKEN_SIGNING_KEY": "test-signing-key-with-at-least-32-bytes",
		"SEARCH_TIMEOUT":    "8s",
		"OPERATOR_NAME":     "Degul Inc.",
		"OPERATOR_ADDRESS":  "1 Example-ro, Seoul",
		"OPERATOR_EMAIL":    "hello@degul.example",
	})
	require.NoError(t, err)
	server.config.RateLimits = config.RateLimits{}
	server.dependencies = app.Dependencies{
		Verifiers: fakeauth.NewVerifiers(),
		Gazetteer: places,
		Mailer:    discardMailer{},
		Logger:    slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Now:       func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) },
	}
	for _, option := range options {
		option(server)
	}

	server.start(t, listener)
	return server
}

// startOtherInstance starts a second server on the same database, Redis and bucket.
func (s *testServer) startOtherInstance(t *testing.T) *testServer {
	t.Helper()
	other := &testServer{config: s.config, dependencies: s.dependencies, redis: s.redis}
	other.start(t, listenOnLoopback(t))
	return other
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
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
	s.visitor = &testClient{baseURL: "http://" + listener.Addr().String()}

	ctx, cancel := context.WithCancel(t.Context())
	serveResult := make(chan error)
	go func() { serveResult <- s.Serve(ctx, listener) }()
	s.stop = sync.OnceFunc(func() {
		cancel()
		defer s.Close()
		assert.NoError(t, <-serveResult)
	})
	t.Cleanup(s.stop)
}

func (s *testServer) advanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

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

// countRows returns the result of "SELECT count(*) FROM " + fromClause.
func (s *testServer) countRows(t *testing.T, fromClause string, args ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}

func (s *testServer) execSQL(t *testing.T, statement string, args ...any) {
	t.Helper()
	_, err := s.Pool.Exec(t.Context(), statement, args...)
	require.NoError(t, err)
}

// holdLock runs statement in a transaction that stays open until the end of the test.
func (s *testServer) holdLock(t *testing.T, statement string) pgx.Tx {
	t.Helper()
	tx, err := s.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = tx.Rollback(context.Background()) })
	_, err = tx.Exec(t.Context(), statement)
	require.NoError(t, err)
	return tx
}
