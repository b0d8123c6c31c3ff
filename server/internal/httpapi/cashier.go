package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) ChargeWallet(c *gin.Context, params api.ChargeWalletParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.ChargeInput) (api.CashierReceipt, error) {
		return s.Wallets.ChargeWallet(ctx, getActor(c).ID, s.newIdempotencyRequest(c, params.IdempotencyKey, input), input)
	})
}

func (s *server) TopUpWalletAtVenue(c *gin.Context, params api.TopUpWalletAtVenueParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.VenueTopUpInput) (api.CashierReceipt, error) {
		return s.Wallets.TopUpWalletAtVenue(ctx, getActor(c).ID, s.newIdempotencyRequest(c, params.IdempotencyKey, input), input)
	})
}

func (s *server) PayOutWallet(c *gin.Context, params api.PayOutWalletParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.PayoutInput) (api.CashierReceipt, error) {
		return s.Wallets.PayOutWallet(ctx, getActor(c).ID, s.newIdempotencyRequest(c, params.IdempotencyKey, input), input)
	})
}

func (s *server) ReverseWalletTransaction(c *gin.Context, transactionID uuid.UUID, params api.ReverseWalletTransactionParams) {
	respondToBody(c, http.StatusCreated, func(ctx context.Context, input api.ReversalInput) (api.CashierReceipt, error) {
		return s.Wallets.ReverseTransaction(ctx, getActor(c), s.newIdempotencyRequest(c, params.IdempotencyKey, input), transactionID, input)
	})
}

func (s *server) ListCashierTransactions(c *gin.Context, params api.ListCashierTransactionsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.CashierTransactionPage, error) {
		return s.Wallets.ListCashierTransactions(ctx, getActor(c), params.Cursor)
	})
}

func (s *server) ResolveCashierRequest(c *gin.Context) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.PendingCashierRequest) (api.CashierRequestOutcome, error) {
		return s.Wallets.ResolveCashierRequest(ctx, getActor(c).ID, input)
	})
}
