package bonus_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestGetActiveRoundIsEmptyWithoutRounds(t *testing.T) {
	t.Parallel()
	assert.Equal(t, api.CodeGame{}, getCodeGame(newFixture(t).guest))
}

func TestGetActiveRoundReturnsOnlyStartOfScheduledRound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRound(5 * time.Hour)
	nextRound := f.createRound(2 * time.Hour)

	assert.Equal(t, api.CodeGame{NextRoundStartsAt: &nextRound.StartsAt}, getCodeGame(f.guest))
}

func TestGetActiveRoundReturnsOwnGuessesInOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRound(0)
	submitGuess(f.guest, round, "7700").RequireStatus(http.StatusCreated)
	submitGuess(f.CreateGuest(0), round, "1234").RequireStatus(http.StatusCreated)
	submitGuess(f.guest, round, "0000").RequireStatus(http.StatusCreated)

	assert.Equal(t, &api.CodeRound{
		ID:                round.ID,
		Status:            api.CodeRoundStatusOpen,
		PrizeCoins:        500,
		StartsAt:          round.StartsAt,
		EndsAt:            round.EndsAt,
		MaximumGuessCount: 6,
		Guesses:           []api.Guess{{Value: "7700", ExactCount: 1, MisplacedCount: 2}, {Value: "0000", ExactCount: 1}},
	}, getCodeGame(f.guest).Round)
}

func TestGetActiveRoundReturnsMostRecentlyEndedRound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	latestRound := f.createRound(time.Hour)
	f.createRound(0)
	f.Clock.Advance(2 * time.Hour)

	round := getCodeGame(f.guest).Round

	assert.Equal(t, latestRound.ID, round.ID)
	assert.Equal(t, api.CodeRoundStatusEnded, round.Status)
}

func TestGetActiveRoundTellsWinnerFromOtherPlayers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submitGuess(f.guest, f.createRound(0), secretCode).RequireStatus(http.StatusCreated)

	otherPlayerRound := getCodeGame(f.CreateGuest(0)).Round

	assert.True(t, getCodeGame(f.guest).Round.IsWinner)
	assert.False(t, otherPlayerRound.IsWinner)
	assert.Equal(t, api.CodeRoundStatusCracked, otherPlayerRound.Status)
}

func TestGetActiveRoundPrefersOpenRoundOverCrackedRound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submitGuess(f.guest, f.createRound(0), secretCode).RequireStatus(http.StatusCreated)

	openRound := f.createRound(-30 * time.Minute)

	assert.Equal(t, openRound.ID, getCodeGame(f.guest).Round.ID)
}

func TestSubmitGuessRejectsSeventhGuess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRound(0)
	for range 6 {
		submitGuess(f.guest, round, wrongGuess).RequireStatus(http.StatusCreated)
	}

	submitGuess(f.guest, round, secretCode).RequireRefusal(api.ErrorCodeNoGuessesLeft)

	assert.Zero(t, f.guest.GetWallet().CoinBalance)
}

func TestSubmitGuessAwardsPrizeInFreshRound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	firstRound, freshRound := f.createRound(0), f.createRound(time.Hour)
	for range 6 {
		submitGuess(f.guest, firstRound, wrongGuess).RequireStatus(http.StatusCreated)
	}
	f.Clock.Advance(time.Hour)

	round := testutil.Decode[api.CodeRound](submitGuess(f.guest, freshRound, secretCode))

	assert.True(t, round.IsWinner)
	assert.Equal(t, api.Wallet{CoinBalance: 500}, f.guest.GetWallet())
}

func TestSubmitGuessHasOneWinnerAmongConcurrentCorrectGuesses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRound(0)
	players := make([]*testutil.Client, 20)
	for index := range players {
		players[index] = f.CreateGuest(0)
	}

	responses := testutil.SendConcurrently(len(players), func(index int) testutil.Response { return submitGuess(players[index], round, secretCode) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeRoundClosed: 19}, testutil.CountOutcomes(responses))
	assert.Equal(t, 500, f.QueryInt(`SELECT sum(coin_balance)::bigint FROM wallets`))
}

func TestSubmitGuessAcceptsSixOfConcurrentGuesses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRound(0)

	responses := testutil.SendConcurrently(20, func(int) testutil.Response { return submitGuess(f.guest, round, wrongGuess) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 6, api.ErrorCodeNoGuessesLeft: 14}, testutil.CountOutcomes(responses))
}

func TestSubmitGuessReturnsOriginalWinForRetriedKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round, key := f.createRound(0), testutil.WithIdempotencyKey(uuid.New())
	submitGuess(f.guest, round, secretCode, key).RequireStatus(http.StatusCreated)

	assert.True(t, testutil.Decode[api.CodeRound](submitGuess(f.guest, round, secretCode, key)).IsWinner)
	assert.Equal(t, 500, f.guest.GetWallet().CoinBalance)
}

func TestSubmitGuessRejectsValuesThatAreNotFourDigits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRound(0)

	for _, value := range []string{"", "123", "12345", "12a4", "-123", "123\n", "١٢٣٤"} {
		submitGuess(f.guest, round, value).RequireRefusal(api.ErrorCodeValidationFailed)
	}
}

func TestSubmitGuessRejectsScheduledRound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	submitGuess(f.guest, f.createRound(time.Second), secretCode).RequireRefusal(api.ErrorCodeRoundNotStarted)
}

func TestSubmitGuessRejectsEndedRound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRound(0)
	f.Clock.Set(round.EndsAt)

	submitGuess(f.guest, round, secretCode).RequireRefusal(api.ErrorCodeRoundClosed)
}

func TestSubmitGuessRejectsUnknownRound(t *testing.T) {
	t.Parallel()
	submitGuess(newFixture(t).guest, api.AdminCodeRound{ID: uuid.New()}, secretCode).RequireRefusal(api.ErrorCodeNotFound)
}

func TestSubmitGuessRejectsStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRound(0)

	for _, role := range []api.Role{api.RoleDoor, api.RoleCashier, api.RoleAdmin} {
		submitGuess(f.CreateUser(role), round, secretCode).RequireRefusal(api.ErrorCodeForbidden)
	}
}
