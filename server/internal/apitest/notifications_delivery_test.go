package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

// listInbox returns the notifications of member after the pending ones have been delivered.
func (s *testServer) listInbox(t *testing.T, member *testClient) []apigen.Notification {
	t.Helper()
	s.waitForJobs(t)
	return listAllPages[apigen.Notification](t, member, "/notifications?limit=2")
}

func (s *testServer) listInboxTypes(t *testing.T, member *testClient) []string {
	t.Helper()
	return mapItems(s.listInbox(t, member), func(notification apigen.Notification) string { return string(notification.Type) })
}

// newPostScenario returns a server with one post, and its author.
func newPostScenario(t *testing.T, options ...serverOption) (*testServer, apigen.Post, *testClient) {
	t.Helper()
	server := newTestServer(t, options...)
	author := server.createMember(t)
	return server, author.createPost(t), author
}

func TestInbox_ListsEachActivityNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	actual := fixture.server.listInboxTypes(t, fixture.member)

	assert.Equal(t, []string{"goods_seen", "review", "comment", "store_post"}, actual)
}

func TestInbox_DescribesComment(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)

	comment := server.createMember(t).createComment(t, post.ID, "Nice pull")

	notification := server.listInbox(t, author)[0]
	assert.Equal(t, apigen.Notification{
		ID: notification.ID, CreatedAt: notification.CreatedAt,
		Type: "comment", Actor: comment.Author, ActorCount: 1, PostID: &post.ID, Excerpt: &comment.Text,
	}, notification)
}

func TestInbox_OmitsOwnActivity(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)

	author.setLike(t, post.ID, true)
	author.createComment(t, post.ID, "Hello")

	assert.Empty(t, server.listInbox(t, author))
}

func TestInbox_NotifiesAuthorsOfPostAndParentOfReply(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	commenter := server.createMember(t)

	server.createMember(t).createReply(t, commenter.createComment(t, post.ID, "Parent"), "Reply")

	assert.Equal(t, []string{"reply"}, server.listInboxTypes(t, commenter))
	assert.Equal(t, []string{"comment", "comment"}, server.listInboxTypes(t, author))
}

func TestInbox_NotifiesAuthorOfPostAndParentOnce(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)

	server.createMember(t).createReply(t, author.createComment(t, post.ID, "Parent"), "Reply")

	assert.Equal(t, []string{"reply"}, server.listInboxTypes(t, author))
}

func TestInbox_GroupsLikesOfOnePost(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	latest := server.createMember(t)
	server.createMember(t).setLike(t, post.ID, true)

	latest.setLike(t, post.ID, true)

	inbox := server.listInbox(t, author)
	require.Len(t, inbox, 1)
	assert.Equal(t, 2, inbox[0].ActorCount)
	assert.Equal(t, latest.User.ID, inbox[0].Actor.ID)
}

func TestInbox_IgnoresReviewEdit(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	expected := fixture.server.listInboxTypes(t, fixture.member)

	fixture.author.saveReview(t, fixture.review.StoreID, 1)

	assert.Equal(t, expected, fixture.server.listInboxTypes(t, fixture.member))
}

func TestInbox_ReportsWatchedGoodsOncePerStoreAndDay(t *testing.T) {
	t.Parallel()
	server, store, watcher := newStoreScenario(t)
	watcher.createWatch(t, "Tiny Bear")

	var inboxSizes []int
	for _, interval := range []time.Duration{0, 23 * time.Hour, 2 * time.Hour} {
		server.advanceClock(interval)
		server.createMember(t).addGoodsTag(t, store.ID, "tinybear")
		watcher = server.refreshSession(t, watcher)
		inboxSizes = append(inboxSizes, len(server.listInbox(t, watcher)))
	}

	assert.Equal(t, []int{1, 1, 2}, inboxSizes)
}

func TestInbox_ReportsWatchedGoodsAtEachStore(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	watcher := server.createMember(t)
	watcher.createWatch(t, "dino")

	server.createMember(t).createStoresWithGoods(t, "dino", "dino", "whale")

	assert.Len(t, server.listInbox(t, watcher), 2)
}

func TestInbox_ReportsWatchedGoodsOnlyWhenInStock(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	watcher := server.createMember(t)
	watcher.createWatch(t, "dino")
	tag := watcher.addGoodsTag(t, store.ID, "dino")

	member.reportAvailability(t, tag.ID, "sold_out")
	require.Empty(t, server.listInbox(t, watcher))
	member.reportAvailability(t, tag.ID, "in_stock")

	assert.Equal(t, store.ID, server.listInbox(t, watcher)[0].Store.ID)
}

func TestInbox_TellsAuthorOnceOfHidingAndRestoring(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	moderator := server.createModerator(t)

	for _, action := range []string{"hide", "hide", "unhide", "unhide"} {
		moderator.applyAction(t, action, target{"post", post.ID})
	}

	assert.Equal(t, []string{"content_restored", "content_hidden"}, server.listInboxTypes(t, author))
}

func TestInbox_GivesReasonButNotModerator(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)

	server.createModerator(t).hideTarget(t, target{"post", post.ID})

	notification := server.listInbox(t, author)[0]
	assert.Equal(t, new(apigen.ReportReasonSpam), notification.Reason)
	assert.Nil(t, notification.Actor)
}

func TestInbox_TellsReporterOfResult(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)
	reporter, moderator := server.createMember(t), server.createModerator(t)

	for _, action := range []string{"dismiss", "hide"} {
		reporter.createReport(t, target{"post", post.ID}, "spam")
		moderator.applyAction(t, action, target{"post", post.ID})
	}

	assert.Equal(t, []string{"report_actioned", "report_dismissed"}, server.listInboxTypes(t, reporter))
}
