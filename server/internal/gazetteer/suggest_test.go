package gazetteer

import (
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	seoulCenter = orb.Point{126.978, 37.5665}
	busanCenter = orb.Point{129.075, 35.1796}
)

func suggestPlaces(t *testing.T, query string, near *orb.Point, language Language) []Place {
	t.Helper()
	places, err := loadGazetteer(t).SuggestPlaces(t.Context(), query, near, language)
	require.NoError(t, err)
	return places
}

func suggestFirstPlace(t *testing.T, query string, near *orb.Point, language Language) Place {
	t.Helper()
	places := suggestPlaces(t, query, near, language)
	require.NotEmpty(t, places, "query %q", query)
	return places[0]
}

func TestSuggestPlaces_RanksWellKnownPlaceFirst(t *testing.T) {
	t.Parallel()

	for query, expected := range map[string]struct{ name, region string }{
		"홍대":              {"Hongdae", "Mapo-gu, Seoul"},
		"Hongdae":         {"Hongdae", "Mapo-gu, Seoul"},
		"강남역":             {"Gangnam Station", "Gangnam-gu, Seoul"},
		"Gangnam Station": {"Gangnam Station", "Gangnam-gu, Seoul"},
		"성수":              {"Seongsu", "Seongdong-gu, Seoul"},
		"부산 서면":           {"Seomyeon", "Busanjin-gu, Busan"},
		"Busan Seomyeon":  {"Seomyeon", "Busanjin-gu, Busan"},
		"서면":              {"Seomyeon", "Busanjin-gu, Busan"},
		"서울":              {"Seoul", ""},
		"서울역":             {"Seoul Station", "Yongsan-gu, Seoul"},
		"수원":              {"Suwon-si", "Gyeonggi-do"},
		"Tokyo":           {"Tokyo", "Japan"},
		"도쿄":              {"Tokyo", "Japan"},
		"Akihabara":       {"Akihabara", "Tokyo, Japan"},
		"아키하바라":           {"Akihabara", "Tokyo, Japan"},
		"Paris":           {"Paris", "France"},
	} {
		t.Run(query, func(t *testing.T) {
			for _, near := range []*orb.Point{nil, &seoulCenter, &busanCenter} {
				actual := suggestFirstPlace(t, query, near, English)

				assert.Equal(t, expected.name, actual.Name, "near %v", near)
				assert.Equal(t, expected.region, actual.Region, "near %v", near)
			}
		})
	}
}

func TestSuggestPlaces_LocatesPlaceWithin750Meters(t *testing.T) {
	t.Parallel()

	for query, expected := range map[string]orb.Point{
		"홍대":        {126.9236, 37.5563},
		"강남역":       {127.0276, 37.4979},
		"성수":        {127.0560, 37.5446},
		"서면":        {129.0592, 35.1578},
		"Akihabara": {139.7731, 35.6984},
	} {
		t.Run(query, func(t *testing.T) {
			actual := suggestFirstPlace(t, query, nil, English)

			assert.Less(t, geo.Distance(expected, orb.Point{actual.Lng, actual.Lat}), 750.0)
		})
	}
}

func TestSuggestPlaces_FormatsEnglishQueryResultInKorean(t *testing.T) {
	t.Parallel()

	actual := suggestFirstPlace(t, "Hongdae", nil, Korean)

	assert.Equal(t, "홍대", actual.Name)
	assert.Equal(t, "서울특별시 마포구", actual.Region)
}

func TestSuggestPlaces_ZoomFitsPlace(t *testing.T) {
	t.Parallel()

	for query, expected := range map[string]int{"강남역": 15, "서교동": 14, "마포구": 13, "부산": 11, "Tokyo": 11, "경기도": 9} {
		assert.Equal(t, expected, suggestFirstPlace(t, query, nil, English).Zoom, query)
	}
}

func TestSuggestPlaces_RanksNearerHomonymFirst(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Seoul", suggestFirstPlace(t, "중구", &seoulCenter, English).Region)
	assert.Equal(t, "Busan", suggestFirstPlace(t, "중구", &busanCenter, English).Region)
}

func TestSuggestPlaces_RegionOverridesProximity(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Daegu", suggestFirstPlace(t, "대구 중구", &seoulCenter, English).Region)
}

func TestSuggestPlaces_ReturnsAtMostEight(t *testing.T) {
	t.Parallel()

	assert.Len(t, suggestPlaces(t, "s", nil, English), 8)
}

func TestSuggestPlaces_OmitsRepeatedLabel(t *testing.T) {
	t.Parallel()

	assert.Len(t, suggestPlaces(t, "Springfield United States", nil, English), 1)
}

func TestSuggestPlaces_OmitsNeighborhoodAtPositionOfAlias(t *testing.T) {
	t.Parallel()

	assert.Len(t, suggestPlaces(t, "이태원", nil, Korean), 1)
}

func TestSuggestPlaces_ReturnsEmptyListForUnmatchableQuery(t *testing.T) {
	t.Parallel()

	for name, query := range map[string]string{
		"empty":         "",
		"whitespace":    " \u3000",
		"punctuation":   "%_-'",
		"invalid UTF-8": "\xff\xfe",
		"unknown name":  "zzqqxx",
		"wrong region":  "부산 홍대",
		"oversized":     strings.Repeat("제주", 1000),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, suggestPlaces(t, query, nil, English))
		})
	}
}
