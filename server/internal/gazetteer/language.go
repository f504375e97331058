package gazetteer

import "golang.org/x/text/language"

// Language selects the language of names and addresses.
type Language int

// The values are indexes into the tags of languageMatcher.
const (
	English Language = iota
	Korean
)

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Korean})

// ParseLanguage returns the best match for an Accept-Language header value.
// It returns English if acceptLanguage is empty, malformed or lists no supported language.
func ParseLanguage(acceptLanguage string) Language {
	_, index := language.MatchStrings(languageMatcher, acceptLanguage)
	return Language(index)
}
