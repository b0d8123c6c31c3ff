package checkin

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
)

const (
	// minimumSearchLength keeps the list of guests and their dates of birth from being browsed.
	minimumSearchLength  = 2
	maximumAttendeeCount = 50
)

// SearchAttendees finds the holders of an event's tickets and bookings by name or address, during admission.
func (s *Service) SearchAttendees(ctx context.Context, eventID uuid.UUID, search *string) (api.AttendeeSearchResult, error) {
	now := s.clock.Now()
	summary, err := requireVisible(event.GetSummary(ctx, s.db.Queries, eventID))
	if err != nil {
		return api.AttendeeSearchResult{}, err
	}
	if err := requireAdmissionOpen(summary, now); err != nil {
		return api.AttendeeSearchResult{}, err
	}
	if search == nil || utf8.RuneCountInString(strings.TrimSpace(*search)) < minimumSearchLength {
		return api.AttendeeSearchResult{Items: []api.Attendee{}}, nil
	}
	holders, err := s.db.SearchDoorAttendees(ctx, sqlc.SearchDoorAttendeesParams{
		EventID: eventID, Pattern: database.FormatSubstringPattern(*search), RowLimit: maximumAttendeeCount + 1,
	})
	if err != nil {
		return api.AttendeeSearchResult{}, fmt.Errorf("search attendees of event %s: %w", eventID, err)
	}
	attendees, err := s.describeAttendees(ctx, holders[:min(len(holders), maximumAttendeeCount)], summary, now)
	return api.AttendeeSearchResult{Items: attendees, HasMore: len(holders) > maximumAttendeeCount}, err
}

func (s *Service) describeAttendees(ctx context.Context, holders []sqlc.SearchDoorAttendeesRow, summary api.EventSummary, now time.Time) ([]api.Attendee, error) {
	rows, err := s.db.ListAttendeeEntries(ctx, sqlc.ListAttendeeEntriesParams{
		EventID:   summary.ID,
		HolderIDS: database.MapRows(holders, func(holder sqlc.SearchDoorAttendeesRow) uuid.UUID { return holder.ID }),
	})
	if err != nil {
		return nil, fmt.Errorf("list entries of event %s: %w", summary.ID, err)
	}
	entriesByHolderID := map[uuid.UUID][]api.DoorEntry{}
	for _, row := range rows {
		entry := convertEntry(row.DoorEntry, resolveStatus(row.DoorEntry, summary, now), row.UsedByName, row.UsedByRole)
		entriesByHolderID[row.DoorEntry.HolderID] = append(entriesByHolderID[row.DoorEntry.HolderID], entry)
	}
	attendees := make([]api.Attendee, 0, len(holders))
	for _, holder := range holders {
		entries, hasEntries := entriesByHolderID[holder.ID]
		if !hasEntries {
			continue // Transferred or refunded between the queries.
		}
		attendee := api.Attendee{UserID: holder.ID, DisplayName: holder.DisplayName, MaskedEmail: maskEmail(holder.Email), Entries: entries}
		if attendee.Age, err = calculateAge(holder.BirthDate, summary, now); err != nil {
			return nil, err
		}
		if holder.BirthDate != nil {
			attendee.BirthDate = &types.Date{Time: *holder.BirthDate}
		}
		attendees = append(attendees, attendee)
	}
	return attendees, nil
}

// maskEmail keeps the first character and the domain: m•••@example.com.
func maskEmail(email string) string {
	localPart, domain, _ := strings.Cut(email, "@")
	return fmt.Sprintf("%.1s•••@%s", localPart, domain)
}
