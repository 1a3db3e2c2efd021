// Package integration tests the server over HTTP, on PostgreSQL and a real SMTP listener. The test
// client checks every response against openapi.yaml.
package integration

import (
	"bytes"
	"context"
	"crypto/rand"
	"io/fs"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/devdb"
	"tallybox/server/dev/standins"
	"tallybox/server/internal/app"
	"tallybox/server/internal/config"
	"tallybox/server/internal/jobs"
	"tallybox/server/internal/postgres"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 20 * time.Millisecond
)

// environmentSemaphore keeps parallel tests below PostgreSQL's default of 100 connections.
var environmentSemaphore = make(chan struct{}, 3)

// environment is what the replicas of one test share: a database, a media directory and stand-ins.
type environment struct {
	t        *testing.T
	config   config.Config
	standIns *standins.Set
	log      *synchronizedBuffer
	db       *pgx.Conn
}

// replica is one running server. Its embedded client has no session.
type replica struct {
	*environment
	client
	app *app.App
}

// newEnvironment also marks the test as parallel.
func newEnvironment(t *testing.T) *environment {
	t.Helper()
	t.Parallel()
	environmentSemaphore <- struct{}{}
	t.Cleanup(func() { <-environmentSemaphore })

	databaseURL, err := devdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	db, err := postgres.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = db.Close(context.Background()) })
	standIns, err := standins.Start(nil)
	require.NoError(t, err)
	t.Cleanup(standIns.Close)

	variables := standIns.BuildVariables()
	variables["DATABASE_URL"] = databaseURL
	variables["MEDIA_DIRECTORY"] = t.TempDir()
	variables["PUBLIC_URL"] = "https://tallybox.example/"
	cfg, err := config.Load(func(name string) string { return variables[name] })
	require.NoError(t, err)
	return &environment{t: t, config: cfg, standIns: standIns, log: &synchronizedBuffer{}, db: db}
}

// startServer starts one replica in a new environment.
func startServer(t *testing.T, changes ...func(*config.Config)) *replica {
	t.Helper()
	env := newEnvironment(t)
	for _, change := range changes {
		change(&env.config)
	}
	return env.startReplica()
}

// startReplica serves HTTP without the job runner. Tests call runCleanup instead.
func (e *environment) startReplica() *replica {
	e.t.Helper()
	application := e.buildApp()
	server := httptest.NewServer(application.Handler)
	e.t.Cleanup(server.Close)
	return e.buildReplica(application, server.URL)
}

// startFullReplica serves as cmd/server does, with the jobs on schedule. stop shuts it down.
func (e *environment) startFullReplica(schedule string) (server *replica, stop func() error) {
	e.t.Helper()
	application := e.buildApp()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(e.t, err)
	jobOptions := jobs.Options{RedisURL: e.config.RedisURL, Queue: "test-" + rand.Text(), Schedule: schedule}
	e.t.Cleanup(func() { deleteQueue(e.t, jobOptions) })

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- application.Serve(ctx, listener, jobOptions) }()
	stop = sync.OnceValue(func() error {
		cancel()
		return <-result
	})
	e.t.Cleanup(func() { require.NoError(e.t, stop()) })
	return e.buildReplica(application, "http://"+listener.Addr().String()), stop
}

func (e *environment) buildApp() *app.App {
	e.t.Helper()
	application, err := app.New(e.t.Context(), e.config, slog.New(slog.NewJSONHandler(e.log, nil)))
	require.NoError(e.t, err)
	e.t.Cleanup(func() { require.NoError(e.t, application.Close()) })
	return application
}

func (e *environment) buildReplica(application *app.App, baseURL string) *replica {
	// Without idle connections, a shutdown has only running requests to wait for.
	httpClient := &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: 3 * waitTimeout}
	return &replica{environment: e, app: application, client: client{test: e.t, baseURL: baseURL, httpClient: httpClient}}
}

func (r *replica) runCleanup() {
	r.t.Helper()
	for _, job := range r.app.CleanupJobs {
		require.NoError(r.t, job.Run(r.t.Context()), job.Name)
	}
}

func (e *environment) executeSQL(statement string, arguments ...any) {
	e.t.Helper()
	_, err := e.db.Exec(e.t.Context(), statement, arguments...)
	require.NoError(e.t, err)
}

func (e *environment) queryInteger(query string) int {
	e.t.Helper()
	var value int
	require.NoError(e.t, e.db.QueryRow(e.t.Context(), query).Scan(&value))
	return value
}

func (e *environment) countRows(table string) int {
	e.t.Helper()
	return e.queryInteger("SELECT count(*) FROM " + table)
}

// listMediaFiles includes temporary files.
func (e *environment) listMediaFiles() []string {
	e.t.Helper()
	var paths []string
	require.NoError(e.t, filepath.WalkDir(e.config.MediaDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

func (e *environment) waitForLogText(expected string) {
	e.t.Helper()
	waitUntil(e.t, "the log has "+expected, func() bool { return strings.Contains(e.log.String(), expected) })
}

type synchronizedBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *synchronizedBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *synchronizedBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
