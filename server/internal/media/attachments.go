package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"degul.app/server/internal/apperror"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

// Attachments lists every image of one post, store or user.
type Attachments struct {
	// Field is the input field that URLs came from, for error messages.
	Field    string
	OwnerID  uuid.UUID
	ParentID uuid.UUID
	URLs     []string
}

// ReplaceAttachments attaches the images to their parent, deletes the parent's other
// images, and returns the image IDs in order. It returns a field error unless every URL is a
// distinct upload of the owner that no other parent uses.
func (s *Service) ReplaceAttachments(
	ctx context.Context, tx *transaction.Tx, attachments Attachments,
) ([]uuid.UUID, error) {
	imageIDs := make([]uuid.UUID, len(attachments.URLs))
	for index, imageURL := range attachments.URLs {
		imageID, err := parseImageID(imageURL)
		if err != nil {
			return nil, apperror.NewInvalidField(attachments.Field, apperror.FieldInvalid,
				"%s must come from POST /media, received %.200q", attachments.Field, imageURL)
		}
		imageIDs[index] = imageID
	}

	attached, err := tx.Exec(ctx, `
		UPDATE images
		SET parent_id = $3
		WHERE id = ANY($1)
			AND owner_id = $2
			AND (parent_id IS NULL OR parent_id = $3)
			AND deleted_at IS NULL`,
		imageIDs, attachments.OwnerID, attachments.ParentID)
	if err != nil {
		return nil, fmt.Errorf("attach images to %s: %w", attachments.ParentID, err)
	}
	if attached.RowsAffected() != int64(len(imageIDs)) {
		return nil, apperror.NewInvalidField(attachments.Field, apperror.FieldNotFound,
			"%s must be distinct, unused uploads of the sender; %d of %d are",
			attachments.Field, attached.RowsAffected(), len(imageIDs))
	}

	err = s.markDeleted(ctx, tx, "parent_id = @parent_id AND id <> ALL(@image_ids)",
		postgres.NamedArgs{"parent_id": attachments.ParentID, "image_ids": imageIDs})
	if err != nil {
		return nil, fmt.Errorf("detach images from %s: %w", attachments.ParentID, err)
	}
	return imageIDs, nil
}
