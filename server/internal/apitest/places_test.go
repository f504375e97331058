package apitest

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/fakeplaces"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/gazetteer"
)

func (c *testClient) getFirstPlace(t *testing.T, query string) orb.Point {
	t.Helper()
	places := decodeBody[apigen.PlaceList](t, c.get(t, "/places?"+query), http.StatusOK).Items
	require.NotEmpty(t, places)
	return orb.Point{places[0].Lng, places[0].Lat}
}

func TestSuggestPlaces_ReturnsPositionOfMatchingPlace(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	actual := server.visitor.getFirstPlace(t, "q="+url.QueryEscape("부산 서면"))

	assert.Less(t, geo.DistanceHaversine(orb.Point{129.059, 35.158}, actual), 2000.0)
}

func TestSuggestPlaces_RanksHomonymNearGivenPositionFirst(t *testing.T) {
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

func TestSuggestPlaces_FollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for language, expected := range map[string]string{"ko-KR": "홍대", "en": "Hongdae"} {
		response := server.visitor.withHeader("Accept-Language", language).get(t, "/places?q=hongdae")

		assert.Equal(t, expected, decodeBody[apigen.PlaceList](t, response, http.StatusOK).Items[0].Name)
	}
}

func TestSuggestPlaces_ReturnsEveryFieldOfPlace(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) {
		place := gazetteer.Place{Name: "Hongdae", Region: "Seoul", Lat: 37.5, Lng: 126.9, Zoom: 15}
		s.dependencies.Gazetteer = fakeplaces.Gazetteer{Places: []gazetteer.Place{place}}
	})

	actual := decodeBody[apigen.PlaceList](t, server.visitor.get(t, "/places?q=a"), http.StatusOK).Items

	assert.Equal(t, []apigen.Place{{Name: "Hongdae", Region: "Seoul", Lat: 37.5, Lng: 126.9, Zoom: 15}}, actual)
}
