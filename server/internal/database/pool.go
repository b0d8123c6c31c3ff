package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

type staffPoolKey struct{}

// UseStaffPool returns a context whose queries run on the staff pool. During a ticket release
// thousands of orders wait for the main pool, and the door and the bar must not queue behind them.
func UseStaffPool(ctx context.Context) context.Context {
	return context.WithValue(ctx, staffPoolKey{}, true)
}

// ClonePool returns a separate pool of at most maxConnections, which connects on first use.
func ClonePool(pool *pgxpool.Pool, maxConnections int32) (*pgxpool.Pool, error) {
	config := pool.Config()
	config.MaxConns, config.MinConns, config.MinIdleConns = maxConnections, 0, 0
	clone, err := pgxpool.NewWithConfig(context.Background(), config)
	if err != nil {
		return nil, fmt.Errorf("create pool of %d connections: %w", maxConnections, err)
	}
	return clone, nil
}

// pools implements sqlc.DBTX on the pool that each call's context selects.
type pools struct {
	main  *pgxpool.Pool
	staff *pgxpool.Pool
}

func (p pools) selectPool(ctx context.Context) *pgxpool.Pool {
	if ctx.Value(staffPoolKey{}) != nil {
		return p.staff
	}
	return p.main
}

func (p pools) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	return p.selectPool(ctx).Exec(ctx, sql, arguments...)
}

func (p pools) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	return p.selectPool(ctx).Query(ctx, sql, arguments...)
}

func (p pools) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	return p.selectPool(ctx).QueryRow(ctx, sql, arguments...)
}
