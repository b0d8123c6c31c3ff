package testutil

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/qrcode"
)

const macLength = 22

// NewQRSigner returns a signer with the server's key.
func (s *Server) NewQRSigner() *qrcode.Signer {
	return qrcode.NewSigner(s.dependencies.QRSecret)
}

// FetchTicketPayloads returns the signed payloads of one of the client's tickets.
func (c *Client) FetchTicketPayloads(ticketID uuid.UUID) api.QRPayloads {
	c.server.t.Helper()
	return Decode[api.QRPayloads](c.Get(fmt.Sprintf("/tickets/%s/qr-payloads", ticketID)))
}

// FetchCurrentTicketPayload returns the payload that the client's ticket shows now.
func (c *Client) FetchCurrentTicketPayload(ticketID uuid.UUID) string {
	c.server.t.Helper()
	return c.server.SelectEntryPayload(c.FetchTicketPayloads(ticketID), c.server.Clock.Now())
}

// SelectEntryPayload returns the payload that the app shows at instant, and ends the test when there is none.
func (s *Server) SelectEntryPayload(payloads api.QRPayloads, instant time.Time) string {
	s.t.Helper()
	for _, series := range payloads.Series {
		elapsedSeconds := int(instant.Unix() - series.FirstTimestamp)
		index := elapsedSeconds / series.StepSeconds
		if elapsedSeconds >= 0 && index < len(series.Macs)/macLength {
			timestamp := series.FirstTimestamp + int64(index*series.StepSeconds)
			return fmt.Sprintf("%s.%d.%s", series.Prefix, timestamp, series.Macs[index*macLength:][:macLength])
		}
	}
	require.FailNow(s.t, "no series covers "+instant.String())
	return ""
}

// ScanAtDoor scans qrPayload at the door of an event.
func (c *Client) ScanAtDoor(eventID uuid.UUID, qrPayload string, options ...RequestOption) api.ScanOutcome {
	c.server.t.Helper()
	return Decode[api.ScanOutcome](c.Post("/staff/scan", api.ScanInput{EventID: eventID, QRPayload: qrPayload}, options...))
}

// OfferTicket offers one of the client's tickets to email.
func (c *Client) OfferTicket(ticketID uuid.UUID, email string) Response {
	c.server.t.Helper()
	return c.Post(fmt.Sprintf("/tickets/%s/transfer", ticketID), api.TicketTransferInput{Email: email})
}

// GetTicket returns one of the client's tickets.
func (c *Client) GetTicket(ticketID uuid.UUID) api.Ticket {
	c.server.t.Helper()
	return Decode[api.Ticket](c.Get("/tickets/" + ticketID.String()))
}
