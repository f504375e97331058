package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"degul.app/server/internal/config"
	"degul.app/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
)

// Run serves the API and the metrics on their configured addresses until ctx is canceled.
func Run(ctx context.Context, cfg config.Config, dependencies Dependencies) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.ListenAddress())
	if err != nil {
		return fmt.Errorf("cannot listen on port %d; stop the process that uses it or set PORT: %w", cfg.Port, err)
	}
	defer listener.Close()

	app, err := New(ctx, cfg, dependencies)
	if err != nil {
		return err
	}
	defer app.Close()

	group, groupCtx := errgroup.WithContext(ctx)
	if cfg.MetricsAddress != "" {
		metricsListener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.MetricsAddress)
		if err != nil {
			return fmt.Errorf("cannot listen on METRICS_ADDRESS %q: %w", cfg.MetricsAddress, err)
		}
		group.Go(func() error { return app.ServeMetrics(groupCtx, metricsListener) })
	}

	dependencies.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	group.Go(func() error { return app.Serve(groupCtx, listener) })
	return group.Wait()
}

// Serve handles requests on listener, and runs jobs and the event bus, until ctx is canceled.
// It then waits up to SHUTDOWN_TIMEOUT for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHandler(groupCtx, listener, a.Handler) })
	group.Go(func() error { return a.Worker.Run(groupCtx, a.redis.Options()) })
	group.Go(func() error {
		a.bus.Run(groupCtx)
		return nil
	})
	return group.Wait()
}

// ServeMetrics handles GET /metrics on listener until ctx is canceled.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	return a.serveHandler(ctx, listener, a.Metrics.NewHandler())
}

func (a *App) serveHandler(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.UploadTimeout,
		WriteTimeout:      httpapi.UploadTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}

	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-groupCtx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), a.shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); !errors.Is(err, context.DeadlineExceeded) {
			return err
		}
		return server.Close()
	})
	return group.Wait()
}
