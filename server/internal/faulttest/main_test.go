// Package faulttest runs the production binary under load while its parts fail.
package faulttest

import (
	"errors"
	"log"
	"os"
	"testing"

	"nightjar/internal/subprocess"
)

var (
	postgres   *cluster
	executable string
)

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		log.Fatal(err)
	}
}

func runTests(m *testing.M) (err error) {
	buildDirectory, err := os.MkdirTemp("", "nightjar-faulttest")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(buildDirectory)) }()
	if executable, err = subprocess.BuildExecutable(buildDirectory); err != nil {
		return err
	}
	if postgres, err = createCluster(); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, postgres.crash(), os.RemoveAll(postgres.directory)) }()
	if err := os.Setenv("DATABASE_URL", postgres.url); err != nil {
		return err
	}
	m.Run() // The test binary exits with the result when TestMain returns.
	return nil
}
