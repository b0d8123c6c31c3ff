package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
)

const (
	day                = 24 * time.Hour
	renewedTokenHeader = "X-Renewed-Token" //nolint:gosec // A header name, not a credential.
)

// renewToken returns client with the token that the server offers in place of its current one.
func renewToken(t *testing.T, client testutil.Client) *testutil.Client {
	t.Helper()
	client.Token = client.Get("/me").Header.Get(renewedTokenHeader)
	require.NotEmpty(t, client.Token)
	return &client
}

func TestTokenExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)

	server.Clock.Advance(30 * day)

	guest.Get("/me").RequireRefusal(api.ErrorCodeUnauthenticated)
}

func TestTokenIsNotRenewedOnItsFirstDay(t *testing.T) {
	t.Parallel()

	response := testutil.NewServer(t).CreateGuest(0).Get("/me")

	response.RequireStatus(http.StatusOK)
	assert.Empty(t, response.Header.Get(renewedTokenHeader))
}

func TestRenewedTokenLastsAnotherThirtyDays(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)
	server.Clock.Advance(29 * day)
	renewed := renewToken(t, *guest)

	server.Clock.Advance(29 * day)
	server.RunJobs()

	renewed.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenSignedWithAnotherSecretIsRejected(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	otherServer := testutil.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.TokenSecret = []byte("another-secret-for-tests-0123456789")
	})
	guest := server.CreateGuest(0)
	var err error
	guest.Token, err = otherServer.Services.Auth.CreateSession(t.Context(), server.DB.Queries, guest.UserID)
	require.NoError(t, err)

	guest.Get("/me").RequireRefusal(api.ErrorCodeUnauthenticated)
}

func TestSignOutRevokesOriginalAndRenewedToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)
	server.Clock.Advance(2 * day)
	renewed := renewToken(t, *guest)

	renewed.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	guest.Get("/me").RequireRefusal(api.ErrorCodeUnauthenticated)
	renewed.Get("/me").RequireRefusal(api.ErrorCodeUnauthenticated)
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	phone := server.CreateGuest(0)
	tablet, _ := server.SignIn(phone.Email, nil)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutEverywhereRevokesAllSessionsOfUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	stolenPhone, otherGuest := server.CreateGuest(0), server.CreateGuest(0)
	newPhone, _ := server.SignIn(stolenPhone.Email, nil)

	newPhone.Post("/auth/sign-out-everywhere", nil).RequireStatus(http.StatusNoContent)

	stolenPhone.Get("/me").RequireRefusal(api.ErrorCodeUnauthenticated)
	newPhone.Get("/me").RequireRefusal(api.ErrorCodeUnauthenticated)
	otherGuest.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutEverywhereRotatesTicketAndBookingSecrets(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest, event, originalSecret := server.CreateGuest(0), server.CreateTonightEvent(), uuid.New()
	server.CreateTicket(guest, event.ID)
	server.InsertBooking(guest, event, sqlc.VIPBookingStatusConfirmed)
	server.ExecSQL(`UPDATE tickets SET secret = $1`, originalSecret)
	server.ExecSQL(`UPDATE vip_bookings SET secret = $1`, originalSecret)

	guest.Post("/auth/sign-out-everywhere", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM tickets WHERE secret <> $1`, originalSecret))
	assert.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM vip_bookings WHERE secret <> $1`, originalSecret))
}

func TestSignOutEverywhereRevokesPayCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(2000)
	charge := api.ChargeInput{
		QRPayload: testutil.Decode[api.PayCode](guest.Get("/wallet/pay-code")).QRPayload, AmountCents: 500, VenueID: server.CreateVenue().ID,
	}

	guest.Post("/auth/sign-out-everywhere", nil).RequireStatus(http.StatusNoContent)

	server.CreateUser(api.RoleCashier).Post("/staff/charge", charge).RequireRefusal(api.ErrorCodePayCodeUsed)
}

func TestSignOutEverywhereKeepsOnlyCallersAllowance(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	_, stolenSession := server.SignIn(guestEmail, nil)
	newPhone, newSession := server.SignIn(guestEmail, nil)

	newPhone.Post("/auth/sign-out-everywhere", nil).RequireStatus(http.StatusNoContent)

	failAttempts(server, 30)
	requestCode(server, guestEmail, &stolenSession.DeviceToken).RequireRefusal(api.ErrorCodeRateLimited)
	requestCode(server, guestEmail, &newSession.DeviceToken).RequireStatus(http.StatusNoContent)
}

func TestCleanupDeletesRowsAtEndOfRetention(t *testing.T) {
	t.Parallel()
	retentionsByTable := map[string]time.Duration{"otp_codes": day, "sessions": 30 * day, "idempotency_keys": 30 * day}
	for table, retention := range retentionsByTable {
		t.Run(table, func(t *testing.T) {
			t.Parallel()
			server := testutil.NewServer(t)
			guest, _ := server.SignIn(guestEmail, nil)
			server.ExecSQL(`INSERT INTO idempotency_keys (key, user_id, operation, request_hash, response, created_at)
				VALUES (gen_random_uuid(), $1, 'createOrder', '', '{}', $2)`, guest.UserID, server.Clock.Now())
			server.Clock.Advance(retention - time.Second)
			server.RunJobs()
			require.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM `+table))

			server.Clock.Advance(time.Second)
			server.RunJobs()

			assert.Zero(t, server.QueryInt(`SELECT count(*) FROM `+table))
		})
	}
}
