package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/accounts"
)

func (d testDeployment) assertMemberSatisfies(t *testing.T, condition string) {
	t.Helper()
	var isSatisfied bool
	require.NoError(t, d.pool.QueryRow(t.Context(), "SELECT "+condition+" FROM users").Scan(&isSatisfied))
	assert.True(t, isSatisfied, condition)
}

func TestGrantModerator_SetsRole(t *testing.T) {
	t.Parallel()
	deployment := newTestDeployment(t, accounts.RoleMember)

	require.NoError(t, runCommand(t.Context(), []string{"grant-moderator", "BORI"}, deployment.environment))

	deployment.assertMemberSatisfies(t, "role = 'moderator'")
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

	deployment.assertMemberSatisfies(t, "role = 'member'")
}

func TestDeleteAccount_AnonymizesMember(t *testing.T) {
	t.Parallel()
	deployment := newTestDeployment(t, accounts.RoleMember)

	require.NoError(t, runCommand(t.Context(), []string{"delete-account", "Bori"}, deployment.environment))

	deployment.assertMemberSatisfies(t, "deleted_at IS NOT NULL")
}
