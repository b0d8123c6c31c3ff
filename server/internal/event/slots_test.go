package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/testutil"
)

// newSlotFixture adds a set on the Main Floor from 23:00 to 01:00.
func newSlotFixture(t *testing.T) (fixture, api.Slot) {
	t.Helper()
	f := newFixture(t)
	return f, f.CreateSlot(f.tonight.ID, f.CreateDJ("Nuvia Kess").ID, f.tonight.StartsAt)
}

func TestCreateSlotRejectsOverlapOnFloorInAnyCase(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)
	input := testutil.NewSlotInput(slot.DJ.ID, slot.EndsAt.Add(-time.Minute))
	input.Floor = " MAIN floor "

	f.postSlot(input).RequireRefusal(api.ErrorCodeSlotOverlap)
}

func TestCreateSlotAllowsOverlapOnAnotherFloor(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)
	input := testutil.NewSlotInput(f.CreateDJ("Odo Marrow").ID, slot.StartsAt)
	input.Floor = "The Nest"

	f.postSlot(input).RequireStatus(http.StatusCreated)
}

func TestCreateSlotAdoptsExistingFloorSpelling(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)
	input := testutil.NewSlotInput(slot.DJ.ID, slot.EndsAt)
	input.Floor = "main floor"

	assert.Equal(t, "Main Floor", testutil.Decode[api.Slot](f.postSlot(input)).Floor)
}

func TestCreateSlotAcceptsOneOfConcurrentOverlappingSlots(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := testutil.NewSlotInput(f.CreateDJ("Nuvia Kess").ID, f.tonight.StartsAt)

	responses := testutil.SendConcurrently(5, func(int) testutil.Response { return f.postSlot(input) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeSlotOverlap: 4}, testutil.CountOutcomes(responses))
}

func TestCreateSlotRejectsTimesOutsideEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	djID := f.CreateDJ("Nuvia Kess").ID

	for _, startsAt := range []time.Time{f.tonight.DoorsAt.Add(-time.Minute), f.tonight.EndsAt.Add(-time.Hour)} {
		f.postSlot(testutil.NewSlotInput(djID, startsAt)).RequireRefusal(api.ErrorCodeSlotOutsideEvent)
	}
}

func TestCreateSlotRejectsEndBeforeStart(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)
	input := testutil.NewSlotInput(slot.DJ.ID, slot.EndsAt)
	input.EndsAt = slot.StartsAt

	assert.Contains(t, f.postSlot(input).RequireRefusal(api.ErrorCodeValidationFailed).Fields, "endsAt")
}

func TestCreateSlotRejectsUnknownDJ(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	refusal := f.postSlot(testutil.NewSlotInput(uuid.New(), f.tonight.StartsAt)).RequireRefusal(api.ErrorCodeValidationFailed)

	assert.Contains(t, refusal.Fields, "djId")
}

func TestUpdateSlotMayOverlapItsOldTimes(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)
	input := testutil.NewSlotInput(slot.DJ.ID, slot.StartsAt.Add(time.Hour))

	updated := testutil.Decode[api.Slot](f.admin.Put(testutil.FormatEditPath("slots", slot.ID, slot.Version), input))

	assert.Equal(t, input.StartsAt, updated.StartsAt)
}

func TestUpdateSlotRejectsOutdatedVersion(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)
	path, input := testutil.FormatEditPath("slots", slot.ID, slot.Version), testutil.NewSlotInput(slot.DJ.ID, slot.StartsAt)
	f.admin.Put(path, input).RequireStatus(http.StatusOK)

	f.admin.Put(path, input).RequireRefusal(api.ErrorCodeEditConflict)
}

func TestDeleteSlotRemovesIt(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)

	f.admin.Delete("/admin/slots/" + slot.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.getTonight().Slots)
}

func TestUpdateEventKeepsSlotsThatStillFit(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)
	input := f.newEventInput()
	input.StartsAt = input.DoorsAt

	assert.Equal(t, []api.Slot{slot}, testutil.Decode[api.AdminEvent](f.updateTonight(input)).Slots)
}

func TestUpdateEventMovesSlotsThatNoLongerFit(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)
	f.CreateSlot(f.tonight.ID, slot.DJ.ID, slot.EndsAt)
	input := f.newEventInput()
	input.DoorsAt, input.StartsAt, input.EndsAt = input.DoorsAt.Add(time.Hour), input.StartsAt.Add(time.Hour), input.EndsAt.Add(time.Hour)

	slots := testutil.Decode[api.AdminEvent](f.updateTonight(input)).Slots

	actualStarts := database.MapRows(slots, func(slot api.Slot) time.Time { return slot.StartsAt })
	assert.Equal(t, []time.Time{slot.StartsAt.Add(time.Hour), slot.EndsAt.Add(time.Hour)}, actualStarts)
}

func TestUpdateEventRejectsEndBeforeSlotEnd(t *testing.T) {
	t.Parallel()
	f, slot := newSlotFixture(t)
	input := f.newEventInput()
	input.EndsAt = slot.EndsAt.Add(-time.Minute)

	f.updateTonight(input).RequireRefusal(api.ErrorCodeSlotOutsideEvent)
}
