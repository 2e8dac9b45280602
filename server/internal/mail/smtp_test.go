package mail_test

import (
	"bytes"
	"io"
	"mime"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/mail"
)

const refusedRecipient = "unknown@example.org"

type delivery struct {
	recipient string
	data      []byte
}

type smtpSession struct {
	recipient  string
	deliveries chan<- delivery
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.deliveries <- delivery{s.recipient, data}
	return err
}

func startSMTPServer(t *testing.T) (mail.Sender, <-chan delivery) {
	deliveries := make(chan delivery, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{deliveries: deliveries}, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	sender, err := mail.NewSender("smtp://"+listener.Addr().String(), "Bimmel <hello@example.org>")
	require.NoError(t, err)
	return sender, deliveries
}

func TestSendDeliversBothBodiesOverSMTP(t *testing.T) {
	sender, deliveries := startSMTPServer(t)

	err := sender.Send(t.Context(), mail.Message{To: "rider@example.org", Subject: "Bestätige dein Konto", Text: "plain body", HTML: "<p>rich body</p>"})

	require.NoError(t, err)
	received := <-deliveries
	message, err := netmail.ReadMessage(bytes.NewReader(received.data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	assert.Equal(t, "rider@example.org", received.recipient)
	assert.Equal(t, "Bestätige dein Konto", subject)
	assert.Contains(t, string(received.data), "plain body")
	assert.Contains(t, string(received.data), "<p>rich body</p>")
}

func TestSendErrorOmitsTheRecipient(t *testing.T) {
	sender, _ := startSMTPServer(t)

	err := sender.Send(t.Context(), mail.Message{To: refusedRecipient})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), refusedRecipient)
}

func TestSendWithoutSMTPURLNamesTheVariable(t *testing.T) {
	sender, err := mail.NewSender("", "")
	require.NoError(t, err)

	assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{}), "SMTP_URL")
}

func TestNewSenderRejectsBadConfiguration(t *testing.T) {
	tests := map[string]struct{ smtpURL, from, expected string }{
		"scheme":    {"http://user:secret@localhost", "a@example.org", "smtp or smtps"},
		"syntax":    {"smtp://user:secret@localhost:port", "a@example.org", "SMTP_URL is not a URL"},
		"no host":   {"smtp://user:secret@", "a@example.org", "SMTP_URL"},
		"no sender": {"smtp://localhost", "Bimmel", "MAIL_FROM"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := mail.NewSender(test.smtpURL, test.from)

			require.ErrorContains(t, err, test.expected)
			assert.NotContains(t, err.Error(), "secret")
		})
	}
}
