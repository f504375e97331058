package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server"
	"degul.app/server/internal/apigen"
)

type testResponse struct {
	status int
	header http.Header
	body   []byte
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func requireContractMatch(t *testing.T, request *http.Request, response testResponse) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		require.Contains(t, []int{http.StatusNotFound, http.StatusMethodNotAllowed}, response.status,
			"%s %s is not in openapi.yaml", request.Method, request.URL.Path)
		return
	}

	isJSON := strings.Contains(response.header.Get("Content-Type"), "json")
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request, PathParams: pathParams, Route: route,
		},
		Status:  response.status,
		Header:  response.header,
		Body:    io.NopCloser(bytes.NewReader(response.body)),
		Options: &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}))
}

func requireStatus(t *testing.T, response testResponse, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.status, "response body: %.500s", response.body)
}

func decodeBody[Body any](t *testing.T, response testResponse, expectedStatus int) Body {
	t.Helper()
	requireStatus(t, response, expectedStatus)
	var body Body
	require.NoError(t, json.Unmarshal(response.body, &body))
	return body
}

func assertProblem(t *testing.T, response testResponse, expectedStatus int, expectedCode apigen.ProblemCode) {
	t.Helper()
	assert.Equal(t, expectedCode, decodeBody[apigen.Problem](t, response, expectedStatus).Code)
}

func assertFieldError(t *testing.T, response testResponse, expectedField string, expectedCode apigen.FieldErrorCode) {
	t.Helper()
	problem := decodeBody[apigen.Problem](t, response, http.StatusUnprocessableEntity)
	require.Len(t, problem.Errors, 1)
	assert.Equal(t, expectedField, problem.Errors[0].Field)
	assert.Equal(t, expectedCode, problem.Errors[0].Code)
}

// mapItems returns one field of each item, for comparing lists.
func mapItems[Item, Field any](items []Item, getField func(Item) Field) []Field {
	fields := make([]Field, len(items))
	for index, item := range items {
		fields[index] = getField(item)
	}
	return fields
}

func assertRefusalNames(t *testing.T, response testResponse, expectedCause string) {
	t.Helper()
	require.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, response.status, "%s", response.body)
	assert.Contains(t, decodeBody[apigen.Problem](t, response, response.status).Detail, expectedCause)
}
