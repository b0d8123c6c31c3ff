package googleplay

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"nightjar/internal/payment"
)

const (
	purchaseStatePurchased   = 0
	purchaseStateCancelled   = 1
	purchaseStatePending     = 2
	purchaseTypeTest         = 0
	consumptionStateConsumed = 1
)

// identifierPattern keeps a receipt's values inside their own segment of the API's path.
var identifierPattern = regexp.MustCompile(`^[\w-][\w.-]*$`)

// unknownPurchaseStatuses are the answers for a token that is malformed, expired or of another app
// or product. Any other failure, a refused service account included, says nothing about the receipt.
var unknownPurchaseStatuses = []int{http.StatusBadRequest, http.StatusNotFound, http.StatusGone}

// receipt holds the fields of the billing library's purchase JSON that identify the purchase.
type receipt struct {
	ProductID     string `json:"productId"`
	PurchaseToken string `json:"purchaseToken"`
}

// productPurchase is the result of purchases.products.get. 0 is a value of both pointer fields.
type productPurchase struct {
	OrderID          string `json:"orderId"`
	ProductID        string `json:"productId"`
	Quantity         int    `json:"quantity"`
	PurchaseState    *int   `json:"purchaseState"`
	PurchaseType     *int   `json:"purchaseType"`
	ConsumptionState int    `json:"consumptionState"`
	AccountID        string `json:"obfuscatedExternalAccountId"`
	ProfileID        string `json:"obfuscatedExternalProfileId"`
}

func (p productPurchase) hasState(purchaseState int) bool {
	return p.PurchaseState != nil && *p.PurchaseState == purchaseState
}

// VerifyReceipt looks up the purchase that receiptJSON names. The purchase's obfuscated account ID
// is the buyer's user ID, and its obfuscated profile ID is the order ID, which implies the buyer.
func (c *Client) VerifyReceipt(ctx context.Context, receiptJSON string) (payment.Purchase, error) {
	receipt, err := parseReceipt(receiptJSON)
	if err != nil {
		return payment.Purchase{}, err
	}
	var purchase productPurchase
	err = c.callAPI(ctx, http.MethodGet, buildPurchasePath(receipt.ProductID, receipt.PurchaseToken), &purchase)
	if refusal, ok := errors.AsType[*statusError](err); ok && slices.Contains(unknownPurchaseStatuses, refusal.status) {
		return payment.Purchase{}, fmt.Errorf("%w: %w", payment.ErrInvalidReceipt, err)
	}
	if err != nil {
		return payment.Purchase{}, fmt.Errorf("read purchase: %w", err)
	}
	if err := c.requirePaid(purchase); err != nil {
		return payment.Purchase{}, err
	}
	orderID, err := uuid.Parse(purchase.ProfileID)
	if err != nil || uuid.Validate(purchase.AccountID) != nil {
		return payment.Purchase{}, fmt.Errorf("%w: the obfuscated account ID or profile ID is not a UUID", payment.ErrInvalidReceipt)
	}
	return payment.Purchase{
		TransactionID: purchase.OrderID,
		OrderID:       orderID,
		ProductID:     cmp.Or(purchase.ProductID, receipt.ProductID),
		Quantity:      cmp.Or(purchase.Quantity, 1),
		Reference:     receipt.PurchaseToken,
	}, nil
}

// ConsumePurchase also acknowledges purchase, which Google would otherwise refund after 3 days.
func (c *Client) ConsumePurchase(ctx context.Context, purchase payment.Purchase) error {
	return c.settlePurchase(ctx, purchase, buildPurchasePath(purchase.ProductID, purchase.Reference)+":consume",
		func(current productPurchase) bool {
			return current.ConsumptionState == consumptionStateConsumed || current.hasState(purchaseStateCancelled)
		})
}

// RefundPurchase refunds the whole Play order of purchase.
func (c *Client) RefundPurchase(ctx context.Context, purchase payment.Purchase) error {
	return c.settlePurchase(ctx, purchase, "/orders/"+url.PathEscape(purchase.TransactionID)+":refund?revoke=true",
		func(current productPurchase) bool { return current.hasState(purchaseStateCancelled) })
}

// settlePurchase posts to path. The API refuses a repeated call, so a refusal counts as success
// when the purchase is already in the intended state.
func (c *Client) settlePurchase(ctx context.Context, purchase payment.Purchase, path string, isSettled func(productPurchase) bool) error {
	err := c.callAPI(ctx, http.MethodPost, path, nil)
	if err == nil {
		return nil
	}
	if _, isRefusal := errors.AsType[*statusError](err); isRefusal {
		var current productPurchase
		if c.callAPI(ctx, http.MethodGet, buildPurchasePath(purchase.ProductID, purchase.Reference), &current) == nil && isSettled(current) {
			return nil
		}
	}
	return fmt.Errorf("settle Play order %s: %w", purchase.TransactionID, err)
}

func (c *Client) requirePaid(purchase productPurchase) error {
	switch {
	case purchase.hasState(purchaseStatePending):
		return payment.ErrPurchasePending
	case !purchase.hasState(purchaseStatePurchased):
		return fmt.Errorf("%w: purchaseState is cancelled or missing", payment.ErrInvalidReceipt)
	case purchase.PurchaseType != nil && (*purchase.PurchaseType != purchaseTypeTest || !c.allowTestPurchases):
		return fmt.Errorf("%w: purchaseType %d marks a free purchase", payment.ErrInvalidReceipt, *purchase.PurchaseType)
	case purchase.OrderID == "":
		return fmt.Errorf("%w: orderId is missing", payment.ErrInvalidReceipt)
	}
	return nil
}

func parseReceipt(receiptJSON string) (result receipt, err error) {
	if err := json.Unmarshal([]byte(receiptJSON), &result); err != nil {
		return receipt{}, fmt.Errorf("%w: %w", payment.ErrInvalidReceipt, err)
	}
	if !identifierPattern.MatchString(result.ProductID) || !identifierPattern.MatchString(result.PurchaseToken) {
		return receipt{}, fmt.Errorf("%w: productId or purchaseToken is missing or malformed", payment.ErrInvalidReceipt)
	}
	return result, nil
}

func buildPurchasePath(productID, purchaseToken string) string {
	return "/purchases/products/" + url.PathEscape(productID) + "/tokens/" + url.PathEscape(purchaseToken)
}
