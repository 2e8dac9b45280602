package httpapi

import (
	"errors"
	"net/http"

	"bimmel/server/internal/account"
	"bimmel/server/internal/database"
	"bimmel/server/internal/usersync"
)

var accountRefusals = []struct {
	err    error
	status int
	code   string
}{
	{account.ErrInvalidEmail, http.StatusBadRequest, "invalid_email"},
	{account.ErrInvalidPassword, http.StatusBadRequest, "invalid_password"},
	{account.ErrInvalidLinkRequest, http.StatusBadRequest, "invalid_parameter"},
	{account.ErrInvalidCredentials, http.StatusForbidden, "invalid_credentials"},
	{account.ErrCurrentPasswordRequired, http.StatusForbidden, "current_password_required"},
	{account.ErrLinkExpired, http.StatusGone, "link_expired"},
	{account.ErrLinkWrongDevice, http.StatusForbidden, "link_wrong_device"},
	{account.ErrInvalidAccessToken, http.StatusUnauthorized, "invalid_access_token"},
	{account.ErrSessionEnded, http.StatusUnauthorized, "session_ended"},
	{account.ErrTooManyAttempts, http.StatusTooManyRequests, "too_many_attempts"},
	{usersync.ErrInvalidRecords, http.StatusBadRequest, "invalid_parameter"},
	{usersync.ErrInvalidCursor, http.StatusBadRequest, "invalid_cursor"},
	{usersync.ErrTooManyFavourites, http.StatusConflict, "too_many_favourites"},
	{usersync.ErrAccountNotFound, http.StatusUnauthorized, "session_ended"},
}

// translateAccountError gives an error of the account or sync service its status and code. It passes nil through.
func (s *Server) translateAccountError(err error) error {
	for _, refusal := range accountRefusals {
		if errors.Is(err, refusal.err) {
			return newError(refusal.status, refusal.code, "%s", err)
		}
	}
	switch {
	case errors.Is(err, account.ErrMailUnavailable):
		s.Logger.Error("sending a link failed", "error", err)
		return newError(http.StatusServiceUnavailable, "mail_unavailable", "the mail could not be sent")
	case database.IsUnavailable(err):
		s.Logger.Warn("the database is unavailable", "error", err)
		return newError(http.StatusServiceUnavailable, "database_unavailable", "accounts and sync are temporarily unavailable")
	default:
		return err
	}
}
