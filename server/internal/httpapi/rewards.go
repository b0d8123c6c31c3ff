package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) ListRewards(c *gin.Context) {
	respond(c, http.StatusOK, s.Bonus.ListActiveRewards)
}

func (s *server) RedeemReward(c *gin.Context, rewardID uuid.UUID, params api.RedeemRewardParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.RedemptionInput) (api.Voucher, error) {
		return s.Bonus.RedeemReward(ctx, getActor(c).ID, s.newIdempotencyRequest(c, params.IdempotencyKey, input), rewardID, input)
	})
}

func (s *server) ListVouchers(c *gin.Context, params api.ListVouchersParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.VoucherPage, error) {
		return s.Bonus.ListVouchers(ctx, getActor(c).ID, params.Cursor)
	})
}

func (s *server) GetVoucherQRPayloads(c *gin.Context, voucherID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.QRPayloads, error) {
		return s.Bonus.GetVoucherQRPayloads(ctx, getActor(c).ID, voucherID)
	})
}

func (s *server) ScanVoucher(c *gin.Context, params api.ScanVoucherParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.VoucherScanInput) (api.VoucherScan, error) {
		return s.Bonus.ScanVoucher(ctx, getActor(c).ID, s.newIdempotencyRequest(c, params.IdempotencyKey, input), input)
	})
}

func (s *server) ListAdminRewards(c *gin.Context) {
	respond(c, http.StatusOK, s.Bonus.ListAllRewards)
}

func (s *server) CreateReward(c *gin.Context) {
	respondToBody(c, http.StatusCreated, s.Bonus.CreateReward)
}

func (s *server) UpdateReward(c *gin.Context, rewardID uuid.UUID, params api.UpdateRewardParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.RewardInput) (api.Reward, error) {
		return s.Bonus.UpdateReward(ctx, rewardID, params.Version, input)
	})
}

func (s *server) DeleteReward(c *gin.Context, rewardID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Bonus.DeleteReward(ctx, rewardID) })
}
