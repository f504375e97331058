package validation

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
)

func TestMatchText_FindsEntriesOutsideExceptionsAndLongerLatinWords(t *testing.T) {
	t.Parallel()
	words := ParseBlockedWords("\uFEFF# comment\r\n\r\nass\r\nFree Money\r\n시발\r\n!시발점\r\n")

	for text, expected := range map[string]bool{
		"what an ASS!":         true,
		"ａｓｓ":                  true,
		"a\u200Bss":            true,
		"ass_99":               true,
		"ass같은":                true,
		"free\n money":         true,
		"시발놈아":                 true,
		norm.NFD.String("시발"):  true,
		"시발점 시발":               true,
		"a classic glass case": false,
		"as seen in Seoul":     false,
		"carefree money":       false,
		"오후 3시 발매":             false,
		"수집의 시발점":              false,
		"# comment":            false,
		"":                     false,
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, words.MatchText(text))
		})
	}
}
