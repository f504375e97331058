package textnorm

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
)

func TestBuildKey_ReturnsComparisonForm(t *testing.T) {
	t.Parallel()

	for name, testCase := range map[string]struct{ text, expected string }{
		"folds case and width":        {"ＫＥＹchain", "keychain"},
		"removes spacing":             {"포켓몬 카드\u3000", "포켓몬카드"},
		"composes decomposed Hangul":  {norm.NFD.String("포켓몬"), "포켓몬"},
		"keeps standalone jamo":       {"ㅋㅋㅠㅠ", "ㅋㅋㅠㅠ"},
		"removes invisible character": {"a\u200B\u00AD\u3164\uFE0Fb", "ab"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, BuildKey(testCase.text))
		})
	}
}

func TestNormalizeText_ReturnsStoredForm(t *testing.T) {
	t.Parallel()

	for name, testCase := range map[string]struct{ text, expected string }{
		"trims Unicode whitespace":   {"\u3000\u00A0a\n", "a"},
		"trims byte order mark":      {"\uFEFFa", "a"},
		"converts line breaks to LF": {"a\r\nb\rc", "a\nb\nc"},
		"composes decomposed Hangul": {norm.NFD.String("키링"), "키링"},
		"keeps inner spacing":        {"a  b", "a  b"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, NormalizeText(testCase.text))
		})
	}
}

func TestNormalizeLine_ReplacesEachWhitespaceRunWithOneSpace(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "a b c", NormalizeLine(" a\r\n\tb\u3000c "))
}
