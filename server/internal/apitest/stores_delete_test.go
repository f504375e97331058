package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

func TestDeleteStore_RemovesStoreFromMap(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStore(t)

	owner.deleteResource(t, buildStorePath(store.ID))

	assert.Empty(t, owner.listStoresInArea(t, hongdaeViewport).Items)
}

func TestGetStore_RejectsDeletedStore(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStore(t)
	owner.deleteResource(t, buildStorePath(store.ID))

	response := owner.get(t, buildStorePath(store.ID))

	assertProblem(t, response, http.StatusNotFound, "not_found")
}

func TestDeleteStore_LeavesPostsWithStoreIDButNoStore(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStore(t)
	post := owner.createPostFrom(t, apigen.PostInput{Text: "Hello", StoreID: &store.ID})

	owner.deleteResource(t, buildStorePath(store.ID))

	post = owner.getPost(t, post.ID)
	assert.Equal(t, &store.ID, post.StoreID)
	assert.Nil(t, post.Store)
}

func TestDeleteStore_RemovesImageFiles(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	owner := server.createMember(t)
	store := owner.createStoreWith(t, object{"images": []string{owner.uploadImage(t).URL}})
	require.NotEmpty(t, server.listImageFiles(t))

	owner.deleteResource(t, buildStorePath(store.ID))

	server.waitForJobs(t)
	assert.Empty(t, server.listImageFiles(t))
}

func TestDeleteStore_ErasesDescriptionAndContactFields(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	owner := server.createMember(t)
	store := owner.createStoreWith(t, object{"description": "Hello", "phone": "02-123-4567", "website": "shop.example.com"})

	owner.deleteResource(t, buildStorePath(store.ID))

	assert.Zero(t, server.countRows(t, "stores WHERE description || phone || website <> ''"))
}

const storeWithDetailsSQL = "stores WHERE name <> '' OR address <> '' OR lat <> 0 OR tags <> '{}'"

func TestDeleteStore_ErasesNameAndLocation(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	owner := server.createMember(t)
	store := owner.createStoreWith(t, object{"tags": []string{"parking"}})

	owner.deleteResource(t, buildStorePath(store.ID))

	assert.Zero(t, server.countRows(t, storeWithDetailsSQL))
}
