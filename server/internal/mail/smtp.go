package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 8 * time.Second

type smtpSender struct {
	client *gomail.Client
	from   *netmail.Address
}

func newSMTPSender(smtpURL, from string) (Sender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an e-mail address: %w", from, err)
	}
	parsedURL, err := url.Parse(smtpURL)
	if err != nil {
		// The parser's error repeats the URL, password included.
		return nil, errors.New("SMTP_URL is not a URL")
	}
	options, err := buildClientOptions(parsedURL)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL %q: %w", parsedURL.Redacted(), err)
	}
	client, err := gomail.NewClient(parsedURL.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL %q: %w", parsedURL.Redacted(), err)
	}
	return &smtpSender{client: client, from: fromAddress}, nil
}

// buildClientOptions requires TLS, except from a relay on the same machine.
func buildClientOptions(smtpURL *url.URL) ([]gomail.Option, error) {
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout)}
	switch {
	case smtpURL.Scheme == "smtps":
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	case smtpURL.Scheme != "smtp":
		return nil, errors.New("the scheme must be smtp or smtps")
	case isLoopback(smtpURL.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.WithPort(gomail.DefaultPortTLS))
	}
	if smtpURL.Port() != "" {
		port, err := strconv.Atoi(smtpURL.Port())
		if err != nil {
			return nil, fmt.Errorf("parse port: %w", err)
		}
		options = append(options, gomail.WithPort(port))
	}
	if password, ok := smtpURL.User.Password(); ok {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpURL.User.Username()),
			gomail.WithPassword(password))
	}
	return options, nil
}

func isLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

func (s *smtpSender) Send(ctx context.Context, message Message) error {
	content := gomail.NewMsg()
	content.FromMailAddress(s.from)
	content.ToMailAddress(&netmail.Address{Address: message.To})
	content.Subject(message.Subject)
	content.SetBodyString(gomail.TypeTextPlain, message.Text)
	content.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	err := s.client.DialAndSendWithContext(ctx, content)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		// The error's own text names the recipient.
		return fmt.Errorf("SMTP server refused the message with code %d: %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}
