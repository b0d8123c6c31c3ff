package testutil

import (
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"

	"nightjar/api"
)

// RequestOTPCode requests a sign-in code and returns it as it was mailed.
func (s *Server) RequestOTPCode(email string, deviceToken *string) string {
	s.t.Helper()
	s.NewAnonymousClient().Post("/auth/request-code", api.OTPRequestInput{Email: email, DeviceToken: deviceToken}).RequireStatus(http.StatusNoContent)
	messages := s.Mailer.ListMessages(strings.ToLower(strings.TrimSpace(email)))
	require.NotEmpty(s.t, messages)
	return messages[len(messages)-1].OTPCode
}

// SignIn runs the whole code exchange, and returns the session with a client that uses it.
func (s *Server) SignIn(email string, deviceToken *string) (*Client, api.Session) {
	s.t.Helper()
	session := Decode[api.Session](s.NewAnonymousClient().Post("/auth/verify", api.OTPVerificationInput{
		Email: email, OTPCode: s.RequestOTPCode(email, deviceToken), DeviceToken: deviceToken,
	}))
	return &Client{UserID: session.User.ID, Email: session.User.Email, Token: session.Token, server: s}, session
}
