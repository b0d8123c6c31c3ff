package content_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

var faqEntryInput = api.FAQEntryInput{Category: "Tickets", Question: "Where is my ticket?", Answer: "In the Tickets tab."}

func createFAQEntry(admin *testutil.Client) api.FAQEntry {
	return testutil.Decode[api.FAQEntry](admin.Post("/admin/faq", faqEntryInput))
}

func listFAQEntries(server *testutil.Server) []api.FAQEntry {
	return testutil.Decode[[]api.FAQEntry](server.NewAnonymousClient().Get("/faq"))
}

func TestCreateFAQEntryAppendsIt(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)

	first, second := createFAQEntry(admin), createFAQEntry(admin)

	assert.Equal(t, []api.FAQEntry{first, second}, listFAQEntries(server))
}

func TestReorderFAQEntriesChangesPublicOrder(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)
	first, second, third := createFAQEntry(admin), createFAQEntry(admin), createFAQEntry(admin)

	admin.Post("/admin/faq/reorder", api.FAQOrderInput{EntryIds: []uuid.UUID{third.ID, first.ID, second.ID}}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.FAQEntry{third, first, second}, listFAQEntries(server))
}

func TestReorderFAQEntriesRequiresEveryEntryOnce(t *testing.T) {
	t.Parallel()
	_, admin := newServerWithAdmin(t)
	firstID, secondID := createFAQEntry(admin).ID, createFAQEntry(admin).ID

	for _, entryIDs := range [][]uuid.UUID{{secondID}, {secondID, secondID}, {secondID, firstID, uuid.New()}} {
		admin.Post("/admin/faq/reorder", api.FAQOrderInput{EntryIds: entryIDs}).RequireRefusal(api.ErrorCodeEditConflict)
	}
}

func TestUpdateFAQEntryRejectsOutdatedVersion(t *testing.T) {
	t.Parallel()
	_, admin := newServerWithAdmin(t)
	path := testutil.FormatEditPath("faq", createFAQEntry(admin).ID, 1)
	admin.Put(path, faqEntryInput).RequireStatus(http.StatusOK)

	admin.Put(path, faqEntryInput).RequireRefusal(api.ErrorCodeEditConflict)
}

func TestDeleteFAQEntryRemovesIt(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)

	admin.Delete("/admin/faq/" + createFAQEntry(admin).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listFAQEntries(server))
}
