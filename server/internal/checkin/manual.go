package checkin

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/audit"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/idempotency"
)

var (
	errEntryNotFound = apperror.NewNotFound("entry")
	errNotCheckedIn  = apperror.NewConflict(api.ErrorCodeNotCheckedIn, "the entry is not checked in")
)

// CheckInManually admits a guest whom staff identified without a code.
func (s *Service) CheckInManually(ctx context.Context, staff auth.Actor, request idempotency.Request, eventID uuid.UUID, reference api.EntryReference) (api.ScanOutcome, error) {
	return idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.ScanOutcome, error) {
		summary, row, err := lockEventEntry(ctx, tx, eventID, reference)
		if err != nil {
			return api.ScanOutcome{}, err
		}
		checkIn := attempt{staff: staff, eventID: eventID, now: request.ReceivedAt, isManual: true}
		outcome, err := checkIn.admit(ctx, tx, row)
		if err != nil {
			return api.ScanOutcome{}, err
		}
		if outcome.Result == api.ScanResultValid {
			if err := recordCorrection(ctx, tx, request, audit.ActionManualCheckIn, row.DoorEntry, summary); err != nil {
				return api.ScanOutcome{}, err
			}
		}
		return outcome, checkIn.record(ctx, tx, &row.DoorEntry, outcome)
	})
}

// UndoCheckIn lets a ticket or booking admit again. It takes an idempotency key, because a late
// retry must not undo the guest's re-entry.
func (s *Service) UndoCheckIn(ctx context.Context, request idempotency.Request, eventID uuid.UUID, reference api.EntryReference) (api.DoorEntry, error) {
	return idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.DoorEntry, error) {
		summary, row, err := lockEventEntry(ctx, tx, eventID, reference)
		if err != nil {
			return api.DoorEntry{}, err
		}
		if err := requireAdmissionOpen(summary, request.ReceivedAt); err != nil {
			return api.DoorEntry{}, err
		}
		entry := row.DoorEntry
		if api.EntryStatus(entry.Status) != api.EntryStatusUsed {
			return api.DoorEntry{}, errNotCheckedIn
		}
		if err := markActive(ctx, tx, entry); err != nil {
			return api.DoorEntry{}, err
		}
		entry.UsedAt = nil
		return convertEntry(entry, api.EntryStatusActive, nil, nil), recordCorrection(ctx, tx, request, audit.ActionCheckInUndone, entry, summary)
	})
}

// lockEventEntry locks an event and one of its own entries.
func lockEventEntry(ctx context.Context, tx *database.Tx, eventID uuid.UUID, reference api.EntryReference) (api.EventSummary, lockedEntry, error) {
	summary, err := requireVisible(event.LockShared(ctx, tx, eventID))
	if err != nil {
		return summary, lockedEntry{}, err
	}
	row, err := lockEntry(ctx, tx, reference)
	if database.IsNoRows(err) || err == nil && row.DoorEntry.EventID != eventID {
		return summary, row, errEntryNotFound
	}
	return summary, row, err
}

func recordCorrection(ctx context.Context, tx *database.Tx, request idempotency.Request, action audit.Action, entry sqlc.DoorEntry, summary api.EventSummary) error {
	return audit.Record(ctx, tx, audit.Entry{
		ActorID:       &request.UserID,
		Action:        action,
		SubjectUserID: &entry.HolderID,
		Detail:        fmt.Sprintf("%s for %s", entry.Name, summary.Title),
		CreatedAt:     request.ReceivedAt,
	})
}
