package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/account"
)

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	f := newFixture(t)
	tokens := f.CreateAccount(t, email)

	f.AdvanceClock(15 * time.Minute)

	assert.ErrorIs(t, f.tryAuthenticate(tokens), account.ErrInvalidAccessToken)
}

func TestAccessTokenOfAnotherSecretIsRejected(t *testing.T) {
	f := newFixture(t)
	tokens := f.CreateAccount(t, email)
	otherService := account.NewService(f.DB, account.Options{Secret: []byte("another secret"), Now: f.Now})

	_, err := otherService.Authenticate(t.Context(), tokens.AccessToken)

	assert.ErrorIs(t, err, account.ErrInvalidAccessToken)
}

func TestRefreshIssuesNewTokens(t *testing.T) {
	f := newFixture(t)
	first := f.CreateAccount(t, email)
	f.AdvanceClock(time.Hour)

	second := f.refresh(first)

	assert.NotEqual(t, first.RefreshToken, second.RefreshToken)
	assert.Equal(t, first.AccountID, f.authenticate(second).AccountID)
}

func TestRefreshCanBeRepeatedAfterALostResponse(t *testing.T) {
	f := newFixture(t)
	first := f.CreateAccount(t, email)
	f.refresh(first)

	assert.NoError(t, f.tryRefresh(f.refresh(first)))
}

func TestReuseOfARotatedTokenEndsTheSession(t *testing.T) {
	f := newFixture(t)
	first := f.CreateAccount(t, email)
	third := f.refresh(f.refresh(first))

	require.ErrorIs(t, f.tryRefresh(first), account.ErrSessionEnded)

	assert.ErrorIs(t, f.tryRefresh(third), account.ErrSessionEnded)
}

func TestMalformedRefreshTokenIsRejected(t *testing.T) {
	assert.ErrorIs(t, newFixture(t).tryRefresh(account.Tokens{RefreshToken: "token"}), account.ErrSessionEnded)
}

func TestSessionExpiresWhenUnusedFor180Days(t *testing.T) {
	const day = 24 * time.Hour
	f := newFixture(t)
	tokens := f.CreateAccount(t, email)
	for range 2 {
		f.AdvanceClock(179 * day)
		tokens = f.refresh(tokens)
	}

	f.AdvanceClock(180 * day)

	assert.ErrorIs(t, f.tryRefresh(tokens), account.ErrSessionEnded)
}

func TestSignOutEndsOnlyItsOwnSession(t *testing.T) {
	f := newFixture(t)
	phone, tablet := f.CreateAccount(t, email), f.signIn()

	require.NoError(t, f.SignOut(t.Context(), phone.RefreshToken))

	assert.ErrorIs(t, f.tryAuthenticate(phone), account.ErrSessionEnded)
	assert.NoError(t, f.tryAuthenticate(tablet))
}
