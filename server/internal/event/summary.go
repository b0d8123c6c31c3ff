package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/media"
)

const (
	// AdmissionLeadTime is how long before doorsAt the admission starts.
	AdmissionLeadTime = 2 * time.Hour
	// TonightHorizon is how far ahead doorsAt may lie for an event to count as tonight's.
	TonightHorizon = 18 * time.Hour
)

// The refusals that depend on an event's state.
var (
	ErrNotFound  = apperror.NewNotFound("event")
	ErrCancelled = apperror.NewConflict(api.ErrorCodeEventCancelled, "the event is cancelled")
	ErrEnded     = apperror.NewConflict(api.ErrorCodeEventEnded, "the event has ended")
	ErrStarted   = apperror.NewConflict(api.ErrorCodeEventStarted, "the event has started")
)

// GetSummaries returns the events with the given IDs, in any status, with one query.
func GetSummaries(ctx context.Context, queries *sqlc.Queries, eventIDs []uuid.UUID) (map[uuid.UUID]api.EventSummary, error) {
	rows, err := queries.ListEventSummaries(ctx, eventIDs)
	if err != nil {
		return nil, fmt.Errorf("list summaries of %d events: %w", len(eventIDs), err)
	}
	summariesByID := make(map[uuid.UUID]api.EventSummary, len(rows))
	for _, row := range rows {
		summariesByID[row.ID] = ConvertSummary(row)
	}
	return summariesByID, nil
}

// ConvertSummary converts a row of the event_summaries view to its API form.
func ConvertSummary(row sqlc.EventSummary) api.EventSummary {
	return api.EventSummary{
		ID:        row.ID,
		Title:     row.Title,
		Status:    api.EventStatus(row.Status),
		Flyer:     media.DescribeImage(row.FlyerID),
		DoorsAt:   row.DoorsAt,
		StartsAt:  row.StartsAt,
		EndsAt:    row.EndsAt,
		VenueID:   row.VenueID,
		VenueName: row.VenueName,
		TimeZone:  row.TimeZone,
	}
}

// GetSummary returns one event in any status, or ErrNotFound.
func GetSummary(ctx context.Context, queries *sqlc.Queries, eventID uuid.UUID) (api.EventSummary, error) {
	summariesByID, err := GetSummaries(ctx, queries, []uuid.UUID{eventID})
	if err != nil {
		return api.EventSummary{}, err
	}
	summary, isFound := summariesByID[eventID]
	if !isFound {
		return api.EventSummary{}, ErrNotFound
	}
	return summary, nil
}

// LockShared returns an event and keeps it from being edited or cancelled until tx ends. The lock
// is advisory, because a steady stream of FOR SHARE row locks would starve a cancellation.
func LockShared(ctx context.Context, tx *database.Tx, eventID uuid.UUID) (api.EventSummary, error) {
	if err := QueueSharedLock(ctx, tx, eventID); err != nil {
		return api.EventSummary{}, err
	}
	return GetSummary(ctx, tx.Queries, eventID)
}

// QueueSharedLock takes the lock of LockShared ahead of the transaction's next query.
func QueueSharedLock(ctx context.Context, tx *database.Tx, eventID uuid.UUID) error {
	return tx.Pipelined.AcquireSharedLock(ctx, formatLockName(eventID))
}

// LockExclusive returns an event after every sale, scan and transfer in progress has ended.
func LockExclusive(ctx context.Context, tx *database.Tx, eventID uuid.UUID) (api.EventSummary, error) {
	if err := tx.Pipelined.AcquireExclusiveLock(ctx, formatLockName(eventID)); err != nil {
		return api.EventSummary{}, err
	}
	return GetSummary(ctx, tx.Queries, eventID)
}

// RequireUpcoming refuses an event that is a draft, cancelled or over.
func RequireUpcoming(summary api.EventSummary, now time.Time) error {
	switch {
	case summary.Status == api.EventStatusDraft:
		return ErrNotFound
	case summary.Status == api.EventStatusCancelled:
		return ErrCancelled
	case !now.Before(summary.EndsAt):
		return ErrEnded
	}
	return nil
}

// GetAdmissionStart returns the time from which the door admits guests.
func GetAdmissionStart(summary api.EventSummary) time.Time {
	return summary.DoorsAt.Add(-AdmissionLeadTime)
}

func formatLockName(eventID uuid.UUID) string {
	return "event:" + eventID.String()
}
