package testutil

import (
	"nightjar/api"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/wallet"
)

// GetWallet returns the client's balances.
func (c *Client) GetWallet() api.Wallet {
	c.server.t.Helper()
	return Decode[api.Wallet](c.Get("/wallet"))
}

// GetPayCodePayload returns a pay code of the client's wallet.
func (c *Client) GetPayCodePayload() string {
	c.server.t.Helper()
	return Decode[api.PayCode](c.Get("/wallet/pay-code")).QRPayload
}

// ListWalletTransactions returns the first page of the client's history.
func (c *Client) ListWalletTransactions() []api.WalletTransaction {
	c.server.t.Helper()
	return Decode[api.WalletTransactionPage](c.Get("/wallet/transactions")).Items
}

// GrantCoins adds coinCount coins to a client's wallet.
func (s *Server) GrantCoins(client *Client, coinCount int) {
	s.t.Helper()
	s.AppendLedgerEntry(wallet.Entry{UserID: client.UserID, Type: sqlc.WalletTransactionTypePrize, CoinsDelta: coinCount})
}

// SetWalletShortfall blocks a client's wallet.
func (s *Server) SetWalletShortfall(client *Client, shortfallCents int) {
	s.t.Helper()
	s.ExecSQL(`UPDATE wallets SET shortfall_cents = $2 WHERE user_id = $1`, client.UserID, shortfallCents)
}

// MarkAccountDeleted marks a client's account as deleted and leaves everything that it holds.
func (s *Server) MarkAccountDeleted(client *Client) {
	s.t.Helper()
	s.ExecSQL(`UPDATE users SET deleted_at = $2 WHERE id = $1`, client.UserID, s.Clock.Now())
}
