package accounts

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
	"degul.app/server/internal/transaction"
)

// errBlocked does not mention the block, which is private to the member who set it.
var errBlocked = apperror.NewForbidden("the sender cannot interact with this content")

// Block is a member whom the viewer blocks.
type Block struct {
	User      Author
	CreatedAt time.Time
}

// BlockUser makes the content of userID invisible to the viewer. Repeating it changes nothing.
func (s *Service) BlockUser(ctx context.Context, viewer access.Viewer, userID uuid.UUID) error {
	if userID == viewer.UserID {
		return apperror.NewForbidden("a member cannot block their own account")
	}
	if _, err := s.GetUser(ctx, userID); err != nil {
		return err
	}

	return s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		_, err := tx.Exec(ctx, `
			INSERT INTO blocks (blocker_id, blocked_id, created_at)
			VALUES ($1, $2, $3)
			ON CONFLICT DO NOTHING`,
			viewer.UserID, userID, s.Now())
		return err
	})
}

// UnblockUser removes the viewer's block of userID, if there is one.
func (s *Service) UnblockUser(ctx context.Context, viewer access.Viewer, userID uuid.UUID) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2`, viewer.UserID, userID)
	return err
}

// ListBlocks returns the members whom the viewer blocks, most recent first.
func (s *Service) ListBlocks(
	ctx context.Context, viewer access.Viewer, page pagination.Request,
) (pagination.Page[Block], error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT users.id, users.nickname, users.avatar_id, blocks.created_at
		FROM blocks
		JOIN users ON users.id = blocks.blocked_id AND users.nickname IS NOT NULL
		WHERE blocks.blocker_id = @viewer_id AND (blocks.created_at, users.id) < (@cursor_time, @cursor_id)
		ORDER BY blocks.created_at DESC, users.id DESC
		LIMIT @row_limit`,
		page.BindArgs(viewer.BindArgs(postgres.NamedArgs{})))
	if err != nil {
		return pagination.Page[Block]{}, fmt.Errorf("select blocks: %w", err)
	}

	blocks, err := pgx.CollectRows(rows, scanBlock)
	return pagination.NewPage(blocks, page, func(block Block) pagination.Cursor {
		return pagination.NewTimeCursor(block.CreatedAt, block.User.ID)
	}), err
}

// CheckNotBlockedBy returns a forbidden error if one of authorIDs blocks the viewer.
func CheckNotBlockedBy(ctx context.Context, querier postgres.Querier, viewer access.Viewer, authorIDs ...uuid.UUID) error {
	var isBlocked bool
	err := querier.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM blocks WHERE blocker_id = ANY($1) AND blocked_id = $2)`,
		authorIDs, viewer.UserID,
	).Scan(&isBlocked)
	if isBlocked {
		return errBlocked
	}
	return err
}

func scanBlock(row pgx.CollectableRow) (Block, error) {
	var block Block
	err := row.Scan(&block.User.ID, &block.User.Nickname, &block.User.AvatarID, &block.CreatedAt)
	return block, err
}
