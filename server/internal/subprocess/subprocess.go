// Package subprocess builds the production binary and runs it on loopback, for the benchmark and
// the fault tests.
package subprocess

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"time"
)

const (
	startTimeout = time.Minute
	pollInterval = 20 * time.Millisecond
)

// Settings holds what a server shares with the program that arranges its data.
type Settings struct {
	Executable  string
	DatabaseURL string
	TokenSecret string
	QRSecret    string
}

// Server is one `nightjar serve` process.
type Server struct {
	URL        string
	MetricsURL string

	executable  string
	environment []string
	command     *exec.Cmd
}

// BuildExecutable compiles cmd/nightjar into outputDirectory and returns the binary's path.
func BuildExecutable(outputDirectory string) (string, error) {
	executable := filepath.Join(outputDirectory, "nightjar")
	if output, err := exec.Command("go", "build", "-o", executable, "nightjar/cmd/nightjar").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/nightjar: %w: %s", err, output)
	}
	return executable, nil
}

// FindFreeAddress returns a loopback address on which nothing listens.
func FindFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", fmt.Errorf("find a free port: %w", err)
	}
	return listener.Addr().String(), listener.Close()
}

// StartServer starts a server with the default configuration, and waits until it is ready. Its
// SMTP port is closed, so e-mail stays in the outbox.
func StartServer(ctx context.Context, settings Settings) (*Server, error) {
	httpAddress, httpErr := FindFreeAddress()
	metricsAddress, metricsErr := FindFreeAddress()
	smtpAddress, smtpErr := FindFreeAddress()
	smtpHost, smtpPort, splitErr := net.SplitHostPort(smtpAddress)
	if err := errors.Join(httpErr, metricsErr, smtpErr, splitErr); err != nil {
		return nil, err
	}
	server := &Server{
		URL:        "http://" + httpAddress,
		MetricsURL: "http://" + metricsAddress + "/metrics",
		executable: settings.Executable,
		environment: []string{
			"DATABASE_URL=" + settings.DatabaseURL,
			"TOKEN_SECRET=" + settings.TokenSecret,
			"QR_SECRET=" + settings.QRSecret,
			"HTTP_ADDRESS=" + httpAddress,
			"METRICS_ADDRESS=" + metricsAddress,
			"MEDIA_DIRECTORY=" + filepath.Join(filepath.Dir(settings.Executable), "media"),
			"SMTP_HOST=" + smtpHost,
			"SMTP_PORT=" + smtpPort,
			"SMTP_FROM=club@example.com",
		},
	}
	return server, server.Start(ctx)
}

// Start starts a server that has been killed again, at the same address.
func (s *Server) Start(ctx context.Context) error {
	s.command = exec.CommandContext(ctx, s.executable, "serve") //nolint:gosec // The binary comes from BuildExecutable.
	s.command.Env, s.command.Stderr = s.environment, os.Stderr
	if err := s.command.Start(); err != nil {
		return fmt.Errorf("start %s: %w", s.executable, err)
	}
	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline); time.Sleep(pollInterval) {
		if s.isReady() {
			return nil
		}
	}
	s.Kill()
	return fmt.Errorf("server at %s was not ready within %s", s.URL, startTimeout)
}

// Kill ends the process with SIGKILL and waits for it.
func (s *Server) Kill() {
	_ = s.command.Process.Kill() // Fails only for a process that has already ended.
	_ = s.command.Wait()         // Reports the signal.
}

func (s *Server) isReady() bool {
	response, err := http.Get(s.URL + "/readyz")
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode < http.StatusMultipleChoices
}
