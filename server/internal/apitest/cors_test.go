package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func withAllowedOrigin(origin string) serverOption {
	return func(s *testServer) { s.config.CORSAllowedOrigins = []string{origin} }
}

func TestCORS_AllowsConfiguredOrigin(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, withAllowedOrigin("https://a.example"))

	response := server.visitor.withHeader("Origin", "https://a.example").get(t, "/health")

	assert.Equal(t, "https://a.example", response.header.Get("Access-Control-Allow-Origin"))
}

func TestCORS_AllowsNoOriginByDefault(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.withHeader("Origin", "https://a.example").get(t, "/health")

	assert.Empty(t, response.header.Get("Access-Control-Allow-Origin"))
}

func TestCORS_PreflightAllowsRequestHeadersOfApp(t *testing.T) {
	t.Parallel()
	const requestHeaders = "Accept-Language, Authorization, Content-Type, Idempotency-Key"
	server := newTestServer(t, withAllowedOrigin("https://a.example"))

	response := sendRequest(t, server.visitor.
		withHeader("Origin", "https://a.example").
		withHeader("Access-Control-Request-Method", http.MethodPost).
		withHeader("Access-Control-Request-Headers", requestHeaders).
		buildRequest(t, http.MethodOptions, "/posts", nil))

	assert.Equal(t, requestHeaders, response.header.Get("Access-Control-Allow-Headers"))
}
