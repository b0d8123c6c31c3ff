package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"

	"nightjar/internal/scheduler"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Long enough to upload a 15 MB flyer at 1 Mbit/s.
	readTimeout  = 2 * time.Minute
	writeTimeout = readTimeout + 30*time.Second
	// Longer than a proxy's usual 60 to 120 s, so that the proxy closes an idle connection first.
	idleTimeout        = 150 * time.Second
	maximumHeaderBytes = 16 << 10
	// The app stops waiting for a response after 15 s.
	shutdownTimeout = 15 * time.Second
)

// ServeOptions configures Serve.
type ServeOptions struct {
	Listener net.Listener
	// MetricsListener is nil to serve no metrics.
	MetricsListener net.Listener
	// ShutdownDelay is how long the instance keeps serving after /readyz has started to fail.
	ShutdownDelay time.Duration
}

// Serve runs the instance until ctx ends. It then stops its parts in the reverse order of their
// start, so that running requests and jobs finish and their changes are still published.
func (a *App) Serve(ctx context.Context, options ServeOptions) error {
	defer a.Close()
	serveErrors := make(chan error, 2)
	if options.MetricsListener != nil {
		metricsRoutes := http.NewServeMux()
		metricsRoutes.Handle("GET /metrics", promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{}))
		stopMetrics := a.startHTTPServer(options.MetricsListener, metricsRoutes, serveErrors)
		defer stopMetrics()
	}
	stopRealtime := a.StartRealtime()
	defer stopRealtime()
	stopJobs := startWorker(func(ctx context.Context) { scheduler.RunJobs(ctx, a.logger, a.Jobs) })
	defer stopJobs()
	stopAPI := a.startHTTPServer(options.Listener, a.Handler, serveErrors)
	defer stopAPI()

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		a.logger.InfoContext(ctx, "shutting down")
		a.Services.Health.BeginShutdown()
		time.Sleep(options.ShutdownDelay)
		return nil
	}
}

// StartRealtime starts publishing this instance's changes and forwarding those of all instances.
func (a *App) StartRealtime() (stop func()) {
	stopHub, stopPublisher := startWorker(a.Services.Realtime.Run), startWorker(a.publisher.Run)
	return func() {
		stopPublisher()
		stopHub()
	}
}

// startWorker calls run in a goroutine. stop cancels its context and waits for it to return.
func startWorker(run func(ctx context.Context)) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	done := make(chan struct{})
	go func() {
		defer close(done)
		run(ctx)
	}()
	return func() {
		cancel()
		<-done
	}
}

// startHTTPServer serves handler in a goroutine. stop waits for the running requests.
func (a *App) startHTTPServer(listener net.Listener, handler http.Handler, serveErrors chan<- error) (stop func()) {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maximumHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	go func() { serveErrors <- fmt.Errorf("serve on %s: %w", listener.Addr(), server.Serve(listener)) }()
	return func() {
		ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(ctx); err != nil {
			a.logger.WarnContext(ctx, "aborting the requests that outlasted the shutdown timeout", "error", err)
			_ = server.Close() // Shutdown has closed the listener, which is all that can fail.
		}
	}
}
