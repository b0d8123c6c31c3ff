package bonus_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

func listVouchers(guest *testutil.Client) api.VoucherPage {
	return testutil.Decode[api.VoucherPage](guest.Get("/vouchers"))
}

func (f fixture) createVoucher() api.Voucher {
	f.GrantCoins(f.guest, 40)
	return testutil.Decode[api.Voucher](f.redeemReward(f.createReward(40)))
}

func requestVoucherPayloads(guest *testutil.Client, voucher api.Voucher) testutil.Response {
	return guest.Get(fmt.Sprintf("/vouchers/%s/qr-payloads", voucher.ID))
}

// getVoucherPayload assembles the payload at index of a voucher's series.
func (f fixture) getVoucherPayload(voucher api.Voucher, index int) string {
	const macLength = 22
	series := testutil.Decode[api.QRPayloads](requestVoucherPayloads(f.guest, voucher)).Series[0]
	timestamp := series.FirstTimestamp + int64(index*series.StepSeconds)
	return fmt.Sprintf("%s.%d.%s", series.Prefix, timestamp, series.Macs[index*macLength:(index+1)*macLength])
}

func scanVoucher(staff *testutil.Client, qrPayload string, options ...testutil.RequestOption) testutil.Response {
	return staff.Post("/staff/vouchers/scan", api.VoucherScanInput{QRPayload: qrPayload}, options...)
}

func TestListVouchersOmitsVouchersOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createVoucher()

	assert.Empty(t, listVouchers(f.CreateGuest(0)).Items)
}

func TestListVouchersKeepsTitleOfEditedReward(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.GrantCoins(f.guest, 40)
	reward, input := f.createReward(40), newRewardInput(40)
	f.redeemReward(reward).RequireStatus(http.StatusCreated)
	input.Title = "Glass of water"

	f.updateReward(reward, input).RequireStatus(http.StatusOK)

	assert.Equal(t, "House cocktail", listVouchers(f.guest).Items[0].Title)
}

func TestListVouchersPagesUnusedVouchersFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	oldestVoucher := f.createVoucher()
	for range pagination.PageSize {
		f.createVoucher()
	}
	usedVoucher := f.createVoucher()
	scanVoucher(f.admin, f.getVoucherPayload(usedVoucher, 0)).RequireStatus(http.StatusOK)
	usedVoucher.UsedAt = &testutil.StartTime

	firstPage := listVouchers(f.guest)
	require.NotNil(t, firstPage.NextCursor)
	secondPage := testutil.Decode[api.VoucherPage](f.guest.Get("/vouchers?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.Voucher{oldestVoucher, usedVoucher}, secondPage.Items)
}

func TestGetVoucherQRPayloadsHidesVoucherOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	requestVoucherPayloads(f.CreateGuest(0), f.createVoucher()).RequireRefusal(api.ErrorCodeNotFound)
}

func TestGetVoucherQRPayloadsRejectsUsedVoucher(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	voucher := f.createVoucher()
	scanVoucher(f.admin, f.getVoucherPayload(voucher, 0)).RequireStatus(http.StatusOK)

	requestVoucherPayloads(f.guest, voucher).RequireRefusal(api.ErrorCodeVoucherUsed)
}

func TestGetVoucherQRPayloadsCoversFiveMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	lastPayload := f.getVoucherPayload(f.createVoucher(), 9)
	f.Clock.Advance(5 * time.Minute)

	assert.Equal(t, api.VoucherScanResultValid, testutil.Decode[api.VoucherScan](scanVoucher(f.admin, lastPayload)).Result)
}

func TestScanVoucherReportsWhenAndByWhomItWasUsed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	door, payload := f.CreateUser(api.RoleDoor), f.getVoucherPayload(f.createVoucher(), 0)
	f.ExecSQL(`UPDATE users SET display_name = 'Henrik' WHERE id = $1`, door.UserID)
	scanVoucher(door, payload).RequireStatus(http.StatusOK)
	f.Clock.Advance(10 * time.Second)

	assert.Equal(t, api.VoucherScan{
		Result:     api.VoucherScanResultAlreadyUsed,
		Title:      "House cocktail",
		Icon:       api.RewardIconDrink,
		GuestName:  "Mara Lindqvist",
		UsedAt:     testutil.StartTime,
		UsedByName: "Henrik",
	}, testutil.Decode[api.VoucherScan](scanVoucher(f.CreateUser(api.RoleCashier), payload)))
}

func TestScanVoucherIsValidOnceForConcurrentScans(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	payload := f.getVoucherPayload(f.createVoucher(), 0)

	countsByResult := map[api.VoucherScanResult]int{}
	for _, response := range testutil.SendConcurrently(10, func(int) testutil.Response { return scanVoucher(f.admin, payload) }) {
		countsByResult[testutil.Decode[api.VoucherScan](response).Result]++
	}

	assert.Equal(t, map[api.VoucherScanResult]int{api.VoucherScanResultValid: 1, api.VoucherScanResultAlreadyUsed: 9}, countsByResult)
}

func TestScanVoucherIsValidAgainForRetriedKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	payload, key := f.getVoucherPayload(f.createVoucher(), 0), testutil.WithIdempotencyKey(uuid.New())
	scanVoucher(f.admin, payload, key).RequireStatus(http.StatusOK)
	f.Clock.Advance(time.Hour)

	assert.Equal(t, api.VoucherScanResultValid, testutil.Decode[api.VoucherScan](scanVoucher(f.admin, payload, key)).Result)
}

func TestScanVoucherRejectsExpiredPayload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	payload := f.getVoucherPayload(f.createVoucher(), 0)
	f.Clock.Advance(61 * time.Second)

	scanVoucher(f.admin, payload).RequireRefusal(api.ErrorCodeQRExpired)
}

func TestScanVoucherRejectsForeignPayloads(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	payCode := f.guest.GetPayCodePayload()

	for _, payload := range []string{"https://example.com/menu", payCode, strings.Replace(payCode, ".P.", ".R.", 1)} {
		scanVoucher(f.admin, payload).RequireRefusal(api.ErrorCodeQRInvalid)
	}
}

func TestScanVoucherRejectsOwnVoucherAndLeavesItUnused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.guest = f.CreateUser(api.RoleCashier)

	scanVoucher(f.guest, f.getVoucherPayload(f.createVoucher(), 0)).RequireRefusal(api.ErrorCodeOwnVoucher)

	assert.Nil(t, listVouchers(f.guest).Items[0].UsedAt)
}

func TestScanVoucherRejectsDeletedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	payload := f.getVoucherPayload(f.createVoucher(), 0)
	f.MarkAccountDeleted(f.guest)

	scanVoucher(f.admin, payload).RequireRefusal(api.ErrorCodeWalletClosed)
}
