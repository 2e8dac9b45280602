package timetable

import (
	"strings"
	"unicode"
)

var umlautReplacer = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "ß", "ss")

// FoldText keeps the letters and digits of text, in lower case and without umlauts, for IDs and comparisons.
func FoldText(text string) string {
	return strings.Map(func(c rune) rune {
		if unicode.IsLetter(c) || unicode.IsDigit(c) {
			return c
		}
		return -1
	}, umlautReplacer.Replace(strings.ToLower(text)))
}
