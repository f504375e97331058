package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestListTrendingGoods_CountsOnlyLastSevenDays(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.createMember(t).createStoresWithGoods(t, "old", "old", "old")
	server.advanceClock(8 * 24 * time.Hour)
	server.createMember(t).createStoresWithGoods(t, "dino", "whale", "whale")
	server.runCleanup(t)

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

func TestListTrendingGoods_OmitsLabelOfDeletedStore(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	tag := owner.addGoodsTag(t, owner.createStore(t).ID, "dino")

	owner.deleteResource(t, buildStorePath(tag.StoreID))

	assert.Empty(t, owner.listGoods(t, "/goods/trending"))
}

func TestListTrendingGoods_ReturnsAtMostEight(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	member.createStoresWithGoods(t, strings.Split("abcdefghi", "")...)

	assert.Len(t, member.listGoods(t, "/goods/trending"), 8)
}
