package apitest

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (s *testServer) migrateToVersion(t *testing.T, version uint) {
	t.Helper()
	s.runMigrator(t, func(migrator *migrate.Migrate) error { return migrator.Migrate(version) })
}

func TestMigrations_HideStorePostsOfAlreadyHiddenStore(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.server.migrateToVersion(t, 11)
	fixture.server.execSQL(t, `UPDATE stores SET status = 'hidden', hidden_reason = 'scam' WHERE id = $1`, fixture.store.ID)

	fixture.server.runMigrator(t, (*migrate.Migrate).Up)

	assert.Equal(t, new(apigen.ReportReasonScam), fixture.author.getPost(t, fixture.post.ID).HiddenReason)
}

func TestMigrations_KeepExistingGoodsOnMap(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.server.migrateToVersion(t, 12)

	fixture.server.runMigrator(t, (*migrate.Migrate).Up)

	assert.Len(t, fixture.member.listStoresInArea(t, hongdaeViewport+"&goods=marker").Items, 1)
}

func TestMigrations_EraseOnlyDeletedStores(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	owner := server.createMember(t)
	deleted, active := owner.createStore(t), owner.createStore(t)
	server.migrateToVersion(t, 13)
	server.execSQL(t, `UPDATE stores SET status = 'deleted' WHERE id = $1`, deleted.ID)

	server.runMigrator(t, (*migrate.Migrate).Up)

	assert.Equal(t, 1, server.countRows(t, storeWithDetailsSQL))
	assert.Equal(t, active, owner.getStore(t, active.ID))
}
