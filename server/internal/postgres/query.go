package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// Query is a statement that selects values of Row, alone or in a batch.
type Query[Row any] struct {
	SQL  string
	Args NamedArgs
	// ListScanTargets returns the fields of a Row in the order of the columns.
	ListScanTargets func(*Row) []any
	// ExpectedRowCount is the initial capacity of the result.
	ExpectedRowCount int
}

// SelectRows runs q and returns its rows.
func (q Query[Row]) SelectRows(ctx context.Context, querier Querier) ([]Row, error) {
	// rows reports the error of Query.
	rows, _ := querier.Query(ctx, q.SQL, q.Args)
	return q.collectRows(rows)
}

// SelectRow runs q and returns its first row, or errNotFound if it has none.
func (q Query[Row]) SelectRow(ctx context.Context, querier Querier, errNotFound error) (Row, error) {
	var zero Row
	rows, err := q.SelectRows(ctx, querier)
	if err != nil {
		return zero, err
	}
	if len(rows) == 0 {
		return zero, errNotFound
	}
	return rows[0], nil
}

// AddToBatch queues q in batch. Closing the results of batch stores the rows in destination.
func (q Query[Row]) AddToBatch(batch *pgx.Batch, destination *[]Row) {
	batch.Queue(q.SQL, q.Args).Query(func(rows pgx.Rows) (err error) {
		*destination, err = q.collectRows(rows)
		return err
	})
}

// collectRows differs from pgx.CollectRows in that it allocates the scan targets only once.
func (q Query[Row]) collectRows(rows pgx.Rows) ([]Row, error) {
	var row, zero Row
	collected := make([]Row, 0, q.ExpectedRowCount)
	_, err := pgx.ForEachRow(rows, q.ListScanTargets(&row), func() error {
		collected = append(collected, row)
		row = zero
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("select rows of %T: %w", zero, err)
	}
	return collected, nil
}
