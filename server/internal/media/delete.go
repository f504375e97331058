package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gocloud.dev/gcerrors"

	"degul.app/server/internal/outbox"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

const unattachedUploadLifetime = 24 * time.Hour

// DeleteAttachments deletes the images of the posts, stores or users in parentIDs.
func (s *Service) DeleteAttachments(ctx context.Context, tx *transaction.Tx, parentIDs []uuid.UUID) error {
	return s.markDeleted(ctx, tx, "parent_id = ANY(@parent_ids)", postgres.NamedArgs{"parent_ids": parentIDs})
}

// DeleteAvatarAndUploads deletes the images of ownerID that no post or store shows.
func (s *Service) DeleteAvatarAndUploads(ctx context.Context, tx *transaction.Tx, ownerID uuid.UUID) error {
	return s.markDeleted(ctx, tx, "owner_id = @owner_id AND (parent_id = @owner_id OR parent_id IS NULL)",
		postgres.NamedArgs{"owner_id": ownerID})
}

// DeleteExpiredUploads deletes the uploads that were not attached within their lifetime.
func (s *Service) DeleteExpiredUploads(ctx context.Context) error {
	return s.Transactions.Run(ctx, func(tx *transaction.Tx) error {
		return s.markDeleted(ctx, tx, "parent_id IS NULL AND created_at < @created_before",
			postgres.NamedArgs{"created_before": s.Now().Add(-unattachedUploadLifetime)})
	})
}

// markDeleted stops serving the images that satisfy condition, and enqueues the removal of their files.
func (s *Service) markDeleted(ctx context.Context, tx *transaction.Tx, condition string, args postgres.NamedArgs) error {
	args["now"] = s.Now()
	marked, err := tx.Exec(ctx, `
		UPDATE images
		SET deleted_at = @now
		WHERE deleted_at IS NULL AND `+condition,
		args)
	if err != nil || marked.RowsAffected() == 0 {
		return err
	}
	return tx.EnqueueJob(ctx, outbox.JobPurgeImages, nil)
}

// PurgeDeletedImages removes the files, and then the row, of every image that is marked as deleted.
func (s *Service) PurgeDeletedImages(ctx context.Context) error {
	rows, err := s.Pool.Query(ctx, `SELECT id FROM images WHERE deleted_at IS NOT NULL`)
	if err != nil {
		return fmt.Errorf("select deleted images: %w", err)
	}
	imageIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return err
	}

	for _, imageID := range imageIDs {
		if err := s.purgeImage(ctx, imageID); err != nil {
			return fmt.Errorf("purge image %s: %w", imageID, err)
		}
	}
	return nil
}

func (s *Service) purgeImage(ctx context.Context, imageID uuid.UUID) error {
	for _, variant := range []Variant{VariantFull, VariantThumbnail} {
		err := s.Bucket.Delete(ctx, buildObjectKey(imageID, variant))
		if err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return err
		}
	}
	_, err := s.Pool.Exec(ctx, `DELETE FROM images WHERE id = $1`, imageID)
	return err
}
