package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func buildReviewPath(storeID uuid.UUID) string {
	return buildStorePath(storeID) + "/review"
}

func (c *testClient) saveReviewFrom(t *testing.T, storeID uuid.UUID, input apigen.ReviewInput) apigen.Review {
	t.Helper()
	return decodeBody[apigen.Review](t, c.put(t, buildReviewPath(storeID), input), http.StatusOK)
}

func (c *testClient) saveReview(t *testing.T, storeID uuid.UUID, rating int) apigen.Review {
	t.Helper()
	return c.saveReviewFrom(t, storeID, apigen.ReviewInput{Rating: rating, Text: "Always well stocked"})
}

func TestSaveReview_AddsToStoreRating(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	server.createMember(t).saveReview(t, store.ID, 5)

	member.saveReview(t, store.ID, 2)

	store = member.getStore(t, store.ID)
	assert.Equal(t, 2, store.ReviewCount)
	assert.Equal(t, 7, store.RatingSum)
	assert.Equal(t, []int{0, 1, 0, 0, 1}, store.RatingCounts)
}

func TestSaveReview_ReplacesEarlierReviewOfMember(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.saveReview(t, store.ID, 5)

	member.saveReview(t, store.ID, 3)

	assert.Equal(t, []int{0, 0, 1, 0, 0}, member.getStore(t, store.ID).RatingCounts)
}

func TestSaveReview_MarksChangedReviewAsEdited(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.saveReview(t, store.ID, 5)

	review := member.saveReview(t, store.ID, 3)

	assert.NotNil(t, review.EditedAt)
}

func TestSaveReview_RetryChangesNothing(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	expected := member.saveReview(t, store.ID, 5)

	actual := member.saveReview(t, store.ID, 5)

	assert.Equal(t, expected, actual)
}

func TestSaveReview_RejectsOwner(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	response := owner.put(t, buildReviewPath(owner.createStore(t).ID), apigen.ReviewInput{Rating: 5, Text: "The best"})

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}

func TestSaveReview_RejectsRatingOutOfRange(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)

	for _, rating := range []float64{0, 4.5, 6} {
		assertFieldError(t, member.put(t, buildReviewPath(store.ID), object{"rating": rating, "text": "a"}), "rating", "invalid")
	}
}

func TestGetStore_IncludesOnlyViewersOwnReview(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)

	review := member.saveReview(t, store.ID, 5)

	assert.Equal(t, &review, member.getStore(t, store.ID).MyReview)
	assert.Nil(t, server.createMember(t).getStore(t, store.ID).MyReview)
}

func TestListStoreReviews_ReturnsNewestFirst(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	older, newer := member.saveReview(t, store.ID, 5), server.createMember(t).saveReview(t, store.ID, 4)

	actual := listAllPages[apigen.Review](t, server.visitor, buildStorePath(store.ID)+"/reviews?limit=1")

	assert.Equal(t, []apigen.Review{newer, older}, actual)
}
