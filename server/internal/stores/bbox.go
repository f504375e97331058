package stores

import (
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"degul.app/server/internal/apperror"
)

// ParseBoundingBox parses "west,south,east,north" in degrees. The box cannot cross the antimeridian.
func ParseBoundingBox(text string) (orb.Bound, error) {
	var degrees []float64
	for part := range strings.SplitSeq(text, ",") {
		value, err := strconv.ParseFloat(strings.TrimSpace(part), 64)
		if err != nil {
			return orb.Bound{}, newBoundingBoxError(text)
		}
		degrees = append(degrees, value)
	}
	if len(degrees) != 4 {
		return orb.Bound{}, newBoundingBoxError(text)
	}

	west, south, east, north := degrees[0], degrees[1], degrees[2], degrees[3]
	if !isOrderedWithin(west, east, 180) || !isOrderedWithin(south, north, 90) {
		return orb.Bound{}, newBoundingBoxError(text)
	}
	return orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}, nil
}

// isOrderedWithin is false if low or high is NaN.
func isOrderedWithin(low, high, limit float64) bool {
	return -limit <= low && low <= high && high <= limit
}

func newBoundingBoxError(text string) error {
	return apperror.NewInvalidField("bbox", apperror.FieldInvalid,
		"bbox must be west,south,east,north with -180 ≤ west ≤ east ≤ 180 and -90 ≤ south ≤ north ≤ 90, received %.100q",
		text)
}
