// Package account implements sign-up, sign-in, magic links and sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"bimmel/server/internal/database"
	"bimmel/server/internal/mail"
)

// Options configures a Service.
type Options struct {
	// Secret signs access tokens and keys the digests of attempt counters.
	Secret []byte
	// PublicBaseURL is the origin of the links in mail.
	PublicBaseURL string
	MailSender    mail.Sender
	// Now defaults to time.Now. It must advance: tokens and attempt limits expire by it.
	Now func() time.Time
	// BcryptCost defaults to 12.
	BcryptCost int
}

// Service keeps all its state in the database, so replicas behave as one.
type Service struct {
	db            *database.DB
	secret        []byte
	publicBaseURL string
	mailSender    mail.Sender
	now           func() time.Time
	passwords     *passwordHasher
}

// NewService returns a Service. It does not query the database.
func NewService(db *database.DB, options Options) *Service {
	if options.Now == nil {
		options.Now = time.Now
	}
	return &Service{
		db:            db,
		secret:        options.Secret,
		publicBaseURL: strings.TrimSuffix(options.PublicBaseURL, "/"),
		mailSender:    options.MailSender,
		now:           options.Now,
		passwords:     newPasswordHasher(options.BcryptCost),
	}
}

// PurgeExpired deletes the expired links, sessions and attempt counters.
func (s *Service) PurgeExpired(ctx context.Context) error {
	var errs []error
	for _, model := range []any{&magicLink{}, &session{}, &attemptCounter{}} {
		errs = append(errs, s.db.WithContext(ctx).Delete(model, "expires_at <= ?", s.now()).Error)
	}
	if err := errors.Join(errs...); err != nil {
		return fmt.Errorf("purge expired account rows: %w", err)
	}
	return nil
}
