// Package validation normalizes input fields and collects their errors.
package validation

import (
	"fmt"
	"strings"
	"unicode"

	"github.com/rivo/uniseg"

	"degul.app/server/internal/apperror"
	"degul.app/server/internal/textnorm"
)

// maxBytesPerCharacter admits the longest emoji sequence and bounds stacked combining marks.
const maxBytesPerCharacter = 40

// Validator collects field errors, so that one response reports all of them.
// The zero value is ready to use and blocks no words.
type Validator struct {
	BlockedWords BlockedWords
	fieldErrors  []apperror.FieldError
}

// Err returns the collected errors as one *apperror.Error, or nil if there are none.
func (v *Validator) Err() error {
	if len(v.fieldErrors) == 0 {
		return nil
	}
	return apperror.NewInvalidFields(v.fieldErrors)
}

// CheckText returns the normalized value of a multi-line field and checks its length in grapheme
// clusters.
func (v *Validator) CheckText(field, value string, minLength, maxLength int) string {
	text := textnorm.NormalizeText(value)
	length := uniseg.GraphemeClusterCount(text)
	visibleLength := textnorm.CountVisibleCharacters(text)
	maxBytes := maxLength * maxBytesPerCharacter

	switch {
	case strings.ContainsFunc(text, isForbiddenControl):
		v.Reject(field, "must not contain control characters")
	case minLength > 0 && visibleLength == 0:
		v.addError(field, apperror.FieldRequired, 0, "must not be blank")
	case visibleLength < minLength:
		v.addError(field, apperror.FieldTooShort, minLength,
			"must have at least %d visible characters, received %d", minLength, visibleLength)
	case length > maxLength:
		v.addError(field, apperror.FieldTooLong, maxLength,
			"must have at most %d characters, received %d", maxLength, length)
	case len(text) > maxBytes:
		v.addError(field, apperror.FieldTooLong, maxLength,
			"must have at most %d bytes, received %d", maxBytes, len(text))
	case v.BlockedWords.MatchText(text):
		v.addError(field, apperror.FieldBlockedWord, 0, "must not contain a blocked word")
	}
	return text
}

// CheckLine is CheckText for a single-line field.
func (v *Validator) CheckLine(field, value string, minLength, maxLength int) string {
	return v.CheckText(field, textnorm.NormalizeLine(value), minLength, maxLength)
}

// CheckCount checks the number of items in a list field.
func (v *Validator) CheckCount(field string, count, minCount, maxCount int) {
	if count < minCount {
		v.addError(field, apperror.FieldRequired, minCount,
			"must have at least %d items, received %d", minCount, count)
	}
	if count > maxCount {
		v.addError(field, apperror.FieldTooMany, maxCount,
			"must have at most %d items, received %d", maxCount, count)
	}
}

// Reject records field as invalid. The message is the field name followed by the formatted text.
func (v *Validator) Reject(field, format string, args ...any) {
	v.addError(field, apperror.FieldInvalid, 0, format, args...)
}

func (v *Validator) addError(field string, code apperror.FieldCode, limit int, format string, args ...any) {
	v.fieldErrors = append(v.fieldErrors, apperror.FieldError{
		Field:   field,
		Code:    code,
		Limit:   limit,
		Message: field + " " + fmt.Sprintf(format, args...),
	})
}

func isForbiddenControl(character rune) bool {
	return unicode.IsControl(character) && character != '\n' && character != '\t'
}
