package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestInbox_ReportsWatchedGoodsOncePerStoreAndDay(t *testing.T) {
	t.Parallel()
	server, store, watcher := newStoreScenario(t)
	watcher.createWatch(t, "Tiny Bear")

	var inboxSizes []int
	for _, interval := range []time.Duration{0, 23 * time.Hour, 2 * time.Hour} {
		server.advanceClock(interval)
		server.createMember(t).addGoodsTag(t, store.ID, "tinybear")
		watcher = server.refreshSession(t, watcher)
		inboxSizes = append(inboxSizes, len(server.listInbox(t, watcher)))
	}

	assert.Equal(t, []int{1, 1, 2}, inboxSizes)
}

func TestInbox_ReportsWatchedGoodsAtEachStore(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	watcher := server.createMember(t)
	watcher.createWatch(t, "dino")

	server.createMember(t).createStoresWithGoods(t, "dino", "dino", "whale")

	assert.Len(t, server.listInbox(t, watcher), 2)
}

func TestInbox_IncludesInStockReportOfWatchedGoods(t *testing.T) {
	t.Parallel()
	server, store, watcher := newStoreScenario(t)
	watcher.createWatch(t, "dino")
	tag := watcher.addGoodsTag(t, store.ID, "dino")

	server.createMember(t).reportAvailability(t, tag.ID, "in_stock")

	inbox := server.listInbox(t, watcher)
	require.Len(t, inbox, 1)
	assert.Equal(t, store.ID, inbox[0].Store.ID)
}

func TestInbox_OmitsSoldOutReportOfWatchedGoods(t *testing.T) {
	t.Parallel()
	server, store, watcher := newStoreScenario(t)
	watcher.createWatch(t, "dino")
	tag := watcher.addGoodsTag(t, store.ID, "dino")

	server.createMember(t).reportAvailability(t, tag.ID, "sold_out")

	assert.Empty(t, server.listInbox(t, watcher))
}
