package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func TestDeleteComment_RemovesCommentFromList(t *testing.T) {
	t.Parallel()
	_, post, author := newPostScenario(t)
	comment := author.createComment(t, post.ID, "Hello")

	author.deleteResource(t, buildCommentPath(comment.ID))

	assert.Empty(t, author.listComments(t, post.ID))
}

func TestDeleteComment_DecrementsCommentCount(t *testing.T) {
	t.Parallel()
	_, post, author := newPostScenario(t)
	parent := author.createComment(t, post.ID, "Parent")
	author.createReply(t, parent, "Reply")

	author.deleteResource(t, buildCommentPath(parent.ID))

	assert.Equal(t, 1, author.getPost(t, post.ID).CommentCount)
}

func TestDeleteComment_LeavesPlaceholderAboveReplies(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	parent := member.createComment(t, member.createPost(t).ID, "Parent")
	reply := member.createReply(t, parent, "Reply")

	member.deleteResource(t, buildCommentPath(parent.ID))

	placeholder := apigen.Comment{
		ID: parent.ID, PostID: parent.PostID, CreatedAt: parent.CreatedAt, Text: "Deleted comment", Status: "deleted",
	}
	assert.Equal(t, []apigen.Comment{placeholder, reply}, member.listComments(t, parent.PostID))
}

func TestDeleteComment_RemovesPlaceholderWithLastReply(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	reply := member.createReply(t, member.createComment(t, member.createPost(t).ID, "Parent"), "Reply")
	member.deleteResource(t, buildCommentPath(*reply.ParentID))

	member.deleteResource(t, buildCommentPath(reply.ID))

	assert.Empty(t, member.listComments(t, reply.PostID))
}

func TestDeleteComment_ErasesText(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	comment := author.createComment(t, post.ID, "Hello")

	author.deleteResource(t, buildCommentPath(comment.ID))

	assert.Zero(t, server.countRows(t, "comments WHERE text <> ''"))
}
