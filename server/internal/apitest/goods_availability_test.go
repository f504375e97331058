package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) reportAvailability(t *testing.T, tagID uuid.UUID, availability apigen.Availability) apigen.GoodsTag {
	t.Helper()
	response := c.put(t, buildGoodsTagPath(tagID)+"/availability", apigen.AvailabilityInput{Availability: availability})
	return decodeBody[apigen.GoodsTag](t, response, http.StatusOK)
}

func TestAddGoodsTag_ReportsGoodsAsInStock(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)
	member.reportAvailability(t, member.addGoodsTag(t, store.ID, "dino").ID, "sold_out")

	member.addGoodsTag(t, store.ID, "dino")

	assert.Equal(t, apigen.AvailabilityInStock, member.getStore(t, store.ID).GoodsTags[0].LastReport.Availability)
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
