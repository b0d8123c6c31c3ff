package wallet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/audit"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/idempotency"
	"nightjar/internal/notification"
	"nightjar/internal/pagination"
)

var errNotBlocked = apperror.NewConflict(api.ErrorCodeWalletNotBlocked, "the wallet has no shortfall")

// ListBlockedWallets returns one page of the wallets that have a shortfall.
func (s *Service) ListBlockedWallets(ctx context.Context, encodedCursor *string) (api.BlockedWalletPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.AscendingStart)
	if err != nil {
		return api.BlockedWalletPage{}, err
	}
	rows, err := s.db.ListBlockedWallets(ctx, sqlc.ListBlockedWalletsParams{AfterUserID: cursor.ID, RowLimit: pagination.QueryLimit})
	if err != nil {
		return api.BlockedWalletPage{}, fmt.Errorf("list blocked wallets: %w", err)
	}
	items, nextCursor := pagination.SplitPage(database.MapRows(rows, convertBlockedWallet), func(item api.BlockedWallet) pagination.Cursor {
		return pagination.Cursor{ID: item.UserID}
	})
	return api.BlockedWalletPage{Items: items, NextCursor: nextCursor}, nil
}

// ResolveShortfall waives a wallet's shortfall, or settles as much of it as the balance covers.
func (s *Service) ResolveShortfall(ctx context.Context, adminID uuid.UUID, request idempotency.Request, userID uuid.UUID, input api.ShortfallResolutionInput) (api.Wallet, error) {
	return idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.Wallet, error) {
		guest, err := lockAccount(ctx, tx, userID)
		if err != nil {
			return api.Wallet{}, database.TranslateNoRows(err, "wallet")
		}
		if err := guest.checkStaffAccess(adminID); err != nil {
			return api.Wallet{}, err
		}
		if guest.ShortfallCents == 0 {
			return api.Wallet{}, errNotBlocked
		}
		resolvedCents, detail := guest.ShortfallCents, "Waived "+notification.FormatCents(guest.ShortfallCents)
		if input.Resolution == api.ShortfallResolutionInputResolutionSettle {
			if resolvedCents, err = s.debitShortfall(ctx, tx, guest.Wallet); err != nil {
				return api.Wallet{}, err
			}
			detail = fmt.Sprintf("Settled %s of %s from the balance", notification.FormatCents(resolvedCents), notification.FormatCents(guest.ShortfallCents))
		}
		wallet, err := tx.ReduceWalletShortfall(ctx, sqlc.ReduceWalletShortfallParams{UserID: userID, AmountCents: resolvedCents})
		if err != nil {
			return api.Wallet{}, fmt.Errorf("reduce shortfall of wallet %s: %w", userID, err)
		}
		tx.PublishAfterCommit(database.Change{Topic: database.TopicWallet, UserID: userID})
		return convertWallet(wallet), audit.Record(ctx, tx, audit.Entry{
			ActorID: &adminID, Action: audit.ActionWalletUnblocked, SubjectUserID: &userID, Detail: detail, CreatedAt: s.clock.Now(),
		})
	})
}

// debitShortfall debits the part of a locked wallet's shortfall that its balance covers.
func (s *Service) debitShortfall(ctx context.Context, tx *database.Tx, wallet sqlc.Wallet) (debitedCents int, err error) {
	debitedCents = min(wallet.ShortfallCents, wallet.BalanceCents)
	if debitedCents == 0 {
		return 0, errEmpty
	}
	_, err = AppendEntry(ctx, tx, Entry{
		UserID: wallet.UserID, Type: sqlc.WalletTransactionTypeChargeback, AmountCents: -debitedCents, CreatedAt: s.clock.Now(),
	})
	return debitedCents, err
}

func convertBlockedWallet(row sqlc.ListBlockedWalletsRow) api.BlockedWallet {
	return api.BlockedWallet{
		UserID:         row.UserID,
		DisplayName:    row.DisplayName,
		Email:          row.Email,
		BalanceCents:   row.BalanceCents,
		ShortfallCents: row.ShortfallCents,
	}
}
