package database

import (
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"nightjar/internal/apperror"
)

const sqlStateDeadlockDetected = "40P01"

// ConstraintErrors maps the name of a constraint to the refusal that its violation stands for.
type ConstraintErrors map[string]error

// Translate returns the refusal for the constraint that err violates, and otherwise err itself.
func (refusals ConstraintErrors) Translate(err error) error {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		if refusal, isMapped := refusals[postgresError.ConstraintName]; isMapped {
			return refusal
		}
	}
	return err
}

// IsNoRows reports whether a :one query matched no row.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// TranslateNoRows returns NOT_FOUND for resourceName when a :one query matched no row, and
// otherwise err itself.
func TranslateNoRows(err error, resourceName string) error {
	if IsNoRows(err) {
		return apperror.NewNotFound(resourceName)
	}
	return err
}

func isDeadlock(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == sqlStateDeadlockDetected
}
