package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// Each refresh extends a session by this duration.
	sessionIdleLifetime = 180 * 24 * time.Hour
)

type session struct {
	ID                uuid.UUID
	AccountID         uuid.UUID
	Account           account
	TokenHash         []byte
	PreviousTokenHash []byte
	CreatedAt         time.Time
	ExpiresAt         time.Time
}

// Tokens are the credentials of a session.
type Tokens struct {
	AccountID    uuid.UUID
	Email        string
	AccessToken  string
	RefreshToken string
}

// Identity is an authenticated caller.
type Identity struct {
	AccountID  uuid.UUID
	email      string
	sessionID  uuid.UUID
	signedInAt time.Time
}

// Authenticate checks an access token and its session, so that an ended session stops working at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return Identity{}, ErrInvalidAccessToken
	}
	sessionID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Identity{}, ErrInvalidAccessToken
	}
	current, err := s.findSession(ctx, sessionID)
	if err != nil {
		return Identity{}, err
	}
	return Identity{AccountID: current.AccountID, email: current.Account.Email, sessionID: current.ID, signedInAt: current.CreatedAt}, nil
}

// Refresh rotates the refresh token. The presented token stays valid until its successor is used,
// because the response may not reach the device. Any older token indicates theft and ends the session.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (Tokens, error) {
	sessionID, ok := parseSessionID(refreshToken)
	if !ok {
		return Tokens{}, ErrSessionEnded
	}
	current, err := s.findSession(ctx, sessionID)
	if err != nil {
		return Tokens{}, err
	}
	presentedHash := hashToken(refreshToken)
	nextToken := generateRefreshToken(sessionID)
	result := s.db.WithContext(ctx).Model(&session{ID: sessionID}).
		Where("token_hash = @hash OR previous_token_hash = @hash", map[string]any{"hash": presentedHash}).
		Updates(session{TokenHash: hashToken(nextToken), PreviousTokenHash: presentedHash, ExpiresAt: s.now().Add(sessionIdleLifetime)})
	if result.Error != nil {
		return Tokens{}, fmt.Errorf("rotate refresh token: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		if err := s.SignOut(ctx, refreshToken); err != nil {
			return Tokens{}, err
		}
		return Tokens{}, ErrSessionEnded
	}
	return s.issueTokens(current.Account, sessionID, nextToken)
}

// SignOut ends the session of a refresh token. It succeeds if the session has already ended.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	sessionID, ok := parseSessionID(refreshToken)
	if !ok {
		return nil
	}
	if err := s.db.WithContext(ctx).Delete(&session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("end session: %w", err)
	}
	return nil
}

func (s *Service) startSession(db *gorm.DB, owner account) (Tokens, error) {
	sessionID := uuid.New()
	refreshToken := generateRefreshToken(sessionID)
	now := s.now()
	row := session{ID: sessionID, AccountID: owner.ID, TokenHash: hashToken(refreshToken), CreatedAt: now, ExpiresAt: now.Add(sessionIdleLifetime)}
	if err := db.Create(&row).Error; err != nil {
		return Tokens{}, fmt.Errorf("create session: %w", err)
	}
	return s.issueTokens(owner, sessionID, refreshToken)
}

func (s *Service) findSession(ctx context.Context, sessionID uuid.UUID) (session, error) {
	var current session
	result := s.db.WithContext(ctx).Joins("Account").Find(&current, "sessions.id = ? AND sessions.expires_at > ?", sessionID, s.now())
	if result.Error != nil {
		return session{}, fmt.Errorf("find session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return session{}, ErrSessionEnded
	}
	return current, nil
}

func (s *Service) issueTokens(owner account, sessionID uuid.UUID, refreshToken string) (Tokens, error) {
	claims := jwt.RegisteredClaims{Subject: sessionID.String(), ExpiresAt: jwt.NewNumericDate(s.now().Add(accessTokenLifetime))}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return Tokens{}, fmt.Errorf("sign access token: %w", err)
	}
	return Tokens{AccountID: owner.ID, Email: owner.Email, AccessToken: accessToken, RefreshToken: refreshToken}, nil
}

// A refresh token starts with its session's ID, so that the reuse of a rotated token identifies the session to end.
func generateRefreshToken(sessionID uuid.UUID) string {
	return sessionID.String() + "." + rand.Text()
}

func parseSessionID(refreshToken string) (uuid.UUID, bool) {
	prefix, _, _ := strings.Cut(refreshToken, ".")
	sessionID, err := uuid.Parse(prefix)
	return sessionID, err == nil
}

func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
