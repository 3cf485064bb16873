// Command dev runs the real server with stand-ins for its hosted services, on seed data.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"hirfa/dev/clock"
	"hirfa/dev/devdb"
	"hirfa/dev/fakegoogle"
	"hirfa/dev/seed"
	"hirfa/internal/api"
	"hirfa/internal/auth"
	"hirfa/internal/store"

	"github.com/labstack/echo/v5/middleware"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	databaseURL := cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///hirfa_dev")
	address := cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080")

	if err := devdb.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	if err := store.Migrate(ctx, databaseURL); err != nil {
		return err
	}
	var storeClock clock.Clock
	database, err := store.Open(databaseURL, storeClock.Now)
	if err != nil {
		return err
	}
	defer database.Close()

	router, err := api.NewRouter(api.Dependencies{
		Store:    database,
		Sessions: auth.NewSessions("development-session-secret", time.Now),
		Identity: fakegoogle.Verifier{},
		Logger:   slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return err
	}
	// The browser preview has another origin.
	router.Pre(middleware.CORS("*"))

	isEmpty, err := devdb.IsEmpty(ctx, databaseURL)
	if err != nil {
		return err
	}
	if isEmpty {
		seed.PopulateDatabase(ctx, router, database, &storeClock)
	}
	fmt.Printf("Hirfa API (development) listens on %s\n", address)
	return api.Serve(ctx, address, router)
}
