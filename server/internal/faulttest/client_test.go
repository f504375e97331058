package faulttest

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

// httpClient keeps no connections, because net/http would itself repeat a request that fails on one.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: waitTimeout}

// testClient sends requests to one instance as one user, or as a visitor if it has no session.
type testClient struct {
	apigen.Session
	baseURL    string
	retryCount atomic.Int64
}

type testRequest struct {
	// operation is the method and the path.
	operation string
	body      []byte
	// contentType is empty for JSON.
	contentType    string
	idempotencyKey string
}

// testResponse has the status 0, and the error as its body, if the connection failed.
type testResponse struct {
	status int
	body   []byte
}

// withInstance returns a client with the same session for server.
func (c *testClient) withInstance(server *instance) *testClient {
	return &testClient{Session: c.Session, baseURL: server.visitor.baseURL}
}

func (c *testClient) sendOnce(t *testing.T, request testRequest) testResponse {
	t.Helper()
	method, path, _ := strings.Cut(request.operation, " ")
	httpRequest, err := http.NewRequestWithContext(context.Background(), method, c.baseURL+path, bytes.NewReader(request.body))
	require.NoError(t, err)
	httpRequest.Header.Set("Content-Type", cmp.Or(request.contentType, "application/json"))
	if request.idempotencyKey != "" {
		httpRequest.Header.Set("Idempotency-Key", request.idempotencyKey)
	}
	if c.AccessToken != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}

	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return testResponse{body: []byte(err.Error())}
	}
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return testResponse{body: []byte(err.Error())}
	}
	return testResponse{status: httpResponse.StatusCode, body: content}
}

// sendUntilSuccess repeats request after a failed connection or a 5xx, with one idempotency key, as the app does.
func (c *testClient) sendUntilSuccess(t *testing.T, request testRequest) testResponse {
	t.Helper()
	request.idempotencyKey = rand.Text()

	var response testResponse
	waitUntil(t, request.operation+" is answered", func() bool {
		response = c.sendOnce(t, request)
		isAnswered := response.status != 0 && response.status < http.StatusInternalServerError
		if !isAnswered {
			c.retryCount.Add(1)
		}
		return isAnswered
	})
	require.Less(t, response.status, http.StatusMultipleChoices, "%s: %.500s", request.operation, response.body)
	return response
}

// sendJSON is sendUntilSuccess for an operation that takes and returns JSON.
func sendJSON[Result any](t *testing.T, client *testClient, operation string, input any) Result {
	t.Helper()
	body, err := json.Marshal(input)
	require.NoError(t, err)
	return decodeBody[Result](t, client.sendUntilSuccess(t, testRequest{operation: operation, body: body}))
}

func decodeBody[Body any](t *testing.T, response testResponse) Body {
	t.Helper()
	var body Body
	require.NoError(t, json.Unmarshal(response.body, &body))
	return body
}
