package seed

import (
	"context"
	"fmt"
	"time"

	"nightjar/api"
)

const maxTicketsPerOrder = 10

func (s *seeder) createEvents(ctx context.Context) error {
	for _, fixture := range program {
		if err := s.createEvent(ctx, fixture); err != nil {
			return fmt.Errorf("create event %q: %w", fixture.key, err)
		}
	}
	return nil
}

func (s *seeder) createEvent(ctx context.Context, fixture eventFixture) error {
	startsAt := s.calendar.getEventStart(fixture.dayOffset, fixture.startHour, fixture.startMinute)
	created, err := s.services.Events.CreateEvent(ctx, api.EventInput{
		VenueID:     s.venueIDsByName[fixture.venueName],
		Title:       fixture.title,
		FlyerID:     s.getImageID("flyer", fixture.title),
		DoorsAt:     startsAt.Add(-doorsLeadTime),
		StartsAt:    startsAt,
		EndsAt:      getEventEnd(startsAt, fixture.duration),
		DressCode:   fixture.dressCode,
		Description: fixture.description,
		IsPublished: true,
	})
	if err != nil {
		return err
	}
	event := seededEvent{EventSummary: created.Event, ticketTypesByName: map[string]api.AdminTicketType{}}
	s.eventsByKey[fixture.key] = event
	for _, ticketType := range fixture.ticketTypes {
		event.ticketTypesByName[ticketType.name], err = s.services.Events.CreateTicketType(ctx, event.ID, api.TicketTypeInput{
			Name: ticketType.name, PriceCents: ticketType.priceCents, Stock: ticketType.stock, MaxPerOrder: maxTicketsPerOrder,
		})
		if err != nil {
			return err
		}
	}
	return s.createSlots(ctx, event, fixture.slots)
}

func (s *seeder) createSlots(ctx context.Context, event seededEvent, slots []slotFixture) error {
	for _, slot := range slots {
		// The night on which the clocks go forward is an hour shorter.
		endOffset := min(time.Duration(slot.endMinute)*time.Minute, event.EndsAt.Sub(event.StartsAt))
		_, err := s.services.Events.CreateSlot(ctx, event.ID, api.SlotInput{
			DJID:     s.djIDsByName[slot.djName],
			Floor:    slot.floor,
			StartsAt: event.StartsAt.Add(time.Duration(slot.startMinute) * time.Minute),
			EndsAt:   event.StartsAt.Add(endOffset),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
