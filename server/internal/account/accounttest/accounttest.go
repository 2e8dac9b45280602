// Package accounttest provides an account service with a recorded mailbox and a manual clock.
package accounttest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"bimmel/server/internal/account"
	"bimmel/server/internal/database"
	"bimmel/server/internal/mail"
)

// The values that Fixture's methods use.
const (
	Email        = "rider@example.org"
	Password     = "correct password"
	ClientKey    = "192.0.2.1"
	CodeVerifier = "verifier of the first device"
)

// CodeChallenge is the challenge of CodeVerifier.
var CodeChallenge = fmt.Sprintf("%x", sha256.Sum256([]byte(CodeVerifier)))

var tokenPattern = regexp.MustCompile(`token=(\w+)`)

// Fixture is a Service and its mail sender.
type Fixture struct {
	*account.Service
	DB       *database.DB
	Time     time.Time
	Messages []mail.Message
	// SendError, if set, fails each mail.
	SendError error
}

// New returns a fixture on db. Two fixtures on one db are replicas.
func New(db *database.DB) *Fixture {
	fixture := &Fixture{DB: db, Time: time.Date(2027, time.January, 13, 8, 0, 0, 0, time.UTC)}
	fixture.Service = account.NewService(db, account.Options{
		Secret:        []byte("a secret of at least thirty-two bytes"),
		PublicBaseURL: "https://api.example.org/",
		MailSender:    fixture,
		Now:           fixture.Now,
		BcryptCost:    bcrypt.MinCost,
	})
	return fixture
}

// Now returns Time.
func (f *Fixture) Now() time.Time { return f.Time }

// AdvanceClock moves Time forward.
func (f *Fixture) AdvanceClock(duration time.Duration) { f.Time = f.Time.Add(duration) }

// Send records the message.
func (f *Fixture) Send(_ context.Context, message mail.Message) error {
	f.Messages = append(f.Messages, message)
	return f.SendError
}

// GetLastToken returns the token of the latest message.
func (f *Fixture) GetLastToken(t testing.TB) string {
	t.Helper()
	require.NotEmpty(t, f.Messages)
	match := tokenPattern.FindStringSubmatch(f.Messages[len(f.Messages)-1].Text)
	require.NotNil(t, match)
	return match[1]
}

// NewLinkRequest returns a valid request for Email.
func NewLinkRequest(purpose account.LinkPurpose) account.LinkRequest {
	return account.LinkRequest{Purpose: purpose, Email: Email, Language: "en", CodeChallenge: CodeChallenge, Password: Password, ClientKey: ClientKey}
}

// CreateAccount signs up with Password and redeems the link.
func (f *Fixture) CreateAccount(t testing.TB, email string) account.Tokens {
	t.Helper()
	request := NewLinkRequest(account.PurposeSignUp)
	request.Email = email
	require.NoError(t, f.SendLink(t.Context(), request))
	tokens, err := f.RedeemLink(t.Context(), f.GetLastToken(t), CodeVerifier)
	require.NoError(t, err)
	return tokens
}
