package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/testutil"
)

// startServerWithTicketHolder starts 90 minutes before the doors of the holder's event.
func startServerWithTicketHolder(t *testing.T) (server *testutil.Server, holder *testutil.Client, event api.EventSummary) {
	server = testutil.NewServer(t)
	holder, event = server.CreateGuest(0), server.CreateTonightEvent()
	server.CreateTicket(holder, event.ID)
	return server, holder, event
}

func TestReminderStatesDoorTimeInVenueZone(t *testing.T) {
	t.Parallel()
	server, holder, event := startServerWithTicketHolder(t)

	server.RunJobs()

	inbox := getInbox(holder).Items
	require.Len(t, inbox, 1)
	assert.Equal(t, api.NotificationKindReminder, inbox[0].Kind)
	assert.Equal(t, &event.ID, inbox[0].EventID)
	assert.Contains(t, inbox[0].Body, "22:30")
}

func TestReminderIsDueTwoHoursBeforeDoors(t *testing.T) {
	t.Parallel()
	server, holder, event := startServerWithTicketHolder(t)
	server.Clock.Set(event.DoorsAt.Add(-2*time.Hour - time.Second))
	server.RunJobs()
	require.Empty(t, getInbox(holder).Items)

	server.Clock.Advance(time.Second)
	server.RunJobs()

	assert.Len(t, getInbox(holder).Items, 1)
}

func TestReminderIsNotSentAfterDoorsOpen(t *testing.T) {
	t.Parallel()
	server, holder, event := startServerWithTicketHolder(t)

	server.Clock.Set(event.DoorsAt)
	server.RunJobs()

	assert.Empty(t, getInbox(holder).Items)
}

func TestReminderIsSentOnceAcrossInstances(t *testing.T) {
	t.Parallel()
	server, holder, _ := startServerWithTicketHolder(t)

	runOnTwoInstances(t, server, func(instance *testutil.Server) error {
		return instance.Services.Notifications.RecordReminders(t.Context())
	})
	server.RunJobs()

	assert.Len(t, getInbox(holder).Items, 1)
	assert.Len(t, server.Mailer.ListMessages(holder.Email), 1)
}

func TestReminderIsSentOncePerGuest(t *testing.T) {
	t.Parallel()
	server, holder, event := startServerWithTicketHolder(t)
	server.CreateTicket(holder, event.ID)
	server.InsertBooking(holder, event, sqlc.VIPBookingStatusConfirmed)

	server.RunJobs()

	assert.Len(t, getInbox(holder).Items, 1)
}

func TestReminderIsSentOnlyForConfirmedBooking(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	confirmedGuest, waitingGuest, event := server.CreateGuest(0), server.CreateGuest(0), server.CreateTonightEvent()
	server.InsertBooking(confirmedGuest, event, sqlc.VIPBookingStatusConfirmed)
	server.InsertBooking(waitingGuest, event, sqlc.VIPBookingStatusRequested)

	server.RunJobs()

	assert.Len(t, getInbox(confirmedGuest).Items, 1)
	assert.Empty(t, getInbox(waitingGuest).Items)
}

func TestReminderIsNotSentForCancelledEvent(t *testing.T) {
	t.Parallel()
	server, holder, _ := startServerWithTicketHolder(t)
	server.ExecSQL(`UPDATE events SET status = 'cancelled'`)

	require.NoError(t, server.Services.Notifications.RecordReminders(t.Context()))

	assert.Empty(t, getInbox(holder).Items)
}

func TestReminderIsRepeatedForPostponedEvent(t *testing.T) {
	t.Parallel()
	server, holder, _ := startServerWithTicketHolder(t)
	server.RunJobs()

	server.ExecSQL(`UPDATE events SET doors_at = doors_at + '1 day', starts_at = starts_at + '1 day', ends_at = ends_at + '1 day'`)
	server.Clock.Advance(24 * time.Hour)
	server.RunJobs()

	assert.Len(t, getInbox(holder).Items, 2)
}
