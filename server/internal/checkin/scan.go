package checkin

import (
	"context"
	"errors"
	"fmt"

	"nightjar/api"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/idempotency"
	"nightjar/internal/qrcode"
)

var entryKindsByPurpose = map[qrcode.Purpose]api.EntryKind{
	qrcode.PurposeTicket: api.EntryKindTicket,
	qrcode.PurposeVIP:    api.EntryKindVIP,
}

// ScanEntryCode checks scanned text at the door of an event, and records the outcome.
func (s *Service) ScanEntryCode(ctx context.Context, staff auth.Actor, request idempotency.Request, input api.ScanInput) (api.ScanOutcome, error) {
	return idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.ScanOutcome, error) {
		if err := event.QueueSharedLock(ctx, tx, input.EventID); err != nil {
			return api.ScanOutcome{}, err
		}
		scan := attempt{staff: staff, eventID: input.EventID, now: request.ReceivedAt}
		outcome, entry, err := s.evaluateScan(ctx, tx, scan, input.QRPayload)
		if err != nil {
			return api.ScanOutcome{}, err
		}
		// An entry of the selected event proves that the event exists, which saves a round trip.
		if entry == nil || entry.EventID != input.EventID {
			if _, err := requireVisible(event.GetSummary(ctx, tx.Queries, input.EventID)); err != nil {
				return api.ScanOutcome{}, err
			}
		}
		return outcome, scan.record(ctx, tx, entry, outcome)
	})
}

// evaluateScan returns the outcome for qrPayload, and its entry when the HMAC is authentic.
func (s *Service) evaluateScan(ctx context.Context, tx *database.Tx, scan attempt, qrPayload string) (api.ScanOutcome, *sqlc.DoorEntry, error) {
	payload, err := qrcode.Parse(qrPayload)
	if err != nil {
		return newInvalidOutcome(api.ScanReasonQRInvalid), nil, nil //nolint:nilerr // Unrelated text is an outcome.
	}
	kind, isEntryCode := entryKindsByPurpose[payload.Purpose]
	if !isEntryCode {
		return newInvalidOutcome(api.ScanReasonNotEntryCode), nil, nil
	}
	row, err := lockEntry(ctx, tx, api.EntryReference{Kind: kind, ID: payload.ID})
	if database.IsNoRows(err) {
		return newInvalidOutcome(api.ScanReasonQRInvalid), nil, nil
	}
	if err != nil {
		return api.ScanOutcome{}, nil, fmt.Errorf("lock %s entry %s: %w", kind, payload.ID, err)
	}
	switch err := s.signer.Verify(payload, row.DoorEntry.Secret[:], scan.now); {
	case errors.Is(err, qrcode.ErrExpired):
		return newInvalidOutcome(api.ScanReasonQRExpired), &row.DoorEntry, nil
	case err != nil:
		return newInvalidOutcome(api.ScanReasonQRInvalid), nil, nil //nolint:nilerr // A wrong HMAC is an outcome.
	}
	outcome, err := scan.admit(ctx, tx, row)
	return outcome, &row.DoorEntry, err
}

func newInvalidOutcome(reason api.ScanReason) api.ScanOutcome {
	return api.ScanOutcome{Result: api.ScanResultInvalid, Reason: &reason}
}
