package report

import (
	"context"
	"fmt"
	"time"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
)

// checkpointDelay is far longer than any transaction, so no entry can still arrive before a checkpoint.
const checkpointDelay = 12 * time.Hour

func (l nightLedger) sumWalletBalances(ctx context.Context, queries *sqlc.Queries) (api.ReportWalletBalances, error) {
	spanOpeningCents, err := queries.SumLedgerBefore(ctx, l.night.span.start)
	if err != nil {
		return api.ReportWalletBalances{}, fmt.Errorf("sum wallet balances at %s: %w", l.night.span.start, err)
	}
	balances := api.ReportWalletBalances{OpeningCents: spanOpeningCents + l.earlierCents}
	balances.ClosingCents = balances.OpeningCents
	for _, group := range l.groups {
		addMovement(&balances, group)
	}
	return balances, nil
}

// recordCheckpoints lets a report start from a stored sum, whatever the ledger's length.
func (s *Service) recordCheckpoints(ctx context.Context) error {
	return s.db.InsertLedgerCheckpoints(ctx, s.clock.Now().Add(-checkpointDelay))
}

func addMovement(balances *api.ReportWalletBalances, group ledgerGroup) {
	balances.ClosingCents += group.AmountCents
	switch group.Type {
	case sqlc.WalletTransactionTypeTopup:
		balances.TopupCents += group.AmountCents
	case sqlc.WalletTransactionTypePayment:
		if group.HasOrder {
			balances.OrderPaymentCents += group.AmountCents
		} else {
			balances.ChargeCents += group.AmountCents
		}
	case sqlc.WalletTransactionTypeRefund:
		balances.RefundCents += group.AmountCents
	case sqlc.WalletTransactionTypeReversal:
		balances.ReversalCents += group.AmountCents
	case sqlc.WalletTransactionTypePayout:
		balances.PayoutCents += group.AmountCents
	case sqlc.WalletTransactionTypeChargeback:
		balances.ChargebackCents += group.AmountCents
	case sqlc.WalletTransactionTypeForfeit:
		balances.ForfeitCents += group.AmountCents
	case sqlc.WalletTransactionTypeCoinRedeem, sqlc.WalletTransactionTypePrize:
		// These move only coins.
	}
}
