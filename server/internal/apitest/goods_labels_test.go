package apitest

import (
	"net/http"
	"strings"
	"testing"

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

func TestSuggestGoods_FindsLabelOutsideMostCommon(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.execSQL(t, `
		INSERT INTO goods_labels (label_key, label, store_count)
		SELECT number, number, 2 FROM generate_series(1, 2000) AS number`)
	server.createMember(t).createStoresWithGoods(t, "고양이 키링")

	actual := server.visitor.listGoods(t, "/goods?q=키링")

	assert.Equal(t, []string{"고양이 키링"}, listLabels(actual))
}

func TestSuggestGoods_ReturnsAtMostEight(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	member.createStoresWithGoods(t, strings.Split("abcdefghi", "")...)

	assert.Len(t, member.listGoods(t, "/goods"), 8)
}

func TestAddGoodsTag_RemovesNumberSignOfAnyWidth(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)

	for _, label := range []string{"＃dino", "\u00A0#dino", "\u3000#dino", "\t#dino"} {
		assert.Equal(t, "dino", member.addGoodsTag(t, store.ID, label).Label, "%q", label)
	}
}
