package httpapi

import (
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/account/accounttest"
	"bimmel/server/internal/database"
	"bimmel/server/internal/database/databasetest"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/timetable/timetabletest"
	"bimmel/server/internal/usersync"
)

var (
	testCredentials = api.Credentials{Email: accounttest.Email, Password: accounttest.Password}
	testLinkRequest = api.MagicLinkRequest{Email: accounttest.Email, Language: api.LanguageEn, CodeChallenge: accounttest.CodeChallenge}
)

type accountClient struct {
	*testClient
	accounts *accounttest.Fixture
}

func newAccountClient(t *testing.T, db *database.DB) accountClient {
	builder := timetabletest.NewBuilder()
	builder.AddTrip(timetabletest.Trip{ID: "t1", Route: "11", Calls: "A 10:00, B 10:05"})
	accounts := accounttest.New(db)
	server := newTestServer(feed.NewSnapshot(builder.Build(t)), accounts.Time)
	server.Accounts, server.Sync = accounts.Service, usersync.NewService(db, accounts.Now)
	return accountClient{newTestClient(t, server), accounts}
}

// newSignedInClient creates an account, and sends its access token with every request.
func newSignedInClient(t *testing.T, db *database.DB) accountClient {
	client := newAccountClient(t, db)
	client.header.Set("Authorization", "Bearer "+client.accounts.CreateAccount(t, accounttest.Email).AccessToken)
	return client
}

func (c accountClient) post(path string, body any) testResponse {
	return c.sendJSON(http.MethodPost, path, body)
}

func (c accountClient) redeemLastLink(codeVerifier string) testResponse {
	return c.post("/auth/link", api.LinkRedemption{Token: c.accounts.GetLastToken(c.t), CodeVerifier: codeVerifier})
}

func TestSignUpThenSignInWithThePassword(t *testing.T) {
	client := newAccountClient(t, databasetest.New(t))
	client.post("/auth/sign-up", api.SignUpRequest{Email: accounttest.Email, Password: accounttest.Password, Language: api.LanguageDe, CodeChallenge: accounttest.CodeChallenge})
	created := decodeBody[api.Session](client.redeemLastLink(accounttest.CodeVerifier))

	session := decodeBody[api.Session](client.post("/auth/sign-in", testCredentials))

	assert.Equal(t, created.AccountID, session.AccountID)
}

func TestAuthResponsesAreEqualForKnownAndUnknownAddresses(t *testing.T) {
	client := newSignedInClient(t, databasetest.New(t))
	for path, expectedStatus := range map[string]int{"/auth/sign-up": 204, "/auth/magic-link": 204, "/auth/sign-in": 403} {
		post := func(email string) testResponse {
			return client.post(path, api.SignUpRequest{Email: email, Password: "another password", Language: api.LanguageEn, CodeChallenge: accounttest.CodeChallenge})
		}

		known, unknown := post(accounttest.Email), post("unknown@example.org")

		assert.Equal(t, []int{expectedStatus, expectedStatus}, []int{known.status, unknown.status}, path)
		assert.Equal(t, known.body, unknown.body, path)
	}
}

func TestMagicLinkForAForgottenPasswordSaysSo(t *testing.T) {
	client := newSignedInClient(t, databasetest.New(t))
	request := testLinkRequest
	request.ResetPassword = new(true)

	client.post("/auth/magic-link", request)

	assert.Equal(t, "Set a new Bimmel password", client.accounts.Messages[1].Subject)
}

func TestLinkPageDoesNotConsumeTheToken(t *testing.T) {
	client := newAccountClient(t, databasetest.New(t))
	client.post("/auth/magic-link", testLinkRequest)
	token := client.accounts.GetLastToken(t)

	page := client.get("/auth/link?language=en&token=" + token)

	assert.Contains(t, string(page.body), `href="bimmel://auth/link?token=`+token)
	assert.Equal(t, http.StatusOK, client.redeemLastLink(accounttest.CodeVerifier).status)
}

