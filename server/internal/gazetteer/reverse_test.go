package gazetteer

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func reverseGeocode(t *testing.T, point orb.Point, language Language) Location {
	t.Helper()
	location, err := loadGazetteer(t).ReverseGeocode(t.Context(), point, language)
	require.NoError(t, err)
	return location
}

func TestReverseGeocode_FormatsKoreanAddress(t *testing.T) {
	t.Parallel()

	actual := reverseGeocode(t, orb.Point{126.9215, 37.5535}, Korean)

	assert.Equal(t, Location{Address: "서울특별시 마포구 서교동", TimeZone: "Asia/Seoul"}, actual)
}

func TestReverseGeocode_FormatsEnglishAddress(t *testing.T) {
	t.Parallel()

	actual := reverseGeocode(t, orb.Point{126.9215, 37.5535}, English)

	assert.Equal(t, "Seogyo-dong, Mapo-gu, Seoul", actual.Address)
}

func TestReverseGeocode_IncludesCityOfDistrict(t *testing.T) {
	t.Parallel()

	actual := reverseGeocode(t, orb.Point{127.0300, 37.2650}, Korean)

	assert.Equal(t, "경기도 수원시 팔달구 인계동", actual.Address)
}

func TestReverseGeocode_NamesSejongOnce(t *testing.T) {
	t.Parallel()

	actual := reverseGeocode(t, orb.Point{127.2620, 36.5040}, Korean)

	assert.Equal(t, "세종특별자치시 어진동", actual.Address)
}

func TestReverseGeocode_UsesNearestNeighborhoodOffshore(t *testing.T) {
	t.Parallel()
	point := orb.Point{129.1700, 35.1520}
	require.Nil(t, loadGazetteer(t).findContainingNeighborhood(point))

	actual := reverseGeocode(t, point, Korean)

	assert.Equal(t, "부산광역시 해운대구 중동", actual.Address)
}

func TestReverseGeocode_UsesNearestCityOutsideKorea(t *testing.T) {
	t.Parallel()

	actual := reverseGeocode(t, orb.Point{2.3490, 48.8530}, English)

	assert.Equal(t, Location{Address: "Paris, France", TimeZone: "Europe/Paris"}, actual)
}

func TestReverseGeocode_AssignsTsushimaToJapan(t *testing.T) {
	t.Parallel()

	actual := reverseGeocode(t, orb.Point{129.2900, 34.2000}, English)

	assert.Equal(t, "Asia/Tokyo", actual.TimeZone)
}

func TestReverseGeocode_ReturnsLocationFarFromAnyCity(t *testing.T) {
	t.Parallel()

	for _, point := range []orb.Point{{0, 0}, {0, 90}, {0, -90}, {180, 0}, {-180, 0}} {
		actual := reverseGeocode(t, point, English)

		assert.NotEmpty(t, actual.Address, "point %v", point)
		assert.NotEmpty(t, actual.TimeZone, "point %v", point)
	}
}
