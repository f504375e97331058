package goods

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
	"degul.app/server/internal/transaction"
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

// suggestLabelsSQL has two phases, like a post search. A common term fills the list from the most
// common labels. A rare term does not, but has few matches in the gram index.
const suggestLabelsSQL = `
	WITH common_matches AS (
		SELECT *
		FROM (SELECT label_key, store_count FROM goods_labels ORDER BY store_count DESC, label_key LIMIT 1000) AS labels
		WHERE strpos(label_key, @key) > 0
		ORDER BY store_count DESC, label_key
		LIMIT @row_limit
	), matches AS (
		SELECT * FROM common_matches
		UNION
		SELECT label_key, store_count FROM goods_labels WHERE label_key = @key
		UNION
		SELECT label_key, store_count
		FROM goods_labels
		WHERE @key <> '' AND (SELECT count(*) FROM common_matches) < @row_limit
			AND build_grams(label_key) @@ (SELECT @gram_query::text::tsquery) AND strpos(label_key, @key) > 0
	)
	SELECT (SELECT label FROM goods_labels WHERE label_key = matches.label_key), store_count
	FROM matches
	WHERE store_count > 0
	ORDER BY label_key = @key DESC, store_count DESC, label_key
	LIMIT @row_limit`

// SuggestLabels returns the labels that contain query: an exact match first, then the most common.
func (s *Service) SuggestLabels(ctx context.Context, query string) ([]Label, error) {
	key := textnorm.BuildKey(query)
	rows, err := s.Pool.Query(ctx, suggestLabelsSQL,
		postgres.NamedArgs{"key": key, "gram_query": postgres.BuildGramQuery(key), "row_limit": maxLabelCount})
	if err != nil {
		return nil, fmt.Errorf("select goods labels: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[Label])
}

// ListTrendingLabels returns the labels with the most stock reports in the last 7 days. A member
// counts once for each store. An older report counts until DeleteExpiredReports runs.
func (s *Service) ListTrendingLabels(ctx context.Context) ([]Label, error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT label, store_count
		FROM goods_labels
		WHERE report_count > 0
		ORDER BY report_count DESC, label_key
		LIMIT $1`,
		maxLabelCount)
	if err != nil {
		return nil, fmt.Errorf("select trending goods labels: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[Label])
}

// DeleteExpiredReports removes the stock reports before the trending period from the report counts.
func (s *Service) DeleteExpiredReports(ctx context.Context) error {
	err := s.Transactions.Run(ctx, func(tx *transaction.Tx) error {
		_, err := tx.Exec(ctx, `DELETE FROM stock_reports WHERE reported_at <= $1`, s.Now().Add(-trendingPeriod))
		return err
	})
	if err != nil {
		return fmt.Errorf("delete expired stock reports: %w", err)
	}
	return nil
}
