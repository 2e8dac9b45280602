package account_test

import (
	"crypto/sha256"
	"errors"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/account"
	"bimmel/server/internal/account/accounttest"
)

func TestSignUpCreatesNoAccountUntilItsLinkIsRedeemed(t *testing.T) {
	f := newFixture(t)
	token := f.requestLink(account.PurposeSignUp)
	require.ErrorIs(t, f.trySignIn(email, password), account.ErrInvalidCredentials)

	require.NoError(t, f.tryRedeemLink(token))

	assert.NoError(t, f.trySignIn(email, password))
}

func TestSignUpKeepsThePasswordOfAnExistingAccount(t *testing.T) {
	f := newFixture(t)
	f.CreateAccount(t, email)
	request := accounttest.NewLinkRequest(account.PurposeSignUp)
	request.Password = "another password"

	require.NoError(t, f.SendLink(t.Context(), request))
	require.NoError(t, f.tryRedeemLink(f.GetLastToken(t)))

	assert.NoError(t, f.trySignIn(email, password))
}

func TestPendingSignUpSetsNoPasswordThroughAnotherLink(t *testing.T) {
	f := newFixture(t)
	f.requestLink(account.PurposeSignUp)

	require.NoError(t, f.tryRedeemLink(f.requestLink(account.PurposeSignIn)))

	assert.ErrorIs(t, f.trySignIn(email, password), account.ErrInvalidCredentials)
}

func TestLinkSignsInToTheExistingAccount(t *testing.T) {
	f := newFixture(t)
	first := f.CreateAccount(t, email)

	second, err := f.RedeemLink(t.Context(), f.requestLink(account.PurposeSignIn), codeVerifier)

	require.NoError(t, err)
	assert.Equal(t, first.AccountID, second.AccountID)
}

func TestLinkWorksOnceUnderConcurrentRedemption(t *testing.T) {
	f := newFixture(t)
	token := f.requestLink(account.PurposeSignIn)

	var successCount atomic.Int32
	var group sync.WaitGroup
	for range 5 {
		group.Go(func() {
			if f.tryRedeemLink(token) == nil {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestLinkExpiresAfterFifteenMinutes(t *testing.T) {
	f := newFixture(t)
	first, second := f.requestLink(account.PurposeSignIn), f.requestLink(account.PurposeSignIn)

	f.AdvanceClock(15*time.Minute - time.Second)
	require.NoError(t, f.tryRedeemLink(first))
	f.AdvanceClock(time.Second)

	assert.ErrorIs(t, f.tryRedeemLink(second), account.ErrLinkExpired)
}

func TestLinkOpenedOnAnotherDeviceStaysValid(t *testing.T) {
	f := newFixture(t)
	token := f.requestLink(account.PurposeSignIn)

	_, err := f.RedeemLink(t.Context(), token, "verifier of another device")

	require.ErrorIs(t, err, account.ErrLinkWrongDevice)
	assert.NoError(t, f.tryRedeemLink(token))
}

func TestLinkTokenIsStoredAsADigest(t *testing.T) {
	f := newFixture(t)
	token := f.requestLink(account.PurposeSignIn)
	digest := sha256.Sum256([]byte(token))

	var matchCount int64
	require.NoError(t, f.DB.Table("magic_links").Where("token_hash = ?", digest[:]).Count(&matchCount).Error)

	assert.EqualValues(t, 1, matchCount)
}

func TestLinkStartsWithThePublicBaseURL(t *testing.T) {
	f := newFixture(t)

	token := f.requestLink(account.PurposeSignIn)

	assert.Contains(t, f.Messages[0].Text, "\nhttps://api.example.org/auth/link?language=en&token="+token+"\n")
	assert.Contains(t, f.Messages[0].HTML, `href="https://api.example.org/auth/link?language=en&amp;token=`+token+`"`)
}

func TestMailMatchesPurposeAndLanguage(t *testing.T) {
	tests := []struct {
		purpose                  account.LinkPurpose
		email, language, subject string
	}{
		{account.PurposeSignIn, email, "de", "Bei Bimmel anmelden"},
		{account.PurposePasswordReset, email, "es", "Nueva contraseña para Bimmel"},
		{account.PurposeSignUp, email, "en", "You already have a Bimmel account"},
		{account.PurposeSignIn, "new@example.org", "en", "Confirm your Bimmel account"},
	}
	f := newFixture(t)
	f.CreateAccount(t, email)
	for _, test := range tests {
		request := accounttest.NewLinkRequest(test.purpose)
		request.Email, request.Language = test.email, test.language

		require.NoError(t, f.SendLink(t.Context(), request))

		assert.Equal(t, test.subject, f.Messages[len(f.Messages)-1].Subject)
	}
}

func TestSendLinkRejectsInvalidInput(t *testing.T) {
	tests := map[string]struct {
		modify   func(*account.LinkRequest)
		expected string
	}{
		"no at sign":     {func(r *account.LinkRequest) { r.Email = "rider" }, `not an e-mail address: "rider"`},
		"display name":   {func(r *account.LinkRequest) { r.Email = "Rider <rider@example.org>" }, "not an e-mail address"},
		"line break":     {func(r *account.LinkRequest) { r.Email = "a@example.org\r\nBcc: b@example.org" }, "not an e-mail address"},
		"long address":   {func(r *account.LinkRequest) { r.Email = strings.Repeat("a", 250) + "@example.org" }, "maximum is 254"},
		"short password": {func(r *account.LinkRequest) { r.Password = "äöüäöüä" }, "7 characters, the minimum is 8"},
		"long password":  {func(r *account.LinkRequest) { r.Password = strings.Repeat("ä", 37) }, "74 bytes, the maximum is 72"},
		"language":       {func(r *account.LinkRequest) { r.Language = "fr" }, `language "fr"`},
		"challenge":      {func(r *account.LinkRequest) { r.CodeChallenge = "abcd" }, `codeChallenge "abcd"`},
	}
	f := newFixture(t)
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			request := accounttest.NewLinkRequest(account.PurposeSignUp)
			test.modify(&request)

			assert.ErrorContains(t, f.SendLink(t.Context(), request), test.expected)
		})
	}
}

func TestSendLinkReportsAFailedMail(t *testing.T) {
	f := newFixture(t)
	f.SendError = errors.New("connection refused")

	err := f.SendLink(t.Context(), accounttest.NewLinkRequest(account.PurposeSignIn))

	assert.ErrorIs(t, err, account.ErrMailUnavailable)
}

func TestPurgeExpiredKeepsValidRows(t *testing.T) {
	f := newFixture(t)
	f.CreateAccount(t, "other@example.org")
	f.requestLink(account.PurposeSignIn)
	f.AdvanceClock(181 * 24 * time.Hour)
	token := f.requestLink(account.PurposeSignIn)

	require.NoError(t, f.PurgeExpired(t.Context()))

	assert.Equal(t, []int{1, 0, 2}, []int{f.countRows("magic_links"), f.countRows("sessions"), f.countRows("attempt_counters")})
	assert.NoError(t, f.tryRedeemLink(token))
}

func TestLinkPageEscapesTheToken(t *testing.T) {
	page, err := account.RenderLinkPage(`"><b>`, "de")

	require.NoError(t, err)
	assert.Contains(t, page, `href="bimmel://auth/link?token=%22%3E%3Cb%3E"`)
	assert.NotContains(t, page, "<b>")
}
