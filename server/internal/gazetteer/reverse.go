package gazetteer

import (
	"context"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
)

// maxBoundaryDistanceDegrees is about 5 km: enough for gaps between polygons, piers and bridges.
const maxBoundaryDistanceDegrees = 0.05

// Location describes a point.
type Location struct {
	// Address is precise to the neighbourhood in Korea and to the city elsewhere.
	Address string
	// TimeZone is an IANA name, such as "Asia/Seoul".
	TimeZone string
}

// ReverseGeocode returns the Korean neighbourhood that contains point, else the nearest one within
// about 5 km, else the nearest city. The error is always nil.
func (g *Gazetteer) ReverseGeocode(_ context.Context, point orb.Point, language Language) (Location, error) {
	result := g.findContainingNeighborhood(point)
	if result == nil {
		result = g.findNearbyNeighborhood(point)
	}
	if result == nil {
		result = g.findNearestCity(point)
	}
	return Location{Address: result.formatAddress(language), TimeZone: result.timeZone}, nil
}

func (g *Gazetteer) findContainingNeighborhood(point orb.Point) *entry {
	for _, neighborhood := range g.neighborhoods {
		if neighborhood.boundingBox.Contains(point) && planar.MultiPolygonContains(neighborhood.boundary, point) {
			return neighborhood
		}
	}
	return nil
}

func (g *Gazetteer) findNearbyNeighborhood(point orb.Point) *entry {
	searchBox := point.Bound().Pad(maxBoundaryDistanceDegrees)

	var nearest *entry
	minDistance := maxBoundaryDistanceDegrees
	for _, neighborhood := range g.neighborhoods {
		if !neighborhood.boundingBox.Intersects(searchBox) {
			continue
		}
		if distance := planar.DistanceFrom(neighborhood.boundary, point); distance < minDistance {
			nearest, minDistance = neighborhood, distance
		}
	}
	return nearest
}

func (g *Gazetteer) findNearestCity(point orb.Point) *entry {
	nearest, minDistance := g.cities[0], math.Inf(1)
	for _, city := range g.cities {
		if distance := geo.Distance(*city.center, point); distance < minDistance {
			nearest, minDistance = city, distance
		}
	}
	return nearest
}
