package app

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"nightjar/internal/database"
	"nightjar/internal/realtime"
	"nightjar/internal/scheduler"
)

func newMetricsRegistry(poolsByName map[string]*pgxpool.Pool, hub *realtime.Hub) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "nightjar_websocket_clients", Help: "Authenticated WebSocket connections."},
		func() float64 { return float64(hub.CountClients()) })
	for name, pool := range poolsByName {
		labels := prometheus.Labels{"pool": name}
		factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "nightjar_database_connections_in_use", Help: "Pool connections in use.", ConstLabels: labels},
			func() float64 { return float64(pool.Stat().AcquiredConns()) })
		factory.NewCounterFunc(prometheus.CounterOpts{Name: "nightjar_database_wait_seconds_total", Help: "Time spent waiting for a pool connection.", ConstLabels: labels},
			func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	}
	return registry
}

// countJobRuns returns jobs that also count their runs by result.
func countJobRuns(registry *prometheus.Registry, jobs []scheduler.Job) []scheduler.Job {
	runCounts := promauto.With(registry).NewCounterVec(
		prometheus.CounterOpts{Name: "nightjar_job_runs_total", Help: "Runs of periodic jobs."}, []string{"name", "result"})
	return database.MapRows(jobs, func(job scheduler.Job) scheduler.Job {
		successCount, failureCount := runCounts.WithLabelValues(job.Name, "success"), runCounts.WithLabelValues(job.Name, "failure")
		return scheduler.Job{Name: job.Name, Interval: job.Interval, Run: func(ctx context.Context) error {
			if err := job.Run(ctx); err != nil {
				failureCount.Inc()
				return err
			}
			successCount.Inc()
			return nil
		}}
	})
}
