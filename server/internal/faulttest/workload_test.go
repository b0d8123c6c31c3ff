package faulttest

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/subprocess"
	"nightjar/internal/testutil"
	"nightjar/internal/wallet"
)

const (
	guestCount          = 8
	initialBalanceCents = 100_000_000
	chargeCents         = 1250
	ticketPriceCents    = 1800
	retryInterval       = 10 * time.Millisecond
	progressTimeout     = 2 * time.Minute
)

// write is one user action. Every attempt sends the same key and body.
type write struct {
	path  string
	token string
	key   uuid.UUID
	body  any
}

// workload has each guest pay at the bar and buy a ticket, in turn, until it is stopped.
type workload struct {
	t *testing.T
	// fixtures arranges and inspects the database. It serves none of the workload's requests.
	fixtures     *testutil.Server
	settings     subprocess.Settings
	cashier      *testutil.Client
	guests       []*testutil.Client
	venueID      uuid.UUID
	ticketTypeID uuid.UUID
	// cycleCounts holds, per guest, how many charges and how many orders were acknowledged.
	cycleCounts [guestCount]atomic.Int64
	retryCount  atomic.Int64
	isStopping  atomic.Bool
	group       errgroup.Group
}

func newWorkload(t *testing.T) *workload {
	t.Helper()
	w := &workload{t: t}
	w.fixtures = testutil.NewServer(t, func(dependencies *app.Dependencies) {
		w.settings = subprocess.Settings{Executable: executable, TokenSecret: string(dependencies.TokenSecret), QRSecret: string(dependencies.QRSecret)}
	})
	w.settings.DatabaseURL = w.fixtures.DatabaseURL
	w.fixtures.Clock.Set(time.Now())
	event := w.fixtures.CreateEvent(time.Now().Add(time.Hour))
	w.venueID, w.ticketTypeID = event.VenueID, w.fixtures.CreateTicketType(event.ID, ticketPriceCents, 1_000_000)
	w.cashier = w.fixtures.CreateUser(api.RoleCashier)
	for range guestCount {
		w.guests = append(w.guests, w.fixtures.CreateGuest(initialBalanceCents))
	}
	return w
}

func (w *workload) startServer() *subprocess.Server {
	w.t.Helper()
	server, err := subprocess.StartServer(w.t.Context(), w.settings)
	require.NoError(w.t, err)
	w.t.Cleanup(server.Kill)
	return server
}

// start sends each write to all of serverURLs at once.
func (w *workload) start(serverURLs ...string) {
	for guestIndex := range w.guests {
		w.group.Go(func() error {
			for !w.isStopping.Load() {
				if err := w.runCycle(guestIndex, serverURLs); err != nil {
					return err
				}
			}
			return nil
		})
	}
}

func (w *workload) runCycle(guestIndex int, serverURLs []string) error {
	guest, cycleCount := w.guests[guestIndex], &w.cycleCounts[guestIndex]
	payCode := wallet.SignPayCode(w.fixtures.NewQRSigner(), guest.UserID, int(cycleCount.Load()), time.Now())
	for _, action := range []write{
		{"/staff/charge", w.cashier.Token, uuid.New(), api.ChargeInput{QRPayload: payCode, VenueID: w.venueID, AmountCents: chargeCents}},
		{"/orders", guest.Token, uuid.New(), api.TicketOrderInput{TicketTypeID: w.ticketTypeID, Quantity: 1, Method: api.CheckoutMethodWallet, ExpectedTotalCents: ticketPriceCents}},
	} {
		var attempts errgroup.Group
		for _, serverURL := range serverURLs {
			attempts.Go(func() error { return w.sendUntilAcknowledged(serverURL, action) })
		}
		if err := attempts.Wait(); err != nil {
			return err
		}
	}
	cycleCount.Add(1)
	return nil
}

// sendUntilAcknowledged retries while the outcome is unknown, as the app does.
func (w *workload) sendUntilAcknowledged(serverURL string, action write) error {
	for ctx := w.t.Context(); ctx.Err() == nil; time.Sleep(retryInterval) {
		status, responseBody, err := sendWrite(ctx, serverURL, action)
		switch {
		case err != nil || status == http.StatusServiceUnavailable:
			w.retryCount.Add(1)
		case status >= http.StatusBadRequest:
			return fmt.Errorf("POST %s: status %d: %s", action.path, status, responseBody)
		default:
			return nil
		}
	}
	return context.Canceled
}

func sendWrite(ctx context.Context, serverURL string, action write) (status int, responseBody []byte, err error) {
	body, err := json.Marshal(action.body)
	if err != nil {
		return 0, nil, err
	}
	// A plain reader keeps net/http from resending the request by itself.
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, serverURL+action.path, io.NopCloser(bytes.NewReader(body)))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Authorization", "Bearer "+action.token)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", action.key.String())
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	responseBody, err = io.ReadAll(response.Body)
	return response.StatusCode, responseBody, err
}

func (w *workload) countCycles() (total int) {
	for guestIndex := range w.cycleCounts {
		total += int(w.cycleCounts[guestIndex].Load())
	}
	return total
}

// waitForProgress returns after 40 more cycles.
func (w *workload) waitForProgress() {
	w.t.Helper()
	targetCount := w.countCycles() + 40
	if !assert.Eventually(w.t, func() bool { return w.countCycles() >= targetCount }, progressTimeout, retryInterval) {
		w.stop()
		w.t.FailNow()
	}
}

func (w *workload) stop() {
	w.t.Helper()
	w.isStopping.Store(true)
	require.NoError(w.t, w.group.Wait())
}

// assertEachWriteAppliedOnce stops the workload and compares the database with what was acknowledged.
// The ledger and stock invariants are checked when the test ends.
func (w *workload) assertEachWriteAppliedOnce() {
	w.t.Helper()
	w.stop()
	w.fixtures.Pool.Reset()
	for guestIndex, guest := range w.guests {
		cycleCount := int(w.cycleCounts[guestIndex].Load())
		assert.Equal(w.t, initialBalanceCents-cycleCount*(chargeCents+ticketPriceCents), w.fixtures.GetBalanceCents(guest))
		assert.Equal(w.t, cycleCount, w.fixtures.QueryInt(`SELECT count(*) FROM tickets WHERE owner_id = $1`, guest.UserID))
	}
}
