package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) GetWallet(c *gin.Context) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.Wallet, error) {
		return s.Wallets.GetWallet(ctx, getActor(c).ID)
	})
}

func (s *server) ListWalletTransactions(c *gin.Context, params api.ListWalletTransactionsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.WalletTransactionPage, error) {
		return s.Wallets.ListTransactions(ctx, getActor(c).ID, params.Cursor)
	})
}

func (s *server) GetPayCode(c *gin.Context) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.PayCode, error) {
		return s.Wallets.GetPayCode(ctx, getActor(c).ID)
	})
}

func (s *server) ListBlockedWallets(c *gin.Context, params api.ListBlockedWalletsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.BlockedWalletPage, error) {
		return s.Wallets.ListBlockedWallets(ctx, params.Cursor)
	})
}

func (s *server) ResolveWalletShortfall(c *gin.Context, userID uuid.UUID, params api.ResolveWalletShortfallParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.ShortfallResolutionInput) (api.Wallet, error) {
		return s.Wallets.ResolveShortfall(ctx, getActor(c).ID, s.newIdempotencyRequest(c, params.IdempotencyKey, input), userID, input)
	})
}
