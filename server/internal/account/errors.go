package account

import "errors"

// The refusals of this package. A returned error wraps one of them and names the parameter.
var (
	ErrInvalidEmail            = errors.New("email is not an e-mail address")
	ErrInvalidPassword         = errors.New("password has an invalid length")
	ErrInvalidLinkRequest      = errors.New("link request is invalid")
	ErrInvalidCredentials      = errors.New("email or password is wrong")
	ErrCurrentPasswordRequired = errors.New("currentPassword is required, because the session started over 15 minutes ago")
	ErrLinkExpired             = errors.New("token is unknown, already used or expired")
	ErrLinkWrongDevice         = errors.New("codeVerifier does not match: the link was requested on another device")
	ErrInvalidAccessToken      = errors.New("access token is missing, invalid or expired")
	ErrSessionEnded            = errors.New("session has ended")
	ErrTooManyAttempts         = errors.New("too many attempts")
	ErrMailUnavailable         = errors.New("mail cannot be sent")
)
