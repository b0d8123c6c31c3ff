package checkin

import (
	"context"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/ticket"
)

// The statuses of the door_entries view that api.EntryStatus lacks, because they admit nobody.
const (
	statusTransferred  api.EntryStatus = "transferred"
	statusRefunded     api.EntryStatus = "refunded"
	statusNotConfirmed api.EntryStatus = "notConfirmed"
)

// lockedEntry is a ticket or booking with its event and holder. Only a ticket has the table fields.
type lockedEntry = sqlc.GetDoorTicketRow

// lockEntry locks a ticket or booking and then reads it, in one round trip. The read is a statement
// of its own, so that its joins see what the previous holder of the lock committed.
func lockEntry(ctx context.Context, tx *database.Tx, reference api.EntryReference) (lockedEntry, error) {
	if reference.Kind == api.EntryKindTicket {
		if err := tx.Pipelined.LockDoorTicket(ctx, reference.ID); err != nil {
			return lockedEntry{}, err
		}
		return tx.GetDoorTicket(ctx, reference.ID)
	}
	if err := tx.Pipelined.LockDoorBooking(ctx, reference.ID); err != nil {
		return lockedEntry{}, err
	}
	row, err := tx.GetDoorBooking(ctx, reference.ID)
	return lockedEntry{DoorEntry: row.DoorEntry, EventSummary: row.EventSummary, HolderName: row.HolderName, HolderBirthDate: row.HolderBirthDate}, err
}

func markUsed(ctx context.Context, tx *database.Tx, entry sqlc.DoorEntry, staffID uuid.UUID, now time.Time) error {
	publishEntryChange(tx, entry)
	if isBooking(entry) {
		return tx.Pipelined.AdmitVIPBooking(ctx, sqlc.AdmitVIPBookingParams{ID: entry.ID, StaffID: staffID, Now: now})
	}
	return tx.Pipelined.AdmitTicket(ctx, sqlc.AdmitTicketParams{ID: entry.ID, StaffID: staffID, Now: now})
}

func markActive(ctx context.Context, tx *database.Tx, entry sqlc.DoorEntry) error {
	publishEntryChange(tx, entry)
	if isBooking(entry) {
		return tx.Pipelined.UndoVIPBookingAdmission(ctx, entry.ID)
	}
	return tx.Pipelined.UndoTicketAdmission(ctx, entry.ID)
}

func publishEntryChange(tx *database.Tx, entry sqlc.DoorEntry) {
	tx.PublishAfterCommit(database.Change{Topic: database.TopicAdmissions, EventID: entry.EventID})
	if isBooking(entry) {
		tx.PublishAfterCommit(database.Change{Topic: database.TopicVIPBookings, UserID: entry.HolderID})
		tx.PublishAfterCommit(database.Change{Topic: database.TopicVIPRequests})
		return
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicTickets, UserID: entry.HolderID})
}

func isBooking(entry sqlc.DoorEntry) bool {
	return api.EntryKind(entry.Kind) == api.EntryKindVIP
}

// resolveStatus returns the status at now, in which an expired transfer no longer counts.
func resolveStatus(entry sqlc.DoorEntry, summary api.EventSummary, now time.Time) api.EntryStatus {
	status := api.EntryStatus(entry.Status)
	if status == api.EntryStatusPendingTransfer && ticket.IsTransferClosed(summary, now) {
		return api.EntryStatusActive
	}
	return status
}

func convertEntry(entry sqlc.DoorEntry, status api.EntryStatus, usedByName *string, usedByRole *sqlc.UserRole) api.DoorEntry {
	return api.DoorEntry{
		Kind:                   api.EntryKind(entry.Kind),
		ID:                     entry.ID,
		Name:                   entry.Name,
		Status:                 status,
		PartySize:              entry.PartySize,
		RemainingMinSpendCents: getRemainingMinSpendCents(entry),
		UsedAt:                 entry.UsedAt,
		UsedByName:             usedByName,
		UsedByRole:             (*api.Role)(usedByRole),
	}
}

func getRemainingMinSpendCents(entry sqlc.DoorEntry) *int {
	if !isBooking(entry) {
		return nil
	}
	return &entry.RemainingMinSpendCents
}
