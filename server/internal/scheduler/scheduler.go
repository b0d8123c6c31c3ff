// Package scheduler runs the server's periodic jobs.
package scheduler

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is periodic work. Run must be safe to interrupt and to run on several instances at once.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunJobs runs each job at its interval until ctx ends, then waits for the running ones.
func RunJobs(ctx context.Context, logger *slog.Logger, jobs []Job) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	runner := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range jobs {
		runner.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		}))
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
}
