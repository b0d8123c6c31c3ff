package wallet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func resolveRequest(staff *testutil.Client, operation api.CashierOperation, key uuid.UUID) testutil.Response {
	return staff.Post("/staff/requests/resolve", api.PendingCashierRequest{Operation: operation, IdempotencyKey: key})
}

func TestResolveCashierRequestReturnsReceiptOfEachOperation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	key := uuid.New()
	keyOption := testutil.WithIdempotencyKey(key)
	charge := f.chargeGuest(500, keyOption)
	testCases := []struct {
		operation api.CashierOperation
		staff     *testutil.Client
		response  testutil.Response
	}{
		{api.CashierOperationChargeWallet, f.cashier, charge},
		{api.CashierOperationTopUpWalletAtVenue, f.cashier, f.topUpGuest(1000, keyOption)},
		{api.CashierOperationReverseWalletTransaction, f.cashier, reverseTransaction(f.cashier, getTransactionID(charge), keyOption)},
		{api.CashierOperationPayOutWallet, f.admin, f.payOutGuest(keyOption)},
	}
	restartedServer := f.StartInstance()

	for _, testCase := range testCases {
		outcome := testutil.Decode[api.CashierRequestOutcome](resolveRequest(testCase.staff.ConnectTo(restartedServer), testCase.operation, key))

		assert.Equal(t, api.CashierRequestOutcome{
			Status: api.CashierRequestOutcomeStatusCompleted, Receipt: new(testutil.Decode[api.CashierReceipt](testCase.response)),
		}, outcome, testCase.operation)
	}
}

func TestResolveCashierRequestReportsUnusedKeyAsVoidedRepeatedly(t *testing.T) {
	t.Parallel()
	cashier, key := newFixture(t, 0).cashier, uuid.New()

	for range 2 {
		outcome := testutil.Decode[api.CashierRequestOutcome](resolveRequest(cashier, api.CashierOperationChargeWallet, key))

		assert.Equal(t, api.CashierRequestOutcome{Status: api.CashierRequestOutcomeStatusVoided}, outcome)
	}
}

func TestResolveCashierRequestBlocksDelayedRequest(t *testing.T) {
	t.Parallel()
	f, key := newFixture(t, 3000), uuid.New()
	resolveRequest(f.cashier, api.CashierOperationChargeWallet, key).RequireStatus(http.StatusOK)

	f.chargeGuest(500, testutil.WithIdempotencyKey(key)).RequireRefusal(api.ErrorCodeIdempotencyKeyReused)

	assert.Equal(t, 3000, f.guest.GetWallet().BalanceCents)
}

func TestResolveCashierRequestHidesReceiptOfAnotherCashier(t *testing.T) {
	t.Parallel()
	f, key := newFixture(t, 3000), uuid.New()
	f.chargeGuest(500, testutil.WithIdempotencyKey(key)).RequireStatus(http.StatusCreated)

	outcome := testutil.Decode[api.CashierRequestOutcome](resolveRequest(f.CreateUser(api.RoleCashier), api.CashierOperationChargeWallet, key))

	assert.Nil(t, outcome.Receipt)
}

func TestResolveCashierRequestAgreesWithConcurrentCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3000)
	expectedBalanceCents := 3000

	for range 20 {
		input, key := f.newChargeInput(100), uuid.New()
		responses := testutil.SendConcurrently(2, func(index int) testutil.Response {
			if index == 0 {
				return resolveRequest(f.cashier, api.CashierOperationChargeWallet, key)
			}
			return f.cashier.Post("/staff/charge", input, testutil.WithIdempotencyKey(key))
		})
		if testutil.Decode[api.CashierRequestOutcome](responses[0]).Status == api.CashierRequestOutcomeStatusCompleted {
			expectedBalanceCents -= 100
		}
	}

	assert.Equal(t, expectedBalanceCents, f.guest.GetWallet().BalanceCents)
}
