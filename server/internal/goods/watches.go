package goods

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
	"degul.app/server/internal/transaction"
)

const maxWatchCount = 100

// Watch is a label whose in-stock reports reach a member's inbox.
type Watch struct {
	ID        uuid.UUID
	Label     string
	CreatedAt time.Time
}

// CreateWatch returns the viewer's watch of a label, creating it if there is none.
func (s *Service) CreateWatch(ctx context.Context, viewer access.Viewer, rawLabel string) (Watch, error) {
	label, err := s.normalizeLabel(rawLabel)
	if err != nil {
		return Watch{}, err
	}

	var watch Watch
	err = s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		// The no-op update makes RETURNING yield the existing row on a conflict.
		err := tx.QueryRow(ctx, `
			INSERT INTO watches (id, user_id, label, label_key, created_at)
			VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (user_id, label_key) DO UPDATE SET label = watches.label
			RETURNING id, label, created_at`,
			postgres.NewID(), viewer.UserID, label, textnorm.BuildKey(label), s.Now(),
		).Scan(&watch.ID, &watch.Label, &watch.CreatedAt)
		if err != nil {
			return err
		}
		return checkWatchCount(ctx, tx, viewer.UserID)
	})
	if err != nil {
		return Watch{}, fmt.Errorf("create watch: %w", err)
	}
	return watch, nil
}

// DeleteWatch removes watchID if it is one of the viewer's watches.
func (s *Service) DeleteWatch(ctx context.Context, viewer access.Viewer, watchID uuid.UUID) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM watches WHERE id = $1 AND user_id = $2`, watchID, viewer.UserID)
	return err
}

// ListWatches returns the viewer's watches, most recent first.
func (s *Service) ListWatches(
	ctx context.Context, viewer access.Viewer, page pagination.Request,
) (pagination.Page[Watch], error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT id, label, created_at
		FROM watches
		WHERE user_id = @viewer_id AND (created_at, id) < (@cursor_time, @cursor_id)
		ORDER BY created_at DESC, id DESC
		LIMIT @row_limit`,
		page.BindArgs(viewer.BindArgs(postgres.NamedArgs{})))
	if err != nil {
		return pagination.Page[Watch]{}, fmt.Errorf("select watches: %w", err)
	}

	watches, err := pgx.CollectRows(rows, pgx.RowToStructByName[Watch])
	return pagination.NewPage(watches, page, func(watch Watch) pagination.Cursor {
		return pagination.NewTimeCursor(watch.CreatedAt, watch.ID)
	}), err
}

func checkWatchCount(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error {
	var watchCount int
	err := tx.QueryRow(ctx, `SELECT count(*) FROM watches WHERE user_id = $1`, userID).Scan(&watchCount)
	if watchCount > maxWatchCount {
		return apperror.NewLimitReached("a member can watch at most %d labels", maxWatchCount)
	}
	return err
}
