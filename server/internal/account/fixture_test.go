package account_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"bimmel/server/internal/account"
	"bimmel/server/internal/account/accounttest"
	"bimmel/server/internal/database/databasetest"
)

const (
	email        = accounttest.Email
	password     = accounttest.Password
	clientKey    = accounttest.ClientKey
	codeVerifier = accounttest.CodeVerifier
)

type fixture struct {
	*accounttest.Fixture
	t *testing.T
}

func newFixture(t *testing.T) fixture {
	return fixture{accounttest.New(databasetest.New(t)), t}
}

func (f fixture) requestLink(purpose account.LinkPurpose) (token string) {
	require.NoError(f.t, f.SendLink(f.t.Context(), accounttest.NewLinkRequest(purpose)))
	return f.GetLastToken(f.t)
}

func (f fixture) tryRedeemLink(token string) error {
	_, err := f.RedeemLink(f.t.Context(), token, codeVerifier)
	return err
}

func (f fixture) trySignIn(email, password string) error {
	_, err := f.SignIn(f.t.Context(), email, password, clientKey)
	return err
}

func (f fixture) signIn() account.Tokens {
	tokens, err := f.SignIn(f.t.Context(), email, password, clientKey)
	require.NoError(f.t, err)
	return tokens
}

func (f fixture) tryAuthenticate(tokens account.Tokens) error {
	_, err := f.Authenticate(f.t.Context(), tokens.AccessToken)
	return err
}

func (f fixture) authenticate(tokens account.Tokens) account.Identity {
	identity, err := f.Authenticate(f.t.Context(), tokens.AccessToken)
	require.NoError(f.t, err)
	return identity
}

func (f fixture) tryRefresh(tokens account.Tokens) error {
	_, err := f.Refresh(f.t.Context(), tokens.RefreshToken)
	return err
}

func (f fixture) refresh(tokens account.Tokens) account.Tokens {
	next, err := f.Refresh(f.t.Context(), tokens.RefreshToken)
	require.NoError(f.t, err)
	return next
}

func (f fixture) countRows(table string) int {
	return databasetest.CountRows(f.t, f.DB, table)
}
