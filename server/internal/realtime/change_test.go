package realtime_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/testutil"
)

func TestPrivateChangeReachesEachDeviceOfItsUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateUser(api.RoleGuest)
	firstSocket, secondSocket := guest.Subscribe(), guest.Subscribe()

	server.CommitChanges(database.Change{Topic: database.TopicWallet, UserID: guest.UserID})

	assert.Contains(t, firstSocket.CollectTopics(), api.RealtimeTopicWallet)
	assert.Contains(t, secondSocket.CollectTopics(), api.RealtimeTopicWallet)
}

func TestPrivateChangeDoesNotReachAnotherUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest, adminSocket := server.CreateUser(api.RoleGuest), server.CreateUser(api.RoleAdmin).Subscribe()

	for _, topic := range []database.Topic{
		database.TopicWallet, database.TopicTickets, database.TopicVIPBookings, database.TopicVouchers, database.TopicNotifications,
	} {
		server.CommitChanges(database.Change{Topic: topic, UserID: guest.UserID})
	}

	assert.Empty(t, adminSocket.CollectTopics())
}

func TestSharedTopicsReachOnlyTheirRoles(t *testing.T) {
	t.Parallel()
	expectedTopicsByRole := map[api.Role][]api.RealtimeTopic{
		api.RoleGuest:   {api.RealtimeTopicRound},
		api.RoleCashier: {api.RealtimeTopicRound},
		api.RoleDoor:    {api.RealtimeTopicRound, api.RealtimeTopicAdmissions},
		api.RoleAdmin:   {api.RealtimeTopicRound, api.RealtimeTopicAdmissions, api.RealtimeTopicVIPRequests},
	}
	for role, expectedTopics := range expectedTopicsByRole {
		t.Run(string(role), func(t *testing.T) {
			t.Parallel()
			server := testutil.NewServer(t)
			socket := server.CreateUser(role).Subscribe()

			server.CommitChanges(
				database.Change{Topic: database.TopicRound},
				database.Change{Topic: database.TopicAdmissions, EventID: uuid.New()},
				database.Change{Topic: database.TopicVIPRequests},
			)

			assert.Equal(t, expectedTopics, socket.CollectTopics())
		})
	}
}

func TestRolledBackChangeIsNotAnnounced(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	socket := server.CreateUser(api.RoleGuest).Subscribe()

	require.Error(t, server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		tx.PublishAfterCommit(database.Change{Topic: database.TopicRound})
		return errors.New("refused")
	}))

	assert.Empty(t, socket.CollectTopics())
}

func TestStockMessageCarriesRemainingCounts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	eventID := server.CreateTonightEvent().ID
	ticketTypeID := server.CreateTicketType(eventID, 1800, 10)
	buyer, socket := server.CreateGuest(5400), server.CreateUser(api.RoleGuest).Subscribe()

	testutil.Decode[api.Order](buyer.Post("/orders", api.TicketOrderInput{
		TicketTypeID: ticketTypeID, Quantity: 3, Method: api.CheckoutMethodWallet, ExpectedTotalCents: 5400,
	}))

	message := socket.WaitForChange(api.RealtimeTopicStock)
	assert.Equal(t, &eventID, message.EventID)
	assert.Equal(t, []api.RealtimeStock{{TicketTypeID: ticketTypeID, Remaining: 7}}, message.Stock)
}

func TestStockMessageOmitsCountsOfDraft(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	eventID := server.CreateTonightEvent().ID
	server.CreateTicketType(eventID, 1800, 10)
	server.ExecSQL(`UPDATE events SET status = 'draft'`)
	socket := server.CreateUser(api.RoleGuest).Subscribe()

	server.CommitChanges(database.Change{Topic: database.TopicStock, EventID: eventID})

	assert.Empty(t, socket.WaitForChange(api.RealtimeTopicStock).Stock)
}

func TestAdmissionsMessageCarriesAdmittedCount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	eventID, guest := server.CreateTonightEvent().ID, server.CreateUser(api.RoleGuest)
	server.CreateTicket(guest, eventID)
	server.ExecSQL(`UPDATE tickets SET status = 'used' WHERE id = $1`, server.CreateTicket(guest, eventID))
	socket := server.CreateUser(api.RoleDoor).Subscribe()

	server.CommitChanges(database.Change{Topic: database.TopicAdmissions, EventID: eventID})

	assert.Equal(t, new(1), socket.WaitForChange(api.RealtimeTopicAdmissions).AdmittedCount)
}

func TestChangeCrossesInstances(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateUser(api.RoleGuest)
	socket := guest.ConnectTo(server.StartInstance()).Subscribe()

	server.CommitChanges(database.Change{Topic: database.TopicTickets, UserID: guest.UserID})

	assert.Equal(t, api.RealtimeMessageTypeChange, socket.WaitForChange(api.RealtimeTopicTickets).Type)
}

func TestStockMessageDoesNotWaitForRequestPool(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	busyInstance, eventID := server.StartInstance(), server.CreateTonightEvent().ID
	socket := server.CreateUser(api.RoleGuest).ConnectTo(busyInstance).Subscribe()
	for range busyInstance.Pool.Config().MaxConns {
		connection, err := busyInstance.Pool.Acquire(t.Context())
		require.NoError(t, err)
		t.Cleanup(connection.Release)
	}

	server.CommitChanges(database.Change{Topic: database.TopicStock, EventID: eventID})

	assert.Equal(t, &eventID, socket.WaitForChange(api.RealtimeTopicStock).EventID)
}

func TestBatchLargerThanOneNotificationArrives(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateUser(api.RoleGuest)
	socket := guest.Subscribe()
	var changes []database.Change
	for range 1000 {
		changes = append(changes, database.Change{Topic: database.TopicNotifications, UserID: uuid.New()})
	}

	server.CommitChanges(append(changes, database.Change{Topic: database.TopicWallet, UserID: guest.UserID})...)

	assert.Equal(t, []api.RealtimeTopic{api.RealtimeTopicWallet}, socket.CollectTopics())
}

func TestListenerReconnectsAndRepeatsReady(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	socket := server.CreateUser(api.RoleGuest).Subscribe()

	server.ExecSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`)

	socket.WaitForType(api.RealtimeMessageTypeReady)
	server.CommitChanges(database.Change{Topic: database.TopicRound})
	assert.Equal(t, []api.RealtimeTopic{api.RealtimeTopicRound}, socket.CollectTopics())
}
