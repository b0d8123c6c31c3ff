package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// record is an event with everything that belongs to it.
type record struct {
	summary     api.EventSummary
	details     sqlc.GetEventDetailsRow
	ticketTypes []sqlc.TicketType
	slots       []api.Slot
}

// GetEvent returns an event that is not a draft.
func (s *Service) GetEvent(ctx context.Context, eventID uuid.UUID) (api.EventDetail, error) {
	event, err := loadRecord(ctx, s.db.Queries, eventID)
	if err != nil {
		return api.EventDetail{}, err
	}
	if event.summary.Status == api.EventStatusDraft {
		return api.EventDetail{}, ErrNotFound
	}
	ticketTypes := convertTicketTypes(event.summary, event.ticketTypes, s.clock.Now())
	return api.EventDetail{
		Event:        event.summary,
		Description:  event.details.Description,
		DressCode:    event.details.DressCode,
		VenueAddress: event.details.VenueAddress,
		HasVIPAreas:  event.details.HasVIPAreas,
		Sale:         summarizeSale(ticketTypes),
		TicketTypes:  ticketTypes,
		Slots:        event.slots,
	}, nil
}

// GetAdminEvent returns an event in any status.
func (s *Service) GetAdminEvent(ctx context.Context, eventID uuid.UUID) (api.AdminEvent, error) {
	return loadAdminEvent(ctx, s.db.Queries, eventID)
}

func loadAdminEvent(ctx context.Context, queries *sqlc.Queries, eventID uuid.UUID) (api.AdminEvent, error) {
	event, err := loadRecord(ctx, queries, eventID)
	if err != nil {
		return api.AdminEvent{}, err
	}
	sales, err := queries.GetEventSalesStatus(ctx, eventID)
	if err != nil {
		return api.AdminEvent{}, fmt.Errorf("get sales status of event %s: %w", eventID, err)
	}
	return api.AdminEvent{
		Event:       event.summary,
		Version:     event.details.Version,
		Description: event.details.Description,
		DressCode:   event.details.DressCode,
		HasSales:    sales.HasOrders,
		TicketTypes: database.MapRows(event.ticketTypes, convertAdminTicketType),
		Slots:       event.slots,
	}, nil
}

func loadRecord(ctx context.Context, queries *sqlc.Queries, eventID uuid.UUID) (record, error) {
	// The version is read first: a concurrent edit then causes a conflict, never a lost update.
	details, err := queries.GetEventDetails(ctx, eventID)
	if err != nil {
		return record{}, database.TranslateNoRows(err, "event")
	}
	summary, err := GetSummary(ctx, queries, eventID)
	if err != nil {
		return record{}, err
	}
	ticketTypes, err := queries.ListTicketTypesOfEvents(ctx, []uuid.UUID{eventID})
	if err != nil {
		return record{}, fmt.Errorf("list ticket types of event %s: %w", eventID, err)
	}
	slotRows, err := queries.ListEventSlots(ctx, eventID)
	if err != nil {
		return record{}, fmt.Errorf("list slots of event %s: %w", eventID, err)
	}
	return record{summary: summary, details: details, ticketTypes: ticketTypes, slots: database.MapRows(slotRows, convertSlot)}, nil
}
