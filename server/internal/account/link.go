package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"crypto/subtle"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const linkLifetime = 15 * time.Minute

type magicLink struct {
	TokenHash     []byte
	Email         string
	CodeChallenge []byte
	PasswordHash  []byte
	ExpiresAt     time.Time
}

// LinkPurpose selects the wording of a link's mail.
type LinkPurpose int

// Every link signs in, and creates the account if the address has none.
const (
	PurposeSignIn LinkPurpose = iota
	PurposeSignUp
	PurposePasswordReset
)

// LinkRequest is the input of SendLink.
type LinkRequest struct {
	Purpose  LinkPurpose
	Email    string
	Language string
	// CodeChallenge is the SHA-256 digest, in hexadecimal, of a secret that only the requesting device knows.
	CodeChallenge string
	// Password is the new account's password, for PurposeSignUp only.
	Password  string
	ClientKey string
}

// SendLink mails a link. It does the same work, with the same result, whether or not the address has an account.
func (s *Service) SendLink(ctx context.Context, request LinkRequest) error {
	link, err := parseLinkRequest(request)
	if err != nil {
		return err
	}
	if err := s.recordAttempt(ctx, linkLimit, link.Email, request.ClientKey); err != nil {
		return err
	}
	if request.Purpose == PurposeSignUp {
		if link.PasswordHash, err = s.passwords.hashPassword(ctx, request.Password); err != nil {
			return err
		}
	}
	db := s.db.WithContext(ctx)
	_, accountExists, err := findAccount(db, link.Email)
	if err != nil {
		return err
	}
	token := rand.Text()
	link.TokenHash = hashToken(token)
	link.ExpiresAt = s.now().Add(linkLifetime)
	if err := db.Create(&link).Error; err != nil {
		return fmt.Errorf("store link: %w", err)
	}

	texts := translations[request.Language]
	message, err := renderLinkMail(texts, texts.selectMail(request.Purpose, accountExists), s.buildLinkURL(token, request.Language))
	if err != nil {
		return err
	}
	message.To = link.Email
	if err := s.mailSender.Send(ctx, message); err != nil {
		return fmt.Errorf("%w: %w", ErrMailUnavailable, err)
	}
	return nil
}

// RedeemLink consumes a link and starts a session. A wrong codeVerifier leaves the link valid for the right device.
func (s *Service) RedeemLink(ctx context.Context, token, codeVerifier string) (Tokens, error) {
	var tokens Tokens
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var link magicLink
		result := tx.Clauses(clause.Returning{}).Delete(&link, "token_hash = ? AND expires_at > ?", hashToken(token), s.now())
		if result.Error != nil {
			return fmt.Errorf("consume link: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return ErrLinkExpired
		}
		if subtle.ConstantTimeCompare(link.CodeChallenge, hashToken(codeVerifier)) != 1 {
			return ErrLinkWrongDevice
		}
		owner, err := s.findOrCreateAccount(tx, link)
		if err != nil {
			return err
		}
		tokens, err = s.startSession(tx, owner)
		return err
	})
	return tokens, err
}

// findOrCreateAccount never changes the password of an existing account.
func (s *Service) findOrCreateAccount(tx *gorm.DB, link magicLink) (account, error) {
	candidate := account{ID: uuid.New(), Email: link.Email, PasswordHash: link.PasswordHash, CreatedAt: s.now()}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidate).Error; err != nil {
		return account{}, fmt.Errorf("create account: %w", err)
	}
	owner, _, err := findAccount(tx, link.Email)
	return owner, err
}

func parseLinkRequest(request LinkRequest) (magicLink, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return magicLink{}, err
	}
	if request.Purpose == PurposeSignUp {
		if err := validateNewPassword(request.Password); err != nil {
			return magicLink{}, err
		}
	}
	if err := validateLanguage(request.Language); err != nil {
		return magicLink{}, err
	}
	challenge, err := hex.DecodeString(request.CodeChallenge)
	if err != nil || len(challenge) != sha256.Size {
		return magicLink{}, fmt.Errorf("%w: codeChallenge %.80q must be 64 hexadecimal digits", ErrInvalidLinkRequest, request.CodeChallenge)
	}
	return magicLink{Email: email, CodeChallenge: challenge}, nil
}
