package gazetteer

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseLanguage_SelectsBestSupportedLanguage(t *testing.T) {
	t.Parallel()

	for name, testCase := range map[string]struct {
		acceptLanguage string
		expected       Language
	}{
		"Korean":                     {"ko", Korean},
		"Korean with a region":       {"ko-KR,ko;q=0.9,en;q=0.8", Korean},
		"English before Korean":      {"en-US,ko;q=0.5", English},
		"quality overrides order":    {"en;q=0.2,ko;q=0.9", Korean},
		"unsupported before Korean":  {"ja,ko;q=0.8", Korean},
		"only unsupported languages": {"ja,fr", English},
		"empty":                      {"", English},
		"malformed":                  {";;q=", English},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, ParseLanguage(testCase.acceptLanguage))
		})
	}
}
