package account

import (
	"cmp"
	"context"
	"fmt"
	"runtime"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
)

const (
	defaultBcryptCost     = 12
	minPasswordCharacters = 8
	// bcrypt's comparison ignores any further bytes.
	maxPasswordBytes = 72
)

// passwordHasher runs bcrypt on at most half the cores, so that sign-ins cannot starve transit requests.
type passwordHasher struct {
	cost    int
	workers *semaphore.Weighted
}

func newPasswordHasher(cost int) *passwordHasher {
	return &passwordHasher{
		cost:    cmp.Or(cost, defaultBcryptCost),
		workers: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2))),
	}
}

func (h *passwordHasher) hashPassword(ctx context.Context, password string) ([]byte, error) {
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a bcrypt worker: %w", err)
	}
	defer h.workers.Release(1)
	return bcrypt.GenerateFromPassword([]byte(password), h.cost)
}

// verifyPassword takes as long without a hash as with one, so its duration does not reveal whether an account exists.
func (h *passwordHasher) verifyPassword(ctx context.Context, hash []byte, password string) error {
	if len(hash) == 0 {
		_, err := h.hashPassword(ctx, password)
		return cmp.Or(err, ErrInvalidCredentials)
	}
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for a bcrypt worker: %w", err)
	}
	defer h.workers.Release(1)
	if bcrypt.CompareHashAndPassword(hash, []byte(password)) != nil {
		return ErrInvalidCredentials
	}
	return nil
}

func validatePasswordSize(password string) error {
	if len(password) > maxPasswordBytes {
		return fmt.Errorf("%w: it has %d bytes, the maximum is %d", ErrInvalidPassword, len(password), maxPasswordBytes)
	}
	return nil
}

func validateNewPassword(password string) error {
	if count := utf8.RuneCountInString(password); count < minPasswordCharacters {
		return fmt.Errorf("%w: it has %d characters, the minimum is %d", ErrInvalidPassword, count, minPasswordCharacters)
	}
	return validatePasswordSize(password)
}
