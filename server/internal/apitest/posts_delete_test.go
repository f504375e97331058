package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

func TestDeletePost_RemovesPostFromFeed(t *testing.T) {
	t.Parallel()
	_, post, author := newPostScenario(t)

	author.deleteResource(t, buildPostPath(post.ID))

	assert.Empty(t, author.listPosts(t, "").Items)
}

func TestGetPost_RejectsDeletedPost(t *testing.T) {
	t.Parallel()
	_, post, author := newPostScenario(t)
	author.deleteResource(t, buildPostPath(post.ID))

	response := author.get(t, buildPostPath(post.ID))

	assertProblem(t, response, http.StatusNotFound, "not_found")
}

func TestDeletePost_ErasesText(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	author := server.createMember(t)

	author.deleteResource(t, buildPostPath(author.createPost(t).ID))

	assert.Zero(t, server.countRows(t, "posts WHERE text <> '' OR text_key <> ''"))
}

func TestDeletePost_RemovesImageFiles(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	author := server.createMember(t)
	post := author.createPostFrom(t, apigen.PostInput{Text: "Hello", Images: []string{author.uploadImage(t).URL}})
	require.NotEmpty(t, server.listImageFiles(t))

	author.deleteResource(t, buildPostPath(post.ID))

	server.waitForJobs(t)
	assert.Empty(t, server.listImageFiles(t))
}
