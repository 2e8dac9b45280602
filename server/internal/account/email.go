package account

import (
	"fmt"
	"net/mail"
	"strings"
)

const maxEmailBytes = 254

// normalizeEmail returns the address in lower case, without surrounding spaces.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	if len(email) > maxEmailBytes {
		return "", fmt.Errorf("%w: it has %d bytes, the maximum is %d", ErrInvalidEmail, len(email), maxEmailBytes)
	}
	// The parser also accepts a display name and comments.
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", fmt.Errorf("%w: %q", ErrInvalidEmail, input)
	}
	return email, nil
}
