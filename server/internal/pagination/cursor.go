// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"degul.app/server/internal/apperror"
)

// maxSortValue is the start of the year 9999 in microseconds, which PostgreSQL accepts as a time.
const maxSortValue = 253_370_764_800_000_000

// Cursor is the position of a row in a list that is ordered by a sort value and then by ID.
// SortValue is a count, or a time in microseconds.
type Cursor struct {
	SortValue int64
	ID        uuid.UUID
}

// NewTimeCursor returns the cursor of a row in a list that is ordered by time.
func NewTimeCursor(sortTime time.Time, id uuid.UUID) Cursor {
	return Cursor{SortValue: sortTime.UnixMicro(), ID: id}
}

// Time returns the sort value of a cursor that NewTimeCursor created.
func (c Cursor) Time() time.Time {
	return time.UnixMicro(c.SortValue)
}

// String returns the value of the cursor parameter for the page after c.
func (c Cursor) String() string {
	return encodeCursor(c)
}

func encodeCursor(cursor Cursor) string {
	return base64.RawURLEncoding.EncodeToString(
		[]byte(strconv.FormatInt(cursor.SortValue, 10) + ":" + cursor.ID.String()))
}

func decodeCursor(encoded string) (Cursor, error) {
	decoded, base64Err := base64.RawURLEncoding.DecodeString(encoded)
	sortValueText, idText, _ := strings.Cut(string(decoded), ":")
	sortValue, sortValueErr := strconv.ParseInt(sortValueText, 10, 64)
	id, idErr := uuid.Parse(idText)

	if base64Err != nil || sortValueErr != nil || idErr != nil || sortValue < 0 || sortValue > maxSortValue {
		return Cursor{}, apperror.NewInvalidField("cursor", apperror.FieldInvalid,
			"cursor must be the nextCursor of a previous page, received %.100q", encoded)
	}
	return Cursor{SortValue: sortValue, ID: id}, nil
}
