package order

import (
	"strconv"
	"strings"

	"nightjar/internal/database/sqlc"
	"nightjar/internal/payment"
)

// A store product is a unit price: eur_2500 costs 25 EUR.
const productIDPrefix = "eur_"

func formatProductID(order sqlc.Order) string {
	return productIDPrefix + strconv.Itoa(order.TotalCents/order.Quantity)
}

// calculatePurchaseCents returns what the buyer paid, or 0 for a product that is not a unit price.
func calculatePurchaseCents(purchase payment.Purchase) int {
	digits, hasPrefix := strings.CutPrefix(purchase.ProductID, productIDPrefix)
	unitPriceCents, err := strconv.ParseInt(digits, 10, 32)
	if !hasPrefix || err != nil || unitPriceCents < 1 || purchase.Quantity < 1 {
		return 0
	}
	return int(unitPriceCents) * purchase.Quantity
}
