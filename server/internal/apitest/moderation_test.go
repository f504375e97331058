package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) applyAction(t *testing.T, action string, target target) {
	t.Helper()
	body := object{"action": action, "targetType": target.targetType, "targetId": target.id, "reason": "spam"}
	requireStatus(t, c.post(t, "/moderation/actions", body), http.StatusNoContent)
}

func (c *testClient) hideTarget(t *testing.T, target target) {
	t.Helper()
	c.applyAction(t, "hide", target)
}

func TestHide_ShowsReasonToAuthor(t *testing.T) {
	t.Parallel()

	fixture := newHiddenContentFixture(t)

	author, expected := fixture.author, new(apigen.ReportReasonSpam)
	assert.Equal(t, expected, author.getPost(t, fixture.post.ID).HiddenReason)
	assert.Equal(t, expected, author.listComments(t, fixture.comment.PostID)[0].HiddenReason)
	assert.Equal(t, expected, author.getStore(t, fixture.store.ID).HiddenReason)
	assert.Equal(t, expected, author.getStore(t, fixture.review.StoreID).MyReview.HiddenReason)
	assert.Equal(t, expected, author.getStore(t, fixture.tag.StoreID).GoodsTags[0].HiddenReason)
}

func TestHide_RemovesContentFromCounts(t *testing.T) {
	t.Parallel()

	fixture := newHiddenContentFixture(t)

	assert.Zero(t, fixture.author.getStore(t, fixture.store.ID).PostCount)
	assert.Zero(t, fixture.author.getPost(t, fixture.comment.PostID).CommentCount)
	assert.Zero(t, fixture.author.getStore(t, fixture.review.StoreID).RatingSum)
}

func TestHide_SurvivesEdit(t *testing.T) {
	t.Parallel()
	fixture := newHiddenContentFixture(t)

	for path, body := range map[string]object{
		buildPostPath(fixture.post.ID):          {"text": "Edited"},
		buildCommentPath(fixture.comment.ID):    {"text": "Edited"},
		buildReviewPath(fixture.review.StoreID): {"text": "Edited", "rating": 1},
		buildStorePath(fixture.store.ID):        buildStoreInput(nil),
	} {
		assert.Equal(t, "hidden", decodeBody[object](t, fixture.author.put(t, path, body), http.StatusOK)["status"], path)
	}
}

func TestHide_SurvivesDeletionAndRecreation(t *testing.T) {
	t.Parallel()
	fixture := newHiddenContentFixture(t)
	author, storeID := fixture.author, fixture.review.StoreID
	author.deleteResource(t, buildReviewPath(storeID))
	author.deleteResource(t, buildGoodsTagPath(fixture.tag.ID))

	review, tag := author.saveReview(t, storeID, 1), author.addGoodsTag(t, storeID, fixture.tag.Label)

	assert.Equal(t, apigen.ContentStatusHidden, review.Status)
	assert.Equal(t, apigen.ContentStatusHidden, tag.Status)
}

func TestHide_LeavesPlaceholderForCommentWithReplies(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.createReply(t, fixture.comment, "Reply")

	fixture.moderator.hideTarget(t, fixture.getTarget("comment"))

	assert.Equal(t, []string{"Deleted comment", "Reply"}, fixture.member.listCommentTexts(t, fixture.comment.PostID))
}

func TestHide_ClosesReportsOfDeletedPostWithoutRestoringIt(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.createReport(t, fixture.getTarget("post"), "spam")
	fixture.author.deleteResource(t, buildPostPath(fixture.post.ID))

	fixture.moderator.hideTarget(t, fixture.getTarget("post"))

	assert.Equal(t, apigen.ReportGroupTargetStatusDeleted, fixture.moderator.listReportGroups(t, "actioned")[0].TargetStatus)
}

func TestDismiss_RecordsWhoActedAndWhen(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.createReport(t, fixture.getTarget("post"), "spam")

	fixture.moderator.applyAction(t, "dismiss", fixture.getTarget("post"))

	group := fixture.moderator.listReportGroups(t, "dismissed")[0]
	assert.Equal(t, fixture.moderator.User.ID, group.ResolvedBy.ID)
	assert.NotNil(t, group.ResolvedAt)
}

func TestModerationAction_IsLogged(t *testing.T) {
	t.Parallel()

	fixture := newHiddenContentFixture(t)

	logCount := fixture.server.countRows(t, "moderation_log WHERE action = 'hide' AND moderator_id = $1", fixture.moderator.User.ID)
	assert.Len(t, contentTypes, logCount)
}

func TestHide_RequiresReason(t *testing.T) {
	t.Parallel()
	moderator := newTestServer(t).createModerator(t)

	response := moderator.post(t, "/moderation/actions", object{"action": "hide", "targetType": "post", "targetId": uuid.New()})

	assertFieldError(t, response, "reason", "required")
}

func TestHide_RejectsUserTarget(t *testing.T) {
	t.Parallel()
	moderator := newTestServer(t).createModerator(t)

	response := moderator.post(t, "/moderation/actions", object{"action": "hide", "targetType": "user", "targetId": uuid.New()})

	assertFieldError(t, response, "action", "invalid")
}
