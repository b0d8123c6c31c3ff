package checkin

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
)

const maximumDoorEventCount = 20

// ListDoorEvents returns the events that staff can select, by door time.
func (s *Service) ListDoorEvents(ctx context.Context) ([]api.DoorEvent, error) {
	now := s.clock.Now()
	eventIDs, err := s.db.ListDoorEventIDs(ctx, sqlc.ListDoorEventIDsParams{Now: now, RowLimit: maximumDoorEventCount})
	if err != nil {
		return nil, fmt.Errorf("list events for the door: %w", err)
	}
	summariesByID, err := event.GetSummaries(ctx, s.db.Queries, eventIDs)
	if err != nil {
		return nil, err
	}
	countsByEventID, err := s.countAdmissions(ctx, eventIDs)
	if err != nil {
		return nil, err
	}
	doorEvents := make([]api.DoorEvent, 0, len(eventIDs))
	for _, eventID := range eventIDs {
		summary, isFound := summariesByID[eventID]
		if !isFound {
			continue // Deleted between the queries.
		}
		doorEvents = append(doorEvents, api.DoorEvent{
			Event:             summary,
			IsTonight:         !summary.DoorsAt.After(now.Add(event.TonightHorizon)),
			AdmissionStartsAt: event.GetAdmissionStart(summary),
			AdmittedCount:     countsByEventID[eventID].AdmittedCount,
			ExpectedCount:     countsByEventID[eventID].ExpectedCount,
		})
	}
	return doorEvents, nil
}

// GetAdmissionCounts counts the admitted and expected guests of an event.
func (s *Service) GetAdmissionCounts(ctx context.Context, eventID uuid.UUID) (api.AdmissionCounts, error) {
	if _, err := requireVisible(event.GetSummary(ctx, s.db.Queries, eventID)); err != nil {
		return api.AdmissionCounts{}, err
	}
	countsByEventID, err := s.countAdmissions(ctx, []uuid.UUID{eventID})
	return countsByEventID[eventID], err
}

// ListCheckInEvents returns tonight's events for which holderID has a ticket or a confirmed booking.
func (s *Service) ListCheckInEvents(ctx context.Context, holderID uuid.UUID) ([]api.CheckInEvent, error) {
	now := s.clock.Now()
	entries, err := s.db.ListTonightEntries(ctx, sqlc.ListTonightEntriesParams{
		HolderID: holderID, Now: now, LatestDoorsAt: now.Add(event.TonightHorizon),
	})
	if err != nil {
		return nil, fmt.Errorf("list tonight's entries of user %s: %w", holderID, err)
	}
	summariesByID, err := event.GetSummaries(ctx, s.db.Queries,
		database.MapRows(entries, func(entry sqlc.DoorEntry) uuid.UUID { return entry.EventID }))
	if err != nil {
		return nil, err
	}
	checkInEvents := []api.CheckInEvent{}
	for index, entry := range entries {
		summary := summariesByID[entry.EventID]
		if index == 0 || entry.EventID != entries[index-1].EventID {
			checkInEvents = append(checkInEvents, api.CheckInEvent{Event: summary})
		}
		current := &checkInEvents[len(checkInEvents)-1]
		current.Entries = append(current.Entries, api.CheckInEntry{
			Kind:                   api.EntryKind(entry.Kind),
			ID:                     entry.ID,
			Name:                   entry.Name,
			Status:                 resolveStatus(entry, summary, now),
			PartySize:              entry.PartySize,
			RemainingMinSpendCents: getRemainingMinSpendCents(entry),
			UsedAt:                 entry.UsedAt,
			QRRevision:             s.signer.ComputeRevision(entry.Secret, summary),
		})
	}
	return checkInEvents, nil
}

func (s *Service) countAdmissions(ctx context.Context, eventIDs []uuid.UUID) (map[uuid.UUID]api.AdmissionCounts, error) {
	rows, err := s.db.CountDoorAdmissions(ctx, eventIDs)
	if err != nil {
		return nil, fmt.Errorf("count admissions of %d events: %w", len(eventIDs), err)
	}
	countsByEventID := make(map[uuid.UUID]api.AdmissionCounts, len(rows))
	for _, row := range rows {
		countsByEventID[row.EventID] = api.AdmissionCounts{AdmittedCount: row.AdmittedCount, ExpectedCount: row.ExpectedCount}
	}
	return countsByEventID, nil
}
