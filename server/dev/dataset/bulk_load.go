package dataset

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"
)

// Each query selects the statements that remove one kind of schema object, and those that restore it.
const (
	selectIndexesSQL = `
		SELECT array_agg('DROP INDEX ' || indexrelid::regclass), array_agg(pg_get_indexdef(indexrelid))
		FROM pg_index
		JOIN pg_class ON pg_class.oid = indrelid
		WHERE relnamespace = 'public'::regnamespace AND NOT indisunique`
	selectTriggersSQL = `
		SELECT
			ARRAY[string_agg(format('DROP TRIGGER %I ON %s', tgname, tgrelid::regclass), ';')],
			ARRAY[string_agg(pg_get_triggerdef(oid), ';')]
		FROM pg_trigger
		WHERE NOT tgisinternal`
	selectForeignKeysSQL = `
		SELECT
			ARRAY[string_agg(format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname), ';')],
			ARRAY[string_agg(
				format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)), ';'
			)]
		FROM pg_constraint
		WHERE contype = 'f'`
)

// runBulkLoad calls load without secondary indexes, triggers and foreign keys, and then restores them.
// Restoring a foreign key validates the loaded rows.
func runBulkLoad(ctx context.Context, pool *pgxpool.Pool, load func() error) error {
	var removalStages, restorationStages [][]string
	for _, query := range []string{selectIndexesSQL, selectTriggersSQL, selectForeignKeysSQL} {
		var removals, restorations []string
		if err := pool.QueryRow(ctx, query).Scan(&removals, &restorations); err != nil {
			return fmt.Errorf("select schema objects: %w", err)
		}
		removalStages, restorationStages = append(removalStages, removals), append(restorationStages, restorations)
	}

	if err := execStages(ctx, pool, removalStages...); err != nil {
		return err
	}
	if err := load(); err != nil {
		return err
	}
	return execStages(ctx, pool, append(restorationStages, []string{"VACUUM ANALYZE"})...)
}

// execStages runs stages in order, and the statements of each stage concurrently.
func execStages(ctx context.Context, pool *pgxpool.Pool, stages ...[]string) error {
	for _, statements := range stages {
		group, groupCtx := errgroup.WithContext(ctx)
		for _, statement := range statements {
			group.Go(func() error {
				if _, err := pool.Exec(groupCtx, statement); err != nil {
					return fmt.Errorf("%.80s: %w", statement, err)
				}
				return nil
			})
		}
		if err := group.Wait(); err != nil {
			return err
		}
	}
	return nil
}
