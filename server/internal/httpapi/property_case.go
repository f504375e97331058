package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"degul.app/server/internal/apperror"
)

// checkPropertyCase refuses a key of value that differs from a property of schema only in case.
// The schema does not validate such a key, but encoding/json would decode it into that property.
func checkPropertyCase(schema *openapi3.Schema, value any) error {
	if items, isArray := value.([]any); isArray {
		for _, item := range items {
			if err := checkPropertyCase(schema.Items.Value, item); err != nil {
				return err
			}
		}
	}

	fields, _ := value.(map[string]any)
	for name, property := range schema.Properties {
		for key := range fields {
			if key != name && strings.EqualFold(key, name) {
				return apperror.NewInvalidField(name, apperror.FieldInvalid, "property %s must be spelled %s", key, name)
			}
		}
		if err := checkPropertyCase(property.Value, fields[name]); err != nil {
			return err
		}
	}
	return nil
}
