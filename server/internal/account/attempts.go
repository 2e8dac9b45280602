package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"database/sql"
	"fmt"
	"math"
	"time"

	"gorm.io/gorm"
)

const attemptWindow = 15 * time.Minute

// attemptLimit is the number of attempts allowed in one attemptWindow.
type attemptLimit struct {
	name      string
	perEmail  int
	perClient int
}

// The limits are separate, so that wrong passwords never block recovery by link.
var (
	passwordLimit = attemptLimit{name: "password", perEmail: 10, perClient: 100}
	linkLimit     = attemptLimit{name: "link", perEmail: 5, perClient: 50}
)

type attemptCounter struct {
	AttemptCount int
	ExpiresAt    time.Time
}

// @key must not follow a parenthesis, where GORM would expand its bytes into a list.
const incrementCounterQuery = `
	INSERT INTO attempt_counters AS counter (attempt_count, expires_at, key) VALUES (1, @expires_at, @key)
	ON CONFLICT (key) DO UPDATE SET
		attempt_count = CASE WHEN counter.expires_at > @now THEN counter.attempt_count + 1 ELSE 1 END,
		expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
	RETURNING attempt_count, expires_at`

// recordAttempt counts an attempt, and fails if the client or the address is over the limit.
// clientKey identifies the caller's network.
func (s *Service) recordAttempt(ctx context.Context, limit attemptLimit, email, clientKey string) error {
	if err := s.incrementCounter(ctx, s.buildCounterKey(limit, "client", clientKey), limit.perClient); err != nil {
		return err
	}
	return s.incrementCounter(ctx, s.buildEmailCounterKey(limit, email), limit.perEmail)
}

func (s *Service) incrementCounter(ctx context.Context, key []byte, maxCount int) error {
	now := s.now()
	var counter attemptCounter
	err := s.db.WithContext(ctx).
		Raw(incrementCounterQuery, sql.Named("key", key), sql.Named("now", now), sql.Named("expires_at", now.Add(attemptWindow))).
		Scan(&counter).Error
	if err != nil {
		return fmt.Errorf("count attempt: %w", err)
	}
	if counter.AttemptCount > maxCount {
		return fmt.Errorf("%w: try again in %.0f min", ErrTooManyAttempts, math.Ceil(counter.ExpiresAt.Sub(now).Minutes()))
	}
	return nil
}

func (s *Service) resetEmailCounter(db *gorm.DB, limit attemptLimit, email string) error {
	if err := db.Delete(&attemptCounter{}, "key = ?", s.buildEmailCounterKey(limit, email)).Error; err != nil {
		return fmt.Errorf("reset %s attempts: %w", limit.name, err)
	}
	return nil
}

func (s *Service) buildEmailCounterKey(limit attemptLimit, email string) []byte {
	return s.buildCounterKey(limit, "email", email)
}

func (s *Service) buildCounterKey(limit attemptLimit, subjectType, subject string) []byte {
	digest := hmac.New(sha256.New, s.secret)
	fmt.Fprintf(digest, "%s:%s:%s", limit.name, subjectType, subject)
	return digest.Sum(nil)
}
