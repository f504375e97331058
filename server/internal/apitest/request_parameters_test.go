package apitest

import (
	"net/http"
	"strings"
	"testing"
)

func TestIDParameter_RejectsMalformedUUID(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.get(t, "/posts/not-a-uuid")

	assertProblem(t, response, http.StatusBadRequest, "malformed_request")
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

func TestCoordinateParameters_RejectValueOutsideRange(t *testing.T) {
	t.Parallel()
	visitor := newTestServer(t).visitor

	for _, path := range []string{"/places?q=a&", "/geocode/reverse?", "/stores/nearest?goods=a&", "/stores/similar?name=a&"} {
		for _, invalid := range []struct{ lat, lng string }{{"NaN", "NaN"}, {"Inf", "Inf"}, {"91", "181"}} {
			t.Run(path+invalid.lat, func(t *testing.T) {
				assertRefusalNames(t, visitor.get(t, path+"lng=127&lat="+invalid.lat), "lat")
				assertRefusalNames(t, visitor.get(t, path+"lat=37&lng="+invalid.lng), "lng")
			})
		}
	}
}

func TestSearchParameters_RejectInvalidValue(t *testing.T) {
	t.Parallel()
	visitor := newTestServer(t).visitor

	for expectedField, query := range map[string]string{
		"scope": "scope=users",
		"sort":  "scope=posts&sort=oldest",
		"q":     "scope=posts&q=" + strings.Repeat("a", 201),
	} {
		t.Run(expectedField, func(t *testing.T) {
			assertFieldError(t, visitor.get(t, "/search?"+query), expectedField, "invalid")
		})
	}
}
