package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/account"
)

const newPassword = "a new password"

func TestSignInIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	f := newFixture(t)
	f.CreateAccount(t, " Rider@Example.org")

	assert.NoError(t, f.trySignIn("RIDER@example.ORG ", password))
}

func TestSignInFailsAlikeForUnknownAddressAndWrongPassword(t *testing.T) {
	f := newFixture(t)
	f.CreateAccount(t, email)

	assert.Equal(t, account.ErrInvalidCredentials, f.trySignIn(email, "wrong password"))
	assert.Equal(t, account.ErrInvalidCredentials, f.trySignIn("unknown@example.org", password))
}

func TestSignInRejectsBytesPastTheLimitOfBcrypt(t *testing.T) {
	f := newFixture(t)
	longestPassword := strings.Repeat("a", 72)
	identity := f.authenticate(f.CreateAccount(t, email))
	require.NoError(t, f.SetPassword(t.Context(), identity, account.PasswordChange{NewPassword: longestPassword}))

	assert.ErrorIs(t, f.trySignIn(email, longestPassword+"b"), account.ErrInvalidPassword)
}

func TestLinkRecoversAForgottenPassword(t *testing.T) {
	f := newFixture(t)
	f.CreateAccount(t, email)
	f.AdvanceClock(time.Hour)
	tokens, err := f.RedeemLink(t.Context(), f.requestLink(account.PurposePasswordReset), codeVerifier)
	require.NoError(t, err)

	require.NoError(t, f.SetPassword(t.Context(), f.authenticate(tokens), account.PasswordChange{NewPassword: newPassword}))

	assert.NoError(t, f.trySignIn(email, newPassword))
	assert.ErrorIs(t, f.trySignIn(email, password), account.ErrInvalidCredentials)
}

func TestSetPasswordInAnOlderSessionChecksTheCurrentPassword(t *testing.T) {
	f := newFixture(t)
	tokens := f.CreateAccount(t, email)
	f.AdvanceClock(16 * time.Minute)
	identity := f.authenticate(f.refresh(tokens))
	setPassword := func(currentPassword string) error {
		return f.SetPassword(t.Context(), identity, account.PasswordChange{NewPassword: newPassword, CurrentPassword: currentPassword})
	}

	assert.ErrorIs(t, setPassword(""), account.ErrCurrentPasswordRequired)
	assert.ErrorIs(t, setPassword("wrong password"), account.ErrInvalidCredentials)
	assert.NoError(t, setPassword(password))
}

func TestSetPasswordEndsTheOtherSessions(t *testing.T) {
	f := newFixture(t)
	phone, tablet := f.CreateAccount(t, email), f.signIn()

	require.NoError(t, f.SetPassword(t.Context(), f.authenticate(phone), account.PasswordChange{NewPassword: newPassword}))

	assert.NoError(t, f.tryAuthenticate(phone))
	assert.ErrorIs(t, f.tryAuthenticate(tablet), account.ErrSessionEnded)
}

func TestDeleteEndsEverySessionAtOnce(t *testing.T) {
	f := newFixture(t)
	phone, tablet := f.CreateAccount(t, email), f.signIn()

	require.NoError(t, f.Delete(t.Context(), f.authenticate(phone)))

	assert.ErrorIs(t, f.tryAuthenticate(tablet), account.ErrSessionEnded)
	assert.ErrorIs(t, f.tryRefresh(tablet), account.ErrSessionEnded)
}

func TestDeleteLeavesOnlyTheCountersOfTheClient(t *testing.T) {
	f := newFixture(t)
	identity := f.authenticate(f.CreateAccount(t, email))
	f.requestLink(account.PurposeSignIn)
	require.Error(t, f.trySignIn(email, "wrong password"))

	require.NoError(t, f.Delete(t.Context(), identity))

	for table, expected := range map[string]int{"accounts": 0, "sessions": 0, "magic_links": 0, "attempt_counters": 2} {
		assert.Equal(t, expected, f.countRows(table), table)
	}
}

func TestDeleteKeepsOtherAccounts(t *testing.T) {
	f := newFixture(t)
	other := f.CreateAccount(t, "other@example.org")

	require.NoError(t, f.Delete(t.Context(), f.authenticate(f.CreateAccount(t, email))))

	assert.NoError(t, f.tryAuthenticate(other))
}
