package stores

import (
	"cmp"
	"context"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"degul.app/server/internal/access"
)

const maxAreaStoreCount = 200

// AreaFilter selects the stores of a map viewport. An empty list matches every store.
type AreaFilter struct {
	Bounds          orb.Bound
	GeohashPrefixes []string
	Categories      []string
}

// Area holds the stores of a viewport. HasMore reports that more than Stores matched.
type Area struct {
	Stores  []Summary
	HasMore bool
}

// areaClausesSQL takes more candidates than the result holds, because the index orders by planar
// distance. The planner chooses the nearest-neighbour scan only when the limit is a subquery.
const areaClausesSQL = `
		AND project_coordinate(lng, lat) <@ box(project_coordinate(@west, @south), project_coordinate(@east, @north))
		AND (coalesce(cardinality(@categories::text[]), 0) = 0 OR categories && @categories)
		AND (coalesce(cardinality(@geohash_prefixes::text[]), 0) = 0 OR geohash ^@ ANY(@geohash_prefixes))
	ORDER BY project_coordinate(lng, lat) <-> project_coordinate(@center_lng, @center_lat)
	LIMIT (SELECT 300)`

// ListStoresInArea returns the 200 visible stores that match filter and are nearest the centre of
// its bounds, nearest first.
func (s *Service) ListStoresInArea(ctx context.Context, viewer access.Viewer, filter AreaFilter) (Area, error) {
	center := filter.Bounds.Center()
	candidates, err := s.selectSummaries(ctx, areaClausesSQL, viewer.BindArgs(pgx.NamedArgs{
		"west":             filter.Bounds.Left(),
		"south":            filter.Bounds.Bottom(),
		"east":             filter.Bounds.Right(),
		"north":            filter.Bounds.Top(),
		"center_lng":       center.Lon(),
		"center_lat":       center.Lat(),
		"categories":       filter.Categories,
		"geohash_prefixes": filter.GeohashPrefixes,
	}))
	if err != nil {
		return Area{}, err
	}

	slices.SortStableFunc(candidates, func(first, second Summary) int {
		return cmp.Compare(
			geo.DistanceHaversine(center, orb.Point{first.Lng, first.Lat}),
			geo.DistanceHaversine(center, orb.Point{second.Lng, second.Lat}),
		)
	})
	return Area{
		Stores:  candidates[:min(len(candidates), maxAreaStoreCount)],
		HasMore: len(candidates) > maxAreaStoreCount,
	}, nil
}
