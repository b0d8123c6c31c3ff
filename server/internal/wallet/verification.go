package wallet

import (
	"context"
	"fmt"

	"nightjar/internal/database/sqlc"
)

// VerifyLedger recomputes every balance and stock count from the records, and describes each difference.
func VerifyLedger(ctx context.Context, queries *sqlc.Queries) ([]string, error) {
	walletRows, err := queries.ListWalletDifferences(ctx)
	if err != nil {
		return nil, fmt.Errorf("recompute balances: %w", err)
	}
	stockRows, err := queries.ListStockDifferences(ctx)
	if err != nil {
		return nil, fmt.Errorf("recompute stock counts: %w", err)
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
	return differences, nil
}
