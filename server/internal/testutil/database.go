package testutil

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"nightjar/internal/database"
	"nightjar/migrations"
)

const defaultDatabaseURL = "postgres://postgres:postgres@localhost:5432/nightjar_dev" //nolint:gosec // The documented local default.

// CreateDatabase returns the URL of a new, migrated database on the server that DATABASE_URL names.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, migrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, templateMigrator pgtestdb.Migrator) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, templateMigrator).URL()
}

// migrator builds the template from which pgtestdb copies each test's database.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return database.Migrate(ctx, config.URL())
}
