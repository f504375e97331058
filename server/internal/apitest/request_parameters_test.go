package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRequest_RejectsMalformedParameter(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for _, path := range []string{"/search?scope=stores&q=%00", "/search?scope=stores&q=%ff", "/posts/not-a-uuid"} {
		t.Run(path, func(t *testing.T) {
			assertProblem(t, server.visitor.get(t, path), http.StatusBadRequest, "malformed_request")
		})
	}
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

func TestCoordinateParameter_RejectsInvalidLatitude(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for _, path := range []string{"/geocode/reverse?", "/places?q=a&", "/stores/nearest?goods=a&", "/stores/similar?name=a&"} {
		for _, latitude := range []string{"NaN", "Inf", "91"} {
			response := server.visitor.get(t, path+"lng=0&lat="+latitude)

			assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, response.status, path+latitude)
		}
	}
}
