package pagination

import (
	"cmp"

	"github.com/google/uuid"

	"degul.app/server/internal/postgres"
)

const defaultLimit = 20

// Request selects one page of a list.
type Request struct {
	// Cursor is the last row of the previous page. On the first page it sorts above every row,
	// which is the start of a descending list.
	Cursor      Cursor
	IsFirstPage bool
	Limit       int
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// ParseRequest reads the cursor and limit parameters. A zero value selects that parameter's default.
func ParseRequest(encodedCursor string, limit int) (Request, error) {
	limit = cmp.Or(limit, defaultLimit)
	if encodedCursor == "" {
		return Request{Cursor: Cursor{SortValue: maxSortValue, ID: uuid.Max}, IsFirstPage: true, Limit: limit}, nil
	}

	cursor, err := decodeCursor(encodedCursor)
	return Request{Cursor: cursor, Limit: limit}, err
}

// RowLimit is the LIMIT of the page's query. The extra row shows whether a next page exists.
func (r Request) RowLimit() int {
	return r.Limit + 1
}

// BindArgs adds @cursor_time, @cursor_value, @cursor_id and @row_limit to args and returns args.
func (r Request) BindArgs(args postgres.NamedArgs) postgres.NamedArgs {
	args["cursor_time"] = r.Cursor.Time()
	args["cursor_value"] = r.Cursor.SortValue
	args["cursor_id"] = r.Cursor.ID
	args["row_limit"] = r.RowLimit()
	return args
}

// NewPage builds a page from the rows of a query that was limited to request.RowLimit().
func NewPage[T any](rows []T, request Request, getCursor func(T) Cursor) Page[T] {
	if len(rows) <= request.Limit {
		return Page[T]{Items: rows}
	}

	items := rows[:request.Limit]
	return Page[T]{Items: items, NextCursor: new(encodeCursor(getCursor(items[len(items)-1])))}
}
