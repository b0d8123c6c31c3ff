package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

var allRoles = []api.Role{api.RoleGuest, api.RoleDoor, api.RoleCashier, api.RoleAdmin}

func TestEveryOperationAdmitsExactlyItsRoles(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, operation := range listOperations(t) {
		for _, role := range allRoles {
			status := operation.send(server.CreateUser(role), operation.newSampleRequest()).Status

			isAllowed := operation.allowsRole("public") || operation.allowsRole(string(role))
			assert.Equal(t, !isAllowed, status == http.StatusForbidden, "%s as %s: status %d", operation, role, status)
			assert.Less(t, status, http.StatusInternalServerError, "%s as %s", operation, role)
		}
	}
}

func TestEveryPrivateOperationNeedsToken(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).NewAnonymousClient()

	for _, operation := range listOperations(t) {
		status := operation.send(client, operation.newSampleRequest()).Status

		assert.Equal(t, !operation.allowsRole("public"), status == http.StatusUnauthorized, "%s: status %d", operation, status)
	}
}

func TestContractKeepsLowerRolesOutOfAdminAndStaffPaths(t *testing.T) {
	t.Parallel()
	excludedRolesByPrefix := map[string][]string{"/admin/": {"public", "guest", "door", "cashier"}, "/staff/": {"public", "guest"}}

	for _, operation := range listOperations(t) {
		for prefix, excludedRoles := range excludedRolesByPrefix {
			for _, role := range excludedRoles {
				assert.False(t, strings.HasPrefix(operation.path, prefix) && operation.allowsRole(role), "%s allows %s", operation, role)
			}
		}
	}
}
