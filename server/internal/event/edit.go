package event

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/media"
)

var (
	errHasSales       = apperror.NewConflict(api.ErrorCodeEventHasSales, "the event has orders or bookings; cancel it instead")
	errHasVIPBookings = apperror.NewConflict(api.ErrorCodeEventHasVIPBookings, "the event has VIP bookings for areas of its current venue")
)

var eventConstraintErrors = database.ConstraintErrors{
	"events_venue_exists":          apperror.NewInvalidField("venueId", "the venue does not exist"),
	"events_flyer_exists":          media.ErrImageNotFound,
	"events_doors_not_after_start": apperror.NewInvalidField("doorsAt", "expected a time at or before startsAt"),
	"events_end_after_start":       apperror.NewInvalidField("endsAt", "expected a time after startsAt"),
}

// CreateEvent stores a new event.
func (s *Service) CreateEvent(ctx context.Context, input api.EventInput) (api.AdminEvent, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.AdminEvent, error) {
		eventID, err := insertEvent(ctx, tx, input)
		if err != nil {
			return api.AdminEvent{}, err
		}
		return loadAdminEvent(ctx, tx.Queries, eventID)
	})
}

// UpdateEvent replaces an event's details, unless the event has changed since version.
func (s *Service) UpdateEvent(ctx context.Context, eventID uuid.UUID, version int, input api.EventInput) (api.AdminEvent, error) {
	if err := validateEventTimes(input); err != nil {
		return api.AdminEvent{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.AdminEvent, error) {
		if _, err := lockForEdit(ctx, tx, eventID); err != nil {
			return api.AdminEvent{}, err
		}
		current, err := loadRecord(ctx, tx.Queries, eventID)
		if err != nil {
			return api.AdminEvent{}, err
		}
		if err := apperror.RequireVersion(version, current.details.Version); err != nil {
			return api.AdminEvent{}, err
		}
		if err := requireCompatibleSales(ctx, tx, current.summary, input); err != nil {
			return api.AdminEvent{}, err
		}
		if err := tx.UpdateEvent(ctx, sqlc.UpdateEventParams(newEventParams(eventID, input))); err != nil {
			return api.AdminEvent{}, eventConstraintErrors.Translate(err)
		}
		if err := moveSlotsWithEvent(ctx, tx, current, input); err != nil {
			return api.AdminEvent{}, err
		}
		return loadAdminEvent(ctx, tx.Queries, eventID)
	})
}

// DeleteEvent deletes an event without orders, with its ticket types and slots.
func (s *Service) DeleteEvent(ctx context.Context, eventID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := LockExclusive(ctx, tx, eventID); err != nil {
			return err
		}
		sales, err := tx.GetEventSalesStatus(ctx, eventID)
		if err != nil {
			return fmt.Errorf("get sales status of event %s: %w", eventID, err)
		}
		if sales.HasOrders {
			return errHasSales
		}
		publishEventChange(tx, eventID)
		return tx.DeleteEvent(ctx, eventID)
	})
}

// lockForEdit starts every edit of an event, its ticket types or its slots.
func lockForEdit(ctx context.Context, tx *database.Tx, eventID uuid.UUID) (api.EventSummary, error) {
	summary, err := LockExclusive(ctx, tx, eventID)
	if err != nil {
		return api.EventSummary{}, err
	}
	if summary.Status == api.EventStatusCancelled {
		return api.EventSummary{}, ErrCancelled
	}
	publishEventChange(tx, eventID)
	return summary, nil
}

func publishEventChange(tx *database.Tx, eventID uuid.UUID) {
	tx.PublishAfterCommit(database.Change{Topic: database.TopicEvent, EventID: eventID})
}

func insertEvent(ctx context.Context, tx *database.Tx, input api.EventInput) (uuid.UUID, error) {
	if err := validateEventTimes(input); err != nil {
		return uuid.Nil, err
	}
	eventID := database.NewID()
	publishEventChange(tx, eventID)
	return eventID, eventConstraintErrors.Translate(tx.InsertEvent(ctx, newEventParams(eventID, input)))
}

// requireCompatibleSales refuses an edit that would hide or invalidate what guests have bought.
func requireCompatibleSales(ctx context.Context, tx *database.Tx, current api.EventSummary, input api.EventInput) error {
	sales, err := tx.GetEventSalesStatus(ctx, current.ID)
	switch {
	case err != nil:
		return fmt.Errorf("get sales status of event %s: %w", current.ID, err)
	case sales.HasOrders && current.Status == api.EventStatusPublished && !input.IsPublished:
		return errHasSales
	case sales.HasOpenBookings && input.VenueID != current.VenueID:
		return errHasVIPBookings
	}
	return nil
}

func newEventParams(eventID uuid.UUID, input api.EventInput) sqlc.InsertEventParams {
	status := sqlc.EventStatusDraft
	if input.IsPublished {
		status = sqlc.EventStatusPublished
	}
	return sqlc.InsertEventParams{
		ID:          eventID,
		VenueID:     input.VenueID,
		Title:       strings.TrimSpace(input.Title),
		FlyerID:     input.FlyerID,
		DoorsAt:     input.DoorsAt,
		StartsAt:    input.StartsAt,
		EndsAt:      input.EndsAt,
		DressCode:   strings.TrimSpace(input.DressCode),
		Description: strings.TrimSpace(input.Description),
		Status:      status,
	}
}
