package stores

import (
	"context"
	"strings"

	"github.com/paulmach/orb"

	"degul.app/server/internal/access"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
)

const (
	maxAreaStoreCount    = 200
	maxNearestStoreCount = 5
)

var worldBounds = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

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

// ListStoresInArea returns the 200 visible stores that match filter and are nearest the centre of
// its bounds, nearest first.
func (s *Service) ListStoresInArea(ctx context.Context, viewer access.Viewer, filter AreaFilter) (Area, error) {
	return s.selectNearest(ctx, viewer, filter, filter.Bounds.Center(), maxAreaStoreCount)
}

// ListNearestStores returns the 5 visible stores nearest center that have a goods tag containing goods.
func (s *Service) ListNearestStores(
	ctx context.Context, viewer access.Viewer, center orb.Point, goods string,
) ([]Summary, error) {
	area, err := s.selectNearest(ctx, viewer, AreaFilter{Bounds: worldBounds, Goods: goods}, center, maxNearestStoreCount)
	return area.Stores, err
}

func (s *Service) selectNearest(
	ctx context.Context, viewer access.Viewer, filter AreaFilter, center orb.Point, limit int,
) (Area, error) {
	goodsKey := textnorm.BuildKey(filter.Goods)
	var goodsPatterns []string
	if goodsKey != "" {
		goodsPatterns = postgres.BuildSubstringPatterns(goodsKey)
	}

	source := buildCandidatesSQL(len(filter.Categories) > 0, goodsKey != "")
	nearest, err := s.SelectSummaries(ctx, s.Pool, source, groundDistanceOrderSQL, limit+1,
		viewer.BindArgs(postgres.NamedArgs{
			"west":             filter.Bounds.Left(),
			"south":            filter.Bounds.Bottom(),
			"east":             filter.Bounds.Right(),
			"north":            filter.Bounds.Top(),
			"category_query":   strings.Join(filter.Categories, " | "),
			"geohash_prefixes": filter.GeohashPrefixes,
			"is_open_now":      filter.IsOpenNow,
			"goods_patterns":   goodsPatterns,
			"gram_query":       postgres.BuildGramQuery(goodsKey),
			"center_lng":       center.Lon(),
			"center_lat":       center.Lat(),
			// The extra candidates make up for the index ordering by planar instead of ground distance.
			"candidate_count": limit + (limit+1)/2,
		}))
	if err != nil {
		return Area{}, err
	}

	area := Area{Stores: nearest[:min(len(nearest), limit)], HasMore: len(nearest) > limit}
	return area, s.SetMatchedGoods(ctx, viewer, area.Stores, goodsPatterns)
}
