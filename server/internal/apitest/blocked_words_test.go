package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func TestBlockedWords_AreRefusedInEveryPublishedField(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	author, text := fixture.author, "online casino"

	for name, testCase := range map[string]struct {
		response      testResponse
		expectedField string
	}{
		"nickname":     {author.put(t, "/me", object{"nickname": text}), "nickname"},
		"new post":     {author.post(t, "/posts", object{"text": text}), "text"},
		"post edit":    {author.put(t, buildPostPath(fixture.post.ID), object{"text": text}), "text"},
		"new comment":  {author.sendComment(t, fixture.post.ID, apigen.CommentInput{Text: text}), "text"},
		"comment edit": {author.put(t, buildCommentPath(fixture.comment.ID), object{"text": text}), "text"},
		"review":       {author.put(t, buildReviewPath(fixture.review.StoreID), object{"rating": 1, "text": text}), "text"},
		"goods tag":    {author.sendGoodsTag(t, fixture.store.ID, text), "label"},
		"store name":   {author.post(t, "/stores", buildStoreInput(object{"name": text})), "name"},
		"address":      {author.post(t, "/stores", buildStoreInput(object{"address": text})), "address"},
		"description":  {author.post(t, "/stores", buildStoreInput(object{"description": text})), "description"},
		"store edit":   {author.put(t, buildStorePath(fixture.store.ID), buildStoreInput(object{"tags": []string{text}})), "tags"},
	} {
		t.Run(name, func(t *testing.T) {
			assertFieldError(t, testCase.response, testCase.expectedField, "blocked_word")
		})
	}
}

func withBlockedWords(list string) serverOption {
	return func(s *testServer) { s.config.BlockedWords = list }
}

func TestBlockedWords_ConfiguredListIsEnforced(t *testing.T) {
	t.Parallel()
	member := newTestServer(t, withBlockedWords("bootleg")).createMember(t)

	response := member.post(t, "/posts", object{"text": "A bootleg figure"})

	assertFieldError(t, response, "text", "blocked_word")
}

func TestBlockedWords_ConfiguredListReplacesDefault(t *testing.T) {
	t.Parallel()
	member := newTestServer(t, withBlockedWords("bootleg")).createMember(t)

	response := member.post(t, "/posts", object{"text": "online casino"})

	assert.Equal(t, http.StatusCreated, response.status)
}
