package search

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
)

const lexemeSyntax = `'([^'\\\x00]|''|\\\\){1,2}'`

var (
	gramQuerySyntax = regexp.MustCompile(`^(` + lexemeSyntax + `( & ` + lexemeSyntax + `)*)?$`)
	patternSyntax   = regexp.MustCompile(`^%([^%_\\\x00]|\\[%_\\])+%$`)
)

func FuzzParseQuery_EscapesEveryOperator(f *testing.F) {
	for _, text := range []string{"", "키링 곰", `100% _a\`, `it's "a" & b | !c:*`, "％＇＼", "\x00\xff"} {
		f.Add(text)
	}

	f.Fuzz(func(t *testing.T, text string) {
		query := parseQuery(text)

		assert.Regexp(t, gramQuerySyntax, query.buildArgs(access.Viewer{}, pagination.Request{})["gram_query"])
		for _, pattern := range query.patterns {
			assert.Regexp(t, patternSyntax, pattern)
		}
	})
}
