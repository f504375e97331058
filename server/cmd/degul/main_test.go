package main

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/devdb"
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
	database, err := devdb.LoadDatabase()
	require.NoError(t, err)
	database = database.WithRandomName("degul_test")
	require.NoError(t, database.CreateAndMigrate(t.Context()))
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.Background())) })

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

func (d testDeployment) assertMember(t *testing.T, condition string) {
	t.Helper()
	var isSatisfied bool
	require.NoError(t, d.pool.QueryRow(t.Context(), "SELECT "+condition+" FROM users").Scan(&isSatisfied))
	assert.True(t, isSatisfied, condition)
}

func TestGrantModerator_SetsRole(t *testing.T) {
	t.Parallel()
	deployment := newTestDeployment(t, accounts.RoleMember)

	require.NoError(t, runCommand(t.Context(), []string{"grant-moderator", "BORI"}, deployment.environment))

	deployment.assertMember(t, "role = 'moderator'")
}

func TestGrantModerator_NamesUnknownNickname(t *testing.T) {
	t.Parallel()
	deployment := newTestDeployment(t, accounts.RoleMember)

	err := runCommand(t.Context(), []string{"grant-moderator", "nobody"}, deployment.environment)

	assert.ErrorContains(t, err, `nickname "nobody"`)
}

func TestRevokeModerator_SetsRole(t *testing.T) {
	t.Parallel()
	deployment := newTestDeployment(t, accounts.RoleModerator)

	require.NoError(t, runCommand(t.Context(), []string{"revoke-moderator", "Bori"}, deployment.environment))

	deployment.assertMember(t, "role = 'member'")
}

func TestDeleteAccount_AnonymizesMember(t *testing.T) {
	t.Parallel()
	deployment := newTestDeployment(t, accounts.RoleMember)

	require.NoError(t, runCommand(t.Context(), []string{"delete-account", "Bori"}, deployment.environment))

	deployment.assertMember(t, "deleted_at IS NOT NULL")
}

func TestRunCommand_ReturnsUsageForUnknownArguments(t *testing.T) {
	t.Parallel()

	for _, args := range [][]string{{}, {"start"}, {"grant-moderator"}, {"serve", "now"}} {
		assert.ErrorIs(t, runCommand(t.Context(), args, nil), errUsage, "args: %q", args)
	}
}
