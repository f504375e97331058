// Package media processes, stores and serves uploaded images.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/transaction"
)

// ErrNotFound means that an image does not exist or is not visible to the viewer.
var ErrNotFound = apperror.NewNotFound("image")

// Image is a stored upload. The dimensions are those of VariantFull.
type Image struct {
	ID     uuid.UUID
	Width  int
	Height int
}

// Service implements the operations on images.
type Service struct {
	Pool         *pgxpool.Pool
	Transactions *transaction.Runner
	Bucket       *blob.Bucket
	PublicURL    string
	Now          func() time.Time
}

// UploadImage stores the JPEG or PNG in source as an unattached image that the viewer owns.
func (s *Service) UploadImage(ctx context.Context, viewer access.Viewer, source io.Reader) (Image, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Image{}, err
	}
	processed, err := processUpload(ctx, source)
	if err != nil {
		return Image{}, err
	}

	// The row is written first, so that every file in the bucket has a row that leads to it.
	image := Image{ID: postgres.NewID(), Width: processed.width, Height: processed.height}
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO images (id, owner_id, width, height, created_at)
		VALUES ($1, $2, $3, $4, $5)`,
		image.ID, viewer.UserID, image.Width, image.Height, s.Now())
	if err != nil {
		return Image{}, fmt.Errorf("insert image %s: %w", image.ID, err)
	}

	for variant, content := range processed.variants {
		key := buildObjectKey(image.ID, variant)
		if err := s.Bucket.WriteAll(ctx, key, content, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
			return Image{}, fmt.Errorf("write object %s: %w", key, err)
		}
	}
	return image, nil
}

var selectVisibleImageSQL = `
	SELECT
	FROM images
	LEFT JOIN posts ON posts.id = images.parent_id
	LEFT JOIN stores ON stores.id = images.parent_id
	WHERE images.id = @image_id
		AND images.deleted_at IS NULL
		AND (posts.id IS NULL OR ` + access.PostVisibleSQL + `)
		AND (stores.id IS NULL OR ` + access.StoreVisibleSQL + `)`

// OpenImage returns a reader that the caller must close. An image is as visible as the post or
// store that shows it; otherwise the error is ErrNotFound.
func (s *Service) OpenImage(
	ctx context.Context, viewer access.Viewer, imageID uuid.UUID, variant Variant,
) (*blob.Reader, error) {
	err := s.Pool.QueryRow(ctx, selectVisibleImageSQL, viewer.BindArgs(postgres.NamedArgs{"image_id": imageID})).Scan()
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("select image %s: %w", imageID, err)
	}

	key := buildObjectKey(imageID, variant)
	reader, err := s.Bucket.NewReader(ctx, key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", key, err)
	}
	return reader, nil
}
