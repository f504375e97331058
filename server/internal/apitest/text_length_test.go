package apitest

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

const womanTechnologistEmoji = "\U0001F469\u200D\U0001F4BB"

// sendTextToEachRoute returns, by operation, the response to a post, comment or review with text.
func (f *contentFixture) sendTextToEachRoute(t *testing.T, text string) map[string]testResponse {
	t.Helper()
	return map[string]testResponse{
		"createPost":    f.author.post(t, "/posts", object{"text": text}),
		"updatePost":    f.author.put(t, buildPostPath(f.post.ID), object{"text": text}),
		"createComment": f.author.sendComment(t, f.post.ID, apigen.CommentInput{Text: text}),
		"updateComment": f.author.put(t, buildCommentPath(f.comment.ID), object{"text": text}),
		"saveReview":    f.author.put(t, buildReviewPath(f.review.StoreID), object{"rating": 1, "text": text}),
	}
}

func TestTextFields_AcceptThreeHundredGraphemeClusters(t *testing.T) {
	t.Parallel()
	fixture, text := newContentFixture(t), strings.Repeat("가", 299)+womanTechnologistEmoji

	for operation, response := range fixture.sendTextToEachRoute(t, text) {
		t.Run(operation, func(t *testing.T) {
			assert.Equal(t, text, decodeBody[object](t, response, response.status)["text"])
		})
	}
}

func TestTextFields_RejectMoreThanThreeHundredGraphemeClusters(t *testing.T) {
	t.Parallel()
	fixture, text := newContentFixture(t), strings.Repeat("가", 300)+womanTechnologistEmoji

	for operation, response := range fixture.sendTextToEachRoute(t, text) {
		t.Run(operation, func(t *testing.T) {
			assertFieldError(t, response, "text", "too_long")
		})
	}
}

func TestTextFields_RejectBlankText(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for operation, response := range fixture.sendTextToEachRoute(t, " \u200B\n") {
		t.Run(operation, func(t *testing.T) {
			assertFieldError(t, response, "text", "required")
		})
	}
}
