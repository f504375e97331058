package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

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

func TestCreateReport_AcceptsClosedDownForStore(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)

	response := member.sendReport(t, target{"store", store.ID}, "closed_down")

	assert.Equal(t, http.StatusCreated, response.status)
}

func TestCreateReport_RejectsClosedDownForOtherTargetType(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)

	response := server.createMember(t).sendReport(t, target{"post", post.ID}, "closed_down")

	assertFieldError(t, response, "reason", "invalid")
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

func TestCreateReport_RejectsOwnAccount(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.sendReport(t, target{"user", member.User.ID}, "spam")

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}

func TestCreateReport_AcceptsGoodsTagThatReporterCreated(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	tag := member.addGoodsTag(t, store.ID, "dino")

	response := member.sendReport(t, target{"goods_tag", tag.ID}, "spam")

	assert.Equal(t, http.StatusCreated, response.status)
}

func TestCreateReport_DoesNotHideTarget(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)

	for range 10 {
		server.createMember(t).createReport(t, target{"post", post.ID}, "spam")
	}

	assert.Equal(t, post, server.visitor.getPost(t, post.ID))
}
