package database

import (
	"context"

	"github.com/jackc/pgx/v5"

	"nightjar/internal/database/sqlc"
)

// QueryInSnapshot runs read-only queries that all see the database as of the first one.
func QueryInSnapshot[Result any](ctx context.Context, db *DB, operation func(queries *sqlc.Queries) (Result, error)) (Result, error) {
	var result Result
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, db.pools.selectPool(ctx), options, func(tx pgx.Tx) (err error) {
		result, err = operation(sqlc.New(tx))
		return err
	})
	return result, err
}
