package report

import (
	"context"
	"fmt"
	"time"

	"nightjar/api"
	"nightjar/internal/database/sqlc"
)

func (l nightLedger) sumWalletBalances(ctx context.Context, queries *sqlc.Queries) (api.ReportWalletBalances, error) {
	spanOpeningCents, err := sumBalancesAt(ctx, queries, l.night.span.start)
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

// sumBalancesAt reads only the shorter side of the ledger: it adds up the entries before instant,
// or subtracts the later ones from the current balances.
func sumBalancesAt(ctx context.Context, queries *sqlc.Queries, instant time.Time) (int, error) {
	isInOlderHalf, err := queries.IsInOlderHalfOfLedger(ctx, instant)
	if err != nil {
		return 0, err
	}
	if isInOlderHalf {
		return queries.SumLedgerBefore(ctx, instant)
	}
	return queries.SubtractLedgerSinceFromBalances(ctx, instant)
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
