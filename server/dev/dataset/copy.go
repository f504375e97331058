package dataset

import (
	"context"
	"fmt"
	"iter"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"
)

// rowWriter takes the values of one row, in the order of the table's columns.
type rowWriter func(values ...any)

type table struct {
	name     string
	generate func(Random, rowWriter)
	columns  string
}

func (d Dataset) listTables() []table {
	return []table{
		{"posts", d.generatePosts, "id author_id store_id kind text text_key image_ids status created_at"},
		{"comments", d.generateComments, "id post_id author_id parent_id text status created_at"},
		{"likes", d.generateReactions, "post_id user_id created_at"},
		{"post_views", d.generateReactions, "post_id user_id last_counted_at"},
		{"users", d.generateUsers, "id provider provider_sub nickname nickname_key avatar_id role created_at"},
		{"blocks", d.generateBlocks, "blocker_id blocked_id created_at"},
		{"saved_stores", d.generateSavedStores, "user_id store_id created_at"},
		{"watches", d.generateWatches, "id user_id label label_key created_at"},
		{"stores", d.generateStores, `id owner_id name name_key search_key categories description tags image_ids
			phone website lat lng geohash address time_zone opening_hours status created_at updated_at`},
		{"reviews", d.generateReviews, "id store_id author_id rating text status created_at"},
		{"goods_tags", d.generateGoodsTags, "id store_id creator_id label label_key availability reported_at status"},
	}
}

func (d Dataset) copyTables(ctx context.Context, pool *pgxpool.Pool) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, table := range d.listTables() {
		group.Go(func() error { return d.copyTable(ctx, pool, table) })
	}
	return group.Wait()
}

func (d Dataset) copyTable(ctx context.Context, pool *pgxpool.Pool, table table) error {
	getNextRow, stop := iter.Pull(func(yield func([]any) bool) {
		isCopying := true
		table.generate(d.NewRandom(table.name), func(values ...any) { isCopying = isCopying && yield(values) })
	})
	defer stop()

	source := pgx.CopyFromFunc(func() ([]any, error) {
		values, _ := getNextRow()
		return values, nil
	})
	if _, err := pool.CopyFrom(ctx, pgx.Identifier{table.name}, strings.Fields(table.columns), source); err != nil {
		return fmt.Errorf("copy rows to %s: %w", table.name, err)
	}
	return nil
}
