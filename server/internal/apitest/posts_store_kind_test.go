package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) createStorePost(t *testing.T, storeID uuid.UUID) apigen.Post {
	t.Helper()
	return c.createPostFrom(t, apigen.PostInput{Text: "Restocked", Kind: new(apigen.PostKindStore), StoreID: &storeID})
}

func TestCreatePost_CountsStorePostOfOwner(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStore(t)

	owner.createPostFrom(t, apigen.PostInput{Text: "Restocked", Kind: new(apigen.PostKindStore), StoreID: &store.ID})

	assert.Equal(t, 1, owner.getStore(t, store.ID).StorePostCount)
}

func TestCreatePost_RejectsStorePostOfNonOwner(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	store := server.createMember(t).createStore(t)

	response := server.createMember(t).post(t, "/posts", object{"text": "Hello", "kind": "store", "storeId": store.ID})

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}

func TestCreatePost_RejectsStorePostOfHiddenStore(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	owner := server.createMember(t)
	store := owner.createStore(t)
	server.createModerator(t).hideTarget(t, target{"store", store.ID})

	response := owner.post(t, "/posts", object{"text": "Hello", "kind": "store", "storeId": store.ID})

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}

func TestUpdatePost_KeepsKindAndStoreOfStorePost(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStore(t)

	post := owner.updatePost(t, owner.createStorePost(t, store.ID).ID, apigen.PostInput{Text: "Edited"})

	assert.Equal(t, apigen.PostKindStore, post.Kind)
	assert.Equal(t, &store.ID, post.StoreID)
}
