package account_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/account"
	"bimmel/server/internal/account/accounttest"
)

func (f fixture) failSignIn(attemptCount int) {
	for range attemptCount {
		require.ErrorIs(f.t, f.trySignIn(email, "wrong password"), account.ErrInvalidCredentials)
	}
}

func TestPasswordAttemptsOfAnAddressAreLimitedAcrossReplicas(t *testing.T) {
	f := newFixture(t)
	f.CreateAccount(t, email)
	f.failSignIn(10)

	_, err := accounttest.New(f.DB).SignIn(t.Context(), email, password, "192.0.2.2")

	assert.ErrorIs(t, err, account.ErrTooManyAttempts)
}

func TestAttemptLimitEndsAfterFifteenMinutes(t *testing.T) {
	f := newFixture(t)
	f.CreateAccount(t, email)
	f.failSignIn(10)

	f.AdvanceClock(15 * time.Minute)

	assert.NoError(t, f.trySignIn(email, password))
}

func TestSignInResetsTheCountOfTheAddress(t *testing.T) {
	f := newFixture(t)
	f.CreateAccount(t, email)
	f.failSignIn(9)
	f.signIn()

	assert.NoError(t, f.trySignIn(email, password))
}

func TestWrongPasswordsDoNotBlockLinks(t *testing.T) {
	f := newFixture(t)
	f.failSignIn(10)

	assert.NoError(t, f.tryRedeemLink(f.requestLink(account.PurposePasswordReset)))
}

func TestLinksToAnAddressAreLimited(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.requestLink(account.PurposeSignIn)
	}

	err := f.SendLink(t.Context(), accounttest.NewLinkRequest(account.PurposeSignUp))

	assert.ErrorIs(t, err, account.ErrTooManyAttempts)
	assert.Len(t, f.Messages, 5)
}

func TestLinksOfAClientAreLimitedAcrossAddresses(t *testing.T) {
	f := newFixture(t)
	sendLink := func(index int) error {
		request := accounttest.NewLinkRequest(account.PurposeSignIn)
		request.Email = fmt.Sprintf("rider%d@example.org", index)
		return f.SendLink(t.Context(), request)
	}
	for index := range 50 {
		require.NoError(t, sendLink(index))
	}

	assert.ErrorIs(t, sendLink(50), account.ErrTooManyAttempts)
}
