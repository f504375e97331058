package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

// httpClient keeps no connections, because an unused one would delay the server's shutdown.
var httpClient = &http.Client{
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// testClient sends requests as one user, or as a visitor if it has no session.
type testClient struct {
	apigen.Session
	baseURL string
	header  http.Header
}

// object is a JSON body that the generated types cannot express.
type object = map[string]any

// withHeader returns a client that also sends the given header.
func (c *testClient) withHeader(name, value string) *testClient {
	client := &testClient{Session: c.Session, baseURL: c.baseURL, header: http.Header{}}
	maps.Copy(client.header, c.header)
	client.header.Set(name, value)
	return client
}

func (c *testClient) get(t *testing.T, path string) testResponse {
	t.Helper()
	return c.send(t, http.MethodGet, path, nil)
}

func (c *testClient) post(t *testing.T, path string, body any) testResponse {
	t.Helper()
	return c.send(t, http.MethodPost, path, body)
}

func (c *testClient) put(t *testing.T, path string, body any) testResponse {
	t.Helper()
	return c.send(t, http.MethodPut, path, body)
}

func (c *testClient) delete(t *testing.T, path string) testResponse {
	t.Helper()
	return c.send(t, http.MethodDelete, path, nil)
}

// deleteResource requires the DELETE request to succeed.
func (c *testClient) deleteResource(t *testing.T, path string) {
	t.Helper()
	requireStatus(t, c.delete(t, path), http.StatusNoContent)
}

// getPage requests a route that is not part of openapi.yaml.
func (c *testClient) getPage(t *testing.T, path string) testResponse {
	t.Helper()
	return sendRequest(t, c.buildRequest(t, http.MethodGet, path, nil))
}

// send encodes body as JSON unless it is a []byte. path may be an absolute URL of the server.
func (c *testClient) send(t *testing.T, method, path string, body any) testResponse {
	t.Helper()
	request := c.buildRequest(t, method, path, body)
	response := sendRequest(t, request)
	requireContractMatch(t, request, response)
	return response
}

func (c *testClient) buildRequest(t *testing.T, method, path string, body any) *http.Request {
	t.Helper()
	requestURL := c.baseURL + strings.TrimPrefix(path, c.baseURL)
	request, err := http.NewRequestWithContext(t.Context(), method, requestURL, bytes.NewReader(encodeBody(t, body)))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	maps.Copy(request.Header, c.header)
	return request
}

func sendRequest(t *testing.T, request *http.Request) testResponse {
	t.Helper()
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	return testResponse{status: httpResponse.StatusCode, header: httpResponse.Header, body: content}
}

func encodeBody(t *testing.T, body any) []byte {
	t.Helper()
	if raw, isRaw := body.([]byte); isRaw || body == nil {
		return raw
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return encoded
}

// listAllPages follows nextCursor from path, which must have a query string.
func listAllPages[Item any](t *testing.T, client *testClient, path string) []Item {
	t.Helper()
	var items []Item
	for cursor := new(""); cursor != nil; {
		page := decodeBody[struct {
			Items      []Item
			NextCursor *string
		}](t, client.get(t, path+"&cursor="+*cursor), http.StatusOK)
		items, cursor = append(items, page.Items...), page.NextCursor
	}
	return items
}
