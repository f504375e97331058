package textnorm

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
)

func TestBuildKey(t *testing.T) {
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
