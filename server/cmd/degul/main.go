// Command degul is the production server and its operator commands.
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
	"degul.app/server/internal/gazetteer"
	"degul.app/server/internal/identity"
	"degul.app/server/internal/mail"
	"degul.app/server/internal/postgres"
)

var errUsage = errors.New(
	"usage: degul serve | migrate | grant-moderator NICKNAME | revoke-moderator NICKNAME | delete-account NICKNAME")

type command func(context.Context, config.Config) error

func main() {
	cli.RunMain(func(ctx context.Context) error {
		return runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	})
}

func runCommand(ctx context.Context, args []string, environment map[string]string) error {
	run, err := parseCommand(args)
	if err != nil {
		return err
	}
	cfg, err := config.Load(environment)
	if err != nil {
		return err
	}
	return run(ctx, cfg)
}

func parseCommand(args []string) (command, error) {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return serveAPI, nil
	case len(args) == 1 && args[0] == "migrate":
		return migrateDatabase, nil
	case len(args) == 2 && memberOperations[args[0]] != nil:
		return newMemberCommand(memberOperations[args[0]], args[1]), nil
	default:
		return nil, errUsage
	}
}

func serveAPI(ctx context.Context, cfg config.Config) error {
	dependencies, err := createDependencies(cfg)
	if err != nil {
		return err
	}
	return app.Run(ctx, cfg, dependencies)
}

func migrateDatabase(ctx context.Context, cfg config.Config) error {
	return postgres.MigrateUp(ctx, cfg.DatabaseURL)
}

func createDependencies(cfg config.Config) (app.Dependencies, error) {
	verifiers, verifiersErr := identity.NewVerifiers(cfg.Identity, cfg.PublicURL, time.Now)
	mailer, mailerErr := mail.NewSMTPMailer(cfg.SMTP)
	places, placesErr := gazetteer.Load()

	return app.Dependencies{
		Verifiers: verifiers,
		Gazetteer: places,
		Mailer:    mailer,
		Logger:    slog.New(slog.NewJSONHandler(os.Stdout, nil)),
		Now:       time.Now,
	}, errors.Join(verifiersErr, mailerErr, placesErr)
}
