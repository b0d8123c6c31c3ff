package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

const (
	reminderLeadTime      = 2 * time.Hour
	sentReminderRetention = 24 * time.Hour
)

// RecordReminders notifies each holder of an active ticket or a confirmed VIP booking once, from
// reminderLeadTime before the event's doors until they open.
func (s *Service) RecordReminders(ctx context.Context) error {
	now := s.clock.Now()
	events, err := s.db.ListEventsDueForReminder(ctx, sqlc.ListEventsDueForReminderParams{Now: now, LatestDoorsAt: now.Add(reminderLeadTime)})
	if err != nil {
		return fmt.Errorf("list events due for a reminder: %w", err)
	}
	var errs []error
	for _, event := range events {
		if err := s.recordEventReminders(ctx, event, now); err != nil {
			errs = append(errs, fmt.Errorf("record reminders for event %s: %w", event.ID, err))
		}
	}
	return errors.Join(append(errs, s.db.DeleteOldSentReminders(ctx, now.Add(-sentReminderRetention)))...)
}

func (s *Service) recordEventReminders(ctx context.Context, event sqlc.ListEventsDueForReminderRow, now time.Time) error {
	location, err := clock.LoadLocation(event.TimeZone)
	if err != nil {
		return err
	}
	notice := Notice{
		Kind:  sqlc.NotificationKindReminder,
		Title: "Doors open soon for " + event.Title,
		Body: fmt.Sprintf("Doors open at %s at %s. Open Check-in in the app and show your code at the door.",
			event.DoorsAt.In(location).Format("15:04"), event.VenueName),
		EventID:   &event.ID,
		CreatedAt: now,
	}
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		userIDs, err := tx.ClaimReminderRecipients(ctx, sqlc.ClaimReminderRecipientsParams{EventID: event.ID, DoorsAt: event.DoorsAt})
		if err != nil {
			return err
		}
		for _, userID := range userIDs {
			notice.UserID = userID
			if err := Record(ctx, tx, notice); err != nil {
				return err
			}
		}
		return nil
	})
}
