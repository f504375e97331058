package apitest

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/devdb"
)

func createTestDatabase(t *testing.T) devdb.Database {
	t.Helper()
	database := templateDatabase.WithRandomName("degul_test")
	require.NoError(t, database.CreateFromTemplate(t.Context(), templateDatabase))
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.Background())) })
	return database
}

// countRows returns the result of "SELECT count(*) FROM " + fromClause.
func (s *testServer) countRows(t *testing.T, fromClause string, args ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}

func (s *testServer) execSQL(t *testing.T, statement string, args ...any) {
	t.Helper()
	_, err := s.Pool.Exec(t.Context(), statement, args...)
	require.NoError(t, err)
}

// holdLock runs statement in a transaction that stays open until the end of the test.
func (s *testServer) holdLock(t *testing.T, statement string) pgx.Tx {
	t.Helper()
	tx, err := s.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = tx.Rollback(context.Background()) })
	_, err = tx.Exec(t.Context(), statement)
	require.NoError(t, err)
	return tx
}
