package postgres

import "strings"

var (
	wildcardEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
	lexemeEscaper   = strings.NewReplacer(`\`, `\\`, `'`, `''`)
)

// BuildSubstringPatterns returns, for each of substrings, the LIKE pattern of a text that contains it.
func BuildSubstringPatterns(substrings ...string) []string {
	patterns := make([]string, len(substrings))
	for index, substring := range substrings {
		patterns[index] = "%" + wildcardEscaper.Replace(substring) + "%"
	}
	return patterns
}

// BuildGramQuery returns the tsquery for the results of build_grams that have every bigram of every one of
// substrings, or the unigram of a single character. It ignores their order, so a statement also applies the patterns.
func BuildGramQuery(substrings ...string) string {
	var lexemes []string
	for _, substring := range substrings {
		characters := []rune(substring)
		gramLength := 2
		if len(characters) == 1 {
			gramLength = 1
		}
		for start := 0; start+gramLength <= len(characters); start++ {
			gram := string(characters[start : start+gramLength])
			lexemes = append(lexemes, "'"+lexemeEscaper.Replace(gram)+"'")
		}
	}
	return strings.Join(lexemes, " & ")
}
