package ticket

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/pagination"
	"nightjar/internal/qrcode"
)

// GetOverview returns the actor's upcoming tickets and the transfers that are offered to them.
func (s *Service) GetOverview(ctx context.Context, actor auth.Actor) (api.TicketOverview, error) {
	now := s.clock.Now()
	ticketRows, err := s.db.ListUpcomingTickets(ctx, sqlc.ListUpcomingTicketsParams{OwnerID: actor.ID, Now: now})
	if err != nil {
		return api.TicketOverview{}, fmt.Errorf("list upcoming tickets of user %s: %w", actor.ID, err)
	}
	offerRows, err := s.db.ListIncomingTicketOffers(ctx, sqlc.ListIncomingTicketOffersParams{Email: actor.Email, Now: now})
	if err != nil {
		return api.TicketOverview{}, fmt.Errorf("list transfer offers to user %s: %w", actor.ID, err)
	}
	summariesByID, err := event.GetSummaries(ctx, s.db.Queries, append(
		database.MapRows(ticketRows, func(row sqlc.ListUpcomingTicketsRow) uuid.UUID { return row.Ticket.EventID }),
		database.MapRows(offerRows, func(row sqlc.ListIncomingTicketOffersRow) uuid.UUID { return row.EventID })...))
	if err != nil {
		return api.TicketOverview{}, err
	}
	return api.TicketOverview{
		Tickets: database.MapRows(ticketRows, func(row sqlc.ListUpcomingTicketsRow) api.Ticket {
			return s.convertTicket(row.Ticket, row.TicketTypeName, summariesByID[row.Ticket.EventID], now)
		}),
		Offers: database.MapRows(offerRows, func(row sqlc.ListIncomingTicketOffersRow) api.TicketOffer {
			return api.TicketOffer{
				TicketID:       row.ID,
				Event:          summariesByID[row.EventID],
				TicketTypeName: row.TicketTypeName,
				SenderName:     cmp.Or(row.SenderDisplayName, row.SenderEmail),
			}
		}),
	}, nil
}

// ListPastTickets returns a page of the tickets that are ended, transferred or refunded.
func (s *Service) ListPastTickets(ctx context.Context, ownerID uuid.UUID, encodedCursor *string) (api.TicketPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.DescendingStart)
	if err != nil {
		return api.TicketPage{}, err
	}
	now := s.clock.Now()
	rows, err := s.db.ListPastTickets(ctx, sqlc.ListPastTicketsParams{
		OwnerID: ownerID, Now: now, CursorTime: cursor.Time(), CursorID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return api.TicketPage{}, fmt.Errorf("list past tickets of user %s: %w", ownerID, err)
	}
	summariesByID, err := event.GetSummaries(ctx, s.db.Queries,
		database.MapRows(rows, func(row sqlc.ListPastTicketsRow) uuid.UUID { return row.Ticket.EventID }))
	if err != nil {
		return api.TicketPage{}, err
	}
	tickets := database.MapRows(rows, func(row sqlc.ListPastTicketsRow) api.Ticket {
		return s.convertTicket(row.Ticket, row.TicketTypeName, summariesByID[row.Ticket.EventID], now)
	})
	tickets, nextCursor := pagination.SplitPage(tickets, func(ticket api.Ticket) pagination.Cursor {
		return pagination.NewTimeCursor(ticket.Event.StartsAt, ticket.ID)
	})
	return api.TicketPage{Items: tickets, NextCursor: nextCursor}, nil
}

// GetTicket returns one ticket of ownerID.
func (s *Service) GetTicket(ctx context.Context, ownerID, ticketID uuid.UUID) (api.Ticket, error) {
	row, summary, err := getOwnedTicket(ctx, s.db.Queries, ownerID, ticketID)
	if err != nil {
		return api.Ticket{}, err
	}
	return s.convertTicket(row.Ticket, row.TicketTypeName, summary, s.clock.Now()), nil
}

// GetQRPayloads signs the entry codes of a ticket. A pending or used ticket gets them too, because
// it can become active again while the phone is offline.
func (s *Service) GetQRPayloads(ctx context.Context, ownerID, ticketID uuid.UUID) (api.QRPayloads, error) {
	row, summary, err := getOwnedTicket(ctx, s.db.Queries, ownerID, ticketID)
	if err != nil {
		return api.QRPayloads{}, err
	}
	if isVoid(row.Ticket) {
		return api.QRPayloads{}, errNotActive
	}
	subject := qrcode.Subject{Purpose: qrcode.PurposeTicket, ID: ticketID}
	return s.signer.SignEntryPayloads(subject, row.Ticket.Secret, summary, s.clock.Now()), nil
}

func getOwnedTicket(ctx context.Context, queries *sqlc.Queries, ownerID, ticketID uuid.UUID) (sqlc.GetOwnedTicketRow, api.EventSummary, error) {
	row, err := queries.GetOwnedTicket(ctx, sqlc.GetOwnedTicketParams{ID: ticketID, OwnerID: ownerID})
	if err != nil {
		return row, api.EventSummary{}, database.TranslateNoRows(err, "ticket")
	}
	summary, err := event.GetSummary(ctx, queries, row.Ticket.EventID)
	return row, summary, err
}

func (s *Service) convertTicket(ticket sqlc.Ticket, ticketTypeName string, summary api.EventSummary, now time.Time) api.Ticket {
	if ticket.Status == sqlc.TicketStatusPendingTransfer && IsTransferClosed(summary, now) {
		ticket.Status, ticket.TransferToEmail = sqlc.TicketStatusActive, nil
	}
	return api.Ticket{
		ID:              ticket.ID,
		Event:           summary,
		TicketTypeName:  ticketTypeName,
		Status:          api.TicketStatus(ticket.Status),
		TransferToEmail: ticket.TransferToEmail,
		UsedAt:          ticket.UsedAt,
		CanShare:        requireShareable(ticket, summary, now) == nil,
		QRRevision:      s.signer.ComputeRevision(ticket.Secret, summary),
	}
}
