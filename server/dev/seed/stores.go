package seed

import (
	"context"

	"degul.app/server/internal/stores"
)

func (s *seeder) createStore(ctx context.Context, record storeRecord) error {
	s.age = record.Age
	owner := s.memberByName[record.Owner]
	imageURLs, err := s.uploadImages(ctx, owner, ".", record.Images...)
	if err != nil {
		return err
	}

	store, err := s.services.Stores.CreateStore(ctx, owner, stores.Input{
		Name:        record.Name,
		Categories:  record.Categories,
		Lat:         record.Position[0],
		Lng:         record.Position[1],
		Address:     record.Address,
		Description: record.Description,
		Tags:        record.Tags,
		ImageURLs:   imageURLs,
		Phone:       record.Phone,
		Website:     record.Website,
	}, nil)
	s.storeIDByName[record.Name] = store.ID
	return err
}
