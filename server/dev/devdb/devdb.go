// Package devdb creates and drops databases for the dev entry, the tests and the benchmark.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tallybox/server/internal/postgres"
)

const (
	// defaultURL signs in as the operating system's user. PGUSER and PGPASSWORD override that.
	defaultURL          = "postgres://localhost:5432/tallybox_dev"
	maintenanceDatabase = "postgres"

	sqlStateUnknownDatabase   = "3D000"
	sqlStateDuplicateDatabase = "42P04"
	sqlStateUniqueViolation   = "23505"
)

// GetURL returns DATABASE_URL, or a database on localhost.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// GetName returns the database name of databaseURL.
func GetName(databaseURL string) (string, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return "", err
	}
	return cmp.Or(connectionConfig.Database, connectionConfig.User), nil
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connection, err := postgres.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if !hasSQLState(err, sqlStateUnknownDatabase) {
		return err
	}
	err = executeOnServer(ctx, databaseURL, "CREATE DATABASE %s")
	if hasSQLState(err, sqlStateDuplicateDatabase) || hasSQLState(err, sqlStateUniqueViolation) {
		return nil // Another instance has created it meanwhile.
	}
	return err
}

// CreateTemporary creates an empty database on the server of GetURL and returns its URL.
func CreateTemporary(ctx context.Context) (string, error) {
	databaseURL, err := replaceName(GetURL(), "tallybox_test_"+strings.ToLower(rand.Text()))
	if err != nil {
		return "", err
	}
	if err := executeOnServer(ctx, databaseURL, "CREATE DATABASE %s"); err != nil {
		return "", fmt.Errorf("create a database on the server of DATABASE_URL: %w", err)
	}
	return databaseURL, nil
}

// Drop removes the database that databaseURL names, and ends its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnServer runs statementFormat, filled with the name of databaseURL, from another database.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	name, err := GetName(databaseURL)
	if err != nil {
		return err
	}
	maintenanceURL, err := replaceName(databaseURL, maintenanceDatabase)
	if err != nil {
		return err
	}
	connection, err := postgres.Connect(ctx, maintenanceURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{name}.Sanitize()))
	return errors.Join(err, connection.Close(ctx))
}

func replaceName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	// A dbname parameter would override the path, and Drop would then remove the wrong database.
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") || parsed.Query().Has("dbname") || parsed.Query().Has("database") {
		return "", errors.New("DATABASE_URL must have the form postgres://host/database")
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

func hasSQLState(err error, sqlState string) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return isServerError && serverError.Code == sqlState
}
