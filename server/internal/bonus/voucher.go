package bonus

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/idempotency"
	"nightjar/internal/pagination"
	"nightjar/internal/qrcode"
	"nightjar/internal/wallet"
)

const voucherSeriesDuration = 5 * time.Minute

var (
	errRewardUnavailable = apperror.NewConflict(api.ErrorCodeRewardUnavailable, "the reward is deactivated")
	errVoucherUsed       = apperror.NewConflict(api.ErrorCodeVoucherUsed, "the voucher has already been used")
	errOwnVoucher        = apperror.NewConflict(api.ErrorCodeOwnVoucher, "staff cannot scan their own voucher")
)

// RedeemReward spends a user's coins on a reward and issues its voucher.
func (s *Service) RedeemReward(ctx context.Context, userID uuid.UUID, request idempotency.Request, rewardID uuid.UUID, input api.RedemptionInput) (api.Voucher, error) {
	return idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.Voucher, error) {
		reward, err := tx.LockRewardShared(ctx, rewardID)
		switch {
		case err != nil:
			return api.Voucher{}, database.TranslateNoRows(err, "reward")
		case !reward.IsActive:
			return api.Voucher{}, errRewardUnavailable
		case reward.CoinCost != input.ExpectedCoinCost:
			return api.Voucher{}, apperror.NewConflict(api.ErrorCodeRewardCostChanged,
				fmt.Sprintf("expectedCoinCost is %d; the reward costs %d coins", input.ExpectedCoinCost, reward.CoinCost))
		}
		return issueVoucher(ctx, tx, userID, reward, s.clock.Now())
	})
}

// ListVouchers returns one page of a user's vouchers, unused ones first, then newest first.
func (s *Service) ListVouchers(ctx context.Context, userID uuid.UUID, encodedCursor *string) (api.VoucherPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.DescendingStart)
	if err != nil {
		return api.VoucherPage{}, err
	}
	rows, err := s.db.ListVouchers(ctx, sqlc.ListVouchersParams{
		UserID: userID, BeforeIsUnused: cursor.Position > 0, BeforeID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return api.VoucherPage{}, fmt.Errorf("list vouchers of user %s: %w", userID, err)
	}
	rows, nextCursor := pagination.SplitPage(rows, getVoucherCursor)
	return api.VoucherPage{Items: database.MapRows(rows, convertVoucher), NextCursor: nextCursor}, nil
}

// GetVoucherQRPayloads signs the payloads of a user's unused voucher for the next minutes. A voucher
// never changes hands, so its HMAC covers no secret.
func (s *Service) GetVoucherQRPayloads(ctx context.Context, userID, voucherID uuid.UUID) (api.QRPayloads, error) {
	voucher, err := s.db.GetOwnVoucher(ctx, sqlc.GetOwnVoucherParams{ID: voucherID, UserID: userID})
	if err != nil {
		return api.QRPayloads{}, database.TranslateNoRows(err, "voucher")
	}
	if voucher.UsedAt != nil {
		return api.QRPayloads{}, errVoucherUsed
	}
	now := s.clock.Now()
	series := s.signer.SignSeries(qrcode.Subject{Purpose: qrcode.PurposeVoucher, ID: voucherID}, nil, now, now.Add(voucherSeriesDuration))
	return api.QRPayloads{ServerTime: now, Series: []api.QRPayloadSeries{series}}, nil
}

// ScanVoucher uses up a scanned voucher, or reports when and by whom it was used.
func (s *Service) ScanVoucher(ctx context.Context, staffID uuid.UUID, request idempotency.Request, input api.VoucherScanInput) (api.VoucherScan, error) {
	return idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.VoucherScan, error) {
		payload, err := qrcode.Parse(input.QRPayload)
		if err != nil || payload.Purpose != qrcode.PurposeVoucher {
			return api.VoucherScan{}, qrcode.ErrInvalid
		}
		if err := s.signer.Verify(payload, nil, request.ReceivedAt); err != nil {
			return api.VoucherScan{}, err
		}
		return useVoucher(ctx, tx, staffID, payload.ID, request.ReceivedAt)
	})
}

func issueVoucher(ctx context.Context, tx *database.Tx, userID uuid.UUID, reward sqlc.Reward, now time.Time) (api.Voucher, error) {
	_, err := wallet.AppendEntry(ctx, tx, wallet.Entry{
		UserID:      userID,
		Type:        sqlc.WalletTransactionTypeCoinRedeem,
		CoinsDelta:  -reward.CoinCost,
		Description: reward.Title,
		CreatedAt:   now,
	})
	if err != nil {
		return api.Voucher{}, err
	}
	voucher, err := tx.InsertVoucher(ctx, sqlc.InsertVoucherParams{
		ID:        database.NewID(),
		UserID:    userID,
		RewardID:  reward.ID,
		Title:     reward.Title,
		Icon:      reward.Icon,
		CoinCost:  reward.CoinCost,
		CreatedAt: now,
	})
	if err != nil {
		return api.Voucher{}, fmt.Errorf("insert voucher for reward %s: %w", reward.ID, err)
	}
	tx.PublishAfterCommit(database.Change{Topic: database.TopicVouchers, UserID: userID})
	return convertVoucher(voucher), nil
}

// useVoucher writes before it checks: the conditional write decides between concurrent scans, and a
// refusal rolls it back.
func useVoucher(ctx context.Context, tx *database.Tx, staffID, voucherID uuid.UUID, now time.Time) (api.VoucherScan, error) {
	updatedRowCount, err := tx.UseVoucher(ctx, sqlc.UseVoucherParams{ID: voucherID, UsedAt: &now, UsedBy: &staffID})
	if err != nil {
		return api.VoucherScan{}, fmt.Errorf("use voucher %s: %w", voucherID, err)
	}
	voucher, err := tx.GetScannedVoucher(ctx, voucherID)
	switch {
	case database.IsNoRows(err):
		return api.VoucherScan{}, qrcode.ErrInvalid
	case err != nil:
		return api.VoucherScan{}, fmt.Errorf("read voucher %s: %w", voucherID, err)
	case voucher.GuestDeletedAt != nil:
		return api.VoucherScan{}, wallet.ErrClosed
	case voucher.UserID == staffID:
		return api.VoucherScan{}, errOwnVoucher
	}
	result := api.VoucherScanResultAlreadyUsed
	if updatedRowCount == 1 {
		result = api.VoucherScanResultValid
		tx.PublishAfterCommit(database.Change{Topic: database.TopicVouchers, UserID: voucher.UserID})
	}
	return api.VoucherScan{
		Result:     result,
		Title:      voucher.Title,
		Icon:       api.RewardIcon(voucher.Icon),
		GuestName:  voucher.GuestName,
		UsedAt:     *voucher.UsedAt,
		UsedByName: voucher.UsedByName,
	}, nil
}

// getVoucherCursor gives an unused voucher position 1 and a used one position 0.
func getVoucherCursor(voucher sqlc.Voucher) pagination.Cursor {
	if voucher.UsedAt == nil {
		return pagination.Cursor{Position: 1, ID: voucher.ID}
	}
	return pagination.Cursor{ID: voucher.ID}
}

func convertVoucher(voucher sqlc.Voucher) api.Voucher {
	return api.Voucher{
		ID:        voucher.ID,
		Title:     voucher.Title,
		Icon:      api.RewardIcon(voucher.Icon),
		CoinCost:  voucher.CoinCost,
		CreatedAt: voucher.CreatedAt,
		UsedAt:    voucher.UsedAt,
	}
}
