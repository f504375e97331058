// Package apitest tests the API over HTTP against PostgreSQL. Each test has its own database, and
// every response is validated against openapi.yaml.
package apitest

import (
	"context"
	"testing"

	"degul.app/server/dev/devdb"
	"degul.app/server/internal/cli"
)

// templateDatabase is migrated once and copied for each test.
var templateDatabase devdb.Database

func TestMain(m *testing.M) {
	ctx := context.Background()
	database, err := devdb.LoadDatabase()
	if err != nil {
		cli.ExitWithError(err)
	}
	templateDatabase = database.WithRandomName("degul_test")
	if err := templateDatabase.CreateAndMigrate(ctx); err != nil {
		cli.ExitWithError(err)
	}

	m.Run()

	if err := templateDatabase.Drop(ctx); err != nil {
		cli.ExitWithError(err)
	}
}
