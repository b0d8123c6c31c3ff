package wallet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/audit"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/idempotency"
	"nightjar/internal/notification"
)

const centsPerEuro = 100

// ChargeWallet debits a scanned wallet, and credits 1 coin per full euro.
func (s *Service) ChargeWallet(ctx context.Context, staffID uuid.UUID, request idempotency.Request, input api.ChargeInput) (api.CashierReceipt, error) {
	return s.executeCashierOperation(ctx, request, func(tx *database.Tx) (api.CashierReceipt, error) {
		guest, err := s.lockScannedAccount(ctx, tx, staffID, input.QRPayload, request.ReceivedAt)
		if err != nil {
			return api.CashierReceipt{}, err
		}
		return s.appendCashierEntry(ctx, tx, staffID, guest, Entry{
			Type:        sqlc.WalletTransactionTypePayment,
			AmountCents: -input.AmountCents,
			CoinsDelta:  input.AmountCents / centsPerEuro,
			VenueID:     &input.VenueID,
			usesPayCode: true,
		})
	})
}

// TopUpWalletAtVenue credits a scanned wallet with money that the cashier has taken.
func (s *Service) TopUpWalletAtVenue(ctx context.Context, staffID uuid.UUID, request idempotency.Request, input api.VenueTopUpInput) (api.CashierReceipt, error) {
	return s.executeCashierOperation(ctx, request, func(tx *database.Tx) (api.CashierReceipt, error) {
		guest, err := s.lockScannedAccount(ctx, tx, staffID, input.QRPayload, request.ReceivedAt)
		if err != nil {
			return api.CashierReceipt{}, err
		}
		return s.appendCashierEntry(ctx, tx, staffID, guest, Entry{
			Type:        sqlc.WalletTransactionTypeTopup,
			AmountCents: input.AmountCents,
			VenueID:     &input.VenueID,
			usesPayCode: true,
			Tender:      new(sqlc.Tender(input.Tender)),
		})
	})
}

// PayOutWallet debits a scanned wallet's whole balance.
func (s *Service) PayOutWallet(ctx context.Context, staffID uuid.UUID, request idempotency.Request, input api.PayoutInput) (api.CashierReceipt, error) {
	return s.executeCashierOperation(ctx, request, func(tx *database.Tx) (api.CashierReceipt, error) {
		guest, err := s.lockScannedAccount(ctx, tx, staffID, input.QRPayload, request.ReceivedAt)
		switch {
		case err != nil:
			return api.CashierReceipt{}, err
		case guest.ShortfallCents > 0:
			return api.CashierReceipt{}, errBlocked
		case guest.BalanceCents == 0:
			return api.CashierReceipt{}, errEmpty
		}
		receipt, err := s.appendCashierEntry(ctx, tx, staffID, guest, Entry{
			Type:        sqlc.WalletTransactionTypePayout,
			AmountCents: -guest.BalanceCents,
			VenueID:     &input.VenueID,
			usesPayCode: true,
			Tender:      new(sqlc.Tender(input.Tender)),
		})
		if err != nil {
			return api.CashierReceipt{}, err
		}
		return receipt, audit.Record(ctx, tx, audit.Entry{
			ActorID:       &staffID,
			Action:        audit.ActionWalletPaidOut,
			SubjectUserID: &guest.UserID,
			Detail:        fmt.Sprintf("%s (%s)", notification.FormatCents(guest.BalanceCents), input.Tender),
			CreatedAt:     receipt.CreatedAt,
		})
	})
}

// ResolveCashierRequest returns the receipt of a request that went through, and voids any other.
func (s *Service) ResolveCashierRequest(ctx context.Context, staffID uuid.UUID, pending api.PendingCashierRequest) (api.CashierRequestOutcome, error) {
	receipt, err := idempotency.Resolve[api.CashierReceipt](ctx, s.db, idempotency.Request{
		Key: pending.IdempotencyKey, UserID: staffID, Operation: string(pending.Operation), ReceivedAt: s.clock.Now(),
	})
	if err != nil {
		return api.CashierRequestOutcome{}, err
	}
	if receipt == nil {
		return api.CashierRequestOutcome{Status: api.CashierRequestOutcomeStatusVoided}, nil
	}
	return api.CashierRequestOutcome{Status: api.CashierRequestOutcomeStatusCompleted, Receipt: receipt}, nil
}

func (s *Service) executeCashierOperation(ctx context.Context, request idempotency.Request, operation func(*database.Tx) (api.CashierReceipt, error)) (api.CashierReceipt, error) {
	receipt, err := idempotency.Execute(ctx, s.db, request, operation)
	return receipt, ledgerConstraintErrors.Translate(err)
}

// appendCashierEntry completes entry with the guest, the staff member and the time, and appends it.
func (s *Service) appendCashierEntry(ctx context.Context, tx *database.Tx, staffID uuid.UUID, guest account, entry Entry) (api.CashierReceipt, error) {
	entry.UserID, entry.StaffID, entry.CreatedAt = guest.UserID, &staffID, s.clock.Now()
	transactionID, err := queueEntry(ctx, tx, guest.Wallet, entry)
	if err != nil {
		return api.CashierReceipt{}, err
	}
	return api.CashierReceipt{
		TransactionID: transactionID,
		Type:          api.WalletTransactionType(entry.Type),
		GuestName:     guest.displayName,
		AmountCents:   entry.AmountCents,
		CoinsDelta:    entry.CoinsDelta,
		CreatedAt:     entry.CreatedAt,
	}, nil
}
