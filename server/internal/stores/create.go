package stores

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/pierrre/geohash"

	"degul.app/server/internal/access"
	"degul.app/server/internal/media"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
)

const geohashPrecision = 9

// CreateStore registers a store that the viewer owns. If the viewer has used idempotencyKey before,
// it returns the store of that request and changes nothing.
func (s *Service) CreateStore(
	ctx context.Context, viewer access.Viewer, input Input, idempotencyKey *string,
) (Store, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Store{}, err
	}
	input, err := normalizeInput(input)
	if err != nil {
		return Store{}, err
	}

	newID := postgres.NewID()
	args := s.buildWriteArgs(viewer, newID, input)
	args["idempotency_key"] = idempotencyKey

	var storeID uuid.UUID
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// The no-op update makes RETURNING yield the existing row on a conflict.
		err := tx.QueryRow(ctx, `
			INSERT INTO stores (
				id, owner_id, idempotency_key, name, name_key, categories, description, tags,
				image_ids, phone, website, lat, lng, geohash, address, created_at, updated_at
			) VALUES (
				@store_id, @viewer_id, @idempotency_key, @name, @name_key, @categories, @description, @tags,
				'{}', @phone, @website, @lat, @lng, @geohash, @address, @now, @now
			)
			ON CONFLICT (owner_id, idempotency_key) DO UPDATE SET updated_at = stores.updated_at
			RETURNING id`,
			args,
		).Scan(&storeID)
		if isReplay := storeID != newID; err != nil || isReplay {
			return err
		}
		return s.setImages(ctx, tx, viewer.UserID, storeID, input.ImageURLs)
	})
	if err != nil {
		return Store{}, fmt.Errorf("create store: %w", err)
	}
	return s.GetStore(ctx, viewer, storeID)
}

func (s *Service) buildWriteArgs(viewer access.Viewer, storeID uuid.UUID, input Input) pgx.NamedArgs {
	return viewer.BindArgs(pgx.NamedArgs{
		"store_id":    storeID,
		"name":        input.Name,
		"name_key":    textnorm.BuildKey(input.Name),
		"categories":  input.Categories,
		"description": input.Description,
		"tags":        input.Tags,
		"phone":       input.Phone,
		"website":     input.Website,
		"lat":         input.Lat,
		"lng":         input.Lng,
		"geohash":     geohash.Encode(input.Lat, input.Lng, geohashPrecision),
		"address":     input.Address,
		"now":         s.Now(),
	})
}

func (s *Service) setImages(ctx context.Context, tx pgx.Tx, ownerID, storeID uuid.UUID, imageURLs []string) error {
	imageIDs, err := s.Media.ReplaceAttachments(ctx, tx,
		media.Attachments{Field: "images", OwnerID: ownerID, ParentID: storeID, URLs: imageURLs})
	if err != nil {
		return err
	}

	_, err = tx.Exec(ctx, `
		UPDATE stores
		SET image_ids = $3
		WHERE id = $1 AND owner_id = $2`,
		storeID, ownerID, imageIDs)
	return err
}
