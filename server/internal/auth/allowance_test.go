package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/testutil"
)

// failAttempts submits wrong codes from an unknown device, and requests a new code when needed.
func failAttempts(server *testutil.Server, attemptCount int) (latestCode string) {
	for index := range attemptCount {
		if index%5 == 0 {
			server.Clock.Advance(15 * time.Minute)
			latestCode = server.RequestOTPCode(guestEmail, nil)
		}
		verifyCode(server, wrongOTPCode, nil).RequireRefusal(api.ErrorCodeOTPInvalid)
	}
	return latestCode
}

func startServerBehindProxy(t *testing.T) *testutil.Server {
	return testutil.NewServer(t, func(dependencies *app.Dependencies) { dependencies.TrustedProxies = []string{"127.0.0.1"} })
}

func withClientIP(address string) testutil.RequestOption {
	return testutil.WithHeader("X-Forwarded-For", address)
}

// exhaustNetworkLimit records 2,500 code requests from clientIP.
func exhaustNetworkLimit(server *testutil.Server, clientIP string) {
	requestCode(server, "first@example.com", nil, withClientIP(clientIP)).RequireStatus(http.StatusNoContent)
	server.ExecSQL(`INSERT INTO otp_codes (id, email, device_token_hash, network_hash, code_hash, created_at)
		SELECT gen_random_uuid(), number || email, device_token_hash, network_hash, code_hash, created_at
		FROM otp_codes, generate_series(2, 2500) AS number WHERE email = 'first@example.com'`)
}

func TestVerifyAcceptsCodeOnFifthAttempt(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	verifyCode(server, failAttempts(server, 4), nil).RequireStatus(http.StatusOK)
}

func TestVerifyRejectsCodeAfterFiveFailedAttempts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	verifyCode(server, failAttempts(server, 5), nil).RequireRefusal(api.ErrorCodeOTPInvalid)
}

func TestVerifyEvaluatesFiveOfConcurrentAttempts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	instances := []*testutil.Server{server, server.StartInstance()}
	server.RequestOTPCode(guestEmail, nil)

	testutil.SendConcurrently(40, func(index int) testutil.Response { return verifyCode(instances[index%2], wrongOTPCode, nil) })

	assert.Equal(t, 5, server.QueryInt(`SELECT failed_attempt_count FROM otp_codes`))
}

func TestVerifyStopsConcurrentAttemptsAtDailyLimit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	failAttempts(server, 28)
	server.RequestOTPCode(guestEmail, nil)

	responses := testutil.SendConcurrently(10, func(int) testutil.Response { return verifyCode(server, wrongOTPCode, nil) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeOTPInvalid: 2, api.ErrorCodeRateLimited: 8}, testutil.CountOutcomes(responses))
}

func TestRequestCodeIsRefusedForADayAfterThirtyFailedAttempts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	failAttempts(server, 30)

	server.Clock.Advance(22 * time.Hour)
	server.RunJobs()
	requestCode(server, guestEmail, nil).RequireRefusal(api.ErrorCodeRateLimited)

	server.Clock.Advance(2 * time.Hour)
	requestCode(server, guestEmail, nil).RequireStatus(http.StatusNoContent)
}

func TestRequestCodeSendsFiveOfConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	responses := testutil.SendConcurrently(12, func(int) testutil.Response { return requestCode(server, guestEmail, nil) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 5, api.ErrorCodeRateLimited: 7}, testutil.CountOutcomes(responses))
	assert.Len(t, server.Mailer.ListMessages(guestEmail), 5)
}

func TestRequestCodeIsAllowedAgainAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	for range 5 {
		server.RequestOTPCode(guestEmail, nil)
	}

	server.Clock.Advance(15 * time.Minute)

	requestCode(server, guestEmail, nil).RequireStatus(http.StatusNoContent)
}

func TestKnownDeviceSignsInWhileAddressIsLockedOut(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	_, session := server.SignIn(guestEmail, nil)
	failAttempts(server, 30)

	otpCode := server.RequestOTPCode(guestEmail, &session.DeviceToken)

	verifyCode(server, otpCode, &session.DeviceToken).RequireStatus(http.StatusOK)
}

func TestKnownDeviceKeepsCodeWhenStrangerRequestsOne(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	_, session := server.SignIn(guestEmail, nil)
	otpCode := server.RequestOTPCode(guestEmail, &session.DeviceToken)

	server.RequestOTPCode(guestEmail, nil)

	verifyCode(server, otpCode, &session.DeviceToken).RequireStatus(http.StatusOK)
}

func TestDeviceOfAnotherAccountHasNoOwnAllowance(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	_, strangerSession := server.SignIn("stranger@example.com", nil)
	server.SignIn(guestEmail, nil)

	failAttempts(server, 30)

	requestCode(server, guestEmail, &strangerSession.DeviceToken).RequireRefusal(api.ErrorCodeRateLimited)
}

func TestFiveHundredGuestsSignInFromOneIPAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for index := range 500 {
		server.SignIn(fmt.Sprintf("guest%d@example.com", index), nil)
	}

	assert.Equal(t, 500, server.QueryInt(`SELECT count(*) FROM sessions`))
}

func TestRequestCodeLimitsEachIPAddressSeparately(t *testing.T) {
	t.Parallel()
	server := startServerBehindProxy(t)

	exhaustNetworkLimit(server, "203.0.113.1")

	requestCode(server, guestEmail, nil, withClientIP("203.0.113.1")).RequireRefusal(api.ErrorCodeRateLimited)
	requestCode(server, guestEmail, nil, withClientIP("203.0.113.2")).RequireStatus(http.StatusNoContent)
}

func TestRequestCodeLimitsIPv6NetworkAsOneAddress(t *testing.T) {
	t.Parallel()
	server := startServerBehindProxy(t)

	exhaustNetworkLimit(server, "2001:db8::1")

	requestCode(server, guestEmail, nil, withClientIP("2001:db8::2")).RequireRefusal(api.ErrorCodeRateLimited)
}

func TestKnownDeviceIsExemptFromIPAddressLimit(t *testing.T) {
	t.Parallel()
	server := startServerBehindProxy(t)
	_, session := server.SignIn(guestEmail, nil)

	exhaustNetworkLimit(server, "203.0.113.1")

	requestCode(server, guestEmail, &session.DeviceToken, withClientIP("203.0.113.1")).RequireStatus(http.StatusNoContent)
}
