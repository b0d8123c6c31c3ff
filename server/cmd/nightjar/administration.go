package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"nightjar/api"
	"nightjar/internal/clock"
	"nightjar/internal/config"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/user"
	"nightjar/internal/wallet"
)

func (p program) migrateDatabase(ctx context.Context) error {
	settings, err := config.LoadDatabase(p.environment)
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.URL); err != nil {
		return err
	}
	fmt.Fprintln(p.stdout, "the database schema is up to date")
	return nil
}

func (p program) grantRole(ctx context.Context, email, role string) error {
	pool, err := p.connectToDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	// No change needs publishing: the servers read the role on each request.
	db := database.New(pool, func(database.Change) {})
	if err := user.NewService(db, clock.System{}).GrantRole(ctx, email, api.Role(role)); err != nil {
		return fmt.Errorf("grant role %s to %s: %w", role, email, err)
	}
	fmt.Fprintf(p.stdout, "%s now has the role %s\n", email, role)
	return nil
}

func (p program) verifyLedger(ctx context.Context) error {
	pool, err := p.connectToDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	differences, err := wallet.VerifyLedger(ctx, sqlc.New(pool))
	if err != nil {
		return err
	}
	for _, difference := range differences {
		fmt.Fprintln(p.stdout, difference)
	}
	if len(differences) > 0 {
		return fmt.Errorf("balances and stock counts that differ from the records: %d", len(differences))
	}
	fmt.Fprintln(p.stdout, "every balance and stock count matches the records")
	return nil
}

func (p program) connectToDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := config.LoadDatabase(p.environment)
	if err != nil {
		return nil, err
	}
	return database.Connect(ctx, settings.URL, settings.MaxConnections)
}
