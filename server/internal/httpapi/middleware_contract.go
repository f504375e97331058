package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/apperror"
)

// newContractMiddleware enforces the security requirements and schemas of openapi.yaml, which the
// generated server does not. It runs after routing.
func (a *API) newContractMiddleware(contract *openapi3.T) apigen.MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if err := validateRequest(contract, r); err != nil {
				a.writeProblem(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func validateRequest(contract *openapi3.T, r *http.Request) error {
	routeContext := chi.RouteContext(r.Context())
	pathItem := contract.Paths.Value(routeContext.RoutePattern())
	operation := pathItem.GetOperation(r.Method)

	isPublic := operation.Security != nil && len(*operation.Security) == 0
	if !isPublic && !getViewer(r.Context()).IsSignedIn() {
		return access.ErrUnauthenticated
	}

	if err := checkQueryEncoding(r.URL.RawQuery); err != nil {
		return err
	}
	hasJSONBody := operation.RequestBody != nil && operation.RequestBody.Value.Content["application/json"] != nil
	var body []byte
	if hasJSONBody {
		var err error
		if body, err = bufferJSONBody(r); err != nil {
			return err
		}
	}

	pathParams := map[string]string{}
	for _, name := range routeContext.URLParams.Keys {
		pathParams[name] = routeContext.URLParam(name)
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParams,
		// The empty document has no security requirement, whose check would buffer an upload.
		Route:   &routers.Route{Spec: &openapi3.T{}, PathItem: pathItem, Operation: operation},
		Options: &openapi3filter.Options{ExcludeRequestBody: !hasJSONBody, SkipSettingDefaults: true},
	})
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
		return convertRequestError(requestErr)
	}
	if err != nil || len(body) == 0 {
		return err
	}

	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return newMalformedRequestError(err.Error())
	}
	return checkPropertyCase(operation.RequestBody.Value.Content["application/json"].Schema.Value, value)
}

func checkQueryEncoding(rawQuery string) error {
	query, err := url.QueryUnescape(rawQuery)
	if err != nil || !utf8.ValidString(query) || strings.ContainsRune(query, 0) {
		return newMalformedRequestError("query string must be percent-encoded UTF-8 without NUL bytes")
	}
	return nil
}

// bufferJSONBody removes a byte order mark and refuses invalid UTF-8, which encoding/json would
// replace with U+FFFD.
func bufferJSONBody(r *http.Request) ([]byte, error) {
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errUnreadableBody, err)
	}
	if !utf8.Valid(body) {
		return nil, newMalformedRequestError("request body must be valid UTF-8")
	}

	body = bytes.TrimPrefix(body, []byte("\uFEFF"))
	r.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}

// convertRequestError returns a field error if requestErr concerns one parameter or property.
func convertRequestError(requestErr *openapi3filter.RequestError) error {
	schemaErr, ok := errors.AsType[*openapi3.SchemaError](requestErr.Err)
	if !ok {
		return newMalformedRequestError(requestErr.Error())
	}

	field := "body"
	if requestErr.Parameter != nil {
		field = requestErr.Parameter.Name
	} else if pointer := schemaErr.JSONPointer(); len(pointer) > 0 {
		field = pointer[0]
	}

	code := apperror.FieldInvalid
	if schemaErr.SchemaField == "required" {
		code = apperror.FieldRequired
	}
	return apperror.NewInvalidField(field, code, "%s: %s", field, schemaErr.Reason)
}
