package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) updatePost(t *testing.T, postID uuid.UUID, input apigen.PostInput) apigen.Post {
	t.Helper()
	return decodeBody[apigen.Post](t, c.put(t, buildPostPath(postID), input), http.StatusOK)
}

func TestUpdatePost_ReplacesText(t *testing.T) {
	t.Parallel()
	_, post, author := newPostScenario(t)

	edited := author.updatePost(t, post.ID, apigen.PostInput{Text: "Edited"})

	assert.Equal(t, "Edited", edited.Text)
}

func TestUpdatePost_MarksChangedPostAsEdited(t *testing.T) {
	t.Parallel()
	_, post, author := newPostScenario(t)

	edited := author.updatePost(t, post.ID, apigen.PostInput{Text: "Edited"})

	assert.NotNil(t, edited.EditedAt)
}

func TestUpdatePost_LeavesUnchangedPostUnmarked(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)
	expected := author.createPost(t)

	actual := author.updatePost(t, expected.ID, apigen.PostInput{Text: expected.Text})

	assert.Equal(t, expected, actual)
}

func TestUpdatePost_DeletesRemovedImage(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)
	kept, removed := author.uploadImage(t).URL, author.uploadImage(t).URL
	post := author.createPostFrom(t, apigen.PostInput{Text: "Hello", Images: []string{removed, kept}})

	post = author.updatePost(t, post.ID, apigen.PostInput{Text: "Hello", Images: []string{kept}})

	assert.Equal(t, []string{kept}, post.Images)
	assert.Equal(t, http.StatusNotFound, author.get(t, removed).status)
}

func TestUpdatePost_MovesCountToNewStore(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)
	oldStore, newStore := author.createStore(t), author.createStore(t)
	post := author.createPostFrom(t, apigen.PostInput{Text: "Hello", StoreID: &oldStore.ID})

	author.updatePost(t, post.ID, apigen.PostInput{Text: "Hello", StoreID: &newStore.ID})

	assert.Equal(t, 0, author.getStore(t, oldStore.ID).PostCount)
	assert.Equal(t, 1, author.getStore(t, newStore.ID).PostCount)
}

func TestUpdatePost_CanKeepDeletedStore(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)
	store := author.createStore(t)
	post := author.createPostFrom(t, apigen.PostInput{Text: "Hello", StoreID: &store.ID})
	author.deleteResource(t, buildStorePath(store.ID))

	post = author.updatePost(t, post.ID, apigen.PostInput{Text: "Edited", StoreID: &store.ID})

	assert.Equal(t, &store.ID, post.StoreID)
}

func TestUpdatePost_RejectsUnknownStore(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)

	response := author.put(t, buildPostPath(author.createPost(t).ID), object{"text": "Edited", "storeId": uuid.New()})

	assertFieldError(t, response, "storeId", "not_found")
}

func TestUpdatePost_RemovesStoreWhenStoreIDIsOmitted(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	post := member.createPostFrom(t, apigen.PostInput{Text: "Hello", StoreID: &store.ID})

	edited := member.updatePost(t, post.ID, apigen.PostInput{Text: "Hello"})

	assert.Nil(t, edited.StoreID)
}
