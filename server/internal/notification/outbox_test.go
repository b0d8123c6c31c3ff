package notification_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/app"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
	"nightjar/internal/testutil"
)

var errConnectionRefused = errors.New("connection refused")

func startServerWithSMTP(t *testing.T) (*testutil.Server, *testutil.SMTPServer) {
	smtpServer := testutil.StartSMTPServer(t)
	return testutil.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mailer = smtpServer.NewMailer() }), smtpServer
}

// runOnTwoInstances runs job on server and on a second instance at the same time.
func runOnTwoInstances(t *testing.T, server *testutil.Server, job func(instance *testutil.Server) error) {
	var waitGroup sync.WaitGroup
	for _, instance := range []*testutil.Server{server, server.StartInstance()} {
		waitGroup.Go(func() { assert.NoError(t, job(instance)) })
	}
	waitGroup.Wait()
}

func TestDeliverOutboxSendsNoticeOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)
	recordNotices(t, server, guest, 1)

	server.RunJobs()
	server.Clock.Advance(time.Hour)
	server.RunJobs()

	expectedMessage := mail.Message{Recipient: guest.Email, Subject: "Notice 1", Body: "€18.00 is back in your wallet."}
	assert.Equal(t, []mail.Message{expectedMessage}, server.Mailer.ListMessages(guest.Email))
}

func TestDeliverOutboxSendsEachEmailOnceAcrossInstances(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)
	recordNotices(t, server, guest, 60)

	runOnTwoInstances(t, server, func(instance *testutil.Server) error {
		return instance.Services.Notifications.DeliverOutbox(t.Context())
	})

	assert.Len(t, server.Mailer.ListMessages(guest.Email), 60)
}

func TestDeliverOutboxSendsAfterSMTPRecovers(t *testing.T) {
	t.Parallel()
	server, smtpServer := startServerWithSMTP(t)
	guest := server.CreateGuest(0)
	recordNotices(t, server, guest, 1)
	smtpServer.SetUnavailable(true)
	require.Error(t, server.Services.Notifications.DeliverOutbox(t.Context()))

	smtpServer.SetUnavailable(false)
	server.Clock.Advance(time.Minute)
	server.RunJobs()

	assert.Len(t, smtpServer.ListEmails(guest.Email), 1)
}

func TestDeliverOutboxContinuesPastUndeliverableEmails(t *testing.T) {
	t.Parallel()
	server, smtpServer := startServerWithSMTP(t)
	guest := server.CreateGuest(0)
	recordNotices(t, server, guest, 10)
	server.ExecSQL(`UPDATE email_outbox SET recipient = 'not an address'`)
	server.Clock.Advance(time.Second)
	recordNotices(t, server, guest, 1)

	require.Error(t, server.Services.Notifications.DeliverOutbox(t.Context()))

	assert.Len(t, smtpServer.ListEmails(guest.Email), 1)
}

func TestDeliverOutboxDoublesRetryDelayUpToOneHour(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	recordNotices(t, server, server.CreateGuest(0), 1)
	server.Mailer.SetError(errConnectionRefused)

	for _, expectedDelayMinutes := range []time.Duration{1, 2, 4, 8, 16, 32, 60, 60} {
		require.ErrorIs(t, server.Services.Notifications.DeliverOutbox(t.Context()), errConnectionRefused)
		server.Clock.Advance(expectedDelayMinutes*time.Minute - time.Second)
		require.NoError(t, server.Services.Notifications.DeliverOutbox(t.Context()))
		server.Clock.Advance(time.Second)
	}
}

func TestDeliverOutboxDropsEmailAfterThirtyAttempts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	recordNotices(t, server, server.CreateGuest(0), 1)
	server.Mailer.SetError(errConnectionRefused)

	for range 30 {
		require.ErrorIs(t, server.Services.Notifications.DeliverOutbox(t.Context()), errConnectionRefused)
		server.Clock.Advance(time.Hour)
	}

	assert.Zero(t, server.QueryInt(`SELECT count(*) FROM email_outbox`))
}

func TestDeliverOutboxSendsAbandonedClaimAfterItsLease(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)
	recordNotices(t, server, guest, 1)
	leaseEndsAt := testutil.StartTime.Add(2 * time.Minute)
	_, err := server.DB.ClaimOutboxEmail(t.Context(), sqlc.ClaimOutboxEmailParams{DueAt: testutil.StartTime, LeaseEndsAt: leaseEndsAt})
	require.NoError(t, err)
	server.RunJobs()
	require.Empty(t, server.Mailer.ListMessages(guest.Email))

	server.Clock.Set(leaseEndsAt)
	server.RunJobs()

	assert.Len(t, server.Mailer.ListMessages(guest.Email), 1)
}
