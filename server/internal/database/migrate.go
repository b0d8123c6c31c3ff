package database

import (
	"context"
	"database/sql"
	"fmt"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the "pgx" driver.
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"nightjar/migrations"
)

// Migrate applies the pending migrations. A session lock makes concurrent calls run one at a time.
func Migrate(ctx context.Context, databaseURL string) error {
	connection, err := sql.Open("pgx", databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	defer connection.Close()
	sessionLocker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, connection, migrations.Files, goose.WithSessionLocker(sessionLocker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
