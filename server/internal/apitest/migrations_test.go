package apitest

import (
	"errors"
	"io/fs"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/postgres"
	"degul.app/server/migrations"
)

func (s *testServer) countRowsByTable(t *testing.T) map[string]int {
	t.Helper()
	rows, queryErr := s.Pool.Query(t.Context(), `
		SELECT tablename
		FROM pg_tables
		WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`)
	tables, collectErr := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, errors.Join(queryErr, collectErr))

	rowCounts := map[string]int{}
	for _, table := range tables {
		rowCounts[table] = s.countRows(t, table)
	}
	return rowCounts
}

func (s *testServer) runMigrator(t *testing.T, operation func(*migrate.Migrate) error) {
	t.Helper()
	require.NoError(t, postgres.RunMigrator(t.Context(), s.config.DatabaseURL, operation))
}

func TestMigrations_KeepRowsOnUpgradeFromEachVersion(t *testing.T) {
	t.Parallel()
	server := newContentFixture(t).server
	upFiles, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)

	for stepCount := range upFiles {
		server.runMigrator(t, func(migrator *migrate.Migrate) error { return migrator.Steps(-stepCount) })
		expected := server.countRowsByTable(t)

		server.runMigrator(t, (*migrate.Migrate).Up)

		assert.Subset(t, server.countRowsByTable(t), expected, "after the last %d migrations", stepCount)
	}
}

func TestMigrations_RunDownAndUpAgain(t *testing.T) {
	t.Parallel()
	server := newContentFixture(t).server
	server.stop()

	require.NoError(t, postgres.RunMigrator(t.Context(), server.config.DatabaseURL, (*migrate.Migrate).Down))

	assert.NoError(t, postgres.MigrateUp(t.Context(), server.config.DatabaseURL))
}
