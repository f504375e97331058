package validation

import (
	_ "embed"
	"regexp"
	"slices"
	"strings"

	"degul.app/server/internal/textnorm"
)

// DefaultBlockedWords is the list that applies unless the operator configures another.
//
//go:embed blocked_words.txt
var DefaultBlockedWords string

// wordBoundary is a character that no comparison key contains.
const wordBoundary = "\x00"

var latinWordPattern = regexp.MustCompile(`\p{Latin}+`)

// BlockedWords is a list of words and phrases that published text must not contain.
//
// Matching ignores case, width and invisible characters, and never joins adjacent words. A Latin
// entry matches whole words only. Other entries also match inside a word, because Korean attaches
// particles and endings.
type BlockedWords struct {
	entries    []string
	exceptions []string
}

// ParseBlockedWords reads one entry from each line of list. A line that starts with # is a comment.
// A line that starts with ! is an exception: a permitted word that contains an entry.
func ParseBlockedWords(list string) BlockedWords {
	var words BlockedWords
	for line := range strings.Lines(list) {
		text, isException := strings.CutPrefix(textnorm.NormalizeLine(line), "!")
		entry := buildMatchForm(text)

		switch {
		case entry == "" || strings.HasPrefix(entry, "#"):
			continue
		case isException:
			words.exceptions = append(words.exceptions, entry)
		default:
			words.entries = append(words.entries, entry)
		}
	}
	return words
}

// MatchText reports whether text contains an entry outside the exceptions.
func (b BlockedWords) MatchText(text string) bool {
	matchForm := buildMatchForm(text)
	for _, exception := range b.exceptions {
		matchForm = strings.ReplaceAll(matchForm, exception, " ")
	}
	return slices.ContainsFunc(b.entries, func(entry string) bool { return strings.Contains(matchForm, entry) })
}

// buildMatchForm delimits each Latin word, so that a substring search finds only whole ones.
func buildMatchForm(text string) string {
	words := strings.Join(textnorm.BuildWordKeys(text), " ")
	return latinWordPattern.ReplaceAllString(words, wordBoundary+"${0}"+wordBoundary)
}
