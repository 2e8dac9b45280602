package disruption

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func TestConvertHTML(t *testing.T) {
	tests := []struct{ name, source, expected string }{
		{"inline tags", `<P><STRONG>Linie&nbsp;4:</STRONG> <FONT color=#ff0000>Umleitung</FONT></P>`, "Linie 4: Umleitung"},
		{"paragraphs and breaks", "<H2>Ersatz</H2>\n\t<P><BR>Bus<BR>Taxi</P>", "Ersatz\n\nBus\nTaxi"},
		{"unclosed list items", "<UL><LI>\n<DIV>eins</DIV><LI><a href='x'>zwei</UL>", "• eins\n• zwei"},
		{"script and style", "a<script>alert('<b>')</script><style>p{}</style>b<!-- c -->", "ab"},
		{"entities", "Stra&szlig;e &amp; &lt;Platz&gt;", "Straße & <Platz>"},
		{"plain text", "Dresden <-> Pirna\r\nab 5 < 6 Uhr", "Dresden <-> Pirna\nab 5 < 6 Uhr"},
		{"control characters and invalid UTF-8", "a\x1b\xffb", "a b"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, convertHTML(test.source))
		})
	}
}

func TestConvertText(t *testing.T) {
	tests := []struct{ name, rawTitle, rawBody, expectedTitle, expectedBody string }{
		{"the body does not repeat the title", "Sperrung", "<h2>Sperrung </h2><p>Umleitung</p>", "Sperrung", "Umleitung"},
		{"a generic heading is dropped", "Sperrung", "<h2>Beschreibung</h2>Umleitung", "Sperrung", "Umleitung"},
		{"the first line replaces a missing title", "", "Sperrung\nUmleitung", "Sperrung", "Umleitung"},
		{"a title is one line", "Linie 4<br>Sperrung", "", "Linie 4 Sperrung", ""},
		{"a long first line stays in the body", "", strings.Repeat("ä", 300), strings.Repeat("ä", 199) + "…", strings.Repeat("ä", 300)},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			title, body := convertText(test.rawTitle, test.rawBody)

			assert.Equal(t, []string{test.expectedTitle, test.expectedBody}, []string{title, body})
		})
	}
}

func FuzzConvertText(f *testing.F) {
	f.Add("<b>Sperrung</b>", "<h2>Beschreibung</h2><ul><li>eins&nbsp;<li>zwei</ul><script>x</script>")

	f.Fuzz(func(t *testing.T, rawTitle, rawBody string) {
		title, body := convertText(rawTitle, rawBody)

		assert.True(t, utf8.ValidString(title+body))
		assert.NotContains(t, title, "\n")
		assert.LessOrEqual(t, utf8.RuneCountInString(title), maxTitleRunes)
		assert.Equal(t, strings.TrimSpace(body), body)
	})
}
