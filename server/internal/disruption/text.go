package disruption

import (
	"strings"
	"unicode"

	"golang.org/x/net/html"
)

const (
	maxTitleRunes = 200
	maxBodyRunes  = 8000

	// paragraphSeparator marks a paragraph break until the whitespace is normalized.
	paragraphSeparator = "\u2029"
)

// tagBreaks maps an element to the break at its start and end tags.
var tagBreaks = map[string]string{
	"br": "\n", "li": "\n", "div": "\n", "tr": "\n", "dt": "\n", "dd": "\n", "td": " ", "th": " ",
	"p": paragraphSeparator, "ul": paragraphSeparator, "ol": paragraphSeparator, "table": paragraphSeparator,
	"h1": paragraphSeparator, "h2": paragraphSeparator, "h3": paragraphSeparator, "h4": paragraphSeparator,
}

// convertText returns the plain-text title and body of a message whose parts may hold HTML. Without a title,
// the first line of the body becomes the title. The body does not repeat the title.
func convertText(rawTitle, rawBody string) (title, body string) {
	title = strings.Join(strings.Fields(convertHTML(rawTitle)), " ")
	body = convertHTML(rawBody)
	firstLine, rest, _ := strings.Cut(body, "\n")
	if title == "" {
		title = firstLine
	}
	title = truncateText(title, maxTitleRunes)
	// VVO starts many notices with the heading "Beschreibung" (description).
	if firstLine == title || firstLine == "Beschreibung" {
		body = strings.TrimSpace(rest)
	}
	return title, truncateText(body, maxBodyRunes)
}

// convertHTML returns the text of source, with one blank line between paragraphs and a bullet for each list
// item. Line breaks in the source are kept, because providers mix them with tags.
func convertHTML(source string) string {
	var text strings.Builder
	tokenizer := html.NewTokenizer(strings.NewReader(source))
	isHidden, needsBullet := false, false
	for tokenizer.Next() != html.ErrorToken {
		switch token := tokenizer.Token(); token.Type {
		case html.TextToken:
			if isHidden {
				continue
			}
			if content := strings.TrimLeftFunc(token.Data, unicode.IsSpace); needsBullet && content != "" {
				token.Data, needsBullet = "• "+content, false
			}
			text.WriteString(token.Data)
		case html.StartTagToken, html.EndTagToken, html.SelfClosingTagToken:
			isStart := token.Type == html.StartTagToken
			isHidden = isStart && (token.Data == "script" || token.Data == "style")
			if token.Data == "li" {
				needsBullet = isStart
			}
			text.WriteString(tagBreaks[token.Data])
		}
	}
	return normalizeWhitespace(strings.ToValidUTF8(text.String(), ""))
}

func normalizeWhitespace(text string) string {
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) }
	var paragraphs []string
	for paragraph := range strings.SplitSeq(text, paragraphSeparator) {
		var lines []string
		for line := range strings.Lines(paragraph) {
			if words := strings.FieldsFunc(line, isSeparator); len(words) > 0 {
				lines = append(lines, strings.Join(words, " "))
			}
		}
		if len(lines) > 0 {
			paragraphs = append(paragraphs, strings.Join(lines, "\n"))
		}
	}
	return strings.Join(paragraphs, "\n\n")
}

func truncateText(text string, maxRunes int) string {
	if runes := []rune(text); len(runes) > maxRunes {
		return string(runes[:maxRunes-1]) + "…"
	}
	return text
}
