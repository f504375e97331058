// Package apperror defines the errors whose code and message are safe to send to an API client.
package apperror

import "fmt"

// Kind classifies an error. The HTTP layer maps each kind to one status code.
type Kind int

// The error kinds.
const (
	KindInternal Kind = iota
	KindMalformed
	KindInvalid
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindMethodNotAllowed
	KindConflict
	KindTooLarge
	KindUnsupportedMedia
	KindRateLimited
	KindUnavailable
)

// Error is a refusal that the client can act on. Code is a ProblemCode of openapi.yaml.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Fields  []FieldError
}

// FieldError describes one invalid input field. Limit is the violated bound, or 0 if there is none.
type FieldError struct {
	Field   string
	Code    FieldCode
	Limit   int
	Message string
}

// FieldCode is the stable identifier of a field error.
type FieldCode string

// The field error codes.
const (
	FieldRequired    FieldCode = "required"
	FieldTooShort    FieldCode = "too_short"
	FieldTooLong     FieldCode = "too_long"
	FieldTooMany     FieldCode = "too_many"
	FieldInvalid     FieldCode = "invalid"
	FieldNotFound    FieldCode = "not_found"
	FieldBlockedWord FieldCode = "blocked_word"
)

func (e *Error) Error() string {
	return e.Message
}

// New returns an error with a formatted message.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewNotFound reports a resource that does not exist or is not visible to the viewer.
func NewNotFound(resource string) *Error {
	return New(KindNotFound, "not_found", "%s not found", resource)
}

// NewForbidden reports an operation that the viewer has no permission for.
func NewForbidden(format string, args ...any) *Error {
	return New(KindForbidden, "forbidden", format, args...)
}

// NewLimitReached reports a collection that cannot take another item.
func NewLimitReached(format string, args ...any) *Error {
	return New(KindConflict, "limit_reached", format, args...)
}

// NewInvalidFields reports invalid input. fields must not be empty.
func NewInvalidFields(fields []FieldError) *Error {
	return &Error{Kind: KindInvalid, Code: "validation_failed", Message: fields[0].Message, Fields: fields}
}

// NewInvalidField reports one invalid input field.
func NewInvalidField(field string, code FieldCode, format string, args ...any) *Error {
	return NewInvalidFields([]FieldError{{Field: field, Code: code, Message: fmt.Sprintf(format, args...)}})
}
