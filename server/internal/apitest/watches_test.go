package apitest

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) createWatch(t *testing.T, label string) apigen.Watch {
	t.Helper()
	return decodeBody[apigen.Watch](t, c.post(t, "/me/watched-goods", apigen.GoodsLabelInput{Label: label}), http.StatusOK)
}

func (c *testClient) listWatches(t *testing.T) []apigen.Watch {
	t.Helper()
	return listAllPages[apigen.Watch](t, c, "/me/watched-goods?limit=1")
}

func TestCreateWatch_ReturnsExistingWatchOfSameLabel(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	expected := member.createWatch(t, "tiny bear")

	actual := member.createWatch(t, "TinyBear")

	assert.Equal(t, expected, actual)
}

func TestCreateWatch_MarksGoodsTagOnlyForWatcher(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	member.addGoodsTag(t, store.ID, "tiny bear")

	watch := member.createWatch(t, "tiny bear")

	assert.Equal(t, &watch.ID, member.getStore(t, store.ID).GoodsTags[0].WatchID)
	assert.Nil(t, server.visitor.getStore(t, store.ID).GoodsTags[0].WatchID)
}

func TestCreateWatch_RejectsMoreThanHundred(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	for index := range 100 {
		member.createWatch(t, strconv.Itoa(index))
	}

	response := member.post(t, "/me/watched-goods", apigen.GoodsLabelInput{Label: "new"})

	assertProblem(t, response, http.StatusConflict, "limit_reached")
}

func TestListWatches_ReturnsMostRecentFirst(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	older, newer := member.createWatch(t, "dino"), member.createWatch(t, "whale")

	assert.Equal(t, []apigen.Watch{newer, older}, member.listWatches(t))
}

func TestDeleteWatch_RemovesOwnWatch(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	member.deleteResource(t, "/me/watched-goods/"+member.createWatch(t, "dino").ID.String())

	assert.Empty(t, member.listWatches(t))
}

func TestDeleteWatch_KeepsWatchOfOtherMember(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	watcher := server.createMember(t)

	server.createMember(t).deleteResource(t, "/me/watched-goods/"+watcher.createWatch(t, "dino").ID.String())

	assert.Len(t, watcher.listWatches(t), 1)
}

func TestCreateWatch_RejectsBlankLabel(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.post(t, "/me/watched-goods", apigen.GoodsLabelInput{Label: "# "})

	assertFieldError(t, response, "label", "required")
}
