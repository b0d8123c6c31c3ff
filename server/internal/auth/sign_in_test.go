package auth_test

import (
	"errors"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/testutil"
)

const (
	guestEmail = "guest@example.com"
	// wrongOTPCode has 7 digits, so it never equals a drawn code.
	wrongOTPCode = "0000000"
)

func requestCode(server *testutil.Server, email string, deviceToken *string, options ...testutil.RequestOption) testutil.Response {
	return server.NewAnonymousClient().Post("/auth/request-code", api.OTPRequestInput{Email: email, DeviceToken: deviceToken}, options...)
}

func verifyCode(server *testutil.Server, otpCode string, deviceToken *string) testutil.Response {
	return server.NewAnonymousClient().Post("/auth/verify", api.OTPVerificationInput{Email: guestEmail, OTPCode: otpCode, DeviceToken: deviceToken})
}

func TestVerifyCreatesGuestWithoutProfile(t *testing.T) {
	t.Parallel()

	client, session := testutil.NewServer(t).SignIn(guestEmail, nil)

	expectedUser := api.User{ID: client.UserID, Email: guestEmail, Role: api.RoleGuest, CreatedAt: testutil.StartTime}
	assert.Equal(t, expectedUser, session.User)
	assert.Equal(t, expectedUser, testutil.Decode[api.User](client.Get("/me")))
}

func TestVerifyAcceptsCodeDeliveredBySMTP(t *testing.T) {
	t.Parallel()
	smtpServer := testutil.StartSMTPServer(t)
	server := testutil.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mailer = smtpServer.NewMailer() })
	requestCode(server, guestEmail, nil).RequireStatus(http.StatusNoContent)
	emails := smtpServer.ListEmails(guestEmail)
	require.Len(t, emails, 1)

	verifyCode(server, regexp.MustCompile(`\b\d{6}\b`).FindString(emails[0].Text), nil).RequireStatus(http.StatusOK)
}

func TestVerifyIgnoresCaseAndSpacesInAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	first, _ := server.SignIn("Guest@Example.com ", nil)
	second, _ := server.SignIn("guest@example.com", nil)

	assert.Equal(t, first.UserID, second.UserID)
}

func TestVerifyIgnoresSpacesInCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	otpCode := server.RequestOTPCode(guestEmail, nil)

	verifyCode(server, " "+otpCode[:3]+"\u00a0"+otpCode[3:]+"\n", nil).RequireStatus(http.StatusOK)
}

func TestVerifyRejectsCodeOfAnotherAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	verifyCode(server, server.RequestOTPCode("other@example.com", nil), nil).RequireRefusal(api.ErrorCodeOTPInvalid)
}

func TestVerifyAcceptsCodeJustBeforeExpiry(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	otpCode := server.RequestOTPCode(guestEmail, nil)

	server.Clock.Advance(10*time.Minute - time.Second)

	verifyCode(server, otpCode, nil).RequireStatus(http.StatusOK)
}

func TestVerifyRejectsExpiredCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	otpCode := server.RequestOTPCode(guestEmail, nil)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, otpCode, nil).RequireRefusal(api.ErrorCodeOTPInvalid)
}

func TestVerifyRejectsReplacedCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	replacedCode := server.RequestOTPCode(guestEmail, nil)

	server.SignIn(guestEmail, nil)

	verifyCode(server, replacedCode, nil).RequireRefusal(api.ErrorCodeOTPInvalid)
}

func TestVerifyAcceptsCodeOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	otpCode := server.RequestOTPCode(guestEmail, nil)

	responses := testutil.SendConcurrently(10, func(int) testutil.Response { return verifyCode(server, otpCode, nil) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeOTPInvalid: 9}, testutil.CountOutcomes(responses))
}

func TestVerifyKeepsIssuedDeviceTokenAcrossAccounts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	_, first := server.SignIn(guestEmail, nil)

	_, second := server.SignIn("other@example.com", &first.DeviceToken)

	assert.Equal(t, first.DeviceToken, second.DeviceToken)
}

func TestVerifyReplacesUnknownDeviceToken(t *testing.T) {
	t.Parallel()

	_, session := testutil.NewServer(t).SignIn(guestEmail, new("guessable"))

	assert.NotEqual(t, "guessable", session.DeviceToken)
}

func TestRequestCodeCreatesNoAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.RequestOTPCode(guestEmail, nil)

	assert.Zero(t, server.QueryInt(`SELECT count(*) FROM users`))
}

func TestRequestCodeDoesNotStoreCodeInPlainText(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	otpCode := server.RequestOTPCode(guestEmail, nil)

	assert.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM otp_codes WHERE position($1 IN code_hash) = 0 AND code_hash <> sha256($1)`, []byte(otpCode)))
}

func TestRequestCodeRejectsMalformedAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, email := range []string{"", "guest", "guest@example", "Mara <guest@example.com>", "a@example.com\r\nb@example.com", "a\x00@example.com"} {
		refusal := requestCode(server, email, nil).RequireRefusal(api.ErrorCodeValidationFailed)

		assert.Contains(t, refusal.Fields, "email")
	}
}

func TestRequestCodeUsesNoAllowanceWhileMailIsUnavailable(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.Mailer.SetError(errors.New("connection refused"))
	for range 5 {
		requestCode(server, guestEmail, nil).RequireRefusal(api.ErrorCodeMailUnavailable)
	}

	server.Mailer.SetError(nil)

	requestCode(server, guestEmail, nil).RequireStatus(http.StatusNoContent)
}
