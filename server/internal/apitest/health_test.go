package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestHealth_SucceedsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.Pool.Close()

	response := server.visitor.get(t, "/health")

	assert.Equal(t, http.StatusOK, response.status)
}

func TestReadiness_SucceedsWithDatabase(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.get(t, "/health/ready")

	assert.Equal(t, http.StatusOK, response.status)
}

func TestReadiness_FailsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.Pool.Close()

	response := server.visitor.get(t, "/health/ready")

	assertProblem(t, response, http.StatusServiceUnavailable, "unavailable")
}

func TestCheckReachability_ReturnsNoContent(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.send(t, http.MethodHead, "/health", nil)

	assert.Equal(t, http.StatusNoContent, response.status)
}
