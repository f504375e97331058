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

// newMixedQueueScenario returns the moderator of a queue with a dismissed group and a newer open one.
func newMixedQueueScenario(t *testing.T) *testClient {
	t.Helper()
	server, post, _ := newPostScenario(t)
	reporter, moderator := server.createMember(t), server.createModerator(t)
	reporter.createReport(t, target{"post", post.ID}, "spam")
	moderator.applyAction(t, "dismiss", target{"post", post.ID})
	reporter.createReport(t, target{"post", post.ID}, "spam")
	return moderator
}

func TestListReportGroups_ListsEveryStateByDefault(t *testing.T) {
	t.Parallel()
	moderator := newMixedQueueScenario(t)

	groups := listAllPages[apigen.ReportGroup](t, moderator, "/moderation/reports?limit=1")

	actual := mapItems(groups, func(group apigen.ReportGroup) apigen.ReportState { return group.State })
	assert.Equal(t, []apigen.ReportState{"open", "dismissed"}, actual)
}

func TestListReportGroups_CountsOnlyOpenGroups(t *testing.T) {
	t.Parallel()
	moderator := newMixedQueueScenario(t)

	page := decodeBody[apigen.ReportGroupPage](t, moderator.get(t, "/moderation/reports"), http.StatusOK)

	assert.Equal(t, 1, page.OpenCount)
}

func TestListReportGroups_ReferencesStoreOfReview(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.createReport(t, fixture.getTarget("review"), "spam")

	group := fixture.moderator.listReportGroups(t, "open")[0]

	assert.Equal(t, &fixture.review.StoreID, group.StoreID)
}
