package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

const daysPerWeek = 7

// DuplicateEvent copies an event into a draft that takes place one week later on the venue's clock.
func (s *Service) DuplicateEvent(ctx context.Context, sourceID uuid.UUID) (api.AdminEvent, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.AdminEvent, error) {
		if _, err := LockShared(ctx, tx, sourceID); err != nil {
			return api.AdminEvent{}, err
		}
		source, err := loadRecord(ctx, tx.Queries, sourceID)
		if err != nil {
			return api.AdminEvent{}, err
		}
		location, err := clock.LoadLocation(source.summary.TimeZone)
		if err != nil {
			return api.AdminEvent{}, fmt.Errorf("load zone %q: %w", source.summary.TimeZone, err)
		}
		eventID, err := insertEvent(ctx, tx, newDraftInput(source, location))
		if err != nil {
			return api.AdminEvent{}, err
		}
		if err := copyTicketTypes(ctx, tx, eventID, source.ticketTypes, location); err != nil {
			return api.AdminEvent{}, err
		}
		if err := copySlots(ctx, tx, eventID, source.slots, location); err != nil {
			return api.AdminEvent{}, err
		}
		return loadAdminEvent(ctx, tx.Queries, eventID)
	})
}

func newDraftInput(source record, location *time.Location) api.EventInput {
	input := api.EventInput{
		VenueID:     source.summary.VenueID,
		Title:       source.summary.Title,
		DoorsAt:     addWeek(source.summary.DoorsAt, location),
		StartsAt:    addWeek(source.summary.StartsAt, location),
		EndsAt:      addWeek(source.summary.EndsAt, location),
		DressCode:   source.details.DressCode,
		Description: source.details.Description,
	}
	if source.summary.Flyer != nil {
		input.FlyerID = &source.summary.Flyer.ID
	}
	return input
}

func copyTicketTypes(ctx context.Context, tx *database.Tx, eventID uuid.UUID, ticketTypes []sqlc.TicketType, location *time.Location) error {
	for _, ticketType := range ticketTypes {
		_, err := tx.InsertTicketType(ctx, sqlc.InsertTicketTypeParams{
			ID:           database.NewID(),
			EventID:      eventID,
			Name:         ticketType.Name,
			PriceCents:   ticketType.PriceCents,
			Stock:        ticketType.Stock,
			MaxPerOrder:  ticketType.MaxPerOrder,
			SaleStartsAt: addWeekIfSet(ticketType.SaleStartsAt, location),
			SaleEndsAt:   addWeekIfSet(ticketType.SaleEndsAt, location),
		})
		if err != nil {
			return fmt.Errorf("copy ticket type %s: %w", ticketType.ID, ticketTypeConstraintErrors.Translate(err))
		}
	}
	return nil
}

func copySlots(ctx context.Context, tx *database.Tx, eventID uuid.UUID, slots []api.Slot, location *time.Location) error {
	for _, slot := range slots {
		startsAt, endsAt := addWeek(slot.StartsAt, location), addWeek(slot.EndsAt, location)
		if !endsAt.After(startsAt) {
			continue // The slot lies in the hour that a clock change skips or repeats.
		}
		err := tx.InsertSlot(ctx, sqlc.InsertSlotParams{
			ID: database.NewID(), EventID: eventID, DJID: slot.DJ.ID, Floor: slot.Floor, StartsAt: startsAt, EndsAt: endsAt,
		})
		if err != nil {
			return fmt.Errorf("copy slot %s: %w", slot.ID, slotConstraintErrors.Translate(err))
		}
	}
	return nil
}

// addWeek keeps the wall-clock time. A time that a clock change skips becomes the moment of that
// change, which preserves the order of the shifted times.
func addWeek(instant time.Time, location *time.Location) time.Time {
	original := instant.In(location)
	shifted := original.AddDate(0, 0, daysPerWeek)
	if shifted.Format(time.TimeOnly) == original.Format(time.TimeOnly) {
		return shifted
	}
	_, clockChange := original.ZoneBounds()
	return clockChange
}

func addWeekIfSet(instant *time.Time, location *time.Location) *time.Time {
	if instant == nil {
		return nil
	}
	return new(addWeek(*instant, location))
}
