package stores

import "degul.app/server/internal/access"

const (
	boundsSQL = `box(project_coordinate(@west, @south), project_coordinate(@east, @north))`
	centerSQL = `project_coordinate(@center_lng, @center_lat)`

	// nearestFirstSQL has no limit, but the planner cannot tell. It therefore chooses the nearest-neighbour
	// scan, and keeps the other filters outside the subquery, where their estimates cannot change that choice.
	nearestFirstSQL = `ORDER BY distance LIMIT (SELECT NULL::bigint)`
)

// hasCategorySQL has the form that the location index can check without reading the store.
const hasCategorySQL = ` AND array_to_tsvector(categories) @@ @category_query::tsquery`

// goodsStoresByDistanceSQL selects the stores that have a matching active tag, whoever added it.
const goodsStoresByDistanceSQL = `(
	SELECT store_id, location <-> ` + centerSQL + ` AS distance
	FROM store_goods_search
	WHERE location <@ ` + boundsSQL + ` AND grams @@ @gram_query::tsquery AND label_keys LIKE ANY(@goods_patterns)
	` + nearestFirstSQL + `
) AS candidates` + JoinByIDSQL

// groundDistanceOrderSQL orders by the haversine of the angle between a store and the centre.
const groundDistanceOrderSQL = `
	ORDER BY
		sin(radians(lat - @center_lat) / 2) ^ 2
			+ cos(radians(lat)) * cos(radians(@center_lat)) * sin(radians(lng - @center_lng) / 2) ^ 2,
		id`

// buildCandidatesSQL returns the source of SelectSummaries for the @candidate_count matching stores
// that have the least planar distance.
func buildCandidatesSQL(hasCategories, hasGoods bool) string {
	var categoryCondition string
	if hasCategories {
		categoryCondition = hasCategorySQL
	}

	source, condition := goodsStoresByDistanceSQL, categoryCondition+" AND "+hasUnblockedGoodsSQL
	if !hasGoods {
		source, condition = buildStoresByDistanceSQL(categoryCondition), ""
	}
	return `(
		SELECT stores.*
		FROM ` + source + `
		WHERE ` + access.StoreVisibleSQL + condition + `
			AND (coalesce(cardinality(@geohash_prefixes::text[]), 0) = 0 OR geohash ^@ ANY(@geohash_prefixes))
			AND (NOT @is_open_now OR ` + isOpenSQL + `)
		ORDER BY distance
		LIMIT @candidate_count
	) AS stores`
}

func buildStoresByDistanceSQL(condition string) string {
	return `(
		SELECT *, project_coordinate(lng, lat) <-> ` + centerSQL + ` AS distance
		FROM ` + TableSQL + `
		WHERE status <> 'deleted' AND project_coordinate(lng, lat) <@ ` + boundsSQL + condition + `
		` + nearestFirstSQL + `
	) AS stores`
}
