package httpapi

import (
	"time"

	"degul.app/server/internal/pagination"
)

// mapSlice never returns nil, so an empty list is encoded as [] instead of null.
func mapSlice[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}

// convertStrings converts between slices of string types, such as a generated enum and string.
func convertStrings[Output, Input ~string](inputs []Input) []Output {
	return mapSlice(inputs, func(input Input) Output { return Output(input) })
}

// getOrZero returns the value of an optional request field, or the zero value if it is absent.
func getOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// omitZero returns the optional response field for value, which is absent if value is zero.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	// &value would allocate for the zero value too.
	return new(value)
}

func presentOptionalTime(value *time.Time) *int64 {
	if value == nil {
		return nil
	}
	return new(value.UnixMilli())
}

func parsePageRequest(cursor *string, limit *int) (pagination.Request, error) {
	return pagination.ParseRequest(getOrZero(cursor), getOrZero(limit))
}
