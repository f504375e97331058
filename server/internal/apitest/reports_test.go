package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
)

type target struct {
	targetType apigen.TargetType
	id         uuid.UUID
}

func (c *testClient) sendReport(t *testing.T, target target, reason apigen.ReportReason) testResponse {
	t.Helper()
	return c.post(t, "/reports", apigen.ReportInput{TargetType: target.targetType, TargetID: target.id, Reason: reason})
}

func (c *testClient) createReport(t *testing.T, target target, reason apigen.ReportReason) apigen.Report {
	t.Helper()
	return decodeBody[apigen.Report](t, c.sendReport(t, target, reason), http.StatusCreated)
}

func (c *testClient) listReportGroups(t *testing.T, state string) []apigen.ReportGroup {
	t.Helper()
	return listAllPages[apigen.ReportGroup](t, c, "/moderation/reports?limit=2&state="+state)
}

func TestCreateReport_AcceptsEveryTargetType(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for _, targetType := range []apigen.TargetType{"post", "comment", "review", "store", "goods_tag", "user"} {
		fixture.member.createReport(t, fixture.getTarget(targetType), "spam")
	}

	groups := fixture.moderator.listReportGroups(t, "open")
	actual := mapItems(groups, func(group apigen.ReportGroup) apigen.TargetType { return group.TargetType })
	assert.Equal(t, []apigen.TargetType{"user", "goods_tag", "store", "review", "comment", "post"}, actual)
}

func TestCreateReport_ReturnsMembersOpenReport(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	expected := fixture.member.createReport(t, fixture.getTarget("post"), "spam")

	actual := fixture.member.createReport(t, fixture.getTarget("post"), "scam")

	assert.Equal(t, expected, actual)
}

func TestCreateReport_StartsNewGroupAfterDismissal(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.createReport(t, fixture.getTarget("post"), "spam")
	fixture.moderator.applyAction(t, "dismiss", fixture.getTarget("post"))

	report := fixture.member.createReport(t, fixture.getTarget("post"), "scam")

	assert.Equal(t, report.ID, fixture.moderator.listReportGroups(t, "open")[0].ID)
}

func TestCreateReport_AcceptsClosedDownOnlyForStore(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	requireStatus(t, fixture.member.sendReport(t, fixture.getTarget("store"), "closed_down"), http.StatusCreated)
	assertFieldError(t, fixture.member.sendReport(t, fixture.getTarget("post"), "closed_down"), "reason", "invalid")
}

func TestCreateReport_RejectsOwnContent(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)

	response := author.sendReport(t, target{"post", author.createPost(t).ID}, "spam")

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}

func TestCreateReport_RejectsIDOfOtherTargetType(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)

	response := member.sendReport(t, target{"post", store.ID}, "spam")

	assertProblem(t, response, http.StatusNotFound, "not_found")
}

func TestListReportGroups_GroupsReportsOfOneTarget(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	first := fixture.member.createReport(t, fixture.getTarget("post"), "scam")
	for range 2 {
		fixture.server.createMember(t).createReport(t, fixture.getTarget("post"), "spam")
	}

	page := decodeBody[apigen.ReportGroupPage](t, fixture.moderator.get(t, "/moderation/reports"), http.StatusOK)

	assert.Equal(t, apigen.ReportGroupPage{OpenCount: 1, Items: []apigen.ReportGroup{{
		ID:           first.ID,
		TargetType:   "post",
		TargetID:     fixture.post.ID,
		TargetStatus: "active",
		Author:       fixture.post.Author,
		Texts:        []string{fixture.post.Text},
		ThumbnailURL: &fixture.post.Thumbnails[0],
		PostID:       &fixture.post.ID,
		ReportCount:  3,
		Reasons:      []apigen.ReasonCount{{Reason: "spam", Count: 2}, {Reason: "scam", Count: 1}},
		State:        "open",
		CreatedAt:    first.CreatedAt,
	}}}, page)
}

func TestListReportGroups_KeepsReportedTextsAfterEditAndDeletion(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.createReport(t, fixture.getTarget("post"), "spam")
	fixture.author.updatePost(t, fixture.post.ID, apigen.PostInput{Text: "Edited"})
	fixture.server.createMember(t).createReport(t, fixture.getTarget("post"), "spam")
	fixture.author.deleteResource(t, buildPostPath(fixture.post.ID))

	group := fixture.moderator.listReportGroups(t, "open")[0]

	assert.Equal(t, []string{fixture.post.Text, "Edited"}, group.Texts)
}

func TestListReportGroups_RefusesMember(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	assertProblem(t, member.get(t, "/moderation/reports"), http.StatusForbidden, "forbidden")
}

func TestRoleChange_AppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	member, moderator := server.createMember(t), server.createModerator(t)

	require.NoError(t, server.Services.Accounts.SetRole(t.Context(), member.User.ID, accounts.RoleModerator))
	require.NoError(t, server.Services.Accounts.SetRole(t.Context(), moderator.User.ID, accounts.RoleMember))

	assert.Equal(t, http.StatusOK, member.get(t, "/moderation/reports").status)
	assert.Equal(t, http.StatusForbidden, moderator.get(t, "/moderation/reports").status)
}
