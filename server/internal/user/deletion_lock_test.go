package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/testutil"
)

// The waiting list job locks an entry, and then its user in order to record the notification.
func TestDeleteAccountLocksWaitlistEntryBeforeUser(t *testing.T) {
	t.Parallel()
	server, responses := testutil.NewServer(t), make(chan testutil.Response, 1)
	guest, ticketTypeID := server.CreateGuest(0), server.CreateTicketType(server.CreateTonightEvent().ID, ticketPriceCents, 0)
	guest.Post("/ticket-types/"+ticketTypeID.String()+"/waitlist", nil).RequireStatus(http.StatusNoContent)
	jobTransaction, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = jobTransaction.Exec(t.Context(), `SELECT FROM waitlist_entries FOR UPDATE`)
	require.NoError(t, err)

	go func() { responses <- guest.Delete("/me") }()
	server.WaitForBlockedTransaction()

	_, err = jobTransaction.Exec(t.Context(), `SELECT FROM users FOR KEY SHARE NOWAIT`)
	assert.NoError(t, err)
	require.NoError(t, jobTransaction.Rollback(t.Context()))
	(<-responses).RequireStatus(http.StatusNoContent)
}
