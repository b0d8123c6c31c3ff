package wallet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/pagination"
)

// GetWallet returns a user's balances.
func (s *Service) GetWallet(ctx context.Context, userID uuid.UUID) (api.Wallet, error) {
	wallet, err := s.db.GetWallet(ctx, userID)
	if err != nil {
		return api.Wallet{}, fmt.Errorf("read wallet %s: %w", userID, err)
	}
	return convertWallet(wallet), nil
}

// ListTransactions returns one page of a user's history, newest first.
func (s *Service) ListTransactions(ctx context.Context, userID uuid.UUID, encodedCursor *string) (api.WalletTransactionPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.DescendingStart)
	if err != nil {
		return api.WalletTransactionPage{}, err
	}
	rows, err := s.db.ListWalletHistory(ctx, sqlc.ListWalletHistoryParams{
		UserID: userID, BeforeSequenceNumber: int(cursor.Position), RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return api.WalletTransactionPage{}, fmt.Errorf("list transactions of wallet %s: %w", userID, err)
	}
	rows, nextCursor := pagination.SplitPage(rows, func(row sqlc.ListWalletHistoryRow) pagination.Cursor {
		return pagination.Cursor{Position: int64(row.WalletTransaction.SequenceNumber)}
	})
	return api.WalletTransactionPage{Items: database.MapRows(rows, convertHistoryRow), NextCursor: nextCursor}, nil
}

// getLatestTransaction returns nil for a wallet without transactions.
func (s *Service) getLatestTransaction(ctx context.Context, userID uuid.UUID) (*api.WalletTransaction, error) {
	rows, err := s.db.ListWalletHistory(ctx, sqlc.ListWalletHistoryParams{
		UserID: userID, BeforeSequenceNumber: int(pagination.DescendingStart.Position), RowLimit: 1,
	})
	if err != nil {
		return nil, fmt.Errorf("read latest transaction of wallet %s: %w", userID, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return new(convertHistoryRow(rows[0])), nil
}

func convertWallet(wallet sqlc.Wallet) api.Wallet {
	return api.Wallet{BalanceCents: wallet.BalanceCents, CoinBalance: wallet.CoinBalance, ShortfallCents: wallet.ShortfallCents}
}

func convertHistoryRow(row sqlc.ListWalletHistoryRow) api.WalletTransaction {
	transaction := row.WalletTransaction
	return api.WalletTransaction{
		ID:                    transaction.ID,
		Type:                  api.WalletTransactionType(transaction.Type),
		AmountCents:           transaction.AmountCents,
		CoinsDelta:            transaction.CoinsDelta,
		ResultingBalanceCents: transaction.ResultingBalanceCents,
		ResultingCoinBalance:  transaction.ResultingCoinBalance,
		VenueName:             row.VenueName,
		TimeZone:              row.TimeZone,
		Tender:                (*api.WalletTender)(transaction.Tender),
		OrderID:               transaction.OrderID,
		OrderKind:             (*api.WalletTransactionOrderKind)(row.OrderKind),
		Description:           transaction.Description,
		IsReversed:            row.ReversalID != nil,
		ReversedTransactionID: transaction.ReversedTransactionID,
		CreatedAt:             transaction.CreatedAt,
	}
}
