package apitest

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// listJSONRoutes returns every operation that takes a JSON body.
func (f *contentFixture) listJSONRoutes() []writeRoute {
	routes := slices.DeleteFunc(f.listWriteRoutes(), func(route writeRoute) bool { return route.body == nil })
	for _, operation := range []string{"POST /auth/platform", "POST /auth/refresh", "POST /auth/sign-out", "DELETE /me"} {
		routes = append(routes, writeRoute{operation: operation, body: object{}})
	}
	return routes
}

func TestJSONRoutes_RejectOversizedBody(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for _, route := range fixture.listJSONRoutes() {
		t.Run(route.operation, func(t *testing.T) {
			route.body = object{"text": strings.Repeat("a", 256<<10)}

			assertProblem(t, fixture.author.sendWrite(t, route), http.StatusRequestEntityTooLarge, "body_too_large")
		})
	}
}

func TestJSONRoutes_RejectInvalidUTF8(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for _, route := range fixture.listJSONRoutes() {
		t.Run(route.operation, func(t *testing.T) {
			route.body = []byte("{\"text\": \"\xff\"}")

			assertRefusalNames(t, fixture.author.sendWrite(t, route), "UTF-8")
		})
	}
}

func TestJSONRoutes_RejectNULInEachRequiredField(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for _, route := range fixture.listJSONRoutes() {
		var validBody object
		require.NoError(t, json.Unmarshal(encodeBody(t, route.body), &validBody))
		// The refusal of a malformed ID names its format instead of the field.
		delete(validBody, "targetId")

		for field := range validBody {
			t.Run(route.operation+" "+field, func(t *testing.T) {
				body := maps.Clone(validBody)
				body[field] = "ab\x00"
				route.body = body

				assertRefusalNames(t, fixture.author.sendWrite(t, route), field)
			})
		}
	}
}

func TestCreateStore_RejectsNULInEachOptionalField(t *testing.T) {
	t.Parallel()
	const text = "ab\x00"
	member := newTestServer(t).createMember(t)
	fields := object{"description": text, "phone": text, "website": text, "tags": []string{text}, "images": []string{text}}

	for field, value := range fields {
		t.Run(field, func(t *testing.T) {
			assertRefusalNames(t, member.post(t, "/stores", buildStoreInput(object{field: value})), field)
		})
	}
}

func TestCreateReport_RejectsNULInTargetID(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.post(t, "/reports", object{"targetType": "post", "targetId": "\x00", "reason": "spam"})

	assertRefusalNames(t, response, "UUID")
}

// JSON has no NaN, and JSON.stringify writes null in its place.
func TestCreateStore_RejectsNaNCoordinate(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	for _, field := range []string{"lat", "lng"} {
		assertFieldError(t, member.post(t, "/stores", buildStoreInput(object{field: nil})), field, "invalid")
		assertFieldError(t, member.post(t, "/stores", buildStoreInput(object{field: "NaN"})), field, "invalid")
	}
}

func TestRequest_RejectsMalformedBody(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	for name, body := range map[string]string{
		"empty":          "",
		"truncated JSON": `{"text": "a`,
	} {
		t.Run(name, func(t *testing.T) {
			assertProblem(t, member.post(t, "/posts", []byte(body)), http.StatusBadRequest, "malformed_request")
		})
	}
}

func TestRequest_AcceptsByteOrderMark(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.post(t, "/posts", []byte("\uFEFF"+`{"text": "Hello"}`))

	assert.Equal(t, http.StatusCreated, response.status)
}

func TestRequest_RejectsPropertyInOtherCase(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.post(t, "/posts", object{"text": "a", "Kind": "x"})

	assertRefusalNames(t, response, "Kind")
}

func TestRequest_RejectsNestedPropertyInOtherCase(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	hours := []object{{"weekday": 1, "wEEKDAY": 99, "opensAt": "10:00", "closesAt": "20:00"}}

	response := member.post(t, "/stores", buildStoreInput(object{"openingHours": hours}))

	assertRefusalNames(t, response, "wEEKDAY")
}
