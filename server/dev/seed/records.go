package seed

import (
	"context"
	"fmt"
	"runtime"

	"go.yaml.in/yaml/v3"
	"golang.org/x/sync/errgroup"
)

func loadRecords[Record any](fileName string) ([]Record, error) {
	file, err := files.Open("data/" + fileName)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	decoder := yaml.NewDecoder(file)
	decoder.KnownFields(true)
	var records []Record
	if err := decoder.Decode(&records); err != nil {
		return nil, fmt.Errorf("decode %s: %w", fileName, err)
	}
	return records, nil
}

func createFromFile[Record any](ctx context.Context, fileName string, create func(context.Context, Record) error) error {
	records, err := loadRecords[Record](fileName)
	if err != nil {
		return err
	}
	return applyToEach(ctx, records, create)
}

// uploadAndCreateFromFile first calls upload for all records in parallel, because encoding images
// takes most of the time of seeding.
func uploadAndCreateFromFile[Record any](
	ctx context.Context, fileName string, upload, create func(context.Context, *Record) error,
) error {
	records, err := loadRecords[*Record](fileName)
	if err != nil {
		return err
	}

	var uploads errgroup.Group
	uploads.SetLimit(runtime.GOMAXPROCS(0))
	for _, record := range records {
		uploads.Go(func() error { return upload(ctx, record) })
	}
	if err := uploads.Wait(); err != nil {
		return fmt.Errorf("upload images of %s: %w", fileName, err)
	}
	return applyToEach(ctx, records, create)
}

// applyToEach stops at the first record for which apply fails, and names it in the error.
func applyToEach[Record any](ctx context.Context, records []Record, apply func(context.Context, Record) error) error {
	for _, record := range records {
		if err := apply(ctx, record); err != nil {
			return fmt.Errorf("seed %+v: %w", record, err)
		}
	}
	return nil
}
