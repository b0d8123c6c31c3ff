package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

const (
	maxConnections          = 10
	connectTimeout          = 10 * time.Second
	maintenanceDatabaseName = "postgres"
	sqlStateUnknownDatabase = "3D000"
)

// openDatabase creates the database if it is missing, marks it as a development database and migrates it.
func openDatabase(ctx context.Context, databaseURL string, resetDatabase bool) (*pgxpool.Pool, error) {
	if err := prepareDatabase(ctx, databaseURL); err != nil {
		return nil, err
	}
	// prepareDatabase has refused every database but a marked one.
	if resetDatabase {
		if err := dropDatabase(ctx, databaseURL); err != nil {
			return nil, err
		}
		if err := prepareDatabase(ctx, databaseURL); err != nil {
			return nil, err
		}
	}
	if err := database.Migrate(ctx, databaseURL); err != nil {
		return nil, err
	}
	return database.Connect(ctx, databaseURL, maxConnections)
}

func prepareDatabase(ctx context.Context, databaseURL string) error {
	connection, err := connectToDatabase(ctx, databaseURL)
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == sqlStateUnknownDatabase {
		if err := runMaintenanceStatement(ctx, databaseURL, "CREATE DATABASE %s"); err != nil {
			return fmt.Errorf("create the database of DATABASE_URL: %w", err)
		}
		connection, err = connectToDatabase(ctx, databaseURL)
	}
	if connectError, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		reason, _, _ := strings.Cut(connectError.Unwrap().Error(), "\n")
		return fmt.Errorf("cannot connect to PostgreSQL (%s): start it, or set DATABASE_URL to a running server", reason)
	}
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	return markDevelopmentDatabase(ctx, connection)
}

// markDevelopmentDatabase refuses a database that holds anything else, because the /dev routes let
// anyone sign in as an admin. `nightjar serve` refuses a marked database in turn.
func markDevelopmentDatabase(ctx context.Context, connection *pgx.Conn) error {
	isMarked, err := sqlc.New(connection).IsDevelopmentDatabase(ctx)
	if err != nil || isMarked {
		return err
	}
	var hasTables bool
	if err := connection.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_stat_user_tables)`).Scan(&hasTables); err != nil {
		return fmt.Errorf("list tables: %w", err)
	}
	if hasTables {
		return fmt.Errorf("database %q is neither empty nor a development database: name another one in DATABASE_URL", connection.Config().Database)
	}
	_, err = connection.Exec(ctx, `CREATE TABLE development_database_marker ()`)
	return err
}

// selectTemporaryStorage points options at a new media directory and an unused database name.
func selectTemporaryStorage(options *options) (removeStorage func(), err error) {
	temporaryURL, err := url.Parse(options.databaseURL)
	if err != nil || temporaryURL.Scheme == "" {
		return nil, errors.New("-temporary needs DATABASE_URL in the form postgres://user:password@host/database")
	}
	databaseName := "nightjar_temporary_" + strings.ToLower(rand.Text())
	query := temporaryURL.Query()
	query.Del("dbname") // It would override the path.
	temporaryURL.Path, temporaryURL.RawQuery = "/"+databaseName, query.Encode()
	mediaDirectory, err := os.MkdirTemp("", "nightjar-media-")
	if err != nil {
		return nil, fmt.Errorf("create temporary media directory: %w", err)
	}
	options.databaseURL, options.mediaDirectory = temporaryURL.String(), mediaDirectory
	return func() {
		if err := errors.Join(os.RemoveAll(mediaDirectory), dropDatabase(context.Background(), temporaryURL.String())); err != nil {
			fmt.Fprintf(os.Stderr, "remove database %s and directory %s: %v\n", databaseName, mediaDirectory, err)
		}
	}, nil
}

func dropDatabase(ctx context.Context, databaseURL string) error {
	return runMaintenanceStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// runMaintenanceStatement runs statementFormat, with the name of databaseURL's database for its %s,
// from another database of the same server.
func runMaintenanceStatement(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database, config.ConnectTimeout = maintenanceDatabaseName, connectTimeout
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	// An interrupted CREATE DATABASE could complete after the clean-up has looked for it.
	_, err = connection.Exec(context.WithoutCancel(ctx), statement)
	return err
}

func connectToDatabase(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	return pgx.Connect(ctx, databaseURL)
}
