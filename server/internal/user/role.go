package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/audit"
	"nightjar/internal/auth"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
)

var errLastAdmin = apperror.NewConflict(api.ErrorCodeLastAdmin, "the last admin cannot be demoted; make another user an admin first")

// SetRole assigns a role on behalf of the admin adminID.
func (s *Service) SetRole(ctx context.Context, adminID, userID uuid.UUID, role api.Role) (api.AdminUser, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.AdminUser, error) {
		if err := lockRoles(ctx, tx); err != nil {
			return api.AdminUser{}, err
		}
		if err := s.changeRole(ctx, tx, &adminID, userID, role); err != nil {
			return api.AdminUser{}, err
		}
		return getAdminUser(ctx, tx.Queries, userID)
	})
}

// GrantRole assigns a role from the command line, and creates the account if the address has none.
func (s *Service) GrantRole(ctx context.Context, email string, role api.Role) error {
	email, err := mail.NormalizeAddress("email", email)
	if err != nil {
		return err
	}
	if !role.Valid() {
		return apperror.NewInvalidField("role", fmt.Sprintf("expected guest, door, cashier or admin, not %q", role))
	}
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := lockRoles(ctx, tx); err != nil {
			return err
		}
		account, err := auth.FindOrCreateUser(ctx, tx, email, s.clock.Now())
		if err != nil {
			return err
		}
		return s.changeRole(ctx, tx, nil, account.ID, role)
	})
}

// changeRole requires lockRoles.
func (s *Service) changeRole(ctx context.Context, tx *database.Tx, actorID *uuid.UUID, userID uuid.UUID, role api.Role) error {
	account, err := lockUser(ctx, tx, userID)
	if err != nil || account.Role == sqlc.UserRole(role) {
		return err
	}
	isLastAdmin, err := checkLastAdmin(ctx, tx.Queries, account)
	if err != nil {
		return err
	}
	if isLastAdmin {
		return errLastAdmin
	}
	if err := tx.UpdateUserRole(ctx, sqlc.UpdateUserRoleParams{ID: userID, Role: sqlc.UserRole(role)}); err != nil {
		return fmt.Errorf("set role of user %s to %s: %w", userID, role, err)
	}
	return audit.Record(ctx, tx, audit.Entry{
		ActorID:       actorID,
		Action:        audit.ActionRoleChanged,
		SubjectUserID: &userID,
		Detail:        fmt.Sprintf("From %s to %s", account.Role, role),
		CreatedAt:     s.clock.Now(),
	})
}

// lockRoles serializes whatever can remove an admin, so two admins cannot each count on the other.
func lockRoles(ctx context.Context, tx *database.Tx) error {
	return tx.Pipelined.AcquireExclusiveLock(ctx, "roles")
}

func checkLastAdmin(ctx context.Context, queries *sqlc.Queries, account sqlc.User) (isLastAdmin bool, err error) {
	if account.Role != sqlc.UserRoleAdmin {
		return false, nil
	}
	adminCount, err := queries.CountAdmins(ctx)
	if err != nil {
		return false, fmt.Errorf("count admins: %w", err)
	}
	return adminCount == 1, nil
}
