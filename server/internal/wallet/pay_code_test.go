package wallet_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestGetPayCodeRotatesAfter30Seconds(t *testing.T) {
	t.Parallel()
	payCode := testutil.Decode[api.PayCode](newFixture(t, 0).guest.Get("/wallet/pay-code"))

	assert.Equal(t, testutil.StartTime.Add(30*time.Second), payCode.RotatesAt)
}

func TestGetPayCodeReturnsLatestTransaction(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	chargeID := getTransactionID(f.chargeGuest(1250))

	payCode := testutil.Decode[api.PayCode](f.guest.Get("/wallet/pay-code"))

	require.NotNil(t, payCode.LatestTransaction)
	assert.Equal(t, chargeID, payCode.LatestTransaction.ID)
	assert.Equal(t, 1750, payCode.Wallet.BalanceCents)
}

func TestPayCodeIsValidFor60Seconds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	input := f.newChargeInput(500)
	f.Clock.Advance(60 * time.Second)

	f.cashier.Post("/staff/charge", input).RequireStatus(http.StatusCreated)
}

func TestPayCodeExpiresAfter60Seconds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	input := f.newChargeInput(500)
	f.Clock.Advance(61 * time.Second)

	f.cashier.Post("/staff/charge", input).RequireRefusal(api.ErrorCodeQRExpired)
}

func TestPayCodeIsUsedUpByAnyLaterOperation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	input := f.newChargeInput(500)
	f.Clock.Advance(time.Second)
	f.topUpGuest(1000).RequireStatus(http.StatusCreated)
	f.chargeGuest(100).RequireStatus(http.StatusCreated)

	f.cashier.Post("/staff/charge", input).RequireRefusal(api.ErrorCodePayCodeUsed)
}

func TestPayCodeStaysUsableAfterRefusedCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 500)
	input := f.newChargeInput(800)
	f.cashier.Post("/staff/charge", input).RequireRefusal(api.ErrorCodeInsufficientBalance)
	input.AmountCents = 500

	f.cashier.Post("/staff/charge", input).RequireStatus(http.StatusCreated)
}

func TestPayCodeRejectsForeignPayloads(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	input := f.newChargeInput(500)
	fields := strings.Split(input.QRPayload, ".")
	replaceID := func(id uuid.UUID) string {
		return strings.Replace(strings.Join(fields, "."), fields[2], strings.ReplaceAll(id.String(), "-", ""), 1)
	}

	for _, input.QRPayload = range []string{
		"",
		"https://example.com/menu",
		strings.Replace(input.QRPayload, ".P.", ".T.", 1),
		replaceID(uuid.New()),
		replaceID(f.CreateGuest(3000).UserID),
	} {
		f.cashier.Post("/staff/charge", input).RequireRefusal(api.ErrorCodeQRInvalid)
	}
}
