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

	"degul.app/server/internal/apigen"
)

// listJSONRoutes returns every operation that takes a JSON body.
func (f *contentFixture) listJSONRoutes() []writeRoute {
	routes := slices.DeleteFunc(f.listWriteRoutes(), func(route writeRoute) bool { return route.body == nil })
	for _, operation := range []string{"POST /auth/platform", "POST /auth/refresh", "POST /auth/sign-out", "DELETE /me"} {
		routes = append(routes, writeRoute{operation: operation, body: object{}})
	}
	return routes
}

func assertRefusalNames(t *testing.T, response testResponse, expectedCause string) {
	t.Helper()
	require.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, response.status, "%s", response.body)
	assert.Contains(t, decodeBody[apigen.Problem](t, response, response.status).Detail, expectedCause)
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

func TestTextParameters_RejectNULAndInvalidUTF8(t *testing.T) {
	t.Parallel()
	visitor := newTestServer(t).visitor

	for _, pathPrefix := range []string{
		"/posts?cursor=",
		"/search?scope=posts&q=",
		"/goods?q=",
		"/places?q=",
		"/stores?" + hongdaeViewport + "&goods=",
		"/stores/nearest?lat=37&lng=127&goods=",
		"/stores/similar?lat=37&lng=127&name=",
	} {
		t.Run(pathPrefix, func(t *testing.T) {
			assertRefusalNames(t, visitor.get(t, pathPrefix+"%00"), "NUL")
			assertRefusalNames(t, visitor.get(t, pathPrefix+"%ff"), "UTF-8")
		})
	}
}

func TestCoordinateParameters_NameFieldThatIsNaN(t *testing.T) {
	t.Parallel()
	visitor := newTestServer(t).visitor

	for _, path := range []string{"/places?q=a&", "/geocode/reverse?", "/stores/nearest?goods=a&", "/stores/similar?name=a&"} {
		t.Run(path, func(t *testing.T) {
			assertRefusalNames(t, visitor.get(t, path+"lat=NaN&lng=127"), "lat")
			assertRefusalNames(t, visitor.get(t, path+"lat=37&lng=NaN"), "lng")
		})
	}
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
