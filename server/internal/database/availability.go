package database

import (
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	sqlStateClassConnectionException = "08"
	// The states from 57P01 on report a shutdown, a crash, a start-up or a dropped database.
	sqlStatePrefixServerShutdown = "57P"
)

// IsUnavailable reports whether err means that a connection could not be opened or was lost.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(postgresError.Code, sqlStateClassConnectionException) ||
			strings.HasPrefix(postgresError.Code, sqlStatePrefixServerShutdown)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
