package gazetteer

import (
	"bytes"
	"compress/gzip"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadGazetteer(tb testing.TB) *Gazetteer {
	tb.Helper()
	gazetteer, err := Load()
	require.NoError(tb, err)
	return gazetteer
}

func TestLoad_ReturnsOneInstance(t *testing.T) {
	t.Parallel()

	first, second := loadGazetteer(t), loadGazetteer(t)

	assert.Same(t, first, second)
}

func TestParseGazetteer_RejectsTruncatedData(t *testing.T) {
	t.Parallel()

	_, err := parseGazetteer(embeddedData[:1000])

	assert.ErrorContains(t, err, "decode gazetteer data")
}

func TestParseGazetteer_RejectsDataThatEndsBetweenRecords(t *testing.T) {
	t.Parallel()
	var data bytes.Buffer
	writer := gzip.NewWriter(&data)
	_, err := writer.Write([]byte(`[{"englishName": "Seoul"}`))
	require.NoError(t, errors.Join(err, writer.Close()))

	_, err = parseGazetteer(data.Bytes())

	assert.ErrorContains(t, err, "decode gazetteer data")
}
