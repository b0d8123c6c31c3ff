package event

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/media"
)

var (
	errSlotOutsideEvent = apperror.NewConflict(api.ErrorCodeSlotOutsideEvent, "a slot must lie between the event's doorsAt and endsAt")
	errSlotEndsTooEarly = apperror.NewInvalidField("endsAt", "expected a time after startsAt")
)

var slotConstraintErrors = database.ConstraintErrors{
	"slots_dj_exists":           apperror.NewInvalidField("djId", "the DJ does not exist"),
	"slots_end_after_start":     errSlotEndsTooEarly,
	"slots_no_overlap_on_floor": apperror.NewConflict(api.ErrorCodeSlotOverlap, "the slot overlaps another slot on the same floor"),
}

// CreateSlot adds a DJ's set to an event.
func (s *Service) CreateSlot(ctx context.Context, eventID uuid.UUID, input api.SlotInput) (api.Slot, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Slot, error) {
		summary, err := lockForEdit(ctx, tx, eventID)
		if err != nil {
			return api.Slot{}, err
		}
		slotID := database.NewID()
		input, err := normalizeSlotInput(ctx, tx, summary, slotID, input)
		if err != nil {
			return api.Slot{}, err
		}
		err = tx.InsertSlot(ctx, sqlc.InsertSlotParams{
			ID: slotID, EventID: eventID, DJID: input.DJID, Floor: input.Floor, StartsAt: input.StartsAt, EndsAt: input.EndsAt,
		})
		if err != nil {
			return api.Slot{}, slotConstraintErrors.Translate(err)
		}
		return getSlot(ctx, tx, slotID)
	})
}

// UpdateSlot replaces a slot's details, unless the slot has changed since version.
func (s *Service) UpdateSlot(ctx context.Context, slotID uuid.UUID, version int, input api.SlotInput) (api.Slot, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Slot, error) {
		summary, err := lockEventOfSlot(ctx, tx, slotID)
		if err != nil {
			return api.Slot{}, err
		}
		current, err := getSlot(ctx, tx, slotID)
		if err != nil {
			return api.Slot{}, err
		}
		if err := apperror.RequireVersion(version, current.Version); err != nil {
			return api.Slot{}, err
		}
		input, err := normalizeSlotInput(ctx, tx, summary, slotID, input)
		if err != nil {
			return api.Slot{}, err
		}
		err = tx.UpdateSlot(ctx, sqlc.UpdateSlotParams{
			ID: slotID, DJID: input.DJID, Floor: input.Floor, StartsAt: input.StartsAt, EndsAt: input.EndsAt,
		})
		if err != nil {
			return api.Slot{}, slotConstraintErrors.Translate(err)
		}
		return getSlot(ctx, tx, slotID)
	})
}

// DeleteSlot removes a slot from its event.
func (s *Service) DeleteSlot(ctx context.Context, slotID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := lockEventOfSlot(ctx, tx, slotID); err != nil {
			return err
		}
		return tx.DeleteSlot(ctx, slotID)
	})
}

// moveSlotsWithEvent leaves a program that fits the new times, and otherwise shifts it with startsAt.
func moveSlotsWithEvent(ctx context.Context, tx *database.Tx, current record, input api.EventInput) error {
	hasSlotOutsideEvent := func(offset time.Duration) bool {
		return slices.ContainsFunc(current.slots, func(slot api.Slot) bool {
			return slot.StartsAt.Add(offset).Before(input.DoorsAt) || slot.EndsAt.Add(offset).After(input.EndsAt)
		})
	}
	if !hasSlotOutsideEvent(0) {
		return nil
	}
	offset := input.StartsAt.Sub(current.summary.StartsAt)
	if hasSlotOutsideEvent(offset) {
		return errSlotOutsideEvent
	}
	return tx.ShiftEventSlots(ctx, sqlc.ShiftEventSlotsParams{EventID: current.summary.ID, OffsetSeconds: offset.Seconds()})
}

// normalizeSlotInput validates the times and adopts the event's existing spelling of the floor, so
// that the timetable shows one column for it.
func normalizeSlotInput(ctx context.Context, tx *database.Tx, summary api.EventSummary, slotID uuid.UUID, input api.SlotInput) (api.SlotInput, error) {
	if !input.EndsAt.After(input.StartsAt) {
		return input, errSlotEndsTooEarly
	}
	if input.StartsAt.Before(summary.DoorsAt) || input.EndsAt.After(summary.EndsAt) {
		return input, errSlotOutsideEvent
	}
	input.Floor = strings.TrimSpace(input.Floor)
	floor, err := tx.FindFloorSpelling(ctx, sqlc.FindFloorSpellingParams{EventID: summary.ID, ExcludedSlotID: slotID, Floor: input.Floor})
	if database.IsNoRows(err) {
		return input, nil
	}
	if err != nil {
		return input, fmt.Errorf("find floor %q of event %s: %w", input.Floor, summary.ID, err)
	}
	input.Floor = floor
	return input, nil
}

func lockEventOfSlot(ctx context.Context, tx *database.Tx, slotID uuid.UUID) (api.EventSummary, error) {
	row, err := tx.GetSlot(ctx, slotID)
	if err != nil {
		return api.EventSummary{}, database.TranslateNoRows(err, "slot")
	}
	return lockForEdit(ctx, tx, row.Slot.EventID)
}

func getSlot(ctx context.Context, tx *database.Tx, slotID uuid.UUID) (api.Slot, error) {
	row, err := tx.GetSlot(ctx, slotID)
	return convertSlot(sqlc.ListEventSlotsRow(row)), database.TranslateNoRows(err, "slot")
}

func convertSlot(row sqlc.ListEventSlotsRow) api.Slot {
	return api.Slot{
		ID:       row.Slot.ID,
		Version:  row.Slot.Version,
		DJ:       api.DJSummary{ID: row.Slot.DJID, Name: row.DJName, Photo: media.DescribeImage(row.DJPhotoID)},
		Floor:    row.Slot.Floor,
		StartsAt: row.Slot.StartsAt,
		EndsAt:   row.Slot.EndsAt,
	}
}
