package seed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/dev/seed"
	"nightjar/internal/event"
	"nightjar/internal/testutil"
	"nightjar/internal/wallet"
)

const devDirectory = "../../../dev"

func newSeededServer(t *testing.T, now time.Time) *testutil.Server {
	t.Helper()
	server := testutil.NewServer(t)
	server.Clock.Set(now)
	require.NoError(t, seed.SeedClubAt(t.Context(), server.App, server.Pool, devDirectory, now))
	return server
}

func signIn(t *testing.T, server *testutil.Server, email string) *testutil.Client {
	t.Helper()
	user, err := server.DB.GetUserByEmail(t.Context(), email)
	require.NoError(t, err)
	client := server.NewAnonymousClient()
	client.UserID = user.ID
	client.Token, err = server.Services.Auth.CreateSession(t.Context(), server.DB.Queries, user.ID)
	require.NoError(t, err)
	return client
}

// The subtests only read, so they share one seeded database.
func TestSeedClub(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t, testutil.StartTime)
	guest := signIn(t, server, "mara@example.com")

	t.Run("balances and stock counts agree with the records", func(t *testing.T) {
		differences, err := wallet.VerifyLedger(t.Context(), server.DB.Queries)

		require.NoError(t, err)
		assert.Empty(t, differences)
	})

	t.Run("lists eight events, each with a flyer", func(t *testing.T) {
		items := testutil.Decode[api.EventPage](guest.Get("/events")).Items

		require.Len(t, items, 8)
		for _, item := range items {
			assert.NotNil(t, item.Event.Flyer, item.Event.Title)
		}
	})

	t.Run("funds the guest's wallet", func(t *testing.T) {
		assert.Equal(t, 6750, server.GetBalanceCents(guest))
		assert.Equal(t, 248, server.QueryInt(`SELECT coin_balance FROM wallets WHERE user_id = $1`, guest.UserID))
	})

	t.Run("gives the guest a ticket and a VIP booking for tonight", func(t *testing.T) {
		assert.Equal(t, 2, server.QueryInt(`SELECT count(*) FROM door_entries JOIN events ON events.id = event_id
			WHERE holder_id = $1 AND door_entries.status = 'active' AND title = 'Slow Eclipse'`, guest.UserID))
	})

	t.Run("offers the guest a ticket", func(t *testing.T) {
		assert.Len(t, testutil.Decode[api.TicketOverview](guest.Get("/tickets")).Offers, 1)
	})

	t.Run("opens a game round", func(t *testing.T) {
		assert.NotNil(t, testutil.Decode[api.CodeGame](guest.Get("/rounds/active")).Round)
	})

	t.Run("fills last night's report", func(t *testing.T) {
		report := testutil.Decode[api.NightReport](signIn(t, server, "ada@example.com").Get("/admin/reports/night?date=2027-06-11"))

		assert.Greater(t, report.Attendance.AdmittedCount, 300)
		assert.Greater(t, report.Cashless.ChargeCount, 300)
	})

	t.Run("records no history in the future", func(t *testing.T) {
		assert.Zero(t, server.QueryInt(`SELECT count(*) FROM (
			SELECT created_at FROM wallet_transactions UNION ALL SELECT created_at FROM orders UNION ALL SELECT created_at FROM check_ins
		) AS history WHERE created_at > $1`, testutil.StartTime))
	})
}

func TestSeedClubOpensAdmissionAtAnyHour(t *testing.T) {
	t.Parallel()
	for name, now := range map[string]time.Time{
		"morning":                    time.Date(2027, time.June, 12, 4, 0, 0, 0, time.UTC),
		"night of the spring change": time.Date(2027, time.March, 28, 1, 30, 0, 0, time.UTC),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := newSeededServer(t, now)

			tonight := testutil.Decode[api.EventPage](server.NewAnonymousClient().Get("/events")).Items[0].Event

			assert.Equal(t, "Slow Eclipse", tonight.Title)
			assert.WithinRange(t, now, tonight.DoorsAt.Add(-event.AdmissionLeadTime), tonight.EndsAt)
		})
	}
}

func TestSeedClubOrdersAreRefundable(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t, testutil.StartTime)
	admin := signIn(t, server, "ada@example.com")
	eventID := testutil.Decode[api.EventPage](admin.Get("/events?search=Mercury")).Items[0].Event.ID

	admin.Post("/admin/events/"+eventID.String()+"/cancel", nil).RequireStatus(http.StatusOK)
	server.RunJobs()

	assert.Zero(t, server.QueryInt(`SELECT count(*) FROM orders WHERE event_id = $1 AND status <> 'refunded'`, eventID))
}
