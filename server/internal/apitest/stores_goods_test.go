package apitest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) listStores(t *testing.T, path string) []apigen.StoreSummary {
	t.Helper()
	return decodeBody[apigen.StoreList](t, c.get(t, path), http.StatusOK).Items
}

func TestListStoresInArea_FiltersByGoods(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.addGoodsTag(t, owner.createStoreWith(t, object{"name": "Bears"}).ID, "tiny bear 2")
	owner.addGoodsTag(t, owner.createStoreWith(t, object{"name": "Whales"}).ID, "whale")

	area := owner.listStoresInArea(t, hongdaeViewport+"&goods=TinyBear")

	assert.Equal(t, []string{"Bears"}, listStoreNames(area.Items))
}

func TestListStoresInArea_FindsGoodsOfMovedStore(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStoreWith(t, object{"lat": 35.18, "lng": 129.06})
	owner.addGoodsTag(t, store.ID, "dino")
	owner.updateStore(t, store.ID, object{"lat": 37.55, "lng": 126.92})

	area := owner.listStoresInArea(t, hongdaeViewport+"&goods=dino")

	assert.Equal(t, []string{store.Name}, listStoreNames(area.Items))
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

func TestListNearestStores_ReturnsAtMostFive(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoresWithGoods(t, slices.Repeat([]string{"dino"}, 6)...)

	nearest := owner.listStores(t, "/stores/nearest?goods=dino&lat=37.55&lng=126.92")

	assert.Len(t, nearest, 5)
}

func TestListStoresInArea_CombinesGoodsFilterWithCategories(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	for _, category := range []string{"figures", "other"} {
		store := owner.createStoreWith(t, object{"name": category, "categories": []string{category}})
		owner.addGoodsTag(t, store.ID, "dino")
	}

	area := owner.listStoresInArea(t, hongdaeViewport+"&goods=dino&categories=figures")

	assert.Equal(t, []string{"figures"}, listStoreNames(area.Items))
}
