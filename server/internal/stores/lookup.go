package stores

import (
	"context"

	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/textnorm"
)

// ListStoresByName returns the visible stores whose name contains query, newest first.
// Case, width and spacing are ignored.
func (s *Service) ListStoresByName(
	ctx context.Context, viewer access.Viewer, query string, page pagination.Request,
) (pagination.Page[Summary], error) {
	rows, err := s.selectSummaries(ctx, `
			AND strpos(name_key, @query_key) > 0
			AND (created_at, id) < (@cursor_time, @cursor_id)
		ORDER BY created_at DESC, id DESC
		LIMIT @row_limit`,
		viewer.BindArgs(pgx.NamedArgs{
			"query_key":   textnorm.BuildKey(query),
			"cursor_time": page.Cursor.Time(),
			"cursor_id":   page.Cursor.ID,
			"row_limit":   page.RowLimit(),
		}))
	if err != nil {
		return pagination.Page[Summary]{}, err
	}
	return pagination.NewPage(rows, page, func(store Summary) pagination.Cursor {
		return pagination.NewTimeCursor(store.CreatedAt, store.ID)
	}), nil
}
