package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCORS_AllowsConfiguredOrigin(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) { s.config.CORSAllowedOrigins = []string{"https://a.example"} })

	response := server.visitor.withHeader("Origin", "https://a.example").get(t, "/health")

	assert.Equal(t, "https://a.example", response.header.Get("Access-Control-Allow-Origin"))
}

func TestCORS_AllowsNoOriginByDefault(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.withHeader("Origin", "https://a.example").get(t, "/health")

	assert.Empty(t, response.header.Get("Access-Control-Allow-Origin"))
}
