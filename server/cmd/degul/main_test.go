package main

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/postgres"
)

func TestRunCommand_ReturnsUsageForUnknownArguments(t *testing.T) {
	t.Parallel()

	for _, args := range [][]string{{}, {"start"}, {"grant-moderator"}, {"serve", "now"}} {
		assert.ErrorIs(t, runCommand(t.Context(), args, nil), errUsage, "args: %q", args)
	}
}

func TestMigrate_CreatesSchema(t *testing.T) {
	t.Parallel()
	deployment := newTestDeployment(t, accounts.RoleMember)
	require.NoError(t, postgres.RunMigrator(t.Context(), deployment.environment["DATABASE_URL"], (*migrate.Migrate).Down))

	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, deployment.environment))

	_, err := deployment.pool.Exec(t.Context(), "SELECT FROM users")
	assert.NoError(t, err)
}

func TestRunCommand_NamesMissingVariable(t *testing.T) {
	t.Parallel()

	err := runCommand(t.Context(), []string{"serve"}, map[string]string{"PUBLIC_URL": "https://degul.example"})

	assert.ErrorContains(t, err, "DATABASE_URL")
}
