package main

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/testutil"
)

type commandResult struct {
	exitCode       int
	stdout, stderr string
}

func runProgram(t *testing.T, environment map[string]string, arguments ...string) commandResult {
	var stdout, stderr bytes.Buffer
	exitCode := program{environment: environment, stdout: &stdout, stderr: &stderr}.run(t.Context(), arguments)
	return commandResult{exitCode: exitCode, stdout: stdout.String(), stderr: stderr.String()}
}

func newEnvironment(t *testing.T, databaseURL string) map[string]string {
	return map[string]string{
		"DATABASE_URL":    databaseURL,
		"HTTP_ADDRESS":    "127.0.0.1:0",
		"METRICS_ADDRESS": "127.0.0.1:0",
		"MEDIA_DIRECTORY": t.TempDir(),
		"TOKEN_SECRET":    strings.Repeat("t", 32),
		"QR_SECRET":       strings.Repeat("q", 32),
		"SMTP_HOST":       "smtp.invalid",
		"SMTP_FROM":       "hello@example.com",
	}
}

func TestUnknownCommandPrintsUsage(t *testing.T) {
	t.Parallel()

	for _, arguments := range [][]string{nil, {"start"}, {"grant-role", "owner@example.com"}, {"serve", "now"}} {
		result := runProgram(t, nil, arguments...)

		assert.Equal(t, commandResult{exitCode: exitCodeUsage, stderr: usage + "\n"}, result)
	}
}

func TestGrantRoleCreatesFirstAdmin(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	result := runProgram(t, map[string]string{"DATABASE_URL": server.DatabaseURL}, "grant-role", "Owner@Example.com", "admin")

	require.Zero(t, result.exitCode, result.stderr)
	assert.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM users WHERE email = 'owner@example.com' AND role = 'admin'`))
}

func TestGrantRoleRejectsUnknownRole(t *testing.T) {
	t.Parallel()

	result := runProgram(t, map[string]string{"DATABASE_URL": testutil.CreateDatabase(t)}, "grant-role", "owner@example.com", "owner")

	assert.Equal(t, exitCodeFailure, result.exitCode)
	assert.Contains(t, result.stderr, "expected guest, door, cashier or admin")
}

func TestVerifyLedgerAcceptsConsistentRecords(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.CreateGuest(2000)

	result := runProgram(t, map[string]string{"DATABASE_URL": server.DatabaseURL}, "verify-ledger")

	assert.Zero(t, result.exitCode, result.stderr)
}

func TestVerifyLedgerNamesAlteredWallet(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(2000)
	server.ExecSQL(`UPDATE wallets SET balance_cents = 2001`)
	defer server.ExecSQL(`UPDATE wallets SET balance_cents = 2000`)

	result := runProgram(t, map[string]string{"DATABASE_URL": server.DatabaseURL}, "verify-ledger")

	assert.Equal(t, exitCodeFailure, result.exitCode)
	assert.Contains(t, result.stdout, guest.UserID.String())
}

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": testutil.CreateEmptyDatabase(t)}
	results := make(chan commandResult)

	for range 3 {
		go func() { results <- runProgram(t, environment, "migrate") }()
	}

	for range 3 {
		assert.Equal(t, commandResult{stdout: "the database schema is up to date\n"}, <-results)
	}
}
