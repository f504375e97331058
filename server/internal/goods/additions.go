package goods

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/events"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/textnorm"
	"degul.app/server/internal/transaction"
)

const maxTagCountPerStore = 100

var errAdditionNotFound = apperror.NewNotFound("the sender's addition of the goods tag")

// AddTag adds a label to storeID, counting once for each member, and reports it as in stock.
// A hidden tag stays hidden. It returns stores.ErrNotFound if storeID is not visible to the viewer.
func (s *Service) AddTag(ctx context.Context, viewer access.Viewer, storeID uuid.UUID, rawLabel string) (Tag, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Tag{}, err
	}
	label, err := s.normalizeLabel(rawLabel)
	if err != nil {
		return Tag{}, err
	}

	var tag Tag
	err = s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		if _, err := stores.GetMetadata(ctx, tx, viewer, storeID); err != nil {
			return err
		}
		tagID, err := s.insertAddition(ctx, tx, viewer, storeID, label)
		if err != nil {
			return err
		}
		tag, err = s.writeStockReport(ctx, tx, viewer, tagID, InStock)
		return err
	})
	if err != nil {
		return Tag{}, fmt.Errorf("add goods tag to store %s: %w", storeID, err)
	}
	return tag, nil
}

// RemoveAddition withdraws the viewer's addition of tagID. The tag is deleted with its last addition.
func (s *Service) RemoveAddition(ctx context.Context, viewer access.Viewer, tagID uuid.UUID) error {
	return s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		deletedCount, err := deleteAdditions(ctx, tx, "user_id = $1 AND tag_id = $2", viewer.UserID, tagID)
		if err == nil && deletedCount == 0 {
			return errAdditionNotFound
		}
		return err
	})
}

// RemoveAdditionsByUser withdraws every addition of userID.
func RemoveAdditionsByUser(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error {
	_, err := deleteAdditions(ctx, tx, "user_id = $1", userID)
	return err
}

// insertAddition creates or restores the tag as needed, and returns its ID.
func (s *Service) insertAddition(
	ctx context.Context, tx *transaction.Tx, viewer access.Viewer, storeID uuid.UUID, label string,
) (uuid.UUID, error) {
	labelKey := textnorm.BuildKey(label)
	_, err := tx.Exec(ctx, `
		INSERT INTO goods_labels (label_key, label)
		VALUES ($1, $2)
		ON CONFLICT DO NOTHING`,
		labelKey, label)
	if err != nil {
		return uuid.Nil, err
	}

	var tagID uuid.UUID
	var isNew bool
	err = tx.QueryRow(ctx, `
		INSERT INTO goods_tags (id, store_id, creator_id, label, label_key, availability, reported_at)
		VALUES ($1, $2, $3, $4, $5, 'in_stock', $6)
		ON CONFLICT (store_id, label_key) DO UPDATE SET
			status = CASE WHEN goods_tags.hidden_reason IS NULL THEN 'active' ELSE 'hidden' END,
			creator_id = CASE WHEN goods_tags.status = 'deleted' THEN $3 ELSE goods_tags.creator_id END,
			label = CASE WHEN goods_tags.status = 'deleted' THEN $4 ELSE goods_tags.label END
		RETURNING id, addition_count = 0`,
		postgres.NewID(), storeID, viewer.UserID, label, labelKey, s.Now(),
	).Scan(&tagID, &isNew)
	if isNew {
		err = checkTagCount(ctx, tx, storeID)
	}
	if err != nil {
		return uuid.Nil, err
	}

	_, err = tx.Exec(ctx, `
		INSERT INTO goods_tag_additions (tag_id, user_id)
		VALUES ($1, $2)
		ON CONFLICT DO NOTHING`,
		tagID, viewer.UserID)
	return tagID, err
}

// checkTagCount runs after the insert, whose triggers have locked the store against concurrent ones.
func checkTagCount(ctx context.Context, tx *transaction.Tx, storeID uuid.UUID) error {
	var tagCount int
	err := tx.QueryRow(ctx, `
		SELECT count(*)
		FROM goods_tags
		WHERE store_id = $1 AND status = 'active'`,
		storeID,
	).Scan(&tagCount)
	if tagCount > maxTagCountPerStore {
		return apperror.NewLimitReached("a store can have at most %d goods tags", maxTagCountPerStore)
	}
	return err
}

// deleteAdditions returns the number of additions that it deleted.
func deleteAdditions(ctx context.Context, tx *transaction.Tx, condition string, args ...any) (int, error) {
	storeIDs, err := tx.ExecAndPublish(ctx, events.NewStoreUpdate, `
		DELETE FROM goods_tag_additions
		USING goods_tags
		WHERE goods_tags.id = tag_id AND `+condition+`
		RETURNING goods_tags.store_id`,
		args...)
	return len(storeIDs), err
}
