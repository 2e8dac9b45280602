package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// A session this young has just proved the password or the address, and may set a password without the current one.
const recentSignInDuration = 15 * time.Minute

type account struct {
	ID           uuid.UUID
	Email        string
	PasswordHash []byte
	CreatedAt    time.Time
}

// SignIn starts a session. An unknown address and a wrong password both return ErrInvalidCredentials.
func (s *Service) SignIn(ctx context.Context, email, password, clientKey string) (Tokens, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Tokens{}, err
	}
	owner, err := s.verifyPassword(ctx, email, password, clientKey)
	if err != nil {
		return Tokens{}, err
	}
	return s.startSession(s.db.WithContext(ctx), owner)
}

// PasswordChange is the input of SetPassword.
type PasswordChange struct {
	NewPassword string
	// CurrentPassword may be empty shortly after a sign-in.
	CurrentPassword string
	ClientKey       string
}

// SetPassword replaces the password, and ends the account's other sessions and its pending links.
func (s *Service) SetPassword(ctx context.Context, identity Identity, change PasswordChange) error {
	if err := validateNewPassword(change.NewPassword); err != nil {
		return err
	}
	if change.CurrentPassword != "" {
		if _, err := s.verifyPassword(ctx, identity.email, change.CurrentPassword, change.ClientKey); err != nil {
			return err
		}
	} else if s.now().Sub(identity.signedInAt) > recentSignInDuration {
		return ErrCurrentPasswordRequired
	}
	passwordHash, err := s.passwords.hashPassword(ctx, change.NewPassword)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&account{ID: identity.AccountID}).Update("password_hash", passwordHash).Error; err != nil {
			return fmt.Errorf("store password: %w", err)
		}
		if err := tx.Delete(&session{}, "account_id = ? AND id <> ?", identity.AccountID, identity.sessionID).Error; err != nil {
			return fmt.Errorf("end other sessions: %w", err)
		}
		return s.deleteRowsOfEmail(tx, identity.email, passwordLimit)
	})
}

// Delete removes the account and, by cascade, its sessions and synced records.
func (s *Service) Delete(ctx context.Context, identity Identity) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&account{ID: identity.AccountID}).Error; err != nil {
			return fmt.Errorf("delete account: %w", err)
		}
		return s.deleteRowsOfEmail(tx, identity.email, passwordLimit, linkLimit)
	})
}

// deleteRowsOfEmail deletes an address's pending links and its counters for the given limits.
func (s *Service) deleteRowsOfEmail(tx *gorm.DB, email string, limits ...attemptLimit) error {
	if err := tx.Delete(&magicLink{}, "email = ?", email).Error; err != nil {
		return fmt.Errorf("delete links: %w", err)
	}
	for _, limit := range limits {
		if err := s.resetEmailCounter(tx, limit, email); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) verifyPassword(ctx context.Context, email, password, clientKey string) (account, error) {
	if err := validatePasswordSize(password); err != nil {
		return account{}, err
	}
	if err := s.recordAttempt(ctx, passwordLimit, email, clientKey); err != nil {
		return account{}, err
	}
	db := s.db.WithContext(ctx)
	owner, _, err := findAccount(db, email)
	if err != nil {
		return account{}, err
	}
	if err := s.passwords.verifyPassword(ctx, owner.PasswordHash, password); err != nil {
		return account{}, err
	}
	return owner, s.resetEmailCounter(db, passwordLimit, email)
}

func findAccount(db *gorm.DB, email string) (owner account, found bool, err error) {
	result := db.Find(&owner, "email = ?", email)
	if result.Error != nil {
		return account{}, false, fmt.Errorf("find account: %w", result.Error)
	}
	return owner, result.RowsAffected > 0, nil
}
