package apitest

import (
	"net/http"
	"testing"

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

func TestHide_PersistsAfterEdit(t *testing.T) {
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

func TestHide_PersistsAfterReviewIsRecreated(t *testing.T) {
	t.Parallel()
	fixture := newHiddenContentFixture(t)
	fixture.author.deleteResource(t, buildReviewPath(fixture.review.StoreID))

	review := fixture.author.saveReview(t, fixture.review.StoreID, 1)

	assert.Equal(t, apigen.ContentStatusHidden, review.Status)
}

func TestHide_PersistsAfterGoodsTagIsRecreated(t *testing.T) {
	t.Parallel()
	fixture := newHiddenContentFixture(t)
	fixture.author.deleteResource(t, buildGoodsTagPath(fixture.tag.ID))

	tag := fixture.author.addGoodsTag(t, fixture.tag.StoreID, fixture.tag.Label)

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
	server, post, _ := newPostScenario(t)
	moderator := server.createModerator(t)

	moderator.hideTarget(t, target{"post", post.ID})

	const matchingEntries = "moderation_log WHERE (action, reason, moderator_id, target_id) = ('hide', 'spam', $1, $2)"
	assert.Equal(t, 1, server.countRows(t, matchingEntries, moderator.User.ID, post.ID))
}

func TestDismiss_KeepsContentVisible(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)
	server.createMember(t).createReport(t, target{"post", post.ID}, "spam")

	server.createModerator(t).applyAction(t, "dismiss", target{"post", post.ID})

	assert.Equal(t, post, server.visitor.getPost(t, post.ID))
}

func TestUnhide_KeepsReportsOpen(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)
	moderator := server.createModerator(t)
	server.createMember(t).createReport(t, target{"post", post.ID}, "spam")

	moderator.applyAction(t, "unhide", target{"post", post.ID})

	assert.Len(t, moderator.listReportGroups(t, "open"), 1)
}

func TestUnhide_DoesNotRestoreDeletedPost(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	author.deleteResource(t, buildPostPath(post.ID))

	server.createModerator(t).applyAction(t, "unhide", target{"post", post.ID})

	assertProblem(t, author.get(t, buildPostPath(post.ID)), http.StatusNotFound, "not_found")
}
