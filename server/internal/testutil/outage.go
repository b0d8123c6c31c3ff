package testutil

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// DisconnectDatabase ends every connection to the test's database and refuses new ones, until
// reconnect is called or the test ends.
func (s *Server) DisconnectDatabase() (reconnect func()) {
	s.t.Helper()
	config := s.Pool.Config().ConnConfig
	databaseName := config.Database
	config.Database = "postgres" // A database cannot refuse connections through one of its own.
	connection, err := pgx.ConnectConfig(s.t.Context(), config)
	require.NoError(s.t, err)
	execStatement := func(statement string, arguments ...any) {
		_, err := connection.Exec(context.Background(), statement, arguments...)
		require.NoError(s.t, err)
	}
	alterDatabase := "ALTER DATABASE " + pgx.Identifier{databaseName}.Sanitize()
	reconnect = func() {
		execStatement(alterDatabase + " ALLOW_CONNECTIONS true")
		s.Pool.Reset()
	}
	s.t.Cleanup(func() {
		reconnect()
		require.NoError(s.t, connection.Close(context.Background()))
	})
	execStatement(alterDatabase + " ALLOW_CONNECTIONS false")
	execStatement(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user`, databaseName)
	return reconnect
}
