package devdb

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLoadDatabase_RejectsMalformedURL(t *testing.T) {
	for _, databaseURL := range []string{"host=127.0.0.1 dbname=degul", "mysql:///degul", "postgres://127.0.0.1", "postgres://%"} {
		t.Run(databaseURL, func(t *testing.T) {
			t.Setenv("DATABASE_URL", databaseURL)

			_, err := LoadDatabase()

			assert.ErrorContains(t, err, "DATABASE_URL must have the form")
		})
	}
}

func TestLoadDatabase_KeepsExplicitCommitMode(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///degul?synchronous_commit=on")

	database, err := LoadDatabase()

	require.NoError(t, err)
	assert.Contains(t, database.URL(), "synchronous_commit=on")
}
