package stores

const (
	boundsSQL = `box(project_coordinate(@west, @south), project_coordinate(@east, @north))`
	centerSQL = `project_coordinate(@center_lng, @center_lat)`

	// nearestFirstSQL has no limit, but the planner cannot tell. It therefore chooses the nearest-neighbour
	// scan, and keeps the other filters outside the subquery, where their estimates cannot change that choice.
	nearestFirstSQL = `ORDER BY distance LIMIT (SELECT NULL::bigint)`
)

// hasCategorySQL has the form that the location index can check without reading the store.
const hasCategorySQL = ` AND array_to_tsvector(categories) @@ @category_query::tsquery`

// goodsStoresByDistanceSQL selects a superset of the stores that satisfy hasGoodsSQL.
const goodsStoresByDistanceSQL = `(
	SELECT store_id, location <-> ` + centerSQL + ` AS distance
	FROM store_goods_search
	WHERE location <@ ` + boundsSQL + ` AND grams @@ @gram_query::tsquery
	` + nearestFirstSQL + `
) AS candidates` + JoinByIDSQL

const areaClausesSQL = `
		AND (coalesce(cardinality(@geohash_prefixes::text[]), 0) = 0 OR geohash ^@ ANY(@geohash_prefixes))
		AND (NOT @is_open_now OR ` + isOpenSQL + `)
	ORDER BY distance`

// buildAreaSQL returns the arguments of SelectSummaries for the matching stores, nearest first.
func buildAreaSQL(hasCategories, hasGoods bool) (source, clauses string) {
	var categoryCondition string
	if hasCategories {
		categoryCondition = hasCategorySQL
	}
	if hasGoods {
		return goodsStoresByDistanceSQL, categoryCondition + " AND " + hasGoodsSQL + areaClausesSQL
	}

	return `(
		SELECT *, project_coordinate(lng, lat) <-> ` + centerSQL + ` AS distance
		FROM ` + TableSQL + `
		WHERE status <> 'deleted' AND project_coordinate(lng, lat) <@ ` + boundsSQL + categoryCondition + `
		` + nearestFirstSQL + `
	) AS stores`, areaClausesSQL
}
