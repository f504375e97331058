package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) listReportGroups(t *testing.T, state string) []apigen.ReportGroup {
	t.Helper()
	return listAllPages[apigen.ReportGroup](t, c, "/moderation/reports?limit=2&state="+state)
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
