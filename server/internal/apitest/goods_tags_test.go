package apitest

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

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

func (c *testClient) reportAvailability(t *testing.T, tagID uuid.UUID, availability apigen.Availability) apigen.GoodsTag {
	t.Helper()
	response := c.put(t, buildGoodsTagPath(tagID)+"/availability", apigen.AvailabilityInput{Availability: availability})
	return decodeBody[apigen.GoodsTag](t, response, http.StatusOK)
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

func TestAddGoodsTag_ReportsGoodsAsInStock(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.reportAvailability(t, member.addGoodsTag(t, store.ID, "dino").ID, "sold_out")

	member.addGoodsTag(t, store.ID, "dino")

	assert.Equal(t, apigen.AvailabilityInStock, member.getStore(t, store.ID).GoodsTags[0].LastReport.Availability)
}

func TestAddGoodsTag_RejectsInvalidLabel(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)

	for label, expectedCode := range map[string]apigen.FieldErrorCode{"#": "required", strings.Repeat("곰", 21): "too_long"} {
		assertFieldError(t, member.sendGoodsTag(t, store.ID, label), "label", expectedCode)
	}
}

func TestAddGoodsTag_AcceptsOnlyExistingLabelsAtLimit(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	for index := range 100 {
		member.addGoodsTag(t, store.ID, strconv.Itoa(index))
	}

	assertProblem(t, member.sendGoodsTag(t, store.ID, "new"), http.StatusConflict, "limit_reached")
	assert.Equal(t, http.StatusOK, member.sendGoodsTag(t, store.ID, "0").status)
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

func TestReportAvailability_ReplacesLastReport(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	tag := member.addGoodsTag(t, store.ID, "dino")
	server.advanceClock(time.Minute)

	member.reportAvailability(t, tag.ID, "sold_out")

	lastReport := server.visitor.getStore(t, store.ID).GoodsTags[0].LastReport
	assert.Equal(t, apigen.AvailabilitySoldOut, lastReport.Availability)
	assert.Greater(t, lastReport.ReportedAt, tag.LastReport.ReportedAt)
}

func TestReportAvailability_KeepsCount(t *testing.T) {
	t.Parallel()
	server, store, member := newStoreScenario(t)
	tag := server.createMember(t).addGoodsTag(t, store.ID, "dino")

	member.reportAvailability(t, tag.ID, "in_stock")

	assert.Equal(t, 1, member.getStore(t, store.ID).GoodsTags[0].Count)
}
