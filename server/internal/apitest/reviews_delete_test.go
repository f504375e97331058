package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDeleteReview_RemovesRatingFromStore(t *testing.T) {
	t.Parallel()
	_, expected, member := newStoreScenario(t)
	member.saveReview(t, expected.ID, 5)

	member.deleteResource(t, buildReviewPath(expected.ID))

	assert.Equal(t, expected, member.getStore(t, expected.ID))
}

func TestDeleteReview_AllowsNewUneditedReview(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.saveReview(t, store.ID, 5)
	member.deleteResource(t, buildReviewPath(store.ID))

	review := member.saveReview(t, store.ID, 4)

	assert.Nil(t, review.EditedAt)
	assert.Equal(t, 4, member.getStore(t, store.ID).RatingSum)
}

func TestDeleteReview_ErasesText(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	member.saveReview(t, store.ID, 5)

	member.deleteResource(t, buildReviewPath(store.ID))

	assert.Zero(t, server.countRows(t, "reviews WHERE text <> ''"))
}

func TestDeleteReview_SucceedsAfterStoreIsDeleted(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.member.deleteResource(t, buildStorePath(fixture.review.StoreID))

	response := fixture.author.delete(t, buildReviewPath(fixture.review.StoreID))

	assert.Equal(t, http.StatusNoContent, response.status)
}
