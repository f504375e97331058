package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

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
