// Package scheduler runs the server's periodic jobs.
package scheduler

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is periodic work. Run must be safe to interrupt and to run on several instances at once.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunJobs runs each job at once and then at its interval until ctx ends, and waits for the running
// ones. The first run catches up on the work that became due while the server was down.
func RunJobs(ctx context.Context, logger *slog.Logger, jobs []Job) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	wrappers := cron.NewChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger))
	runner := cron.New()
	var firstRuns sync.WaitGroup
	for _, job := range jobs {
		cronJob := wrappers.Then(cron.FuncJob(func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		}))
		runner.Schedule(cron.Every(job.Interval), cronJob)
		firstRuns.Go(cronJob.Run)
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	firstRuns.Wait()
}
