package wallet

import (
	"context"
	"fmt"

	"nightjar/internal/database/sqlc"
)

// VerifyLedger recomputes every balance and stock count from the records, compares each order with
// its ledger rows, and describes each difference.
func VerifyLedger(ctx context.Context, queries *sqlc.Queries) ([]string, error) {
	walletRows, err := queries.ListWalletDifferences(ctx)
	if err != nil {
		return nil, fmt.Errorf("recompute balances: %w", err)
	}
	stockRows, err := queries.ListStockDifferences(ctx)
	if err != nil {
		return nil, fmt.Errorf("recompute stock counts: %w", err)
	}
	transactionRows, err := queries.ListRunningBalanceDifferences(ctx)
	if err != nil {
		return nil, fmt.Errorf("recompute resulting balances: %w", err)
	}
	orderRows, err := queries.ListOrderLedgerDifferences(ctx)
	if err != nil {
		return nil, fmt.Errorf("compare orders with the ledger: %w", err)
	}
	var differences []string
	for _, row := range walletRows {
		differences = append(differences, fmt.Sprintf("wallet %s holds %d cents and %d coins; its ledger sums to %d cents and %d coins",
			row.UserID, row.BalanceCents, row.CoinBalance, row.LedgerCents, row.LedgerCoins))
	}
	for _, row := range stockRows {
		differences = append(differences, fmt.Sprintf("ticket type %s counts %d sold; its tickets and reservations sum to %d",
			row.ID, row.Sold, row.RecordedCount))
	}
	for _, row := range transactionRows {
		differences = append(differences, fmt.Sprintf("transaction %s of wallet %s results in %d cents and %d coins; the running sums are %d cents and %d coins",
			row.ID, row.UserID, row.ResultingBalanceCents, row.ResultingCoinBalance, row.RunningCents, row.RunningCoins))
	}
	for _, row := range orderRows {
		differences = append(differences, fmt.Sprintf("order %s (%s, %s) totals %d cents; the ledger debits %d cents and refunds %d cents",
			row.ID, row.Method, row.Status, row.TotalCents, row.DebitedCents, row.RefundedCents))
	}
	return differences, nil
}
