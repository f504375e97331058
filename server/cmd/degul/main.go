// Command degul is the production server.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	_ "gocloud.dev/blob/s3blob" // Registers the s3:// scheme of MEDIA_BUCKET_URL.

	"degul.app/server/internal/app"
	"degul.app/server/internal/cli"
	"degul.app/server/internal/config"
	"degul.app/server/internal/postgres"
)

var errUsage = errors.New("usage: degul serve | migrate")

func main() {
	cli.RunMain(runCommand)
}

func runCommand(ctx context.Context) error {
	if len(os.Args) != 2 {
		return errUsage
	}
	cfg, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}

	switch os.Args[1] {
	case "serve":
		return app.Run(ctx, cfg, app.Dependencies{
			Logger: slog.New(slog.NewJSONHandler(os.Stdout, nil)),
			Now:    time.Now,
		})
	case "migrate":
		return postgres.MigrateUp(ctx, cfg.DatabaseURL)
	default:
		return errUsage
	}
}
