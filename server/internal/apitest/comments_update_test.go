package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func TestUpdateComment_MarksCommentAsEdited(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	comment := member.createComment(t, member.createPost(t).ID, "Hello")

	response := member.put(t, buildCommentPath(comment.ID), apigen.CommentInput{Text: "Edited"})

	edited := decodeBody[apigen.Comment](t, response, http.StatusOK)
	assert.Equal(t, "Edited", edited.Text)
	assert.NotNil(t, edited.EditedAt)
}
