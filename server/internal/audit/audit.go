// Package audit records who corrected what, and when.
package audit

import (
	"context"
	"time"

	"github.com/google/uuid"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

// Action names a kind of correction.
type Action string

// The actions.
const (
	ActionRoleChanged         Action = "roleChanged"
	ActionBirthDateCorrected  Action = "birthDateCorrected"
	ActionTransactionReversed Action = "transactionReversed"
	ActionWalletPaidOut       Action = "walletPaidOut"
	ActionWalletShortfall     Action = "walletShortfall"
	ActionWalletUnblocked     Action = "walletUnblocked"
	ActionOrderRefunded       Action = "orderRefunded"
	ActionEventCancelled      Action = "eventCancelled"
	ActionComplimentaryIssued Action = "complimentaryIssued"
	ActionManualCheckIn       Action = "manualCheckIn"
	ActionCheckInUndone       Action = "checkInUndone"
)

// Entry is one correction. ActorID is nil for the command line and for a store.
type Entry struct {
	ActorID       *uuid.UUID
	Action        Action
	SubjectUserID *uuid.UUID
	// Detail is shown to admins. It holds no name or address, so it outlives an account's deletion.
	Detail    string
	CreatedAt time.Time
}

// Record stores entry as part of tx.
func Record(ctx context.Context, tx *database.Tx, entry Entry) error {
	return tx.Pipelined.InsertAuditEntry(ctx, sqlc.InsertAuditEntryParams{
		ID:            database.NewID(),
		ActorID:       entry.ActorID,
		Action:        string(entry.Action),
		SubjectUserID: entry.SubjectUserID,
		Detail:        entry.Detail,
		CreatedAt:     entry.CreatedAt,
	})
}
