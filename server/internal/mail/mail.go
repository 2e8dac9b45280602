// Package mail sends e-mail.
package mail

import (
	"context"
	"errors"
)

// Message is one mail with a plain-text and an HTML body.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers messages. Its errors contain no e-mail address, so they can be logged.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// NewSender returns an SMTP sender, or one that always fails when smtpURL is empty.
func NewSender(smtpURL, from string) (Sender, error) {
	if smtpURL == "" {
		return disabledSender{}, nil
	}
	return newSMTPSender(smtpURL, from)
}

type disabledSender struct{}

func (disabledSender) Send(context.Context, Message) error {
	return errors.New("SMTP_URL is not set")
}
