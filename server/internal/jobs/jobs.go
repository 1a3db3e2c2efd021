// Package jobs runs periodic clean-up through asynq. No request depends on it.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	jobTimeout      = 30 * time.Minute
	shutdownTimeout = 5 * time.Second
)

// Job is a clean-up step. Run must be idempotent: asynq delivers at least once, and several
// replicas may enqueue the same job.
type Job struct {
	Name string
	Run  func(ctx context.Context) error
}

// Options selects where and when jobs run.
type Options struct {
	RedisURL string
	Queue    string
	// Schedule is a cron expression in UTC, or a descriptor such as "@hourly".
	Schedule string
}

// Runner schedules and executes jobs.
type Runner struct {
	scheduler *asynq.Scheduler
	worker    *asynq.Server
}

// Start runs jobs on their schedule. It succeeds while Redis is down, and they resume with Redis.
func Start(options Options, jobs []Job, logger *slog.Logger) (*Runner, error) {
	redisOptions, err := asynq.ParseRedisURI(options.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse Redis URL: %w", err)
	}
	asynqLogger := slogAdapter{logger: logger.With("component", "asynq")}
	scheduler := asynq.NewScheduler(redisOptions, &asynq.SchedulerOpts{Logger: asynqLogger, LogLevel: asynq.WarnLevel})
	worker := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:     1,
		Queues:          map[string]int{options.Queue: 1},
		ShutdownTimeout: shutdownTimeout,
		Logger:          asynqLogger,
		LogLevel:        asynq.WarnLevel,
	})

	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.HandleFunc(job.Name, buildHandler(job, logger))
		// A failed job is not retried, because the next scheduled run does the same work.
		_, err := scheduler.Register(options.Schedule, asynq.NewTask(job.Name, nil),
			asynq.Queue(options.Queue), asynq.MaxRetry(0), asynq.Timeout(jobTimeout), asynq.Unique(jobTimeout))
		if err != nil {
			return nil, fmt.Errorf("schedule %s: %w", job.Name, err)
		}
	}
	if err := worker.Start(mux); err != nil {
		return nil, fmt.Errorf("start job worker: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		worker.Shutdown()
		return nil, fmt.Errorf("start job scheduler: %w", err)
	}
	return &Runner{scheduler: scheduler, worker: worker}, nil
}

// Stop waits up to shutdownTimeout for a running job.
func (r *Runner) Stop() {
	r.scheduler.Shutdown()
	r.worker.Shutdown()
}

func buildHandler(job Job, logger *slog.Logger) func(context.Context, *asynq.Task) error {
	return func(ctx context.Context, _ *asynq.Task) error {
		startTime := time.Now()
		if err := job.Run(ctx); err != nil {
			logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			return err
		}
		logger.InfoContext(ctx, "job finished", "job", job.Name, "durationMs", time.Since(startTime).Milliseconds())
		return nil
	}
}
