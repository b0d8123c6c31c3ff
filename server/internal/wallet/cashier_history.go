package wallet

import (
	"context"
	"fmt"
	"time"

	"nightjar/api"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/pagination"
)

type cashierRow = sqlc.ListAllCashierTransactionsRow

// ListCashierTransactions returns one page of actor's transactions, or of all staff for an admin.
func (s *Service) ListCashierTransactions(ctx context.Context, actor auth.Actor, encodedCursor *string) (api.CashierTransactionPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.DescendingStart)
	if err != nil {
		return api.CashierTransactionPage{}, err
	}
	rows, err := s.listCashierRows(ctx, actor, cursor)
	if err != nil {
		return api.CashierTransactionPage{}, fmt.Errorf("list cashier transactions for user %s: %w", actor.ID, err)
	}
	rows, nextCursor := pagination.SplitPage(rows, func(row cashierRow) pagination.Cursor {
		return pagination.NewTimeCursor(row.WalletTransaction.CreatedAt, row.WalletTransaction.ID)
	})
	now := s.clock.Now()
	items := database.MapRows(rows, func(row cashierRow) api.CashierTransaction { return convertCashierRow(row, actor, now) })
	return api.CashierTransactionPage{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) listCashierRows(ctx context.Context, actor auth.Actor, cursor pagination.Cursor) ([]cashierRow, error) {
	if actor.Role == api.RoleAdmin {
		return s.db.ListAllCashierTransactions(ctx, sqlc.ListAllCashierTransactionsParams{
			BeforeTime: cursor.Time(), BeforeID: cursor.ID, RowLimit: pagination.QueryLimit,
		})
	}
	rows, err := s.db.ListCashierTransactionsByStaff(ctx, sqlc.ListCashierTransactionsByStaffParams{
		StaffID: actor.ID, BeforeTime: cursor.Time(), BeforeID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
	return database.MapRows(rows, func(row sqlc.ListCashierTransactionsByStaffRow) cashierRow { return cashierRow(row) }), err
}

func convertCashierRow(row cashierRow, actor auth.Actor, now time.Time) api.CashierTransaction {
	transaction := row.WalletTransaction
	candidate := reversalCandidate{
		original:   transaction,
		guest:      account{Wallet: row.Wallet, isDeleted: row.GuestDeletedAt != nil},
		isReversed: row.ReversalID != nil,
	}
	return api.CashierTransaction{
		ID:           transaction.ID,
		Type:         api.WalletTransactionType(transaction.Type),
		GuestName:    row.GuestName,
		StaffName:    row.StaffName,
		AmountCents:  transaction.AmountCents,
		CoinsDelta:   transaction.CoinsDelta,
		VenueName:    row.VenueName,
		TimeZone:     row.TimeZone,
		Tender:       (*api.WalletTender)(transaction.Tender),
		Description:  transaction.Description,
		IsReversed:   candidate.isReversed,
		IsReversible: candidate.checkReversible(actor, now) == nil,
		CreatedAt:    transaction.CreatedAt,
	}
}
