package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/accounts"
)

func TestRoleChange_AppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	member, moderator := server.createMember(t), server.createModerator(t)

	require.NoError(t, server.Services.Accounts.SetRole(t.Context(), member.User.ID, accounts.RoleModerator))
	require.NoError(t, server.Services.Accounts.SetRole(t.Context(), moderator.User.ID, accounts.RoleMember))

	assert.Equal(t, http.StatusOK, member.get(t, "/moderation/reports").status)
	assert.Equal(t, http.StatusForbidden, moderator.get(t, "/moderation/reports").status)
}
