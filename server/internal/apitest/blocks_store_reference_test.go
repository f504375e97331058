package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func TestBlockUser_ReplacesStoreOfPostWithFlag(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := newBlockScenario(t)
	store := blocked.createStore(t)
	postID := server.createMember(t).createPostFrom(t, apigen.PostInput{Text: "Hello", StoreID: &store.ID}).ID

	post := blocker.getPost(t, postID)

	assert.Nil(t, post.Store)
	assert.Equal(t, new(true), post.IsStoreOwnerBlocked)
}

func TestBlockUser_ReplacesStoreOfReviewWithFlag(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := newBlockScenario(t)
	authorID := server.createMember(t).saveReview(t, blocked.createStore(t).ID, 5).AuthorID

	review := listAllPages[apigen.Review](t, blocker, "/users/"+authorID.String()+"/reviews?limit=1")[0]

	assert.Nil(t, review.Store)
	assert.Equal(t, new(true), review.IsStoreOwnerBlocked)
}

func TestBlockUser_DoesNotFlagDeletedStore(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := newBlockScenario(t)
	store := blocked.createStore(t)
	postID := server.createMember(t).createPostFrom(t, apigen.PostInput{Text: "Hello", StoreID: &store.ID}).ID

	blocked.deleteResource(t, buildStorePath(store.ID))

	assert.Nil(t, blocker.getPost(t, postID).IsStoreOwnerBlocked)
}
