// Command nightjar runs and administers the production server. docs/deployment.md lists its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const usage = `usage: nightjar COMMAND

  serve                  apply the pending migrations and run the server
  migrate                apply the pending migrations
  grant-role EMAIL ROLE  make an account a guest, door, cashier or admin
  verify-ledger          recompute every balance and stock count from the records`

const (
	exitCodeFailure = 1
	exitCodeUsage   = 2
)

var errUsage = errors.New(usage)

// program holds what the commands take from the operating system.
type program struct {
	environment map[string]string
	stdout      io.Writer
	stderr      io.Writer
}

func main() {
	// Libraries and features without a logger of their own write JSON lines too.
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // A second signal ends the process without waiting for the shutdown.
	os.Exit(program{environment: env.ToMap(os.Environ()), stdout: os.Stdout, stderr: os.Stderr}.run(ctx, os.Args[1:]))
}

func (p program) run(ctx context.Context, arguments []string) (exitCode int) {
	err := p.runCommand(ctx, arguments)
	if err == nil {
		return 0
	}
	fmt.Fprintln(p.stderr, err)
	if errors.Is(err, errUsage) {
		return exitCodeUsage
	}
	return exitCodeFailure
}

func (p program) runCommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return p.runServer(ctx)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return p.migrateDatabase(ctx)
	case len(arguments) == 3 && arguments[0] == "grant-role":
		return p.grantRole(ctx, arguments[1], arguments[2])
	case len(arguments) == 1 && arguments[0] == "verify-ledger":
		return p.verifyLedger(ctx)
	default:
		return errUsage
	}
}
