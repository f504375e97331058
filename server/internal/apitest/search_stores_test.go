package apitest

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) searchStores(t *testing.T, query string) apigen.StoreSearchPage {
	t.Helper()
	return decodeBody[apigen.StoreSearchPage](t, c.get(t, "/search?scope=stores&q="+url.QueryEscape(query)), http.StatusOK)
}

func TestSearchStores_MatchesNameAddressTagsAndGoods(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStoreWith(t, object{"name": "Orbit", "address": "마포구", "tags": []string{"swap box"}, "description": "cozy"})
	owner.addGoodsTag(t, store.ID, "tiny bear")

	for query, expectedCount := range map[string]int{
		"": 1, "orb": 1, "마포": 1, "swapbox": 1, "bear": 1, "bear 마포": 1,
		"cozy": 0, "orbit마포": 0, "bear whale": 0,
	} {
		t.Run(query, func(t *testing.T) {
			assert.Len(t, owner.searchStores(t, query).Items, expectedCount)
		})
	}
}

func TestSearchStores_ListsNameMatchesFirstAcrossPages(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	for _, name := range []string{"Bear 1", "Tagged 1", "Bear 2", "Tagged 2"} {
		owner.createStoreWith(t, object{"name": name, "tags": []string{"bear"}})
	}

	matches := listAllPages[apigen.StoreSummary](t, owner, "/search?scope=stores&q=bear&limit=1")

	assert.Equal(t, []string{"Bear 2", "Bear 1", "Tagged 2", "Tagged 1"}, listStoreNames(matches))
}

func TestSearchStores_NamesMatchedTag(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"tags": []string{"Hongdae", "Swap box"}})

	page := owner.searchStores(t, "swap")

	assert.Equal(t, new("Swap box"), page.Items[0].MatchedTag)
}

func TestSearchStores_NamesGoodsTagThatMatchesMostTerms(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.addGoodsTag(t, store.ID, "tiny bear")
	member.addGoodsTag(t, store.ID, "bear")

	page := member.searchStores(t, "tiny bear")

	assert.Equal(t, "tiny bear", page.Items[0].MatchedGoods.Label)
}

func TestSearchStores_ReindexesRenamedStore(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStoreWith(t, object{"name": "Whale"})

	owner.updateStore(t, store.ID, object{"name": "Dino"})

	assert.Empty(t, owner.searchStores(t, "whale").Items)
	assert.Len(t, owner.searchStores(t, "dino").Items, 1)
}

func TestSearchStores_IgnoresRemovedGoodsTag(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)

	member.deleteResource(t, buildGoodsTagPath(member.addGoodsTag(t, store.ID, "whale").ID))

	assert.Empty(t, member.searchStores(t, "whale").Items)
}

func TestSearchStores_ListsNewestForEmptyQuery(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"name": "Older"})
	owner.createStoreWith(t, object{"name": "Newer"})

	page := owner.searchStores(t, "")

	assert.Equal(t, []string{"Newer", "Older"}, listStoreNames(page.Items))
}

func TestSearchStores_OmitsDeletedStore(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStore(t)

	owner.deleteResource(t, buildStorePath(store.ID))

	assert.Empty(t, owner.searchStores(t, store.Name).Items)
}
