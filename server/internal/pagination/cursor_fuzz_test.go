package pagination

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apperror"
)

func FuzzDecodeCursor_AcceptsOnlyCursorsThatRoundTrip(f *testing.F) {
	for _, sortValue := range []int64{-1, 0, maxSortValue, maxSortValue + 1} {
		f.Add(encodeCursor(Cursor{SortValue: sortValue, ID: uuid.Max}))
	}
	f.Add("\x00\xff")

	f.Fuzz(func(t *testing.T, encoded string) {
		cursor, err := decodeCursor(encoded)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}

		actual, err := decodeCursor(encodeCursor(cursor))

		require.NoError(t, err)
		assert.Equal(t, cursor, actual)
		assert.WithinRange(t, cursor.Time(), Cursor{}.Time(), Cursor{SortValue: maxSortValue}.Time())
	})
}
