package seed

import (
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/fakeauth"
	"degul.app/server/dev/testdb"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/app"
	"degul.app/server/internal/config"
)

func TestPopulateIfEmpty_SkipsDatabaseWithUser(t *testing.T) {
	t.Parallel()
	cfg := config.Config{
		DatabaseURL:    testdb.CreateDatabase(t).URL(),
		RedisURL:       "redis://" + miniredis.RunT(t).Addr(),
		MediaBucketURL: "file://" + t.TempDir(),
	}
	dependencies := app.Dependencies{Verifiers: fakeauth.NewVerifiers(), Logger: slog.New(slog.DiscardHandler), Now: time.Now}
	application, err := app.New(t.Context(), cfg, dependencies)
	require.NoError(t, err)
	defer application.Close()
	_, err = application.Services.Accounts.FindOrCreateUser(t.Context(), accounts.ProviderKakao, fakeauth.BuildIdentity("subject"))
	require.NoError(t, err)

	require.NoError(t, PopulateIfEmpty(t.Context(), cfg, dependencies))

	var userCount int
	require.NoError(t, application.Pool.QueryRow(t.Context(), "SELECT count(*) FROM users").Scan(&userCount))
	assert.Equal(t, 1, userCount)
}

func TestFindContentID_RejectsAmbiguousPrefix(t *testing.T) {
	t.Parallel()
	contentSeeder := &seeder{contentIDByText: map[string]uuid.UUID{"Got the fox": uuid.New(), "Got the whale": uuid.New()}}

	_, err := contentSeeder.findContentID("Got the")

	assert.EqualError(t, err, `prefix "Got the" must match one text, matched 2`)
}
