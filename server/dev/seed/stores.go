package seed

import (
	"context"
	"slices"
	"time"

	"degul.app/server/internal/stores"
)

type storeRecord struct {
	Name        string
	Owner       string
	Age         time.Duration
	Categories  []string
	Position    [2]float64
	Address     string
	Description string
	Tags        []string
	Phone       string
	Website     string
	Hours       *hoursRecord
	Images      []string
	imageURLs   []string
}

type hoursRecord struct {
	Opens  string
	Closes string
	Closed []int
}

func (s *seeder) createStores(ctx context.Context) error {
	return uploadAndCreateFromFile(ctx, "stores.yaml", s.uploadStoreImages, s.createStore)
}

func (s *seeder) uploadStoreImages(ctx context.Context, record *storeRecord) (err error) {
	record.imageURLs, err = s.uploadImages(ctx, s.memberByNickname[record.Owner], ".", record.Images...)
	return err
}

func (s *seeder) createStore(ctx context.Context, record *storeRecord) error {
	s.age = record.Age
	storeID, err := s.services.Stores.CreateStore(ctx, s.memberByNickname[record.Owner], stores.Input{
		Name:         record.Name,
		Categories:   record.Categories,
		Lat:          record.Position[0],
		Lng:          record.Position[1],
		Address:      record.Address,
		Description:  record.Description,
		Tags:         record.Tags,
		ImageURLs:    record.imageURLs,
		Phone:        record.Phone,
		Website:      record.Website,
		OpeningHours: buildOpeningHours(record.Hours),
	}, nil)
	s.storeIDByName[record.Name] = storeID
	return err
}

func buildOpeningHours(record *hoursRecord) []stores.DailyHours {
	if record == nil {
		return nil
	}

	var openingHours []stores.DailyHours
	for weekday := 1; weekday <= 7; weekday++ {
		if !slices.Contains(record.Closed, weekday) {
			openingHours = append(openingHours, stores.DailyHours{Weekday: weekday, OpensAt: record.Opens, ClosesAt: record.Closes})
		}
	}
	return openingHours
}
