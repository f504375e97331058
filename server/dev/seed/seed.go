// Package seed fills a development database with a sample community, through the real services.
package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/app"
	"degul.app/server/internal/config"
	"degul.app/server/internal/httpapi"
)

const memberAge = 100 * 24 * time.Hour

type seeder struct {
	services httpapi.Services
	// age is how far the clock of the services is behind the real time.
	age           time.Duration
	members       []access.Viewer
	memberByName  map[string]access.Viewer
	storeIDByName map[string]uuid.UUID
}

// PopulateIfEmpty creates the content of community.yaml unless the database has a user.
func PopulateIfEmpty(ctx context.Context, cfg config.Config, dependencies app.Dependencies) error {
	s := &seeder{memberByName: map[string]access.Viewer{}, storeIDByName: map[string]uuid.UUID{}}
	dependencies.Now = func() time.Time { return time.Now().Add(-s.age) }

	application, err := app.New(ctx, cfg, dependencies)
	if err != nil {
		return err
	}
	defer application.Close()
	s.services = application.Services

	var hasUsers bool
	err = application.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users)`).Scan(&hasUsers)
	if err != nil || hasUsers {
		return err
	}

	dependencies.Logger.InfoContext(ctx, "seeding the sample community")
	return s.createCommunity(ctx)
}

func (s *seeder) createCommunity(ctx context.Context) error {
	content, err := loadCommunity()
	if err != nil {
		return err
	}
	if err := createEach(ctx, content.Members, s.createMember); err != nil {
		return err
	}
	if err := createEach(ctx, content.Stores, s.createStore); err != nil {
		return err
	}
	return createEach(ctx, content.Posts, s.createPost)
}

func createEach[Record any](ctx context.Context, records []Record, create func(context.Context, Record) error) error {
	for _, record := range records {
		if err := create(ctx, record); err != nil {
			return fmt.Errorf("seed %+v: %w", record, err)
		}
	}
	return nil
}
