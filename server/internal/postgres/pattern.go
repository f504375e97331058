package postgres

import "strings"

var wildcardEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildSubstringPatterns returns, for each of substrings, the LIKE pattern of a text that contains it.
func BuildSubstringPatterns(substrings ...string) []string {
	patterns := make([]string, len(substrings))
	for index, substring := range substrings {
		patterns[index] = "%" + wildcardEscaper.Replace(substring) + "%"
	}
	return patterns
}
