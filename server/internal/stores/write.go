package stores

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/pierrre/geohash"

	"degul.app/server/internal/access"
	"degul.app/server/internal/events"
	"degul.app/server/internal/gazetteer"
	"degul.app/server/internal/media"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
	"degul.app/server/internal/transaction"
)

const geohashPrecision = 9

// CreateStore registers a store that the viewer owns, and returns its ID. If the viewer has used
// idempotencyKey before, it returns the ID of that request's store and changes nothing.
func (s *Service) CreateStore(
	ctx context.Context, viewer access.Viewer, input Input, idempotencyKey *string,
) (uuid.UUID, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return uuid.Nil, err
	}
	return s.Transactions.CreateOnce(ctx, viewer, "store", idempotencyKey,
		func(tx *transaction.Tx, storeID uuid.UUID) error {
			return s.writeStore(ctx, tx, viewer, storeID, input, insertStoreSQL)
		})
}

// UpdateStore replaces the fields of storeID, which the viewer must own. A hidden store stays hidden.
func (s *Service) UpdateStore(ctx context.Context, viewer access.Viewer, storeID uuid.UUID, input Input) error {
	if err := viewer.CheckCanWrite(); err != nil {
		return err
	}

	err := s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		if err := checkIsOwner(ctx, tx, viewer, storeID); err != nil {
			return err
		}
		tx.PublishEvent(events.NewStoreUpdate(storeID))
		return s.writeStore(ctx, tx, viewer, storeID, input, updateStoreSQL)
	})
	if err != nil {
		return fmt.Errorf("update store %s: %w", storeID, err)
	}
	return nil
}

const (
	inputColumnsSQL = `
		name, name_key, search_key, categories, description, tags, image_ids, phone, website,
		lat, lng, geohash, address, time_zone, opening_hours, open_bounds, updated_at`
	inputValuesSQL = `
		@name, @name_key, @search_key, @categories, @description, @tags, @image_ids, @phone, @website,
		@lat, @lng, @geohash, @address, @time_zone, @opening_hours, list_open_bounds(@open_minutes), @now`

	insertStoreSQL = `
		INSERT INTO stores (id, owner_id, created_at, ` + inputColumnsSQL + `)
		VALUES (@store_id, @viewer_id, @now, ` + inputValuesSQL + `)`
	updateStoreSQL = `
		UPDATE stores
		SET (` + inputColumnsSQL + `) = (` + inputValuesSQL + `)
		WHERE id = @store_id AND owner_id = @viewer_id`
)

// writeStore validates input, attaches its images, and runs statement with the resulting values.
func (s *Service) writeStore(
	ctx context.Context, tx *transaction.Tx, viewer access.Viewer, storeID uuid.UUID, input Input, statement string,
) error {
	input, err := s.normalizeInput(input)
	if err != nil {
		return err
	}
	openMinutes, err := buildOpenMinutes(input.OpeningHours)
	if err != nil {
		return err
	}
	location, err := s.Geocoder.ReverseGeocode(ctx, orb.Point{input.Lng, input.Lat}, gazetteer.English)
	if err != nil {
		return fmt.Errorf("find time zone: %w", err)
	}
	imageIDs, err := s.Media.ReplaceAttachments(ctx, tx,
		media.Attachments{Field: "images", OwnerID: viewer.UserID, ParentID: storeID, URLs: input.ImageURLs})
	if err != nil {
		return err
	}

	_, err = tx.Exec(ctx, statement, viewer.BindArgs(postgres.NamedArgs{
		"store_id":      storeID,
		"name":          input.Name,
		"name_key":      textnorm.BuildKey(input.Name),
		"search_key":    BuildSearchKey(input),
		"categories":    input.Categories,
		"description":   input.Description,
		"tags":          input.Tags,
		"image_ids":     imageIDs,
		"phone":         input.Phone,
		"website":       input.Website,
		"lat":           input.Lat,
		"lng":           input.Lng,
		"geohash":       geohash.Encode(input.Lat, input.Lng, geohashPrecision),
		"address":       input.Address,
		"time_zone":     location.TimeZone,
		"opening_hours": input.OpeningHours,
		"open_minutes":  openMinutes,
		"now":           s.Now(),
	}))
	return err
}

// BuildSearchKey returns stores.search_key. A space separates the fields, so that no term matches across two.
func BuildSearchKey(input Input) string {
	keys := []string{textnorm.BuildKey(input.Name), textnorm.BuildKey(input.Address)}
	for _, tag := range input.Tags {
		keys = append(keys, textnorm.BuildKey(tag))
	}
	return strings.Join(keys, " ")
}

func checkIsOwner(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, storeID uuid.UUID) error {
	store, err := GetMetadata(ctx, tx, viewer, storeID)
	if err != nil {
		return err
	}
	return viewer.CheckIsAuthor(store.OwnerID)
}
