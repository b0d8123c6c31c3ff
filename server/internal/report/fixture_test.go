package report_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/payment"
	"nightjar/internal/testutil"
	"nightjar/internal/wallet"
)

// fixture is a club in Berlin with an event tonight, and a guest who topped up 1,000 EUR a year ago.
type fixture struct {
	*testutil.Server
	t              *testing.T
	cashier, guest *testutil.Client
	event          api.EventSummary
}

const initialBalanceCents = 100_000

func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := testutil.NewServer(t)
	f := &fixture{Server: server, t: t, event: server.CreateTonightEvent(), cashier: server.CreateUser(api.RoleCashier), guest: server.CreateGuest(0)}
	f.Clock.Set(testutil.StartTime.AddDate(-1, 0, 0))
	f.appendEntry(wallet.Entry{Type: sqlc.WalletTransactionTypeTopup, AmountCents: initialBalanceCents, Tender: new(sqlc.TenderCard)})
	f.Clock.Set(testutil.StartTime)
	return f
}

func (f *fixture) setTime(text string) {
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(f.t, err)
	f.Clock.Set(instant)
}

// sendAdminRequest signs in anew, because tests move the clock beyond a token's lifetime.
func (f *fixture) sendAdminRequest(path string) testutil.Response {
	return f.CreateUser(api.RoleAdmin).Get(path)
}

func (f *fixture) getReport(date string) api.NightReport {
	return testutil.Decode[api.NightReport](f.sendAdminRequest("/admin/reports/night?date=" + date))
}

func (f *fixture) getCurrentReport() api.NightReport {
	return testutil.Decode[api.NightReport](f.sendAdminRequest("/admin/reports/night"))
}

func (f *fixture) createPartnerVenue(timeZone string) uuid.UUID {
	input := testutil.NewVenueInput()
	input.Name, input.TimeZone = "Perch Rooftop", timeZone
	venue, err := f.Services.Venues.CreateVenue(f.t.Context(), input)
	require.NoError(f.t, err)
	return venue.ID
}

func (f *fixture) appendEntry(entry wallet.Entry) sqlc.WalletTransaction {
	entry.UserID, entry.CreatedAt = f.guest.UserID, f.Clock.Now()
	transaction, err := database.QueryInTransaction(f.t.Context(), f.DB, func(tx *database.Tx) (sqlc.WalletTransaction, error) {
		transactionID, err := wallet.AppendEntry(f.t.Context(), tx, entry)
		require.NoError(f.t, err)
		return tx.GetWalletTransaction(f.t.Context(), transactionID)
	})
	require.NoError(f.t, err)
	return transaction
}

func (f *fixture) appendCharge(venueID uuid.UUID, amountCents int) sqlc.WalletTransaction {
	return f.appendEntry(wallet.Entry{Type: sqlc.WalletTransactionTypePayment, AmountCents: -amountCents, VenueID: &venueID, StaffID: &f.cashier.UserID})
}

func (f *fixture) appendTenderEntry(entryType sqlc.WalletTransactionType, tender sqlc.Tender, amountCents int) sqlc.WalletTransaction {
	return f.appendEntry(wallet.Entry{Type: entryType, AmountCents: amountCents, Tender: &tender, VenueID: &f.event.VenueID, StaffID: &f.cashier.UserID})
}

// appendReversal reverses original as an admin.
func (f *fixture) appendReversal(original sqlc.WalletTransaction) {
	f.appendEntry(wallet.Entry{
		Type: sqlc.WalletTransactionTypeReversal, AmountCents: -original.AmountCents, ReversedTransactionID: &original.ID,
		VenueID: original.VenueID, Tender: original.Tender, StaffID: &f.CreateUser(api.RoleAdmin).UserID,
	})
}

// requestVIPArea requests a new area for 5 guests with a deposit of 50 EUR.
func (f *fixture) requestVIPArea() api.VIPBooking {
	area, err := f.Services.VIP.CreateArea(f.t.Context(), api.VIPAreaInput{VenueID: f.event.VenueID, Name: "Moon Booth", Capacity: 6, DepositCents: 5000, IsActive: true})
	require.NoError(f.t, err)
	return testutil.Decode[api.VIPBookingResult](f.guest.Post("/vip-bookings", api.VIPBookingInput{
		EventID: f.event.ID, AreaID: area.ID, PartySize: 5, Method: api.CheckoutMethodWallet, ExpectedDepositCents: 5000,
	})).Booking
}

func (f *fixture) confirmVIPArea() api.VIPBooking {
	request, err := f.Services.VIP.ApproveBooking(f.t.Context(), f.requestVIPArea().ID)
	require.NoError(f.t, err)
	return request.Booking
}

// orderTickets orders tickets at 18 EUR each for the fixture's event.
func (f *fixture) orderTickets(method api.CheckoutMethod, quantity int) api.Order {
	return testutil.Decode[api.Order](f.guest.Post("/orders", api.TicketOrderInput{
		TicketTypeID: f.CreateTicketType(f.event.ID, 1800, 100), Quantity: quantity, Method: method, ExpectedTotalCents: quantity * 1800,
	}))
}

func (f *fixture) buyTicketsByWallet(quantity int) api.Order {
	return f.orderTickets(api.CheckoutMethodWallet, quantity)
}

func (f *fixture) buyTicketsByCard(quantity int) {
	order := f.orderTickets(api.CheckoutMethodCard, quantity)
	receipt, err := json.Marshal(payment.Purchase{TransactionID: order.ID.String(), OrderID: order.ID, ProductID: *order.ProductID, Quantity: quantity})
	require.NoError(f.t, err)
	input := api.ReceiptInput{Provider: api.CardProviderAppStore, Receipt: string(receipt)}
	f.guest.Post("/orders/"+order.ID.String()+"/receipt", input).RequireStatus(http.StatusOK)
}
