package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProviderSub_IsInNoResponse(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.createReport(t, fixture.getTarget("user"), "spam")
	link, err := fixture.server.Services.Auth.GetLink(t.Context(), fixture.author.User.ID)
	require.NoError(t, err)

	for _, viewer := range []*testClient{fixture.server.visitor, fixture.member, fixture.author, fixture.moderator} {
		assert.Empty(t, fixture.listRoutesContaining(t, viewer, link.Subject))
	}
	assert.NotContains(t, string(fixture.server.sendRefresh(t, fixture.author.RefreshToken).body), link.Subject)
}
