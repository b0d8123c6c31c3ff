package googleplay

import (
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nightjar/internal/payment"
)

func FuzzParseReceiptStaysInsidePurchasePath(f *testing.F) {
	for _, seed := range []string{
		"", "null", "[]",
		`{"productId":"eur_1800","purchaseToken":"abc.AO-J1_x"}`,
		`{"productId":"..","purchaseToken":"abc"}`,
		`{"productId":"eur_1800","purchaseToken":"abc:consume"}`,
		`{"productId":"eur_1800","purchaseToken":"a/b?c"}`,
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, receiptJSON string) {
		receipt, err := parseReceipt(receiptJSON)
		if err != nil {
			require.ErrorIs(t, err, payment.ErrInvalidReceipt)
			return
		}
		purchasePath := buildPurchasePath(receipt.ProductID, receipt.PurchaseToken)
		require.Equal(t, []string{"", "purchases", "products", receipt.ProductID, "tokens", receipt.PurchaseToken}, strings.Split(path.Clean(purchasePath), "/"))
		require.NotContains(t, purchasePath, ":")
	})
}