func TestLinkRefusalsHaveTheirOwnCodes(t *testing.T) {
	client := newAccountClient(t, databasetest.New(t))
	client.post("/auth/magic-link", testLinkRequest)

	client.redeemLastLink("another verifier").requireError(http.StatusForbidden, "link_wrong_device")
	client.redeemLastLink(accounttest.CodeVerifier)
	client.redeemLastLink(accounttest.CodeVerifier).requireError(http.StatusGone, "link_expired")
}

func TestFailedMailHidesItsCause(t *testing.T) {
	client := newAccountClient(t, databasetest.New(t))
	client.accounts.SendError = errors.New("relay.internal refused")

	message := client.post("/auth/magic-link", testLinkRequest).requireError(http.StatusServiceUnavailable, "mail_unavailable")

	assert.NotContains(t, message, "relay.internal")
}

func TestSignOutRevokesTheRefreshToken(t *testing.T) {
	client := newSignedInClient(t, databasetest.New(t))
	first := decodeBody[api.Session](client.post("/auth/sign-in", testCredentials))
	second := decodeBody[api.Session](client.post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: first.RefreshToken}))
	request := api.RefreshTokenRequest{RefreshToken: second.RefreshToken}

	client.post("/auth/sign-out", request)

	client.post("/auth/refresh", request).requireError(http.StatusUnauthorized, "session_ended")
}

func TestSetPasswordNamesTheByteLimit(t *testing.T) {
	client := newSignedInClient(t, databasetest.New(t))

	response := client.sendJSON(http.MethodPut, "/account/password", api.PasswordChange{NewPassword: strings.Repeat("a", 73)})

	assert.Contains(t, response.requireError(http.StatusBadRequest, "invalid_password"), "73 bytes, the maximum is 72")
}

func TestDeletedAccountCannotSync(t *testing.T) {
	client := newSignedInClient(t, databasetest.New(t))

	require.Equal(t, http.StatusNoContent, client.sendJSON(http.MethodDelete, "/account", nil).status)

	client.get("/sync").requireError(http.StatusUnauthorized, "session_ended")
}

func TestAccountOperationsNeedAnAccessToken(t *testing.T) {
	client := newAccountClient(t, databasetest.New(t))
	for _, operation := range []string{"GET /sync", "PUT /sync", "PUT /account/password", "DELETE /account"} {
		method, path, _ := strings.Cut(operation, " ")

		client.sendJSON(method, path, struct{}{}).requireError(http.StatusUnauthorized, "invalid_access_token")
	}
}

func newClientBehindProxy(t *testing.T) (accountClient, *databasetest.Proxy) {
	proxy := databasetest.NewProxy(t, databasetest.CreateSchema(t))
	return newSignedInClient(t, databasetest.OpenMigrated(t, proxy.URL)), proxy
}

func TestDatabaseOutageLeavesDeparturesWorking(t *testing.T) {
	client, proxy := newClientBehindProxy(t)

	proxy.Stop()

	assert.NotEmpty(t, decodeBody[api.Board](client.get("/departures?stopId=A")).Departures)
}

func TestDatabaseOutageGivesAccountCallsA503(t *testing.T) {
	client, proxy := newClientBehindProxy(t)

	proxy.Stop()

	client.get("/sync").requireError(http.StatusServiceUnavailable, "database_unavailable")
	client.post("/auth/sign-in", testCredentials).requireError(http.StatusServiceUnavailable, "database_unavailable")
	client.post("/auth/magic-link", testLinkRequest).requireError(http.StatusServiceUnavailable, "database_unavailable")
	client.redeemLastLink(accounttest.CodeVerifier).requireError(http.StatusServiceUnavailable, "database_unavailable")
}

func TestAccountCallsRecoverAfterADatabaseOutage(t *testing.T) {
	client, proxy := newClientBehindProxy(t)
	proxy.Stop()
	require.Equal(t, http.StatusServiceUnavailable, client.get("/sync").status)

	proxy.Start()

	assert.Equal(t, http.StatusOK, client.get("/sync").status)
}
