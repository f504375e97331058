package gazetteer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
)

func TestSuggestPlaces_IgnoresFormatting(t *testing.T) {
	t.Parallel()

	for name, testCase := range map[string]struct{ query, canonicalQuery string }{
		"case":              {"hONGDAE", "Hongdae"},
		"extra spaces":      {"  강남  역 ", "강남역"},
		"missing space":     {"부산서면", "부산 서면"},
		"extra hyphen":      {"Hong-dae", "Hongdae"},
		"missing hyphen":    {"Seogyodong", "Seogyo-dong"},
		"NFD":               {norm.NFD.String("홍대"), "홍대"},
		"full width":        {"Ｔｏｋｙｏ", "Tokyo"},
		"missing diacritic": {"Sao Paulo", "São Paulo"},
	} {
		t.Run(name, func(t *testing.T) {
			expected := suggestPlaces(t, testCase.canonicalQuery, nil, English)

			actual := suggestPlaces(t, testCase.query, nil, English)

			assert.NotEmpty(t, actual)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestSuggestPlaces_IgnoresStationSuffix(t *testing.T) {
	t.Parallel()

	assertSameFirstPlace(t, map[string]string{
		"성수역":             "성수",
		"홍대입구역":           "홍대",
		"역삼역":             "역삼",
		"서면역 부산":          "서면",
		"Hongdae Station": "Hongdae",
		"Hongdae Sta":     "Hongdae",
	})
}

func TestSuggestPlaces_AcceptsRegionBeforeName(t *testing.T) {
	t.Parallel()

	assertSameFirstPlace(t, map[string]string{
		"서울 홍대":                    "홍대",
		"마포 서교동":                   "서교동",
		"서울특별시 마포구 서교동":            "서교동",
		"Gangwon Donghae Mukhojin": "묵호진동",
		"일본 도쿄":                    "도쿄",
		"Tokyo Akihabara":          "Akihabara",
	})
}

func TestSuggestPlaces_AcceptsRegionAfterName(t *testing.T) {
	t.Parallel()

	assertSameFirstPlace(t, map[string]string{
		"서면 부산":                       "서면",
		"서면 부":                        "서면",
		"서교동 서울 마포구":                  "서교동",
		"Seogyo-dong, Mapo-gu, Seoul": "Seogyo-dong",
		"Tokyo, Japan":                "Tokyo",
	})
}

func TestSuggestPlaces_AcceptsUnfinishedSyllable(t *testing.T) {
	t.Parallel()

	assertSameFirstPlace(t, map[string]string{
		"홍ㄷ":  "홍대",
		"강남여": "강남역",
		"돜":   "도쿄",
		"광호":  "광화문",
		"욼":   "울산",
	})
}

// assertSameFirstPlace asserts that each query has the first suggestion of its canonical query.
func assertSameFirstPlace(t *testing.T, canonicalQueriesByQuery map[string]string) {
	t.Helper()
	for query, canonicalQuery := range canonicalQueriesByQuery {
		t.Run(query, func(t *testing.T) {
			expected := suggestFirstPlace(t, canonicalQuery, &seoulCenter, Korean)

			actual := suggestFirstPlace(t, query, &seoulCenter, Korean)

			assert.Equal(t, expected, actual)
		})
	}
}
