package main

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/testdb"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/postgres"
)

// testDeployment is a migrated database with one member, whose nickname is Bori.
type testDeployment struct {
	environment map[string]string
	pool        *pgxpool.Pool
}

func newTestDeployment(t *testing.T, role accounts.Role) testDeployment {
	t.Helper()
	database := testdb.CreateDatabase(t)

	pool, err := postgres.OpenPool(t.Context(), database.URL())
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	_, err = pool.Exec(t.Context(), `
		INSERT INTO users (id, provider, provider_sub, nickname, nickname_key, role, created_at)
		VALUES ($1, 'regionalA', 'subject', 'Bori', 'bori', $2, now())`,
		postgres.NewID(), role)
	require.NoError(t, err)

	// An operator command connects to neither Redis nor SMTP.
	return testDeployment{pool: pool, environment: map[string]string{
		"PUBLIC_URL":        "https://degul.example",
		"DATABASE_URL":      database.URL(),
		"REDIS_URL":         "redis://redis.invalid",
		"SMTP_HOST":         "smtp.invalid",
		"MEDIA_BUCKET_URL":  "file://" + t.TempDir(),
		"TOKEN_SIGNING_KEY": "test-signing-key-with-at-least-32-bytes",
		"OPERATOR_NAME":     "Degul Inc.",
		"OPERATOR_ADDRESS":  "1 Example-ro, Seoul",
		"OPERATOR_EMAIL":    "hello@degul.example",
	}}
}
