// Package seed fills a development database with a sample community, through the real services.
//
// The records are in data/. Members, stores and contact details are fictional, and an `age` is the
// time before the moment of seeding.
package seed

import (
	"context"
	"embed"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/app"
	"degul.app/server/internal/config"
	"degul.app/server/internal/httpapi"
)

//go:embed data images/*/*.jpg
var files embed.FS

type seeder struct {
	services httpapi.Services
	// age is how far the clock of the services is behind the real time.
	age              time.Duration
	members          []access.Viewer
	memberByNickname map[string]access.Viewer
	storeIDByName    map[string]uuid.UUID
	// contentIDByText holds the posts, comments and reviews.
	contentIDByText map[string]uuid.UUID
}

// PopulateIfEmpty creates the sample community unless the database has a user.
func PopulateIfEmpty(ctx context.Context, cfg config.Config, dependencies app.Dependencies) error {
	s := &seeder{
		memberByNickname: map[string]access.Viewer{},
		storeIDByName:    map[string]uuid.UUID{},
		contentIDByText:  map[string]uuid.UUID{},
	}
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
	for _, createRecords := range []func(context.Context) error{
		s.createMembers, s.createStores, s.createSubscriptions, s.createPosts,
		s.createComments, s.createReviews, s.createGoodsTags, s.createReports,
	} {
		if err := createRecords(ctx); err != nil {
			return err
		}
	}
	return s.fillInboxes(ctx, application)
}

// findContentID returns the only post, comment or review whose text starts with prefix.
func (s *seeder) findContentID(prefix string) (uuid.UUID, error) {
	var matchingIDs []uuid.UUID
	for text, id := range s.contentIDByText {
		if strings.HasPrefix(text, prefix) {
			matchingIDs = append(matchingIDs, id)
		}
	}
	if len(matchingIDs) != 1 {
		return uuid.Nil, fmt.Errorf("prefix %q must match one text, matched %d", prefix, len(matchingIDs))
	}
	return matchingIDs[0], nil
}
