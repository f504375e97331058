package apitest

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

func (c *testClient) getFirstPlace(t *testing.T, query string) orb.Point {
	t.Helper()
	places := decodeBody[apigen.PlaceList](t, c.get(t, "/places?"+query), http.StatusOK).Items
	require.NotEmpty(t, places)
	return orb.Point{places[0].Lng, places[0].Lat}
}

func TestSuggestPlaces_PutsExpectedPlaceFirst(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for query, expected := range map[string]orb.Point{
		"홍대":      {126.922, 37.555},
		"Hongdae": {126.922, 37.555},
		"강남역":     {127.028, 37.498},
		"성수":      {127.056, 37.545},
		"부산 서면":   {129.059, 35.158},
		"Tokyo":   {139.692, 35.690},
	} {
		t.Run(query, func(t *testing.T) {
			actual := server.visitor.getFirstPlace(t, "q="+url.QueryEscape(query))

			assert.Less(t, geo.DistanceHaversine(expected, actual), 2000.0)
		})
	}
}

func TestSuggestPlaces_PrefersNamesakeNearGivenPosition(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	actual := server.visitor.getFirstPlace(t, "lat=35.1&lng=129.03&q="+url.QueryEscape("중구"))

	assert.Less(t, geo.DistanceHaversine(orb.Point{129.03, 35.1}, actual), 5000.0)
}

func TestReverseGeocode_FollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for language, expected := range map[string]string{"ko-KR": "서울특별시 마포구 서교동", "en": "Seogyo-dong"} {
		response := server.visitor.withHeader("Accept-Language", language).get(t, "/geocode/reverse?lat=37.5535&lng=126.9215")

		assert.Contains(t, decodeBody[apigen.Address](t, response, http.StatusOK).Address, expected)
	}
}
