package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func TestHideStore_HidesItsStorePosts(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	fixture.moderator.hideTarget(t, fixture.getTarget("store"))

	assert.Empty(t, fixture.listRoutesShowing(t, fixture.member, "post"))
}

func TestHideStore_KeepsFeedPostsThatTagIt(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	post := fixture.member.createPostFrom(t, apigen.PostInput{Text: "Visited", StoreID: &fixture.store.ID})

	fixture.moderator.hideTarget(t, fixture.getTarget("store"))

	assert.Equal(t, apigen.ContentStatusActive, fixture.member.getPost(t, post.ID).Status)
}

func TestUnhideStore_RestoresItsStorePosts(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.moderator.hideTarget(t, fixture.getTarget("store"))

	fixture.moderator.applyAction(t, "unhide", fixture.getTarget("store"))

	assert.Equal(t, fixture.post, fixture.member.getPost(t, fixture.post.ID))
}

func TestUnhideStore_KeepsIndividuallyHiddenPostHidden(t *testing.T) {
	t.Parallel()

	for name, hiddenTypes := range map[string][]apigen.TargetType{
		"post hidden first":  {"post", "store"},
		"store hidden first": {"store", "post"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newContentFixture(t)
			for _, contentType := range hiddenTypes {
				fixture.moderator.hideTarget(t, fixture.getTarget(contentType))
			}

			fixture.moderator.applyAction(t, "unhide", fixture.getTarget("store"))

			assert.Equal(t, apigen.ContentStatusHidden, fixture.author.getPost(t, fixture.post.ID).Status)
		})
	}
}
