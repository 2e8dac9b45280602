package account

import (
	_ "embed"
	"fmt"
	"html/template"
	"net/url"
	"strings"

	"bimmel/server/internal/mail"
)

const appLinkURL = "bimmel://auth/link"

//go:embed link_page.html
var linkPageSource string

// The mail and the page that its link opens share one layout.
var linkPageTemplate = template.Must(template.New("link").Parse(linkPageSource))

type linkPage struct {
	Language string
	callToAction
	Note string
	URL  template.URL
	// Redirect makes a browser open URL without a tap.
	Redirect bool
}

// RenderLinkPage returns the HTML that hands a token to the app.
// It does not read or consume the token, so a mail scanner's request has no effect.
func RenderLinkPage(token, language string) (string, error) {
	if err := validateLanguage(language); err != nil {
		return "", err
	}
	texts := translations[language]
	return renderPage(linkPage{
		Language:     texts.language,
		callToAction: texts.page,
		Note:         texts.pageNote,
		URL:          template.URL(appLinkURL + "?" + url.Values{"token": {token}}.Encode()),
		Redirect:     true,
	})
}

func (s *Service) buildLinkURL(token, language string) string {
	return s.publicBaseURL + "/auth/link?" + url.Values{"token": {token}, "language": {language}}.Encode()
}

func renderLinkMail(texts translation, content callToAction, linkURL string) (mail.Message, error) {
	html, err := renderPage(linkPage{Language: texts.language, callToAction: content, Note: texts.mailNote, URL: template.URL(linkURL)})
	if err != nil {
		return mail.Message{}, err
	}
	text := fmt.Sprintf("%s\n\n%s\n\n%s\n", content.Body, linkURL, texts.mailNote)
	return mail.Message{Subject: content.Title, Text: text, HTML: html}, nil
}

func renderPage(page linkPage) (string, error) {
	var html strings.Builder
	if err := linkPageTemplate.Execute(&html, page); err != nil {
		return "", fmt.Errorf("render link page: %w", err)
	}
	return html.String(), nil
}
