package postgres

import "github.com/jackc/pgx/v5"

// CollectRows scans each of rows into the fields that listTargets returns. Unlike pgx.CollectRows,
// it allocates the targets once, and the result once for up to expectedCount rows.
func CollectRows[Row any](rows pgx.Rows, expectedCount int, listTargets func(*Row) []any) ([]Row, error) {
	var row, zero Row
	collected := make([]Row, 0, expectedCount)
	_, err := pgx.ForEachRow(rows, listTargets(&row), func() error {
		collected = append(collected, row)
		row = zero
		return nil
	})
	return collected, err
}
