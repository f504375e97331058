package apitest

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) listStores(t *testing.T, path string) []apigen.StoreSummary {
	t.Helper()
	return decodeBody[apigen.StoreList](t, c.get(t, path), http.StatusOK).Items
}

func (c *testClient) saveStore(t *testing.T, storeID uuid.UUID) {
	t.Helper()
	requireStatus(t, c.put(t, "/me/saved-stores/"+storeID.String(), nil), http.StatusNoContent)
}

func TestListStoresInArea_FiltersByGoods(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.addGoodsTag(t, owner.createStoreWith(t, object{"name": "Bears"}).ID, "tiny bear 2")
	owner.addGoodsTag(t, owner.createStoreWith(t, object{"name": "Whales"}).ID, "whale")

	area := owner.listStoresInArea(t, hongdaeViewport+"&goods=TinyBear")

	assert.Equal(t, []string{"Bears"}, listStoreNames(area.Items))
}

func TestListStoresInArea_ShowsLastReportOfClosestLabel(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	tag := member.reportAvailability(t, member.addGoodsTag(t, store.ID, "tiny bear").ID, "sold_out")
	member.addGoodsTag(t, store.ID, "tiny bear 2")

	area := member.listStoresInArea(t, hongdaeViewport+"&goods=tiny+bear")

	assert.Equal(t, &apigen.GoodsMatch{Label: "tiny bear", LastReport: tag.LastReport}, area.Items[0].MatchedGoods)
}

func TestListNearestStores_FindsGoodsAtAnyDistance(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"name": "Seoul"})
	owner.addGoodsTag(t, owner.createStoreWith(t, object{"name": "Busan", "lat": 35.156, "lng": 129.06}).ID, "dino")
	owner.addGoodsTag(t, owner.createStoreWith(t, object{"name": "Suwon", "lat": 37.266, "lng": 127.0}).ID, "dino")

	nearest := owner.listStores(t, "/stores/nearest?goods=dino&lat=37.55&lng=126.92")

	assert.Equal(t, []string{"Suwon", "Busan"}, listStoreNames(nearest))
}

func TestListSimilarStores_ComparesNames(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"name": "Orbit Capsules", "lat": 37.55, "lng": 126.92})

	for name, expectedCount := range map[string]int{
		"ORBITCAPSULES": 1, "Orbit": 1, "Orbit Capsules Hongdae": 1, "Orbet Capsule": 1,
		"Capsule Corner": 0, "O": 0,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Len(t, owner.listStores(t, "/stores/similar?lat=37.55&lng=126.92&name="+url.QueryEscape(name)), expectedCount)
		})
	}
}

func TestListSimilarStores_CoversHundredMeters(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"name": "Orbit, 89 m north", "lat": 37.5508, "lng": 126.92})
	owner.createStoreWith(t, object{"name": "Orbit, 125 m north-east", "lat": 37.5508, "lng": 126.921})

	similar := owner.listStores(t, "/stores/similar?lat=37.55&lng=126.92&name=Orbit")

	assert.Equal(t, []string{"Orbit, 89 m north"}, listStoreNames(similar))
}

func TestListUserStores_ReturnsThatMembersStoresNewestFirst(t *testing.T) {
	t.Parallel()
	server, _, member := newStoreScenario(t)
	member.createStoreWith(t, object{"name": "Older"})
	member.createStoreWith(t, object{"name": "Newer"})

	owned := listAllPages[apigen.StoreSummary](t, server.visitor, buildUserPath(member)+"/stores?limit=1")

	assert.Equal(t, []string{"Newer", "Older"}, listStoreNames(owned))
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
