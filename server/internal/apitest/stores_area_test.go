package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

// hongdaeViewport is centred on 37.55, 126.92.
const hongdaeViewport = "bbox=126.90,37.53,126.94,37.57"

func (c *testClient) listStoresInArea(t *testing.T, query string) apigen.StoreArea {
	t.Helper()
	return decodeBody[apigen.StoreArea](t, c.get(t, "/stores?"+query), http.StatusOK)
}

func listStoreNames(stores []apigen.StoreSummary) []string {
	return mapItems(stores, func(store apigen.StoreSummary) string { return store.Name })
}

func TestListStoresInArea_ExcludesStoresOutsideBounds(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"name": "Inside", "lng": 126.9399})
	owner.createStoreWith(t, object{"name": "Outside", "lng": 126.9401})

	area := owner.listStoresInArea(t, hongdaeViewport)

	assert.Equal(t, []string{"Inside"}, listStoreNames(area.Items))
}

func TestListStoresInArea_OrdersByDistanceFromCenter(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"name": "1,110 m north", "lat": 37.56, "lng": 126.92})
	owner.createStoreWith(t, object{"name": "970 m east", "lat": 37.55, "lng": 126.931})

	area := owner.listStoresInArea(t, hongdaeViewport)

	assert.Equal(t, []string{"970 m east", "1,110 m north"}, listStoreNames(area.Items))
}

func TestListStoresInArea_MatchesAnySelectedCategory(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"name": "Figures", "categories": []string{"other", "figures"}})
	owner.createStoreWith(t, object{"name": "Cards", "categories": []string{"trading_cards"}})
	owner.createStoreWith(t, object{"name": "Capsules", "categories": []string{"capsule_toys"}})

	area := owner.listStoresInArea(t, hongdaeViewport+"&categories=figures,trading_cards")

	assert.ElementsMatch(t, []string{"Figures", "Cards"}, listStoreNames(area.Items))
}

func TestListStoresInArea_FiltersByGeohashPrefix(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	westCell := owner.createStoreWith(t, object{"name": "West", "lat": 37.55, "lng": 126.9135}).Geohash[:5]
	eastCell := owner.createStoreWith(t, object{"name": "East", "lat": 37.55, "lng": 126.9146}).Geohash[:5]

	for prefixes, expected := range map[string][]string{westCell: {"West"}, westCell + "," + eastCell: {"East", "West"}} {
		t.Run(prefixes, func(t *testing.T) {
			area := owner.listStoresInArea(t, hongdaeViewport+"&geohashPrefix="+prefixes)

			assert.Equal(t, expected, listStoreNames(area.Items))
		})
	}
}

func TestListStoresInArea_ReportsMoreThanTwoHundred(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	for range 201 {
		owner.createStore(t)
	}

	area := owner.listStoresInArea(t, hongdaeViewport)

	assert.Len(t, area.Items, 200)
	assert.True(t, area.HasMore)
}

func TestListStoresInArea_ReportsNoMoreAtExactlyTwoHundred(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	for range 200 {
		owner.createStore(t)
	}

	area := owner.listStoresInArea(t, hongdaeViewport)

	assert.False(t, area.HasMore)
}

func TestListStoresInArea_FiltersBeforeLimiting(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	for range 301 {
		owner.createStore(t)
	}
	owner.createStoreWith(t, object{"name": "Farthest", "lat": 37.569, "categories": []string{"figures"}})

	area := owner.listStoresInArea(t, hongdaeViewport+"&categories=figures")

	assert.Equal(t, []string{"Farthest"}, listStoreNames(area.Items))
}

func TestListStoresInArea_RejectsInvalidBounds(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for _, bbox := range []string{"1,2,3", "a,b,c,d", "NaN,0,1,1", "0,0,Inf,1", "2,0,1,1", "0,-91,1,1"} {
		t.Run(bbox, func(t *testing.T) {
			assertFieldError(t, server.visitor.get(t, "/stores?bbox="+bbox), "bbox", "invalid")
		})
	}
}

func TestListStoresInArea_RejectsInvalidFilter(t *testing.T) {
	t.Parallel()
	visitor := newTestServer(t).visitor

	for name, testCase := range map[string]struct{ parameter, value string }{
		"unknown category":           {"categories", "books"},
		"character outside alphabet": {"geohashPrefix", "wyda"},
		"65 prefixes":                {"geohashPrefix", strings.Repeat("wydm,", 64) + "wydm"},
	} {
		t.Run(name, func(t *testing.T) {
			response := visitor.get(t, "/stores?"+hongdaeViewport+"&"+testCase.parameter+"="+testCase.value)

			assertFieldError(t, response, testCase.parameter, "invalid")
		})
	}
}
