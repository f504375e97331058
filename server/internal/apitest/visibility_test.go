package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

var postRoutes = []string{"feed", "author's posts", "store's posts", "post", "post search", "image"}

// storeRoutes includes the routes of posts, which show the store's name.
var storeRoutes = append([]string{"store", "store search", "map", "similar stores", "author's stores"}, postRoutes...)

func TestActiveContent_ReachesMemberOnEveryRoute(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for contentType, expected := range map[apigen.TargetType][]string{
		"post":    append([]string{"post share page", "inbox"}, postRoutes...),
		"comment": {"comments", "inbox"},
		"review":  {"reviews", "author's reviews", "inbox"},
		"store":   append([]string{"store share page", "post share page", "saved stores", "inbox"}, storeRoutes...),
		"goods_tag": {
			"reviewed store", "store search", "map with goods", "nearest stores", "goods suggestions", "trending goods", "inbox",
		},
	} {
		assert.ElementsMatch(t, expected, fixture.listRoutesShowing(t, fixture.member, contentType), contentType)
	}
}

func TestHiddenContent_ReachesOnlyAuthorAndModerator(t *testing.T) {
	t.Parallel()

	for contentType, expected := range map[apigen.TargetType]struct{ author, moderator []string }{
		"post":      {postRoutes, postRoutes},
		"comment":   {[]string{"comments"}, []string{"comments"}},
		"review":    {[]string{"reviews", "author's reviews", "reviewed store"}, []string{"reviews", "author's reviews"}},
		"store":     {storeRoutes, storeRoutes},
		"goods_tag": {[]string{"reviewed store"}, []string{"reviewed store"}},
	} {
		t.Run(string(contentType), func(t *testing.T) {
			t.Parallel()
			fixture := newContentFixture(t)
			fixture.member.createReport(t, fixture.getTarget(contentType), "spam")

			fixture.moderator.hideTarget(t, fixture.getTarget(contentType))

			fixture.server.waitForJobs(t)
			listRoutes := func(viewer *testClient) []string { return fixture.listRoutesShowing(t, viewer, contentType) }
			assert.Empty(t, listRoutes(fixture.server.visitor), "visitor")
			assert.Empty(t, listRoutes(fixture.member), "other member")
			assert.ElementsMatch(t, append([]string{"inbox"}, expected.author...), listRoutes(fixture.author), "author")
			assert.ElementsMatch(t, append([]string{"report queue"}, expected.moderator...), listRoutes(fixture.moderator), "moderator")
		})
	}
}

func TestUnhiddenContent_ReturnsToEveryRoute(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for _, contentType := range contentTypes {
		expected := fixture.listRoutesShowing(t, fixture.member, contentType)
		fixture.moderator.hideTarget(t, fixture.getTarget(contentType))

		fixture.moderator.applyAction(t, "unhide", fixture.getTarget(contentType))

		assert.ElementsMatch(t, expected, fixture.listRoutesShowing(t, fixture.member, contentType), contentType)
	}
}

func TestBlockedMembersContent_ReachesBlockerOnlyOnPublicRoutes(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	// These routes give every viewer the same response.
	publicRoutes := []string{"post share page", "store share page", "goods suggestions", "trending goods"}

	fixture.member.blockMember(t, fixture.author)

	for _, contentType := range contentTypes {
		assert.Subset(t, publicRoutes, fixture.listRoutesShowing(t, fixture.member, contentType), contentType)
	}
}

func TestHiddenContent_RefusesInteractionOfOtherMembers(t *testing.T) {
	t.Parallel()
	fixture := newHiddenContentFixture(t)
	member, postPath, storePath := fixture.member, buildPostPath(fixture.post.ID), buildStorePath(fixture.store.ID)

	for name, response := range map[string]testResponse{
		"list comments": member.get(t, postPath+"/comments"),
		"comment":       member.post(t, postPath+"/comments", object{"text": "a"}),
		"like":          member.post(t, postPath+"/like", object{"liked": true}),
		"view":          member.post(t, postPath+"/view", nil),
		"list reviews":  member.get(t, storePath+"/reviews"),
		"review":        member.put(t, storePath+"/review", object{"rating": 1, "text": "a"}),
		"add tag":       member.sendGoodsTag(t, fixture.store.ID, "a"),
		"save store":    member.put(t, "/me/saved-stores/"+fixture.store.ID.String(), nil),
		"report stock":  member.put(t, buildGoodsTagPath(fixture.tag.ID)+"/availability", object{"availability": "sold_out"}),
		"report":        member.sendReport(t, fixture.getTarget("comment"), "spam"),
	} {
		assert.Equal(t, http.StatusNotFound, response.status, name)
	}
}
