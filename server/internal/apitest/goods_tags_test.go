package apitest

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

func buildGoodsTagPath(tagID uuid.UUID) string {
	return "/goods-tags/" + tagID.String()
}

func (c *testClient) sendGoodsTag(t *testing.T, storeID uuid.UUID, label string) testResponse {
	t.Helper()
	return c.post(t, buildStorePath(storeID)+"/goods-tags", apigen.GoodsLabelInput{Label: label})
}

func (c *testClient) addGoodsTag(t *testing.T, storeID uuid.UUID, label string) apigen.GoodsTag {
	t.Helper()
	return decodeBody[apigen.GoodsTag](t, c.sendGoodsTag(t, storeID, label), http.StatusOK)
}

func TestAddGoodsTag_CountsOncePerMember(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.addGoodsTag(t, store.ID, "tiny bear")

	tag := member.addGoodsTag(t, store.ID, "tiny bear")

	assert.Equal(t, 1, tag.Count)
}

func TestAddGoodsTag_IgnoresCaseWidthAndSpacing(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	server.createMember(t).addGoodsTag(t, store.ID, "#Tiny  Bear")

	tag := member.addGoodsTag(t, store.ID, "ＴＩＮＹbear")

	assert.Equal(t, "tiny bear", tag.Label)
	assert.Equal(t, 2, tag.Count)
}

func TestAddGoodsTag_RejectsInvalidLabel(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)

	for label, expectedCode := range map[string]apigen.FieldErrorCode{"#": "required", strings.Repeat("곰", 21): "too_long"} {
		assertFieldError(t, member.sendGoodsTag(t, store.ID, label), "label", expectedCode)
	}
}

// addMaxGoodsTags adds the labels "0" to "99".
func (c *testClient) addMaxGoodsTags(t *testing.T, storeID uuid.UUID) {
	t.Helper()
	for index := range 100 {
		c.addGoodsTag(t, storeID, strconv.Itoa(index))
	}
}

func TestAddGoodsTag_RejectsNewLabelAtLimit(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.addMaxGoodsTags(t, store.ID)

	response := member.sendGoodsTag(t, store.ID, "new")

	assertProblem(t, response, http.StatusConflict, "limit_reached")
}

func TestAddGoodsTag_AcceptsExistingLabelAtLimit(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	member.addMaxGoodsTags(t, store.ID)

	tag := server.createMember(t).addGoodsTag(t, store.ID, "0")

	assert.Equal(t, 2, tag.Count)
}

func TestGetStore_ListsGoodsTagsByCount(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	server.createMember(t).addGoodsTag(t, store.ID, "dino")
	server.createMember(t).addGoodsTag(t, store.ID, "whale")
	member.addGoodsTag(t, store.ID, "whale")

	tags := member.getStore(t, store.ID).GoodsTags

	assert.Equal(t, []string{"whale", "dino"}, mapItems(tags, func(tag apigen.GoodsTag) string { return tag.Label }))
}

func TestRemoveGoodsTag_KeepsAdditionsOfOtherMembers(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	server.createMember(t).addGoodsTag(t, store.ID, "dino")

	member.deleteResource(t, buildGoodsTagPath(member.addGoodsTag(t, store.ID, "dino").ID))

	tag := member.getStore(t, store.ID).GoodsTags[0]
	assert.Equal(t, 1, tag.Count)
	assert.False(t, tag.AddedByMe)
}

func TestRemoveGoodsTag_RemovesTagWithLastAddition(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)

	member.deleteResource(t, buildGoodsTagPath(member.addGoodsTag(t, store.ID, "dino").ID))

	assert.Empty(t, member.getStore(t, store.ID).GoodsTags)
}

func TestAddGoodsTag_RestoresRemovedTagWithNewSpelling(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.deleteResource(t, buildGoodsTagPath(member.addGoodsTag(t, store.ID, "tinybear").ID))

	member.addGoodsTag(t, store.ID, "tiny bear")

	tags := member.getStore(t, store.ID).GoodsTags
	require.Len(t, tags, 1)
	assert.Equal(t, "tiny bear", tags[0].Label)
}

func TestAddGoodsTag_AcceptsExistingLabelAfterUnhideExceedsLimit(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	moderator, hidden := server.createModerator(t), target{"goods_tag", member.addGoodsTag(t, store.ID, "dino").ID}
	moderator.hideTarget(t, hidden)
	member.addMaxGoodsTags(t, store.ID)
	moderator.applyAction(t, "unhide", hidden)

	response := server.createMember(t).sendGoodsTag(t, store.ID, "0")

	requireStatus(t, response, http.StatusOK)
}
