package httpapi

import (
	"context"
	"strings"

	"bimmel/server/api"
	"bimmel/server/internal/account"
)

// SignUp implements POST /auth/sign-up.
func (s *Server) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	err := s.Accounts.SendLink(ctx, account.LinkRequest{
		Purpose:       account.PurposeSignUp,
		Email:         request.Body.Email,
		Password:      request.Body.Password,
		Language:      string(request.Body.Language),
		CodeChallenge: request.Body.CodeChallenge,
		ClientKey:     getClient(ctx).getRateLimitKey(),
	})
	return api.SignUp204Response{}, s.translateAccountError(err)
}

// SendMagicLink implements POST /auth/magic-link.
func (s *Server) SendMagicLink(ctx context.Context, request api.SendMagicLinkRequestObject) (api.SendMagicLinkResponseObject, error) {
	purpose := account.PurposeSignIn
	if getValueOrZero(request.Body.ResetPassword) {
		purpose = account.PurposePasswordReset
	}
	err := s.Accounts.SendLink(ctx, account.LinkRequest{
		Purpose:       purpose,
		Email:         request.Body.Email,
		Language:      string(request.Body.Language),
		CodeChallenge: request.Body.CodeChallenge,
		ClientKey:     getClient(ctx).getRateLimitKey(),
	})
	return api.SendMagicLink204Response{}, s.translateAccountError(err)
}

// GetLinkPage implements GET /auth/link.
func (s *Server) GetLinkPage(_ context.Context, request api.GetLinkPageRequestObject) (api.GetLinkPageResponseObject, error) {
	page, err := account.RenderLinkPage(request.Params.Token, string(request.Params.Language))
	return api.GetLinkPage200TextHTMLResponse{Body: strings.NewReader(page)}, s.translateAccountError(err)
}

// RedeemLink implements POST /auth/link.
func (s *Server) RedeemLink(ctx context.Context, request api.RedeemLinkRequestObject) (api.RedeemLinkResponseObject, error) {
	tokens, err := s.Accounts.RedeemLink(ctx, request.Body.Token, request.Body.CodeVerifier)
	return api.RedeemLink200JSONResponse(encodeSession(tokens)), s.translateAccountError(err)
}

// SignIn implements POST /auth/sign-in.
func (s *Server) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	tokens, err := s.Accounts.SignIn(ctx, request.Body.Email, request.Body.Password, getClient(ctx).getRateLimitKey())
	return api.SignIn200JSONResponse(encodeSession(tokens)), s.translateAccountError(err)
}

// RefreshSession implements POST /auth/refresh.
func (s *Server) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	tokens, err := s.Accounts.Refresh(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(encodeSession(tokens)), s.translateAccountError(err)
}

// SignOut implements POST /auth/sign-out.
func (s *Server) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.translateAccountError(s.Accounts.SignOut(ctx, request.Body.RefreshToken))
}

// SetPassword implements PUT /account/password.
func (s *Server) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	identity, err := s.authenticateClient(ctx)
	if err != nil {
		return nil, err
	}
	err = s.Accounts.SetPassword(ctx, identity, account.PasswordChange{
		NewPassword:     request.Body.NewPassword,
		CurrentPassword: getValueOrZero(request.Body.CurrentPassword),
		ClientKey:       getClient(ctx).getRateLimitKey(),
	})
	return api.SetPassword204Response{}, s.translateAccountError(err)
}

// DeleteAccount implements DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	identity, err := s.authenticateClient(ctx)
	if err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, s.translateAccountError(s.Accounts.Delete(ctx, identity))
}

func (s *Server) authenticateClient(ctx context.Context) (account.Identity, error) {
	identity, err := s.Accounts.Authenticate(ctx, strings.TrimPrefix(getClient(ctx).authorization, "Bearer "))
	return identity, s.translateAccountError(err)
}

func encodeSession(tokens account.Tokens) api.Session {
	return api.Session{AccountID: tokens.AccountID.String(), Email: tokens.Email, AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken}
}
