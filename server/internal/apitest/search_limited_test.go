package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSearchPosts_MatchesPrefixWhenIndexIsMissing(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.createMember(t).createPostsWithTexts(t, "Key chain restocked", "New keychain")
	server.execSQL(t, "DROP TABLE post_search")

	page := server.visitor.searchPosts(t, "keychain")

	assert.True(t, page.Limited)
	assert.Equal(t, []string{"Key chain restocked"}, listPostTexts(page.Items))
}

func TestSearchStores_MatchesPrefixWhenIndexTimesOut(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) { s.config.SearchTimeout = 50 * time.Millisecond })
	owner := server.createMember(t)
	owner.createStoreWith(t, object{"name": "Capsule Corner"})
	owner.createStoreWith(t, object{"name": "Orbit Capsules"})
	server.holdLock(t, "LOCK TABLE store_search")

	page := server.visitor.searchStores(t, "capsule")

	assert.True(t, page.Limited)
	assert.Equal(t, []string{"Capsule Corner"}, listStoreNames(page.Items))
}

func TestSearchPosts_OmitsHiddenPostFromLimitedResults(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)
	server.createModerator(t).hideTarget(t, target{"post", post.ID})
	server.execSQL(t, "DROP TABLE post_search")

	page := server.visitor.searchPosts(t, post.Text)

	require.True(t, page.Limited)
	assert.Empty(t, page.Items)
}
