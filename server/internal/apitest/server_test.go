package apitest

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/fakeauth"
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

func withFixedClock(now time.Time) serverOption {
	return func(s *testServer) { s.dependencies.Now = func() time.Time { return now } }
}
