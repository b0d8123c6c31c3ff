package bonus_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

func (f fixture) updateRound(round api.AdminCodeRound, input api.CodeRoundInput) testutil.Response {
	return f.admin.Put(fmt.Sprintf("/admin/rounds/%s?version=%d", round.ID, round.Version), input)
}

func (f fixture) createRoundWithGuess() api.AdminCodeRound {
	round := f.createRound(0)
	submitGuess(f.guest, round, wrongGuess).RequireStatus(http.StatusCreated)
	return round
}

func TestRoundResponsesOmitSecretCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	creation := f.admin.Post("/admin/rounds", newRoundInput(0))
	round := testutil.Decode[api.AdminCodeRound](creation)
	responses := []testutil.Response{creation, f.updateRound(round, newRoundInput(0)), submitGuess(f.guest, round, wrongGuess)}
	submitGuess(f.CreateGuest(0), round, secretCode).RequireStatus(http.StatusCreated)

	for _, response := range append(responses, f.admin.Get("/admin/rounds"), f.admin.Get("/rounds/active"), f.guest.Get("/rounds/active")) {
		assert.Less(t, response.Status, http.StatusMultipleChoices)
		assert.NotContains(t, string(response.Body), `"`+secretCode+`"`)
	}
}

func TestCreateRoundDrawsCodeWhenOmitted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for index := range 5 {
		input := newRoundInput(time.Duration(index) * time.Hour)
		input.SecretCode = nil
		f.admin.Post("/admin/rounds", input).RequireStatus(http.StatusCreated)
	}

	assert.Greater(t, f.QueryInt(`SELECT count(DISTINCT secret_code) FROM code_rounds`), 1)
}

func TestCreateRoundAcceptsOneOfConcurrentOverlappingRounds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := testutil.SendConcurrently(8, func(index int) testutil.Response {
		return f.admin.Post("/admin/rounds", newRoundInput(time.Duration(index)*time.Minute))
	})

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeRoundOverlap: 7}, testutil.CountOutcomes(responses))
}

func TestCreateRoundRejectsInvalidEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	emptyRound := newRoundInput(time.Hour)
	emptyRound.EndsAt = emptyRound.StartsAt

	for _, input := range []api.CodeRoundInput{emptyRound, newRoundInput(-time.Hour)} {
		assert.Contains(t, f.admin.Post("/admin/rounds", input).RequireRefusal(api.ErrorCodeValidationFailed).Fields, "endsAt")
	}
}

func TestListAdminRoundsCountsGuessesAndNamesWinner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRoundWithGuess()
	submitGuess(f.CreateGuest(0), round, wrongGuess).RequireStatus(http.StatusCreated)
	submitGuess(f.guest, round, secretCode).RequireStatus(http.StatusCreated)
	round.Status, round.CrackedAt, round.WinnerName = api.CodeRoundStatusCracked, &testutil.StartTime, new("Mara Lindqvist")
	round.GuessCount, round.PlayerCount = 3, 2

	assert.Equal(t, []api.AdminCodeRound{round}, testutil.Decode[api.AdminCodeRoundPage](f.admin.Get("/admin/rounds")).Items)
}

func TestListAdminRoundsPagesLatestStartFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earliestRound := f.createRound(0)
	for index := range pagination.PageSize {
		f.createRound(time.Duration(index+1) * time.Hour)
	}

	firstPage := testutil.Decode[api.AdminCodeRoundPage](f.admin.Get("/admin/rounds"))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := testutil.Decode[api.AdminCodeRoundPage](f.admin.Get("/admin/rounds?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.AdminCodeRound{earliestRound}, secondPage.Items)
}

func TestUpdateRoundChangesCodeBeforeFirstGuess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round, input := f.createRound(0), newRoundInput(0)
	input.SecretCode = new("4242")

	f.updateRound(round, input).RequireStatus(http.StatusOK)

	assert.True(t, testutil.Decode[api.CodeRound](submitGuess(f.guest, round, "4242")).IsWinner)
}

func TestUpdateRoundKeepsOmittedCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round, input := f.createRoundWithGuess(), newRoundInput(0)
	input.SecretCode = nil

	f.updateRound(round, input).RequireStatus(http.StatusOK)

	assert.True(t, testutil.Decode[api.CodeRound](submitGuess(f.guest, round, secretCode)).IsWinner)
}

func TestUpdateRoundRejectsAnyCodeAfterFirstGuess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round, input := f.createRoundWithGuess(), newRoundInput(0)

	for _, input.SecretCode = range []*string{new("4242"), new(secretCode)} {
		f.updateRound(round, input).RequireRefusal(api.ErrorCodeRoundHasGuesses)
	}
}

func TestUpdateRoundRejectsPostponementAfterFirstGuess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := newRoundInput(time.Hour)
	input.SecretCode = nil

	f.updateRound(f.createRoundWithGuess(), input).RequireRefusal(api.ErrorCodeRoundHasGuesses)
}

func TestUpdateRoundEndsRoundEarly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round, input := f.createRoundWithGuess(), newRoundInput(0)
	f.Clock.Advance(time.Minute)
	input.SecretCode, input.EndsAt = nil, f.Clock.Now()

	assert.Equal(t, api.CodeRoundStatusEnded, testutil.Decode[api.AdminCodeRound](f.updateRound(round, input)).Status)
}

func TestUpdateRoundRejectsOverlap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRound(0)

	f.updateRound(f.createRound(time.Hour), newRoundInput(59*time.Minute)).RequireRefusal(api.ErrorCodeRoundOverlap)
}

func TestUpdateRoundRejectsClosedRound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRound(0)
	f.Clock.Set(round.EndsAt)

	f.updateRound(round, newRoundInput(time.Hour)).RequireRefusal(api.ErrorCodeRoundClosed)
}

func TestUpdateRoundRejectsOutdatedVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	round := f.createRound(0)
	f.updateRound(round, newRoundInput(0)).RequireStatus(http.StatusOK)

	f.updateRound(round, newRoundInput(0)).RequireRefusal(api.ErrorCodeEditConflict)
}

func TestDeleteRoundRemovesIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Delete("/admin/rounds/" + f.createRound(0).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Nil(t, getCodeGame(f.guest).Round)
}

func TestDeleteRoundRejectsRoundWithGuesses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Delete("/admin/rounds/" + f.createRoundWithGuess().ID.String()).RequireRefusal(api.ErrorCodeRoundHasGuesses)
}
