package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) listGoods(t *testing.T, path string) []apigen.Goods {
	t.Helper()
	return decodeBody[apigen.GoodsList](t, c.get(t, path), http.StatusOK).Items
}

// createStoresWithGoods creates one store for each of labels.
func (c *testClient) createStoresWithGoods(t *testing.T, labels ...string) {
	t.Helper()
	for _, label := range labels {
		c.addGoodsTag(t, c.createStore(t).ID, label)
	}
}

func listLabels(goods []apigen.Goods) []string {
	return mapItems(goods, func(item apigen.Goods) string { return item.Label })
}

func TestSuggestGoods_ListsMostCommonForEmptyQuery(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	member.createStoresWithGoods(t, "dino", "whale", "whale")

	actual := member.listGoods(t, "/goods?q=")

	assert.Equal(t, []apigen.Goods{{Label: "whale", StoreCount: 2}, {Label: "dino", StoreCount: 1}}, actual)
}

func TestSuggestGoods_ListsExactMatchBeforeOtherMatches(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	member.createStoresWithGoods(t, "tiny bear", "tiny bear", "bear", "dino")

	actual := member.listGoods(t, "/goods?q=BEAR")

	assert.Equal(t, []string{"bear", "tiny bear"}, listLabels(actual))
}

func TestSuggestGoods_OmitsLabelOfDeletedStore(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	tag := owner.addGoodsTag(t, owner.createStore(t).ID, "dino")

	owner.deleteResource(t, buildStorePath(tag.StoreID))

	assert.Empty(t, owner.listGoods(t, "/goods"))
}

func TestListTrendingGoods_CountsOnlyLastSevenDays(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.createMember(t).createStoresWithGoods(t, "old", "old", "old")
	server.advanceClock(8 * 24 * time.Hour)
	server.createMember(t).createStoresWithGoods(t, "dino", "whale", "whale")

	actual := server.visitor.listGoods(t, "/goods/trending")

	assert.Equal(t, []string{"whale", "dino"}, listLabels(actual))
}

func TestListTrendingGoods_CountsRepeatedReportsOnce(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.createStoresWithGoods(t, "whale", "whale")
	tag := member.addGoodsTag(t, store.ID, "dino")
	for range 3 {
		member.reportAvailability(t, tag.ID, "in_stock")
	}

	actual := member.listGoods(t, "/goods/trending")

	assert.Equal(t, []string{"whale", "dino"}, listLabels(actual))
}
