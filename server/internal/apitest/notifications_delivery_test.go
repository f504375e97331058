package apitest

import (
	"testing"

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

func TestInbox_ShowsCurrentTextOfEditedComment(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	commenter := server.createMember(t)
	comment := commenter.createComment(t, post.ID, "Hello")
	server.waitForJobs(t)

	commenter.updateComment(t, comment.ID, apigen.CommentInput{Text: "Edited"})

	assert.Equal(t, new("Edited"), server.listInbox(t, author)[0].Excerpt)
}

func TestInbox_OmitsFeedPostThatTagsSavedStore(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	member.saveStore(t, store.ID)

	server.createMember(t).createPostFrom(t, apigen.PostInput{Text: "Hello", StoreID: &store.ID})

	assert.Empty(t, server.listInbox(t, member))
}
