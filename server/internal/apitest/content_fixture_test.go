package apitest

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

var contentTypes = []apigen.TargetType{"post", "comment", "review", "store", "goods_tag"}

// contentFixture holds one piece of content of each type by author. Each has its marker as text,
// and each has reached the inbox of member.
type contentFixture struct {
	server    *testServer
	author    *testClient
	member    *testClient
	moderator *testClient

	store apigen.Store
	// post is a store post of store.
	post apigen.Post
	// comment is on a post of member.
	comment apigen.Comment
	// review and tag are at a store of member.
	review apigen.Review
	tag    apigen.GoodsTag
}

func buildMarker(contentType apigen.TargetType) string {
	return "marker-" + string(contentType)
}

func newContentFixture(t *testing.T) *contentFixture {
	t.Helper()
	server := newTestServer(t)
	author, member := server.createMember(t), server.createMember(t)
	fixture := &contentFixture{server: server, author: author, member: member, moderator: server.createModerator(t)}

	fixture.store = author.createStoreWith(t, object{"name": buildMarker("store"), "images": []string{author.uploadImage(t).URL}})
	member.saveStore(t, fixture.store.ID)
	member.createWatch(t, buildMarker("goods_tag"))
	memberStore := member.createStore(t)

	fixture.post = author.createPostFrom(t, apigen.PostInput{
		Text:    buildMarker("post"),
		Kind:    new(apigen.PostKindStore),
		StoreID: &fixture.store.ID,
		Images:  []string{author.uploadImage(t).URL},
	})
	fixture.comment = author.createComment(t, member.createPost(t).ID, buildMarker("comment"))
	fixture.review = author.saveReviewFrom(t, memberStore.ID, apigen.ReviewInput{Rating: 5, Text: buildMarker("review")})
	fixture.tag = author.addGoodsTag(t, memberStore.ID, buildMarker("goods_tag"))

	server.waitForJobs(t)
	return fixture
}

func (f *contentFixture) getTarget(contentType apigen.TargetType) target {
	return target{contentType, map[apigen.TargetType]uuid.UUID{
		"post":      f.post.ID,
		"comment":   f.comment.ID,
		"review":    f.review.ID,
		"store":     f.store.ID,
		"goods_tag": f.tag.ID,
		"user":      f.author.User.ID,
	}[contentType]}
}

// listReadPaths returns, by name, every route that can return the fixture's content.
func (f *contentFixture) listReadPaths() map[string]string {
	return map[string]string{
		"feed":              "/posts",
		"author's posts":    "/posts?authorId=" + f.author.User.ID.String(),
		"store's posts":     "/posts?storeId=" + f.store.ID.String(),
		"post":              buildPostPath(f.post.ID),
		"post share page":   "/p/" + f.post.ID.String(),
		"post search":       "/search?scope=posts&q=marker",
		"comments":          buildPostPath(f.comment.PostID) + "/comments",
		"store":             buildStorePath(f.store.ID),
		"store share page":  "/s/" + f.store.ID.String(),
		"store search":      "/search?scope=stores&q=marker",
		"map":               "/stores?" + hongdaeViewport,
		"map with goods":    "/stores?goods=marker&" + hongdaeViewport,
		"nearest stores":    "/stores/nearest?goods=marker&lat=37.55&lng=126.92",
		"similar stores":    "/stores/similar?name=marker&lat=37.5535&lng=126.9215",
		"saved stores":      "/me/saved-stores",
		"author's stores":   buildUserPath(f.author) + "/stores",
		"author's reviews":  buildUserPath(f.author) + "/reviews",
		"author's profile":  buildUserPath(f.author),
		"reviewed store":    buildStorePath(f.review.StoreID),
		"reviews":           buildStorePath(f.review.StoreID) + "/reviews",
		"goods suggestions": "/goods?q=marker",
		"trending goods":    "/goods/trending",
		"inbox":             "/notifications",
		"report queue":      "/moderation/reports",
		"me":                "/me",
	}
}

// listRoutesContaining returns the names of the read routes whose response to viewer contains text.
func (f *contentFixture) listRoutesContaining(t *testing.T, viewer *testClient, text string) []string {
	t.Helper()
	var routeNames []string
	for name, path := range f.listReadPaths() {
		response := viewer.getPage(t, path)
		require.Less(t, response.status, http.StatusInternalServerError, path)
		if bytes.Contains(response.body, []byte(text)) {
			routeNames = append(routeNames, name)
		}
	}
	return routeNames
}

// listRoutesShowing returns the names of the routes that give viewer the text or image of contentType.
func (f *contentFixture) listRoutesShowing(t *testing.T, viewer *testClient, contentType apigen.TargetType) []string {
	t.Helper()
	routeNames := f.listRoutesContaining(t, viewer, buildMarker(contentType))

	imageURL, hasImage := map[apigen.TargetType]string{"post": f.post.Images[0], "store": f.store.Images[0]}[contentType]
	if hasImage && viewer.get(t, imageURL).status == http.StatusOK {
		routeNames = append(routeNames, "image")
	}
	return routeNames
}

func newHiddenContentFixture(t *testing.T) *contentFixture {
	t.Helper()
	fixture := newContentFixture(t)
	for _, contentType := range contentTypes {
		fixture.moderator.hideTarget(t, fixture.getTarget(contentType))
	}
	return fixture
}
