package stores

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/postgres"
)

// isTagMatchableSQL excludes hidden tags for every viewer, because a match cannot be marked as hidden.
var isTagMatchableSQL = "goods_tags.status = 'active' AND " + access.GoodsTagVisibleSQL

// hasUnblockedGoodsSQL holds unless the viewer's blocks cover every matching tag of a store that has
// one. It reads only the tags of the stores where a blocked member created one, with a scalar
// subquery because the planner could turn EXISTS into a scan of every tag.
var hasUnblockedGoodsSQL = `(stores.id NOT IN (
	SELECT store_id
	FROM goods_tags
	WHERE creator_id = ANY(ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = @viewer_id))
) OR (
	SELECT true
	FROM goods_tags
	WHERE goods_tags.store_id = stores.id AND label_key LIKE ANY(@goods_patterns) AND ` + isTagMatchableSQL + `
	LIMIT 1
))`

// GoodsMatch is a goods tag that a search or filter matched, with its latest stock report.
type GoodsMatch struct {
	Label        string
	Availability string
	ReportedAt   time.Time
}

// SetMatchedGoods sets MatchedGoods of each of summaries to the goods tag that matches the most of
// the LIKE patterns. Among equals it chooses the shortest label, which is the closest match.
func (s *Service) SetMatchedGoods(ctx context.Context, viewer access.Viewer, summaries []Summary, patterns []string) error {
	if len(summaries) == 0 || len(patterns) == 0 {
		return nil
	}
	indexByStoreID := map[uuid.UUID]int{}
	for index, summary := range summaries {
		indexByStoreID[summary.ID] = index
	}

	rows, err := s.Pool.Query(ctx, `
		SELECT DISTINCT ON (store_id) store_id, label, availability, reported_at
		FROM goods_tags
		WHERE store_id = ANY(@store_ids) AND label_key LIKE ANY(@goods_patterns::text[]) AND `+isTagMatchableSQL+`
		ORDER BY
			store_id,
			(SELECT count(*) FROM unnest(@goods_patterns::text[]) AS pattern WHERE label_key LIKE pattern) DESC,
			length(label_key),
			reported_at DESC`,
		viewer.BindArgs(postgres.NamedArgs{"store_ids": slices.Collect(maps.Keys(indexByStoreID)), "goods_patterns": patterns}))
	if err != nil {
		return fmt.Errorf("select matching goods tags: %w", err)
	}

	var storeID uuid.UUID
	var match GoodsMatch
	_, err = pgx.ForEachRow(rows, []any{&storeID, &match.Label, &match.Availability, &match.ReportedAt}, func() error {
		summaries[indexByStoreID[storeID]].MatchedGoods = new(match)
		return nil
	})
	return err
}
