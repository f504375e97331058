// Package testdb gives a test its own database on the PostgreSQL server of DATABASE_URL.
package testdb

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/devdb"
)

// CreateDatabase returns a new migrated database, which is dropped at the end of the test.
func CreateDatabase(t *testing.T) devdb.Database {
	t.Helper()
	database, err := devdb.LoadDatabase()
	require.NoError(t, err)

	database = database.WithRandomName("degul_test")
	require.NoError(t, database.CreateAndMigrate(t.Context()))
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.Background())) })
	return database
}
