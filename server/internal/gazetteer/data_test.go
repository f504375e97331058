package gazetteer

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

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
	require.NotEmpty(t, timeZones)

	for timeZone := range timeZones {
		_, err := time.LoadLocation(timeZone)

		assert.NoError(t, err)
	}
}
