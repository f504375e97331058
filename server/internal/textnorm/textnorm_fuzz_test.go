package textnorm

import (
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func addSeedTexts(f *testing.F) {
	f.Helper()
	for _, text := range []string{
		"포켓몬 카드", "\u110f\u1175\u1105\u1175\u11bc", "ＫＥＹchain", "ㅋㅋㅠㅠ", "Straße İ", "e\u0301\u200b\r\n", "\ufdfa", "\x00\xff",
	} {
		f.Add(text)
	}
}

// PostgreSQL refuses NUL and invalid UTF-8, and whitespace separates the keys of a store.
func FuzzBuildKey_ReturnsValidUTF8WithoutSeparators(f *testing.F) {
	addSeedTexts(f)

	f.Fuzz(func(t *testing.T, text string) {
		key := BuildKey(text)

		assert.True(t, utf8.ValidString(key))
		assert.NotContains(t, key, "\x00")
		assert.False(t, strings.ContainsFunc(key, unicode.IsSpace))
	})
}

func FuzzBuildKey_IgnoresSpacing(f *testing.F) {
	addSeedTexts(f)

	f.Fuzz(func(t *testing.T, text string) {
		spacedText := strings.Join(strings.Split(text, ""), " ")

		assert.Equal(t, BuildKey(text), BuildKey(spacedText))
	})
}
