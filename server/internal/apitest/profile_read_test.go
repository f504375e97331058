package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func buildUserPath(member *testClient) string {
	return "/users/" + member.User.ID.String()
}

func (c *testClient) getProfile(t *testing.T, member *testClient) apigen.Profile {
	t.Helper()
	return decodeBody[apigen.Profile](t, c.get(t, buildUserPath(member)), http.StatusOK)
}

func TestGetProfile_CountsVisibleContent(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	member.saveReview(t, store.ID, 5)
	member.createStore(t)
	member.createPost(t)
	server.createModerator(t).hideTarget(t, target{"post", member.createPost(t).ID})

	profile := server.visitor.getProfile(t, member)

	assert.Equal(t, []int{1, 1, 1}, []int{profile.PostCount, profile.StoreCount, profile.ReviewCount})
}

func TestListUserStores_ReturnsThatMembersStoresNewestFirst(t *testing.T) {
	t.Parallel()
	server, _, member := newStoreScenario(t)
	member.createStoreWith(t, object{"name": "Older"})
	member.createStoreWith(t, object{"name": "Newer"})

	owned := listAllPages[apigen.StoreSummary](t, server.visitor, buildUserPath(member)+"/stores?limit=1")

	assert.Equal(t, []string{"Newer", "Older"}, listStoreNames(owned))
}

func TestListUserReviews_ReturnsOnlyThatMembersReviews(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	server.createMember(t).saveReview(t, store.ID, 4)
	review := member.saveReview(t, store.ID, 5)

	actual := listAllPages[apigen.Review](t, server.visitor, buildUserPath(member)+"/reviews?limit=1")

	assert.Equal(t, []apigen.Review{review}, actual)
}

func TestGetProfile_RejectsUserWithoutNickname(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	user := server.signIn(t, "new user")

	response := server.visitor.get(t, buildUserPath(user))

	assertProblem(t, response, http.StatusNotFound, "not_found")
}
