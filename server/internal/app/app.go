// Package app wires the services into a server.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"path/filepath"

	"gorm.io/gorm"

	"tallybox/server/internal/auth"
	"tallybox/server/internal/backup"
	"tallybox/server/internal/config"
	"tallybox/server/internal/httpapi"
	"tallybox/server/internal/jobs"
	"tallybox/server/internal/listpage"
	"tallybox/server/internal/mail"
	"tallybox/server/internal/media"
	"tallybox/server/internal/postgres"
	"tallybox/server/internal/pricelist"
	"tallybox/server/internal/scratch"
	"tallybox/server/internal/tracking"
)

// App is one replica, without its HTTP listener.
type App struct {
	Handler     http.Handler
	CleanupJobs []jobs.Job

	db       *gorm.DB
	hub      *pricelist.Hub
	listener *pricelist.Listener
	logger   *slog.Logger
}

// New connects to the database, applies migrations and builds the services. The caller calls Close.
func New(ctx context.Context, cfg config.Config, logger *slog.Logger) (*App, error) {
	db, err := postgres.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	app := &App{db: db, logger: logger, hub: pricelist.NewHub(cfg.Limits.ViewerCount)}
	if err := app.buildServices(cfg); err != nil {
		return nil, errors.Join(err, postgres.Close(db))
	}
	if app.listener, err = pricelist.StartListener(ctx, cfg.DatabaseURL, app.hub, logger); err != nil {
		return nil, errors.Join(fmt.Errorf("DATABASE_URL: %w", err), postgres.Close(db))
	}
	return app, nil
}

// Close releases the database connections.
func (a *App) Close() error {
	a.listener.Stop()
	return postgres.Close(a.db)
}

func (a *App) buildServices(cfg config.Config) error {
	scratchDirectory, err := scratch.Open(filepath.Join(cfg.MediaDirectory, "tmp"))
	if err != nil {
		return fmt.Errorf("MEDIA_DIRECTORY: %w", err)
	}
	pages, err := listpage.NewRenderer()
	if err != nil {
		return err
	}
	var provider tracking.Provider
	if cfg.TrackingProviderURL != "" {
		provider = tracking.NewHTTPProvider(cfg.TrackingProviderURL, cfg.TrackingProviderToken)
	}
	trackingService, err := tracking.NewService(provider, cfg.Limits.TrackingTimeout)
	if err != nil {
		return err
	}
	lists, err := pricelist.NewStore(a.db, cfg.PublicURL, cfg.Limits.LiveListCount)
	if err != nil {
		return err
	}

	services := httpapi.Dependencies{
		DB:       a.db,
		Auth:     auth.NewService(a.db, mail.NewSender(cfg.SMTP, cfg.Limits.MailTimeout), cfg.JWTSecret),
		Backups:  backup.NewStore(a.db, scratchDirectory, cfg.Limits.AccountBytes),
		Media:    media.NewStore(a.db, cfg.MediaDirectory, scratchDirectory, cfg.Limits.AccountBytes, a.logger),
		Lists:    lists,
		Hub:      a.hub,
		Pages:    pages,
		Tracking: trackingService,
		Logger:   a.logger,
	}
	a.CleanupJobs = []jobs.Job{
		{Name: "cleanup:sign-in", Run: services.Auth.DeleteExpired},
		{Name: "cleanup:revoked-lists", Run: services.Lists.DeleteRevoked},
		{Name: "cleanup:old-revisions", Run: services.Backups.DeleteOldRevisions},
		{Name: "cleanup:unreferenced-media", Run: services.Media.DeleteUnreferenced},
		{Name: "cleanup:abandoned-uploads", Run: scratchDirectory.RemoveAbandoned},
	}
	a.Handler, err = httpapi.NewHandler(cfg, services)
	return err
}
