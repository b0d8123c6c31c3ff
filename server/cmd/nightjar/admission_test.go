package main

import (
	"net/http"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

var otpCodePattern = regexp.MustCompile(`\b\d{6}\b`)

func TestProductionCommandsTakeClubFromFirstAdminToValidScan(t *testing.T) {
	t.Parallel()
	server, smtpServer := testutil.NewServer(t), testutil.StartSMTPServer(t)
	environment := newEnvironment(t, server.DatabaseURL)
	environment["SMTP_HOST"], environment["SMTP_PORT"], environment["SMTP_SECURITY"] = smtpServer.Config.Host, strconv.Itoa(smtpServer.Config.Port), "none"
	require.Zero(t, runProgram(t, environment, "grant-role", "owner@example.com", "admin").exitCode)
	// From here on, the test clients call the production server.
	server.URL = "http://" + startServer(t, environment).HTTPAddress
	owner, guest := signIn(t, server, smtpServer, "owner@example.com"), signIn(t, server, smtpServer, "guest@example.com")
	event, ticketType := publishEvent(owner)
	testutil.Decode[api.CashierReceipt](owner.Post("/staff/topup", api.VenueTopUpInput{
		QRPayload: guest.GetPayCodePayload(), VenueID: event.VenueID, AmountCents: 2000, Tender: api.VenueTenderCash,
	}))
	guest.Post("/orders", api.TicketOrderInput{
		TicketTypeID: ticketType.ID, Quantity: 1, Method: api.CheckoutMethodWallet, ExpectedTotalCents: ticketType.PriceCents,
	}).RequireStatus(http.StatusCreated)
	payloads := guest.FetchTicketPayloads(testutil.Decode[api.TicketOverview](guest.Get("/tickets")).Tickets[0].ID)

	outcome := owner.ScanAtDoor(event.ID, server.SelectEntryPayload(payloads, payloads.ServerTime))

	assert.Equal(t, api.ScanResultValid, outcome.Result)
}

// signIn exchanges the e-mailed code for a token, and completes an adult's profile.
func signIn(t *testing.T, server *testutil.Server, smtpServer *testutil.SMTPServer, email string) *testutil.Client {
	t.Helper()
	client := server.NewAnonymousClient()
	client.Post("/auth/request-code", api.OTPRequestInput{Email: email}).RequireStatus(http.StatusNoContent)
	emails := smtpServer.ListEmails(email)
	require.Len(t, emails, 1)
	verification := api.OTPVerificationInput{Email: email, OTPCode: otpCodePattern.FindString(emails[0].Text)}
	client.Token = testutil.Decode[api.Session](client.Post("/auth/verify", verification)).Token
	profile := api.ProfileInput{DisplayName: "Mara Lindqvist", BirthDate: &types.Date{Time: time.Now().AddDate(-30, 0, 0)}}
	client.Put("/me/profile", profile).RequireStatus(http.StatusOK)
	return client
}

// publishEvent creates a venue and an event whose doors are open, with one ticket type.
func publishEvent(admin *testutil.Client) (api.EventSummary, api.AdminTicketType) {
	venue, now := testutil.Decode[api.Venue](admin.Post("/admin/venues", testutil.NewVenueInput())), time.Now()
	event := testutil.Decode[api.AdminEvent](admin.Post("/admin/events", api.EventInput{
		VenueID: venue.ID, Title: "Slow Eclipse", DoorsAt: now, StartsAt: now.Add(time.Hour), EndsAt: now.Add(7 * time.Hour), IsPublished: true,
	})).Event
	return event, testutil.Decode[api.AdminTicketType](admin.Post("/admin/ticket-types?eventId="+event.ID.String(), api.TicketTypeInput{
		Name: "General admission", PriceCents: 1800, Stock: 100, MaxPerOrder: 10,
	}))
}
