package content_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func TestListDJsSortsByNameIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	teo, ilka, emile := server.CreateDJ("Teo Halvik"), server.CreateDJ("ilka"), server.CreateDJ("Émile")

	assert.Equal(t, []api.DJ{emile, ilka, teo}, testutil.Decode[[]api.DJ](server.NewAnonymousClient().Get("/djs")))
}

func TestGetDJListsOnlyUnfinishedSetsAtPublishedEvents(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	dj, tonight, draft := server.CreateDJ("Nuvia Kess"), server.CreateTonightEvent(), server.CreateTonightEvent()
	finished := server.CreateSlot(tonight.ID, dj.ID, tonight.StartsAt)
	current := server.CreateSlot(tonight.ID, dj.ID, finished.EndsAt)
	server.CreateSlot(draft.ID, dj.ID, current.EndsAt)
	server.SetEventStatus(draft.ID, api.EventStatusDraft)
	server.Clock.Set(current.StartsAt.Add(time.Minute))

	profile := testutil.Decode[api.DJProfile](server.NewAnonymousClient().Get("/djs/" + dj.ID.String()))

	expectedSet := api.DJSet{SlotID: current.ID, Event: tonight, Floor: current.Floor, StartsAt: current.StartsAt, EndsAt: current.EndsAt}
	assert.Equal(t, api.DJProfile{DJ: dj, UpcomingSets: []api.DJSet{expectedSet}}, profile)
}

func TestCreateDJDropsRepeatedGenres(t *testing.T) {
	t.Parallel()
	_, admin := newServerWithAdmin(t)

	dj := testutil.Decode[api.DJ](admin.Post("/admin/djs", api.DJInput{Name: "Nuvia Kess", Genres: []string{"House ", "Disco", "house"}}))

	assert.Equal(t, []string{"House", "Disco"}, dj.Genres)
}

func TestUpdateDJRejectsOutdatedVersion(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)
	path, input := testutil.FormatEditPath("djs", server.CreateDJ("Nuvia").ID, 1), api.DJInput{Name: "Nuvia Kess", Genres: []string{}}
	admin.Put(path, input).RequireStatus(http.StatusOK)

	admin.Put(path, input).RequireRefusal(api.ErrorCodeEditConflict)
}

func TestDeleteDJRejectsDJWithUpcomingSet(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)
	dj, tonight := server.CreateDJ("Nuvia Kess"), server.CreateTonightEvent()
	server.CreateSlot(tonight.ID, dj.ID, tonight.StartsAt)

	admin.Delete("/admin/djs/" + dj.ID.String()).RequireRefusal(api.ErrorCodeDJHasUpcomingSets)
}

func TestDeleteDJRemovesDJWithOnlyPastSets(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)
	dj, tonight := server.CreateDJ("Nuvia Kess"), server.CreateTonightEvent()
	server.Clock.Set(server.CreateSlot(tonight.ID, dj.ID, tonight.StartsAt).EndsAt)

	admin.Delete("/admin/djs/" + dj.ID.String()).RequireStatus(http.StatusNoContent)

	admin.Get("/djs/" + dj.ID.String()).RequireRefusal(api.ErrorCodeNotFound)
}
