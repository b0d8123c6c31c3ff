// Package database connects to PostgreSQL and runs the generated queries in transactions.
package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"nightjar/internal/database/sqlc"
)

// DB runs single queries on the pool, and write use cases through RunInTransaction.
type DB struct {
	*sqlc.Queries
	pools         pools
	publishChange func(Change)
}

// New returns a DB that passes each change of a committed transaction to publishChange.
func New(pool *pgxpool.Pool, publishChange func(Change)) *DB {
	return NewWithStaffPool(pool, pool, publishChange)
}

// NewWithStaffPool is New with a separate pool for the contexts of UseStaffPool.
func NewWithStaffPool(mainPool, staffPool *pgxpool.Pool, publishChange func(Change)) *DB {
	both := pools{main: mainPool, staff: staffPool}
	return &DB{Queries: sqlc.New(both), pools: both, publishChange: publishChange}
}

// Connect opens a pool of at most maxConnections and checks that the database answers.
func Connect(ctx context.Context, databaseURL string, maxConnections int32) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = maxConnections
	poolConfig.AfterConnect = registerTypes
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return pool, nil
}

// NewID returns a time-ordered UUID, which keeps inserts at the end of a primary key's index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
