package apitest

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/postgres"
)

func TestMigrations_RunDownAndUpAgain(t *testing.T) {
	t.Parallel()
	server := newContentFixture(t).server
	server.stop()

	require.NoError(t, postgres.RunMigrator(t.Context(), server.config.DatabaseURL, (*migrate.Migrate).Down))

	assert.NoError(t, postgres.MigrateUp(t.Context(), server.config.DatabaseURL))
}
