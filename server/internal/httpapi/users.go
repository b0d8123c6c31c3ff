package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) GetCurrentUser(c *gin.Context) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.User, error) { return s.Users.GetUser(ctx, getActor(c).ID) })
}

func (s *server) UpdateProfile(c *gin.Context) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.ProfileInput) (api.User, error) {
		return s.Users.UpdateProfile(ctx, getActor(c).ID, input)
	})
}

func (s *server) GetAccountDeletion(c *gin.Context) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AccountDeletion, error) {
		return s.Users.GetDeletion(ctx, getActor(c).ID)
	})
}

func (s *server) DeleteAccount(c *gin.Context, params api.DeleteAccountParams) {
	respondNoContent(c, func(ctx context.Context) error { return s.Users.DeleteAccount(ctx, getActor(c), params.ForfeitCents) })
}

func (s *server) ListUsers(c *gin.Context, params api.ListUsersParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AdminUserPage, error) { return s.Users.ListUsers(ctx, params) })
}

func (s *server) GetAdminUser(c *gin.Context, userID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AdminUser, error) { return s.Users.GetAdminUser(ctx, userID) })
}

func (s *server) SetUserRole(c *gin.Context, userID uuid.UUID) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.RoleInput) (api.AdminUser, error) {
		return s.Users.SetRole(ctx, getActor(c).ID, userID, input.Role)
	})
}

func (s *server) CorrectBirthDate(c *gin.Context, userID uuid.UUID) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.BirthDateInput) (api.AdminUser, error) {
		return s.Users.CorrectBirthDate(ctx, getActor(c).ID, userID, input.BirthDate.Time)
	})
}

func (s *server) ListAuditEntries(c *gin.Context, params api.ListAuditEntriesParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.AuditEntryPage, error) {
		return s.Users.ListAuditEntries(ctx, params.Cursor)
	})
}
