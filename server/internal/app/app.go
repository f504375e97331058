// Package app wires the services together and runs the server.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers the file:// scheme of MEDIA_BUCKET_URL.

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
	"degul.app/server/internal/config"
	"degul.app/server/internal/httpapi"
	"degul.app/server/internal/postgres"
)

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	Verifiers map[accounts.Provider]auth.Verifier
	Logger    *slog.Logger
	Now       func() time.Time
}

// App is a wired server. It must be closed.
type App struct {
	Handler  http.Handler
	Services httpapi.Services
	Pool     *pgxpool.Pool
	bucket   *blob.Bucket
}

// New connects to the database and the media bucket and wires the services.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	pool, err := postgres.OpenPool(ctx, cfg.DatabaseURL)
	if err != nil {
		return nil, err
	}
	bucket, err := blob.OpenBucket(ctx, cfg.MediaBucketURL)
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}

	app := &App{Pool: pool, bucket: bucket}
	app.Services = app.createServices(cfg, dependencies)
	app.Handler, err = httpapi.NewRouter(&httpapi.API{
		Services: app.Services,
		Config:   cfg,
		Pool:     pool,
		Logger:   dependencies.Logger,
	})
	if err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// Close releases the connections.
func (a *App) Close() {
	a.Pool.Close()
	a.bucket.Close()
}
