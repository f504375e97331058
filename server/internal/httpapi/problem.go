package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"github.com/go-chi/chi/v5/middleware"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/apperror"
)

var errUnreadableBody = newMalformedRequestError("request body is incomplete")

var statusByKind = map[apperror.Kind]int{
	apperror.KindInternal:         http.StatusInternalServerError,
	apperror.KindMalformed:        http.StatusBadRequest,
	apperror.KindInvalid:          http.StatusUnprocessableEntity,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindMethodNotAllowed: http.StatusMethodNotAllowed,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// writeProblem sends err as an RFC 9457 problem, and logs it if the server is at fault.
func (a *API) writeProblem(w http.ResponseWriter, r *http.Request, err error) {
	appErr := classifyError(err)
	status := statusByKind[appErr.Kind]
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		a.Logger.ErrorContext(r.Context(), "request failed", "request_id", middleware.GetReqID(r.Context()), "error", err)
	}

	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(apigen.Problem{
		Title:  http.StatusText(status),
		Status: status,
		Code:   apigen.ProblemCode(appErr.Code),
		Detail: appErr.Message,
		Errors: mapSlice(appErr.Fields, presentFieldError),
	})
}

func (a *API) writeMalformedRequest(w http.ResponseWriter, r *http.Request, err error) {
	a.writeProblem(w, r, newMalformedRequestError(err.Error()))
}

// classifyError returns the form of err that is safe to send to the client.
func classifyError(err error) *apperror.Error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.KindTooLarge, "body_too_large", "request body must have at most %d bytes", sizeErr.Limit)
	}
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return apperror.New(apperror.KindUnavailable, "unavailable", "request timed out or was canceled")
	}
	return apperror.New(apperror.KindInternal, "internal", "internal server error")
}

func newMalformedRequestError(message string) error {
	return apperror.New(apperror.KindMalformed, "malformed_request", "%.500s", message)
}

func presentFieldError(fieldErr apperror.FieldError) apigen.FieldError {
	return apigen.FieldError{
		Field:  fieldErr.Field,
		Code:   apigen.FieldErrorCode(fieldErr.Code),
		Limit:  omitZero(fieldErr.Limit),
		Detail: fieldErr.Message,
	}
}
