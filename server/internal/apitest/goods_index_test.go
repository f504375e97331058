package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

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

func TestListTrendingGoods_OmitsLabelOfDeletedStore(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	tag := owner.addGoodsTag(t, owner.createStore(t).ID, "dino")

	owner.deleteResource(t, buildStorePath(tag.StoreID))

	assert.Empty(t, owner.listGoods(t, "/goods/trending"))
}

func TestListStoresInArea_FindsGoodsOfMovedStore(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStoreWith(t, object{"lat": 35.18, "lng": 129.06})
	owner.addGoodsTag(t, store.ID, "dino")
	moved := object{"name": "Moved", "categories": []string{"other"}, "lat": 37.55, "lng": 126.92, "address": "Hongdae"}
	requireStatus(t, owner.put(t, buildStorePath(store.ID), moved), http.StatusOK)

	area := owner.listStoresInArea(t, hongdaeViewport+"&goods=dino")

	assert.Equal(t, []string{"Moved"}, listStoreNames(area.Items))
}
