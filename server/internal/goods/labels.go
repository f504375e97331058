package goods

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/textnorm"
)

const (
	maxLabelCount  = 8
	trendingPeriod = 7 * 24 * time.Hour
)

// Label is a goods label and the number of active stores that have it as an active tag.
type Label struct {
	Text       string
	StoreCount int
}

// SuggestLabels returns the labels that contain query: an exact match first, then the most common.
func (s *Service) SuggestLabels(ctx context.Context, query string) ([]Label, error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT label, store_count
		FROM (
			SELECT * FROM goods_labels WHERE label_key = $1
			UNION
			(SELECT * FROM goods_labels WHERE strpos(label_key, $1) > 0 ORDER BY store_count DESC, label_key LIMIT $2)
		) AS labels
		WHERE store_count > 0
		ORDER BY label_key = $1 DESC, store_count DESC, label_key
		LIMIT $2`,
		textnorm.BuildKey(query), maxLabelCount)
	if err != nil {
		return nil, fmt.Errorf("select goods labels: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[Label])
}

// ListTrendingLabels returns the labels with the most stock reports in the last 7 days. A member
// counts once for each store.
func (s *Service) ListTrendingLabels(ctx context.Context) ([]Label, error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT goods_labels.label, goods_labels.store_count
		FROM stock_reports
		JOIN goods_tags ON goods_tags.id = stock_reports.tag_id AND goods_tags.status = 'active'
		JOIN stores ON stores.id = goods_tags.store_id AND stores.status = 'active'
		JOIN goods_labels ON goods_labels.label_key = goods_tags.label_key
		WHERE stock_reports.reported_at > $1
		GROUP BY goods_labels.label_key
		ORDER BY count(*) DESC, goods_labels.label_key
		LIMIT $2`,
		s.Now().Add(-trendingPeriod), maxLabelCount)
	if err != nil {
		return nil, fmt.Errorf("select trending goods labels: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[Label])
}
