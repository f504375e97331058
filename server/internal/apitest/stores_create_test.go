package apitest

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/dev/fakeplaces"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/gazetteer"
)

func buildStorePath(storeID uuid.UUID) string {
	return "/stores/" + storeID.String()
}

// buildStoreInput returns a valid request body with overrides applied.
func buildStoreInput(overrides object) object {
	input := object{
		"name":       "Orbit Capsules",
		"categories": []string{"capsule_toys"},
		"lat":        37.5535,
		"lng":        126.9215,
		"address":    "18 Jandari-ro 6-gil",
	}
	maps.Copy(input, overrides)
	return input
}

func (c *testClient) createStoreWith(t *testing.T, overrides object) apigen.Store {
	t.Helper()
	return decodeBody[apigen.Store](t, c.post(t, "/stores", buildStoreInput(overrides)), http.StatusCreated)
}

func (c *testClient) createStore(t *testing.T) apigen.Store {
	t.Helper()
	return c.createStoreWith(t, nil)
}

func (c *testClient) getStore(t *testing.T, storeID uuid.UUID) apigen.Store {
	t.Helper()
	return decodeBody[apigen.Store](t, c.get(t, buildStorePath(storeID)), http.StatusOK)
}

func TestCreateStore_IsReadableByVisitor(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	owner := server.createMember(t)

	store := owner.createStoreWith(t, object{"description": "180 machines", "images": []string{owner.uploadImage(t).URL}})

	assert.Equal(t, store, server.visitor.getStore(t, store.ID))
}

func TestCreateStore_ComputesGeohash(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	store := owner.createStoreWith(t, object{"lat": 57.64911, "lng": 10.40744})

	assert.Equal(t, "u4pruydqq", store.Geohash)
}

func TestCreateStore_RemovesDuplicateTags(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	store := owner.createStoreWith(t, object{"tags": []string{"#Swap box", "swapbox", "키링"}})

	assert.Equal(t, []string{"Swap box", "키링"}, store.Tags)
}

func TestCreateStore_AcceptsPhoneFormats(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	for phone, expected := range map[string]string{
		"02-123-4567":    "02-123-4567",
		"010 1234 5678":  "010 1234 5678",
		"０１０１２３４５６７８":    "01012345678",
		"0507-1234-5678": "0507-1234-5678",
		"1588-0000":      "1588-0000",
		"+82 2-123-4567": "+82 2-123-4567",
	} {
		t.Run(phone, func(t *testing.T) {
			assert.Equal(t, expected, *owner.createStoreWith(t, object{"phone": phone}).Phone)
		})
	}
}

func TestCreateStore_NormalizesWebsite(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	for website, expected := range map[string]string{
		"shop.example.com":       "https://shop.example.com",
		"HTTPS://example.com":    "https://example.com",
		"https://example.com/가챠": "https://example.com/가챠",
	} {
		t.Run(website, func(t *testing.T) {
			assert.Equal(t, expected, *owner.createStoreWith(t, object{"website": website}).Website)
		})
	}
}

func TestCreateStore_RejectsInvalidField(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	for name, testCase := range map[string]struct {
		field        string
		value        any
		expectedCode apigen.FieldErrorCode
	}{
		"short name":        {"name", "a", "too_short"},
		"long name":         {"name", strings.Repeat("가", 41), "too_long"},
		"no category":       {"categories", []string{}, "required"},
		"four categories":   {"categories", []string{"capsule_toys", "figures", "trading_cards", "other"}, "too_many"},
		"unknown category":  {"categories", []string{"books"}, "invalid"},
		"latitude over 90":  {"lat", 90.1, "invalid"},
		"blank address":     {"address", " ", "required"},
		"long description":  {"description", strings.Repeat("a", 1001), "too_long"},
		"long tag":          {"tags", []string{strings.Repeat("a", 21)}, "too_long"},
		"eleven tags":       {"tags", strings.Split("abcdefghijk", ""), "too_many"},
		"nine images":       {"images", make([]string, 9), "too_many"},
		"incomplete phone":  {"phone", "010-12", "invalid"},
		"javascript scheme": {"website", "JavaScript:void(0)", "invalid"},
		"intent scheme":     {"website", "intent://example", "invalid"},
		"mail address":      {"website", "mailto:shop@example.com", "invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			response := owner.post(t, "/stores", buildStoreInput(object{testCase.field: testCase.value}))

			assertFieldError(t, response, testCase.field, testCase.expectedCode)
		})
	}
}

func TestCreateStore_FailsForTimeZoneThatDatabaseDoesNotKnow(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) {
		s.dependencies.Gazetteer = fakeplaces.Gazetteer{Location: gazetteer.Location{TimeZone: "Asia/Unknown"}}
	})

	response := server.createMember(t).post(t, "/stores", buildStoreInput(nil))

	assertProblem(t, response, http.StatusInternalServerError, "internal")
	assert.Empty(t, server.visitor.listStoresInArea(t, hongdaeViewport).Items)
}
