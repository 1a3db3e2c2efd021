package pricelist

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"tallybox/server/internal/api"
	"tallybox/server/internal/postgres"
)

const (
	// eventChannel is notified by the notify_price_list_event trigger.
	eventChannel = "price_list_events"

	listenerPingInterval   = 30 * time.Second
	listenerTimeout        = 5 * time.Second
	listenerReconnectDelay = time.Second
)

// Listener feeds a Hub with the list changes of every replica, through PostgreSQL's LISTEN.
type Listener struct {
	databaseURL string
	hub         *Hub
	logger      *slog.Logger
	cancel      context.CancelFunc
	done        chan struct{}
}

// StartListener returns once the listener is connected. It reconnects until Stop is called.
func StartListener(ctx context.Context, databaseURL string, hub *Hub, logger *slog.Logger) (*Listener, error) {
	listener := &Listener{databaseURL: databaseURL, hub: hub, logger: logger, done: make(chan struct{})}
	connection, err := listener.connect(ctx)
	if err != nil {
		return nil, err
	}
	ctx, listener.cancel = context.WithCancel(context.WithoutCancel(ctx))
	go listener.run(ctx, connection)
	return listener, nil
}

// Stop disconnects the listener.
func (l *Listener) Stop() {
	l.cancel()
	<-l.done
}

func (l *Listener) run(ctx context.Context, connection *pgx.Conn) {
	defer close(l.done)
	for connection != nil {
		err := l.forwardEvents(ctx, connection)
		closeConnection(ctx, connection)
		if ctx.Err() != nil {
			return
		}
		l.logger.WarnContext(ctx, "list event connection lost", "error", err)
		connection = l.reconnect(ctx)
		// Events of the gap are lost. Disconnected viewers connect again and read the current list.
		l.hub.UnsubscribeAll()
	}
}

// reconnect returns nil if ctx ends first.
func (l *Listener) reconnect(ctx context.Context) *pgx.Conn {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(listenerReconnectDelay):
		}
		if connection, err := l.connect(ctx); err == nil {
			l.logger.InfoContext(ctx, "list event connection restored")
			return connection
		}
	}
}

func (l *Listener) connect(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	connection, err := postgres.Connect(ctx, l.databaseURL)
	if err != nil {
		return nil, fmt.Errorf("connect for list events: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+eventChannel); err != nil {
		closeConnection(ctx, connection)
		return nil, fmt.Errorf("listen for list events: %w", err)
	}
	return connection, nil
}

// forwardEvents returns when connection fails or ctx ends.
func (l *Listener) forwardEvents(ctx context.Context, connection *pgx.Conn) error {
	for {
		waitCtx, cancel := context.WithTimeout(ctx, listenerPingInterval)
		notification, err := connection.WaitForNotification(waitCtx)
		cancel()
		switch {
		case errors.Is(err, context.DeadlineExceeded):
			// A ping exposes a connection that was dropped without a reset.
			if err := pingConnection(ctx, connection); err != nil {
				return err
			}
		case err != nil:
			return err
		default:
			var event api.PriceListEvent
			if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
				return fmt.Errorf("decode list event: %w", err)
			}
			l.hub.Broadcast(event)
		}
	}
}

func pingConnection(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	return connection.Ping(ctx)
}

func closeConnection(ctx context.Context, connection *pgx.Conn) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), listenerTimeout)
	defer cancel()
	_ = connection.Close(ctx) // The socket is released whatever the result.
}
