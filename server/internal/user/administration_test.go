package user_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

func listUserIDs(admin *testutil.Client, query string) []uuid.UUID {
	page := testutil.Decode[api.AdminUserPage](admin.Get("/admin/users?" + query))
	return database.MapRows(page.Items, func(user api.AdminUser) uuid.UUID { return user.ID })
}

func listAuditEntries(admin *testutil.Client) []api.AuditEntry {
	return testutil.Decode[api.AuditEntryPage](admin.Get("/admin/audit-entries")).Items
}

func correctBirthDate(admin *testutil.Client, userID uuid.UUID, birthDate string) testutil.Response {
	return admin.Put("/admin/users/"+userID.String()+"/birth-date", map[string]string{"birthDate": birthDate})
}

func TestListUsersMatchesPartOfNameOrAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	guest, _ := server.SignIn("nightowl@example.com", nil)
	updateProfile(guest, "Jonas Okafor", "2001-05-09").RequireStatus(http.StatusOK)

	for _, search := range []string{"OKAF", " NightOwl@ "} {
		assert.Equal(t, []uuid.UUID{guest.UserID}, listUserIDs(admin, "search="+url.QueryEscape(search)), search)
	}
}

func TestListUsersTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	admin := testutil.NewServer(t).CreateUser(api.RoleAdmin)

	for _, search := range []string{"%", "_", `\M`} {
		assert.Empty(t, listUserIDs(admin, "search="+url.QueryEscape(search)), search)
	}
}

func TestListUsersFiltersByRole(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	cashier := server.CreateUser(api.RoleCashier)

	assert.Equal(t, []uuid.UUID{cashier.UserID}, listUserIDs(server.CreateUser(api.RoleAdmin), "role=cashier"))
}

func TestListUsersPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	for range pagination.PageSize {
		server.CreateGuest(0)
	}

	firstPage := testutil.Decode[api.AdminUserPage](admin.Get("/admin/users"))

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, []uuid.UUID{admin.UserID}, listUserIDs(admin, "cursor="+*firstPage.NextCursor))
}

func TestGetAdminUserShowsBalanceAndShortfall(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(1250)
	server.ExecSQL(`UPDATE wallets SET shortfall_cents = 300 WHERE user_id = $1`, guest.UserID)

	user := testutil.Decode[api.AdminUser](server.CreateUser(api.RoleAdmin).Get("/admin/users/" + guest.UserID.String()))

	assert.Equal(t, 1250, user.BalanceCents)
	assert.Equal(t, 300, user.ShortfallCents)
}

func TestCorrectBirthDateReplacesLockedDate(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)

	correctBirthDate(server.CreateUser(api.RoleAdmin), guest.UserID, "1999-03-14").RequireStatus(http.StatusOK)

	assert.Equal(t, "1999-03-14", getCurrentUser(guest).BirthDate.String())
}

func TestCorrectBirthDateIsLoggedWithBothDates(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)

	correctBirthDate(admin, server.CreateGuest(0).UserID, "1999-03-14").RequireStatus(http.StatusOK)

	entries := listAuditEntries(admin)
	require.Len(t, entries, 1)
	assert.Equal(t, "From 2000-03-14 to 1999-03-14", entries[0].Detail)
}

func TestCorrectBirthDateRejectsFutureDate(t *testing.T) {
	t.Parallel()
	admin := testutil.NewServer(t).CreateUser(api.RoleAdmin)

	refusal := correctBirthDate(admin, admin.UserID, "2030-01-01").RequireRefusal(api.ErrorCodeValidationFailed)

	assert.Contains(t, refusal.Fields, "birthDate")
}

func TestListAuditEntriesPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	setRole(admin, server.CreateGuest(0).UserID, api.RoleDoor).RequireStatus(http.StatusOK)
	for range pagination.PageSize {
		setRole(admin, server.CreateGuest(0).UserID, api.RoleCashier).RequireStatus(http.StatusOK)
	}

	firstPage := testutil.Decode[api.AuditEntryPage](admin.Get("/admin/audit-entries"))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := testutil.Decode[api.AuditEntryPage](admin.Get("/admin/audit-entries?cursor=" + *firstPage.NextCursor))

	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, "From guest to door", lastPage.Items[0].Detail)
}
