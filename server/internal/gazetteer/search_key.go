package gazetteer

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"degul.app/server/internal/textnorm"
)

// The first code points of the three ranges of conjoining jamo that NFD splits a syllable into.
const (
	firstInitialJamo = '\u1100'
	firstMedialJamo  = '\u1161'
	firstFinalJamo   = '\u11A8'
)

// The keystrokes of each range on a two-set keyboard, in code point order.
var (
	initialKeystrokes = strings.Fields("ㄱ ㄲ ㄴ ㄷ ㄸ ㄹ ㅁ ㅂ ㅃ ㅅ ㅆ ㅇ ㅈ ㅉ ㅊ ㅋ ㅌ ㅍ ㅎ")
	medialKeystrokes  = strings.Fields("ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ")
	finalKeystrokes   = strings.Fields("ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ")
)

// buildSearchKey is textnorm.BuildKey without punctuation and diacritics, and with Hangul spelled
// as keystrokes. Each intermediate state of typing a name ("섬", "서며") is therefore a prefix of
// the name ("서면").
func buildSearchKey(text string) string {
	var key strings.Builder
	for _, character := range norm.NFD.String(textnorm.BuildKey(text)) {
		switch {
		case isInRange(character, firstInitialJamo, len(initialKeystrokes)):
			key.WriteString(initialKeystrokes[character-firstInitialJamo])
		case isInRange(character, firstMedialJamo, len(medialKeystrokes)):
			key.WriteString(medialKeystrokes[character-firstMedialJamo])
		case isInRange(character, firstFinalJamo, len(finalKeystrokes)):
			key.WriteString(finalKeystrokes[character-firstFinalJamo])
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			key.WriteRune(character)
		}
	}
	return key.String()
}

func isInRange(character, first rune, length int) bool {
	return character >= first && int(character-first) < length
}
