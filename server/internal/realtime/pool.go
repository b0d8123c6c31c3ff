package realtime

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"
)

// poolSize is one connection for the Publisher and one for the Hub.
const poolSize = 2

// NewPool returns a pool for this package alone, which connects on first use. During a ticket release
// thousands of orders wait for the request pool, and stock messages must not queue behind them.
func NewPool(requestPoolConfig *pgxpool.Config) (*pgxpool.Pool, error) {
	config := requestPoolConfig.Copy()
	config.MaxConns, config.MinConns, config.MinIdleConns = poolSize, 0, 0
	pool, err := pgxpool.NewWithConfig(context.Background(), config)
	if err != nil {
		return nil, fmt.Errorf("create realtime connection pool: %w", err)
	}
	return pool, nil
}
