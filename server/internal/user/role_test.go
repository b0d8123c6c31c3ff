package user_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

const countAdminsSQL = `SELECT count(*) FROM users WHERE role = 'admin'`

func setRole(admin *testutil.Client, userID uuid.UUID, role api.Role) testutil.Response {
	return admin.Put("/admin/users/"+userID.String()+"/role", api.RoleInput{Role: role})
}

func TestSetRolePromotionAppliesToExistingToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)

	setRole(server.CreateUser(api.RoleAdmin), guest.UserID, api.RoleAdmin).RequireStatus(http.StatusOK)

	guest.Get("/admin/users").RequireStatus(http.StatusOK)
}

func TestSetRoleDemotionAppliesToExistingToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	formerAdmin := server.CreateUser(api.RoleAdmin)

	setRole(server.CreateUser(api.RoleAdmin), formerAdmin.UserID, api.RoleDoor).RequireStatus(http.StatusOK)

	formerAdmin.Get("/admin/users").RequireRefusal(api.ErrorCodeForbidden)
}

func TestSetRoleRejectsDemotionOfLastAdmin(t *testing.T) {
	t.Parallel()
	admin := testutil.NewServer(t).CreateUser(api.RoleAdmin)

	setRole(admin, admin.UserID, api.RoleGuest).RequireRefusal(api.ErrorCodeLastAdmin)
}

func TestSetRoleKeepsOneAdminUnderConcurrentDemotions(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admins := make([]*testutil.Client, 6)
	for index := range admins {
		admins[index] = server.CreateUser(api.RoleAdmin)
	}

	responses := testutil.SendConcurrently(len(admins), func(index int) testutil.Response {
		return setRole(admins[index], admins[index].UserID, api.RoleGuest)
	})

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 5, api.ErrorCodeLastAdmin: 1}, testutil.CountOutcomes(responses))
	assert.Equal(t, 1, server.QueryInt(countAdminsSQL))
}

func TestSetRoleRejectsUnknownUser(t *testing.T) {
	t.Parallel()
	admin := testutil.NewServer(t).CreateUser(api.RoleAdmin)

	setRole(admin, uuid.New(), api.RoleDoor).RequireRefusal(api.ErrorCodeNotFound)
}

func TestSetRoleIsLoggedWithActorAndSubject(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	guest, _ := server.SignIn("guest@example.com", nil)

	setRole(admin, guest.UserID, api.RoleCashier).RequireStatus(http.StatusOK)

	entries := listAuditEntries(admin)
	require.Len(t, entries, 1)
	assert.Equal(t, api.AuditEntry{
		ID:        entries[0].ID,
		Action:    api.AuditActionRoleChanged,
		Actor:     &api.AuditUser{ID: admin.UserID, Name: "Mara Lindqvist"},
		Subject:   &api.AuditUser{ID: guest.UserID, Name: "guest@example.com"},
		Detail:    "From guest to cashier",
		CreatedAt: testutil.StartTime,
	}, entries[0])
}

func TestSetRoleLogsNothingForUnchangedRole(t *testing.T) {
	t.Parallel()
	admin := testutil.NewServer(t).CreateUser(api.RoleAdmin)

	setRole(admin, admin.UserID, api.RoleAdmin).RequireStatus(http.StatusOK)

	assert.Empty(t, listAuditEntries(admin))
}

func TestGrantRoleCreatesFirstAdmin(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	require.NoError(t, server.Services.Users.GrantRole(t.Context(), " Owner@Example.com", api.RoleAdmin))

	_, session := server.SignIn("owner@example.com", nil)
	assert.Equal(t, api.RoleAdmin, session.User.Role)
}

func TestGrantRoleRejectsUnknownRole(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	assert.ErrorContains(t, server.Services.Users.GrantRole(t.Context(), "owner@example.com", "owner"), string(api.ErrorCodeValidationFailed))
}
