package gazetteer

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadGazetteer(tb testing.TB) *Gazetteer {
	tb.Helper()
	gazetteer, err := Load()
	require.NoError(tb, err)
	return gazetteer
}

func TestLoad_ReturnsOneInstance(t *testing.T) {
	t.Parallel()

	first, second := loadGazetteer(t), loadGazetteer(t)

	assert.Same(t, first, second)
}

func TestParseGazetteer_RejectsTruncatedData(t *testing.T) {
	t.Parallel()

	_, err := parseGazetteer(embeddedData[:1000])

	assert.ErrorContains(t, err, "decode gazetteer data")
}

func TestData_HasNeighborhoodsInEveryProvince(t *testing.T) {
	t.Parallel()

	provinces := map[string]bool{}
	for _, area := range loadGazetteer(t).neighborhoods {
		for area.parent != nil {
			area = area.parent
		}
		provinces[area.koreanName] = true
	}

	assert.Len(t, provinces, 17)
}

func TestData_HasAtLeast100Aliases(t *testing.T) {
	t.Parallel()
	const aliasZoom = 15

	aliases := map[*entry]bool{}
	for _, name := range loadGazetteer(t).names {
		if name.entry.zoom == aliasZoom {
			aliases[name.entry] = true
		}
	}

	assert.GreaterOrEqual(t, len(aliases), 100)
}

func TestData_HasValidTimeZones(t *testing.T) {
	t.Parallel()
	timeZones := map[string]bool{}
	for _, city := range loadGazetteer(t).cities {
		timeZones[city.timeZone] = true
	}

	for timeZone := range timeZones {
		_, err := time.LoadLocation(timeZone)

		assert.NoError(t, err)
	}
}
