package stores

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"degul.app/server/internal/access"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
)

const (
	maxAreaStoreCount    = 200
	maxNearestStoreCount = 5
	// extraCandidateCount makes up for the index ordering by planar instead of ground distance.
	extraCandidateCount = 100
)

// AreaFilter selects the stores of a map viewport. An empty list or text matches every store.
type AreaFilter struct {
	Bounds          orb.Bound
	GeohashPrefixes []string
	Categories      []string
	// Goods is a substring of a goods tag.
	Goods     string
	IsOpenNow bool
}

// Area holds the stores around a point. HasMore reports that more than Stores matched.
type Area struct {
	Stores  []Summary
	HasMore bool
}

// proximityQuery selects the stores that satisfy conditions and goods and are nearest center.
type proximityQuery struct {
	center     orb.Point
	limit      int
	goods      string
	conditions string
	args       pgx.NamedArgs
}

// ListStoresInArea returns the 200 visible stores that match filter and are nearest the centre of
// its bounds, nearest first.
func (s *Service) ListStoresInArea(ctx context.Context, viewer access.Viewer, filter AreaFilter) (Area, error) {
	conditions := `
		AND project_coordinate(lng, lat) <@ box(project_coordinate(@west, @south), project_coordinate(@east, @north))
		AND (coalesce(cardinality(@categories::text[]), 0) = 0 OR categories && @categories)
		AND (coalesce(cardinality(@geohash_prefixes::text[]), 0) = 0 OR geohash ^@ ANY(@geohash_prefixes))`
	if filter.IsOpenNow {
		conditions += " AND " + isOpenSQL
	}

	return s.selectNearest(ctx, viewer, proximityQuery{
		center:     filter.Bounds.Center(),
		limit:      maxAreaStoreCount,
		goods:      filter.Goods,
		conditions: conditions,
		args: pgx.NamedArgs{
			"west":             filter.Bounds.Left(),
			"south":            filter.Bounds.Bottom(),
			"east":             filter.Bounds.Right(),
			"north":            filter.Bounds.Top(),
			"categories":       filter.Categories,
			"geohash_prefixes": filter.GeohashPrefixes,
		},
	})
}

// ListNearestStores returns the 5 visible stores nearest center that have a goods tag containing goods.
func (s *Service) ListNearestStores(
	ctx context.Context, viewer access.Viewer, center orb.Point, goods string,
) ([]Summary, error) {
	area, err := s.selectNearest(ctx, viewer, proximityQuery{center: center, limit: maxNearestStoreCount, goods: goods})
	return area.Stores, err
}

func (s *Service) selectNearest(ctx context.Context, viewer access.Viewer, query proximityQuery) (Area, error) {
	var goodsPatterns []string
	if goodsKey := textnorm.BuildKey(query.goods); goodsKey != "" {
		goodsPatterns = postgres.BuildSubstringPatterns(goodsKey)
		query.conditions += " AND EXISTS (SELECT FROM goods_tags WHERE store_id = stores.id AND " + goodsMatchSQL + ")"
	}
	args := viewer.BindArgs(pgx.NamedArgs{
		"goods_patterns":  goodsPatterns,
		"center_lng":      query.center.Lon(),
		"center_lat":      query.center.Lat(),
		"candidate_count": query.limit + extraCandidateCount,
	})
	maps.Copy(args, query.args)

	// The planner chooses the nearest-neighbour scan only when the limit is a subquery.
	candidates, err := s.SelectSummaries(ctx, s.Pool, query.conditions+`
		ORDER BY project_coordinate(lng, lat) <-> project_coordinate(@center_lng, @center_lat)
		LIMIT (SELECT @candidate_count::integer)`,
		args)
	if err != nil {
		return Area{}, err
	}

	slices.SortStableFunc(candidates, func(first, second Summary) int {
		return cmp.Compare(first.measureDistance(query.center), second.measureDistance(query.center))
	})
	area := Area{Stores: candidates[:min(len(candidates), query.limit)], HasMore: len(candidates) > query.limit}
	return area, s.SetMatchedGoods(ctx, viewer, area.Stores, goodsPatterns)
}

// measureDistance returns the haversine distance to point in metres.
func (s *Summary) measureDistance(point orb.Point) float64 {
	return geo.DistanceHaversine(point, orb.Point{s.Lng, s.Lat})
}
