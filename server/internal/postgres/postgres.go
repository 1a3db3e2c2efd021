// Package postgres opens the database and applies its migrations.
package postgres

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"tallybox/server/migrations"
)

const (
	maxConnectionCount    = 16
	maxConnectionIdleTime = 5 * time.Minute
	defaultConnectTimeout = 5 * time.Second

	migrationLockPollSeconds = 1
	migrationLockPollCount   = 300
)

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	if err := applyMigrations(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	db, err := gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include addresses and list contents.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open GORM: %w", err), pool.Close())
	}
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Connect opens one connection outside the pool.
func Connect(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	return pgx.ConnectConfig(ctx, connectionConfig)
}

// IsUnavailable reports whether err means that the database cannot be reached or is too slow.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
		return strings.HasPrefix(serverError.Code, "08") ||
			strings.HasPrefix(serverError.Code, "53") ||
			strings.HasPrefix(serverError.Code, "57")
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		IsAborted(err) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.DeadlineExceeded)
}

// IsAborted reports whether err is one that database/sql returns in place of the context's error,
// when the context ends between two steps of a transaction.
func IsAborted(err error) bool {
	return errors.Is(err, sql.ErrTxDone) || errors.Is(err, driver.ErrBadConn)
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}
	return connectionConfig, nil
}

// applyMigrations holds an advisory lock, so replicas can start at the same time.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	if err := pool.PingContext(ctx); err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockPollSeconds, migrationLockPollCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
