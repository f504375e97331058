package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func buildSuspensionPath(member *testClient) string {
	return "/moderation/suspensions/" + member.User.ID.String()
}

func (c *testClient) suspendMember(t *testing.T, member *testClient) {
	t.Helper()
	requireStatus(t, c.put(t, buildSuspensionPath(member), nil), http.StatusNoContent)
}

func TestSuspend_IsShownOnlyToMemberAndModerators(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	member, moderator := server.createMember(t), server.createModerator(t)

	moderator.suspendMember(t, member)

	assert.True(t, member.getMe(t).IsSuspended)
	assert.Equal(t, new(true), moderator.getProfile(t, member).IsSuspended)
	assert.Nil(t, server.createMember(t).getProfile(t, member).IsSuspended)
}

func TestSuspend_MarksReportsOfMemberAsActioned(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.createReport(t, fixture.getTarget("user"), "harassment")

	fixture.moderator.suspendMember(t, fixture.author)

	assert.Equal(t, apigen.ReportGroupTargetStatusHidden, fixture.moderator.listReportGroups(t, "actioned")[0].TargetStatus)
}

func TestSuspend_RejectsModerator(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.createModerator(t).put(t, buildSuspensionPath(server.createModerator(t)), nil)

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}

func TestUnsuspend_AllowsPublishingAgain(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	member, moderator := server.createMember(t), server.createModerator(t)
	moderator.suspendMember(t, member)

	moderator.deleteResource(t, buildSuspensionPath(member))

	assert.Equal(t, http.StatusCreated, member.post(t, "/posts", object{"text": "Hello"}).status)
}

func TestSuspend_PersistsAfterAccountDeletion(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	member := server.signIn(t, "token")
	member.setNickname(t, "first")
	server.createModerator(t).suspendMember(t, member)

	member.deleteAccount(t, nil)

	assert.True(t, server.signIn(t, "token").User.IsSuspended)
}

func TestSuspend_RejectsUnknownUser(t *testing.T) {
	t.Parallel()
	moderator := newTestServer(t).createModerator(t)

	response := moderator.put(t, "/moderation/suspensions/"+uuid.NewString(), nil)

	assertProblem(t, response, http.StatusNotFound, "not_found")
}
