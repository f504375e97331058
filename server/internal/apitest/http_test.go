package apitest

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/dev/fakeplaces"
	"degul.app/server/internal/apigen"
)

func TestResponse_HasRequestID(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.get(t, "/health")

	assert.NotEmpty(t, response.header.Get("X-Request-Id"))
}

func TestUnknownRoute_ReturnsProblem(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.get(t, "/unknown")

	assertProblem(t, response, http.StatusNotFound, "not_found")
}

func TestInternalError_HidesCause(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.Pool.Close()

	response := server.visitor.get(t, "/posts")

	problem := decodeBody[apigen.Problem](t, response, http.StatusInternalServerError)
	assert.Equal(t, "internal server error", problem.Detail)
}

func TestUnsupportedMethod_ReturnsProblem(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.send(t, http.MethodPatch, "/posts", nil)

	assertProblem(t, response, http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestHandlerPanic_ReturnsProblem(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) { s.dependencies.Gazetteer = nil })

	response := server.visitor.get(t, "/places?q=a")

	assertProblem(t, response, http.StatusInternalServerError, "internal")
}

func TestResponse_DisablesContentTypeSniffing(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.get(t, "/health")

	assert.Equal(t, "nosniff", response.header.Get("X-Content-Type-Options"))
}

func TestDependencyTimeout_ReturnsUnavailable(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) {
		s.dependencies.Gazetteer = fakeplaces.Gazetteer{Err: context.DeadlineExceeded}
	})

	for _, path := range []string{"/places?q=a", "/geocode/reverse?lat=37&lng=127"} {
		t.Run(path, func(t *testing.T) {
			assertProblem(t, server.visitor.get(t, path), http.StatusServiceUnavailable, "unavailable")
		})
	}
}
