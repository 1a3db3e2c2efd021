// Command dev runs the server with a mail inbox, a fake tracking provider and an in-process Redis.
// It needs only PostgreSQL.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"

	"tallybox/server/dev/devdb"
	"tallybox/server/dev/fakeprovider"
	"tallybox/server/dev/inbox"
	"tallybox/server/dev/standins"
	"tallybox/server/internal/app"
	"tallybox/server/internal/config"
)

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, "The server failed:", err)
		os.Exit(1)
	}
}

func runDevServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	databaseURL := devdb.GetURL()
	if err := devdb.CreateIfMissing(ctx, databaseURL); err != nil {
		// The app works without its server, so this is not a failure of `npm run dev`. A non-zero
		// status would also make `go run` print a second line.
		fmt.Fprintf(os.Stderr, "The server is not running: start PostgreSQL or set DATABASE_URL (%s)\n", getLastLine(err.Error()))
		return nil
	}
	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("LISTEN_ADDRESS"), ":8080"))
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	standIns, err := standins.Start(func(message inbox.Message) {
		fmt.Printf("Sign-in code for %s: %s\n", message.Recipient, message.Code)
	})
	if err != nil {
		return err
	}
	defer standIns.Close()

	cfg, err := loadConfig(standIns, databaseURL, listener.Addr().(*net.TCPAddr))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	server, err := app.New(ctx, cfg, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	server.Handler = addInboxRoute(server.Handler, standIns.Inbox)

	fmt.Printf("Server ready at %s. Sign-in codes are printed here.\n", cfg.PublicURL)
	fmt.Printf("Tracking numbers: %s in transit, %s delivered, %s failing, %s slow.\n",
		fakeprovider.InTransitNumber, fakeprovider.DeliveredNumber, fakeprovider.FailingNumber, fakeprovider.SlowNumber)
	return server.Serve(ctx, listener, app.NewJobOptions(cfg.RedisURL))
}

func loadConfig(standIns *standins.Set, databaseURL string, listenAddress *net.TCPAddr) (config.Config, error) {
	databaseName, err := devdb.GetName(databaseURL)
	if err != nil {
		return config.Config{}, err
	}
	variables := standIns.BuildVariables()
	variables["DATABASE_URL"] = databaseURL
	variables["MEDIA_DIRECTORY"] = cmp.Or(os.Getenv("MEDIA_DIRECTORY"), filepath.Join(".data", databaseName))
	variables["PUBLIC_URL"] = cmp.Or(os.Getenv("PUBLIC_URL"), buildPublicURL(listenAddress))
	variables["ALLOWED_ORIGINS"] = "http://localhost:*,http://127.0.0.1:*,http://[::1]:*"
	return config.Load(func(name string) string { return variables[name] })
}

// buildPublicURL prefers the machine's LAN address, so that a shared link opens on a phone.
func buildPublicURL(listenAddress *net.TCPAddr) string {
	if !listenAddress.IP.IsUnspecified() {
		return "http://" + listenAddress.String()
	}
	return fmt.Sprintf("http://%s:%d", findLANHost(), listenAddress.Port)
}

func findLANHost() string {
	addresses, err := net.InterfaceAddrs()
	if err != nil {
		return "localhost"
	}
	for _, address := range addresses {
		if network, isNetwork := address.(*net.IPNet); isNetwork && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "localhost"
}

// getLastLine shortens an error of pgx, which has a line for each address that it tried.
func getLastLine(text string) string {
	return strings.TrimSpace(text[strings.LastIndex(text, "\n")+1:])
}
