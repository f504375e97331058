// Command devserver runs the API for development, with stand-ins for the external services.
// It creates, migrates and seeds the database in DATABASE_URL as needed.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"log/slog"
	"maps"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"degul.app/server/dev/devdb"
	"degul.app/server/dev/fakeauth"
	"degul.app/server/dev/seed"
	"degul.app/server/internal/app"
	"degul.app/server/internal/cli"
	"degul.app/server/internal/config"
	"degul.app/server/internal/gazetteer"
)

var (
	shouldSeed      = flag.Bool("seed", true, "fill an empty database with the sample community")
	shouldLimitRate = flag.Bool("rate-limit", true, "enforce the rate limits")
	isTemporary     = flag.Bool("temporary", false, "use a new database on the server of DATABASE_URL and drop it on exit")
)

func main() {
	flag.Parse()
	cli.RunMain(runServer)
}

func runServer(ctx context.Context) error {
	// Load caches its result, so this overlaps the decoding with the migrations.
	go func() { _, _ = gazetteer.Load() }()

	database, err := devdb.LoadDatabase()
	if err != nil {
		return err
	}
	if *isTemporary {
		database = database.WithRandomName("degul_temporary")
		defer removeData(context.WithoutCancel(ctx), database)
	}
	if err := database.CreateAndMigrate(ctx); err != nil {
		return err
	}

	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		redisServer, err := startMiniredis(ctx)
		if err != nil {
			return err
		}
		defer redisServer.Close()
		redisURL = "redis://" + redisServer.Addr()
	}

	cfg, err := loadConfig(database, redisURL)
	if err != nil {
		return err
	}
	return seedAndServe(ctx, cfg)
}

func seedAndServe(ctx context.Context, cfg config.Config) error {
	places, err := gazetteer.Load()
	if err != nil {
		return err
	}
	dependencies := app.Dependencies{
		Verifiers: fakeauth.NewVerifiers(),
		Gazetteer: places,
		Mailer:    logMailer{},
		Logger:    slog.Default(),
		Now:       time.Now,
	}

	if *shouldSeed {
		// An interrupt would leave a partial seed, which the next start would not complete.
		if err := seed.PopulateIfEmpty(context.WithoutCancel(ctx), cfg, dependencies); err != nil {
			return err
		}
	}
	return app.Run(ctx, cfg, dependencies)
}

// loadConfig applies the process environment over the development defaults.
func loadConfig(database devdb.Database, redisURL string) (config.Config, error) {
	environment := map[string]string{
		"HOST":                 "127.0.0.1",
		"PUBLIC_URL":           "http://127.0.0.1:" + cmp.Or(os.Getenv("PORT"), "4000"),
		"MEDIA_BUCKET_URL":     "file://./" + getMediaDirectory(database) + "?create_dir=true&no_tmp_dir=true",
		"TOKEN_SIGNING_KEY":    "development-signing-key-not-for-production",
		"CORS_ALLOWED_ORIGINS": "http://localhost:8081,http://127.0.0.1:8081",
		"SHUTDOWN_TIMEOUT":     "300ms",
		"OPERATOR_NAME":        "Degul Development",
		"OPERATOR_ADDRESS":     "1 Example-ro, Mapo-gu, Seoul",
		"OPERATOR_EMAIL":       "hello@degul.example",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	environment["DATABASE_URL"] = database.URL()
	environment["REDIS_URL"] = redisURL

	cfg, err := config.Load(environment)
	if !*shouldLimitRate {
		cfg.RateLimits = config.RateLimits{}
	}
	return cfg, err
}

func getMediaDirectory(database devdb.Database) string {
	return ".data/" + database.Name()
}

func removeData(ctx context.Context, database devdb.Database) {
	if err := errors.Join(database.Drop(ctx), os.RemoveAll(getMediaDirectory(database))); err != nil {
		slog.ErrorContext(ctx, "temporary data not removed", "database", database.Name(), "error", err)
	}
}
