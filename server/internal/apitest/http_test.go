package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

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

func TestHealth_SucceedsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.Pool.Close()

	response := server.visitor.get(t, "/health")

	assert.Equal(t, http.StatusOK, response.status)
}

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

func TestRequest_RejectsOversizedBody(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.post(t, "/posts", apigen.PostInput{Text: strings.Repeat("a", 300_000)})

	assertProblem(t, response, http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestRequest_RejectsMalformedBody(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	for name, body := range map[string]string{
		"empty":          "",
		"truncated JSON": `{"text": "a`,
		"invalid UTF-8":  "{\"text\": \"caf\xe9\"}",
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

func TestRequest_RejectsMalformedParameter(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for _, path := range []string{"/search?scope=stores&q=%00", "/search?scope=stores&q=%ff", "/posts/not-a-uuid"} {
		t.Run(path, func(t *testing.T) {
			assertProblem(t, server.visitor.get(t, path), http.StatusBadRequest, "malformed_request")
		})
	}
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
