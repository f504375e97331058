package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) saveStore(t *testing.T, storeID uuid.UUID) {
	t.Helper()
	requireStatus(t, c.put(t, "/me/saved-stores/"+storeID.String(), nil), http.StatusNoContent)
}

func TestSaveStore_MarksStoreOnlyForThatMember(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)

	member.saveStore(t, store.ID)

	assert.True(t, member.getStore(t, store.ID).Saved)
	assert.False(t, server.createMember(t).getStore(t, store.ID).Saved)
}

func TestUnsaveStore_RemovesMark(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.saveStore(t, store.ID)

	member.deleteResource(t, "/me/saved-stores/"+store.ID.String())

	assert.False(t, member.getStore(t, store.ID).Saved)
}

func TestListSavedStores_ReturnsMostRecentlySavedFirst(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	older, newer := member.createStoreWith(t, object{"name": "Older"}), member.createStoreWith(t, object{"name": "Newer"})
	member.saveStore(t, newer.ID)
	member.saveStore(t, older.ID)

	saved := listAllPages[apigen.StoreSummary](t, member, "/me/saved-stores?limit=1")

	assert.Equal(t, []string{"Older", "Newer"}, listStoreNames(saved))
}

func TestSaveStore_RepeatedRequestSavesOnce(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.saveStore(t, store.ID)

	member.saveStore(t, store.ID)

	assert.Len(t, member.listStores(t, "/me/saved-stores"), 1)
}

func TestListSavedStores_OmitsDeletedStore(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	store := member.createStore(t)
	member.saveStore(t, store.ID)

	member.deleteResource(t, buildStorePath(store.ID))

	assert.Empty(t, member.listStores(t, "/me/saved-stores"))
}
