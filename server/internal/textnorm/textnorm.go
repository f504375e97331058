// Package textnorm normalizes user-entered text for storage and for comparison.
package textnorm

import (
	"strings"
	"unicode"

	"github.com/rivo/uniseg"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// NormalizeText returns the stored form of text: trimmed, in NFC, with LF line breaks, and without
// the bidirectional controls that would reorder it on screen.
func NormalizeText(text string) string {
	text = strings.Map(dropBidiControl, text)
	return norm.NFC.String(strings.TrimFunc(lineBreakReplacer.Replace(text), isWhitespace))
}

// NormalizeLine is NormalizeText for a single-line field: each whitespace run becomes one space.
func NormalizeLine(text string) string {
	return strings.Join(strings.FieldsFunc(NormalizeText(text), isWhitespace), " ")
}

// NormalizeTag is NormalizeLine for a tag, whose leading number signs it removes.
func NormalizeTag(text string) string {
	return strings.TrimLeft(NormalizeLine(text), "#＃ ")
}

// BuildKey returns the comparison form of text, which ignores case, width, Unicode form,
// whitespace and invisible characters.
func BuildKey(text string) string {
	var key strings.Builder
	for _, character := range text {
		// NFKC would turn a standalone jamo into a conjoining one, and "ㅋㅠ" into "큐".
		if isCompatibilityJamo(character) {
			key.WriteRune(character)
		} else {
			key.WriteString(norm.NFKD.String(string(character)))
		}
	}
	return norm.NFC.String(strings.Map(dropInvisible, cases.Fold().String(key.String())))
}

// BuildWordKeys returns the non-empty comparison keys of the whitespace-separated words of text.
func BuildWordKeys(text string) []string {
	var keys []string
	for word := range strings.FieldsSeq(text) {
		if key := BuildKey(word); key != "" {
			keys = append(keys, key)
		}
	}
	return keys
}

// CountVisibleCharacters returns the number of grapheme clusters that are neither whitespace nor invisible.
func CountVisibleCharacters(text string) int {
	visibleCount := 0
	for graphemes := uniseg.NewGraphemes(text); graphemes.Next(); {
		if strings.Map(dropInvisible, graphemes.Str()) != "" {
			visibleCount++
		}
	}
	return visibleCount
}

// isWhitespace includes U+FEFF because JavaScript's String.prototype.trim does.
func isWhitespace(character rune) bool {
	return unicode.IsSpace(character) || character == '\uFEFF'
}

func isCompatibilityJamo(character rune) bool {
	return character >= '\u3131' && character <= '\u318E'
}

func dropBidiControl(character rune) rune {
	if unicode.Is(unicode.Bidi_Control, character) {
		return -1
	}
	return character
}

func dropInvisible(character rune) rune {
	if unicode.In(character,
		unicode.White_Space, unicode.Cc, unicode.Cf,
		unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point,
	) || character == '\u2800' { // U+2800 is the blank Braille pattern.
		return -1
	}
	return character
}
