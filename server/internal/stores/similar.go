package stores

import (
	"context"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/agnivade/levenshtein"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"degul.app/server/internal/access"
	"degul.app/server/internal/textnorm"
)

const (
	similarStoreRadiusMeters = 100
	maxSimilarStoreCount     = 5
)

// ListSimilarStores returns the visible stores within 100 m of point whose name resembles name,
// nearest first. They may be the store that the viewer is about to register.
func (s *Service) ListSimilarStores(
	ctx context.Context, viewer access.Viewer, point orb.Point, name string,
) ([]Summary, error) {
	filter := AreaFilter{Bounds: geo.NewBoundAroundPoint(point, similarStoreRadiusMeters)}
	area, err := s.selectNearest(ctx, viewer, filter, point, maxAreaStoreCount)
	if err != nil {
		return nil, err
	}

	similar := slices.DeleteFunc(area.Stores, func(store Summary) bool {
		distanceMeters := geo.DistanceHaversine(point, orb.Point{store.Lng, store.Lat})
		return distanceMeters > similarStoreRadiusMeters || !areNamesSimilar(store.Name, name)
	})
	return similar[:min(len(similar), maxSimilarStoreCount)], nil
}

// areNamesSimilar reports whether one name contains the other, or at most a third of the longer one differs.
func areNamesSimilar(firstName, secondName string) bool {
	first, second := textnorm.BuildKey(firstName), textnorm.BuildKey(secondName)
	firstLength, secondLength := utf8.RuneCountInString(first), utf8.RuneCountInString(second)
	if min(firstLength, secondLength) < minNameLength {
		return false
	}
	return strings.Contains(first, second) ||
		strings.Contains(second, first) ||
		levenshtein.ComputeDistance(first, second) <= max(firstLength, secondLength)/3
}
