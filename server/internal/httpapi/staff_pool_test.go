package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestScanSucceedsWhileMainPoolIsExhausted(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	event, guest, door := server.CreateTonightEvent(), server.CreateGuest(0), server.CreateUser(api.RoleDoor)
	server.Clock.Set(event.DoorsAt)
	qrPayload := guest.FetchCurrentTicketPayload(server.CreateTicket(guest, event.ID))
	for range server.Pool.Config().MaxConns {
		connection, err := server.Pool.Acquire(t.Context())
		require.NoError(t, err)
		defer connection.Release()
	}

	assert.Equal(t, api.ScanResultValid, door.ScanAtDoor(event.ID, qrPayload).Result)
}
