package stores

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apperror"
)

func FuzzParseBoundingBox_AcceptsOnlyBoxesWithinWorld(f *testing.F) {
	for _, text := range []string{
		"126.9,37.5,127.0,37.6", "-180,-90,180,90", "NaN,0,1,1", "0,0,Inf,1", "0x1p-2, 0 ,1e2,1", "2,0,1,1", "1,2,3", "\x00",
	} {
		f.Add(text)
	}

	f.Fuzz(func(t *testing.T, text string) {
		bounds, err := ParseBoundingBox(text)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}

		assert.False(t, math.IsNaN(bounds.Center().Lon()+bounds.Center().Lat()))
		assert.False(t, bounds.IsEmpty())
		assert.Equal(t, worldBounds, worldBounds.Union(bounds))
	})
}
