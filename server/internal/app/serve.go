package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"tallybox/server/internal/httpapi"
	"tallybox/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout applies to JSON bodies. Uploads replace it with a timeout between reads.
	readTimeout     = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	maxHeaderBytes  = 32 << 10
	shutdownTimeout = 20 * time.Second
)

// NewJobOptions returns the production queue and schedule of the clean-up jobs.
func NewJobOptions(redisURL string) jobs.Options {
	return jobs.Options{RedisURL: redisURL, Queue: "tallybox-cleanup", Schedule: "@hourly"}
}

// Serve answers requests on listener and runs the clean-up jobs until ctx ends. It then stops
// accepting connections and gives the running requests shutdownTimeout to finish.
func (a *App) Serve(ctx context.Context, listener net.Listener, jobOptions jobs.Options) error {
	runner, err := jobs.Start(jobOptions, a.CleanupJobs, a.logger)
	if err != nil {
		return err
	}
	defer runner.Stop()

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      httpapi.WriteTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	server.RegisterOnShutdown(a.hub.UnsubscribeAll) // Shutdown does not track WebSockets.

	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	a.logger.InfoContext(ctx, "server started", "listenAddress", listener.Addr().String())
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("wait for running requests: %w", err), server.Close())
	}
	a.logger.InfoContext(ctx, "server stopped")
	return nil
}
