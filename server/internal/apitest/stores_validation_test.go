package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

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
		"short name":         {"name", "a", "too_short"},
		"long name":          {"name", strings.Repeat("가", 41), "too_long"},
		"no category":        {"categories", []string{}, "required"},
		"four categories":    {"categories", []string{"capsule_toys", "figures", "trading_cards", "other"}, "too_many"},
		"unknown category":   {"categories", []string{"books"}, "invalid"},
		"latitude over 90":   {"lat", 90.1, "invalid"},
		"blank address":      {"address", " ", "required"},
		"long description":   {"description", strings.Repeat("a", 1001), "too_long"},
		"long tag":           {"tags", []string{strings.Repeat("a", 21)}, "too_long"},
		"eleven tags":        {"tags", strings.Split("abcdefghijk", ""), "too_many"},
		"nine images":        {"images", make([]string, 9), "too_many"},
		"incomplete phone":   {"phone", "010-12", "invalid"},
		"javascript scheme":  {"website", "JavaScript:void(0)", "invalid"},
		"intent scheme":      {"website", "intent://example", "invalid"},
		"phone with letters": {"phone", "02-123-4567 ext 8", "invalid"},
		"long address":       {"address", strings.Repeat("가", 201), "too_long"},
		"blank tag":          {"tags", []string{"#"}, "required"},
		"longitude over 180": {"lng", 180.1, "invalid"},
		"host without dot":   {"website", "https://shop", "invalid"},
		"user information":   {"website", "https://shop.example.com@other.example", "invalid"},
		"space in path":      {"website", "shop.example.com/a b", "invalid"},
		"mail address":       {"website", "mailto:shop@example.com", "invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			response := owner.post(t, "/stores", buildStoreInput(object{testCase.field: testCase.value}))

			assertFieldError(t, response, testCase.field, testCase.expectedCode)
		})
	}
}

func TestCreateStore_AcceptsEachFieldAtItsLimit(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	response := owner.post(t, "/stores", buildStoreInput(object{
		"name":        strings.Repeat("가", 40),
		"categories":  []string{"capsule_toys", "figures", "other"},
		"address":     strings.Repeat("가", 200),
		"description": strings.Repeat("가", 1000),
		"tags":        append(strings.Split("abcdefghi", ""), strings.Repeat("가", 20)),
		"images":      owner.uploadImages(t, 8),
	}))

	requireStatus(t, response, http.StatusCreated)
}

func TestCreateStore_ReportsEveryInvalidField(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	response := owner.post(t, "/stores", buildStoreInput(object{"name": "a", "phone": "010-12"}))

	fieldErrors := decodeBody[apigen.Problem](t, response, http.StatusUnprocessableEntity).Errors
	actual := mapItems(fieldErrors, func(fieldError apigen.FieldError) string { return fieldError.Field })
	assert.Equal(t, []string{"name", "phone"}, actual)
}

func TestCreateStore_ReportsViolatedLimit(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	response := owner.post(t, "/stores", buildStoreInput(object{"name": strings.Repeat("가", 41)}))

	assert.Equal(t, new(40), decodeBody[apigen.Problem](t, response, http.StatusUnprocessableEntity).Errors[0].Limit)
}
