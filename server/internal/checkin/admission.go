package checkin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/age"
	"nightjar/internal/apperror"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/ticket"
)

var errAdmissionNotStarted = apperror.NewConflict(api.ErrorCodeAdmissionNotStarted, "admission starts 2 hours before doorsAt")

var reasonsByAdmissionError = map[error]api.ScanReason{
	event.ErrCancelled:     api.ScanReasonEventCancelled,
	event.ErrEnded:         api.ScanReasonEventEnded,
	errAdmissionNotStarted: api.ScanReasonAdmissionNotStarted,
}

var reasonsByStatus = map[api.EntryStatus]api.ScanReason{
	api.EntryStatusPendingTransfer: api.ScanReasonTransferPending,
	statusTransferred:              api.ScanReasonTransferred,
	statusRefunded:                 api.ScanReasonRefunded,
	statusNotConfirmed:             api.ScanReasonNotConfirmed,
}

// attempt is one scan or manual check-in.
type attempt struct {
	staff auth.Actor
	// eventID is the event that the staff member selected.
	eventID  uuid.UUID
	now      time.Time
	isManual bool
}

// admit applies the door's rules to a locked entry, and consumes it when the result is valid.
func (a attempt) admit(ctx context.Context, tx *database.Tx, row lockedEntry) (api.ScanOutcome, error) {
	entry, summary := row.DoorEntry, event.ConvertSummary(row.EventSummary)
	if summary.ID != a.eventID {
		return api.ScanOutcome{Result: api.ScanResultWrongEvent, GuestName: &row.HolderName, CorrectEvent: &summary}, nil
	}
	status := resolveStatus(entry, summary, a.now)
	if a.isManual && status == api.EntryStatusPendingTransfer {
		status = api.EntryStatusActive
	}
	if reason, isRefused := a.findRefusalReason(summary, status); isRefused {
		return api.ScanOutcome{Result: api.ScanResultInvalid, Reason: &reason, GuestName: &row.HolderName}, nil
	}
	if status == api.EntryStatusUsed {
		usedBy, err := tx.GetStaffMember(ctx, *entry.UsedBy)
		if err != nil {
			return api.ScanOutcome{}, fmt.Errorf("read staff member %s: %w", entry.UsedBy, err)
		}
		return a.describeGuest(api.ScanResultAlreadyUsed, row, usedBy)
	}
	if err := markUsed(ctx, tx, entry, a.staff.ID, a.now); err != nil {
		return api.ScanOutcome{}, err
	}
	if err := ticket.NotifyOfferEnded(ctx, tx, entry.TransferToEmail, summary, a.now); err != nil {
		return api.ScanOutcome{}, err
	}
	row.DoorEntry.UsedAt = &a.now
	return a.describeGuest(api.ScanResultValid, row, sqlc.GetStaffMemberRow{DisplayName: a.staff.DisplayName, Role: sqlc.UserRole(a.staff.Role)})
}

func (a attempt) findRefusalReason(summary api.EventSummary, status api.EntryStatus) (reason api.ScanReason, isRefused bool) {
	if err := requireAdmissionOpen(summary, a.now); err != nil {
		return reasonsByAdmissionError[err], true
	}
	reason, isRefused = reasonsByStatus[status]
	return reason, isRefused
}

// describeGuest returns the outcome for an entry that is used, by this attempt or an earlier one.
func (a attempt) describeGuest(result api.ScanResult, row lockedEntry, usedBy sqlc.GetStaffMemberRow) (api.ScanOutcome, error) {
	guestAge, err := calculateAge(row.HolderBirthDate, event.ConvertSummary(row.EventSummary), a.now)
	outcome := api.ScanOutcome{
		Result:    result,
		GuestName: &row.HolderName,
		GuestAge:  guestAge,
		Entry:     new(convertEntry(row.DoorEntry, api.EntryStatusUsed, &usedBy.DisplayName, &usedBy.Role)),
	}
	if row.TableAreaName != nil && row.TablePartySize != nil {
		outcome.VIPTable = &api.DoorVIPTable{AreaName: *row.TableAreaName, PartySize: *row.TablePartySize}
	}
	return outcome, err
}

// record stores the attempt. entry is nil when the scanned text identified none.
func (a attempt) record(ctx context.Context, tx *database.Tx, entry *sqlc.DoorEntry, outcome api.ScanOutcome) error {
	checkIn := sqlc.InsertCheckInParams{
		ID:        database.NewID(),
		EventID:   a.eventID,
		StaffID:   a.staff.ID,
		Result:    sqlc.ScanResult(outcome.Result),
		Reason:    (*string)(outcome.Reason),
		IsManual:  a.isManual,
		CreatedAt: a.now,
	}
	if entry != nil && isBooking(*entry) {
		checkIn.VIPBookingID = &entry.ID
	} else if entry != nil {
		checkIn.TicketID = &entry.ID
	}
	return tx.Pipelined.InsertCheckIn(ctx, checkIn)
}

// requireAdmissionOpen returns nil or a key of reasonsByAdmissionError.
func requireAdmissionOpen(summary api.EventSummary, now time.Time) error {
	switch {
	case summary.Status == api.EventStatusCancelled:
		return event.ErrCancelled
	case !now.Before(summary.EndsAt):
		return event.ErrEnded
	case now.Before(event.GetAdmissionStart(summary)):
		return errAdmissionNotStarted
	}
	return nil
}

// requireVisible hides a draft, which only the admin's operations show.
func requireVisible(summary api.EventSummary, err error) (api.EventSummary, error) {
	if err == nil && summary.Status == api.EventStatusDraft {
		return api.EventSummary{}, event.ErrNotFound
	}
	return summary, err
}

func calculateAge(birthDate *time.Time, summary api.EventSummary, now time.Time) (*int, error) {
	if birthDate == nil {
		return nil, nil
	}
	years, err := age.CalculateYears(*birthDate, now, summary.TimeZone)
	return &years, err
}
