// Package app wires the services together and runs the server.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"
	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers the file:// scheme of MEDIA_BUCKET_URL.

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
	"degul.app/server/internal/config"
	"degul.app/server/internal/events"
	"degul.app/server/internal/httpapi"
	"degul.app/server/internal/jobs"
	"degul.app/server/internal/metrics"
	"degul.app/server/internal/moderation"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/ratelimit"
	"degul.app/server/internal/realtime"
)

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	Verifiers map[accounts.Provider]auth.Verifier
	Gazetteer httpapi.Gazetteer
	Mailer    moderation.Mailer
	Logger    *slog.Logger
	Now       func() time.Time
	// QueryTracer is optional.
	QueryTracer pgx.QueryTracer
}

// App is a wired server. It must be closed.
type App struct {
	Handler  http.Handler
	Services httpapi.Services
	Worker   *jobs.Worker
	Pool     *pgxpool.Pool
	Metrics  *metrics.Metrics

	bucket          *blob.Bucket
	redis           *redis.Client
	hub             *realtime.Hub
	bus             *events.Bus
	shutdownTimeout time.Duration
}

// New connects to the database and the media bucket and wires the services. It does not wait for Redis.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	app, err := openConnections(ctx, cfg, dependencies.QueryTracer)
	if err != nil {
		return nil, err
	}

	logger := dependencies.Logger
	app.shutdownTimeout = cfg.ShutdownTimeout
	app.Metrics = metrics.New(app.Pool)
	app.hub = realtime.NewHub(cfg.WebSocketPingInterval)
	app.bus = events.NewBus(app.redis, app.hub.BroadcastEvent, logger)
	app.Worker = jobs.NewWorker(app.Pool, logger, dependencies.Now)
	app.Services = app.createServices(cfg, dependencies)
	registerJobs(app.Worker, app.Services)

	app.Handler, err = httpapi.NewRouter(&httpapi.API{
		Services: app.Services,
		Config:   cfg,
		Pool:     app.Pool,
		Hub:      app.hub,
		Limiter:  ratelimit.NewLimiter(app.redis, logger),
		Metrics:  app.Metrics,
		Logger:   logger,
	})
	if err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// Close releases the connections.
func (a *App) Close() {
	a.hub.Close()
	a.redis.Close()
	a.Pool.Close()
	a.bucket.Close()
}

func openConnections(ctx context.Context, cfg config.Config, tracer pgx.QueryTracer) (*App, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if err != nil {
		// The cause is omitted because it can quote the password.
		return nil, errors.New("REDIS_URL must have the form redis://user:password@host:port/database")
	}
	// Requests go on without Redis, so this client fails at once instead of retrying.
	redisOptions.MaxRetries = -1
	redisOptions.DialerRetries = 1
	redisOptions.ContextTimeoutEnabled = true

	pool, err := postgres.OpenTracedPool(ctx, cfg.DatabaseURL, tracer)
	if err != nil {
		return nil, err
	}
	bucket, err := blob.OpenBucket(ctx, cfg.MediaBucketURL)
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}
	return &App{Pool: pool, bucket: bucket, redis: redis.NewClient(redisOptions)}, nil
}
