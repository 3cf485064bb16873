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

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"hirfa/dev/clock"
	"hirfa/dev/devdb"
	"hirfa/dev/diskstore"
	"hirfa/dev/fakegoogle"
	"hirfa/dev/fakestripe"
	"hirfa/dev/logmail"
	"hirfa/dev/requestorigin"
	"hirfa/dev/seed"
	"hirfa/internal/api"
	"hirfa/internal/auth"
	"hirfa/internal/jobs"
	"hirfa/internal/store"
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

	stripe := fakestripe.Start()
	defer stripe.Close()
	payments := stripe.NewClient()
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	router, err := api.NewRouter(api.Dependencies{
		Store:          database,
		Sessions:       auth.NewSessions("development-session-secret", time.Now),
		Identity:       fakegoogle.Verifier{},
		Payments:       payments,
		Files:          diskstore.Store{Directory: ".uploads"},
		Logger:         logger,
		GetPublicURL:   requestorigin.GetURL,
		SupportAddress: "support@example.org",
	})
	if err != nil {
		return err
	}
	// The browser preview has another origin.
	router.Pre(middleware.CORS("*"))
	router.Use(allowFraming)

	isEmpty, err := devdb.IsEmpty(ctx, databaseURL)
	if err != nil {
		return err
	}
	if isEmpty {
		seed.PopulateDatabase(ctx, router, database, &storeClock)
	}
	stopJobs := jobs.Runner{Store: database, Payments: payments, Mailer: logmail.Mailer{}, Logger: logger}.Start(ctx)
	defer stopJobs()

	fmt.Printf("Hirfa API (development) listens on %s\n", address)
	return api.Serve(ctx, address, requestorigin.WrapHandler(stripe.WrapRouter(router)))
}

// allowFraming lets the browser preview show the checkout return pages in an iframe.
func allowFraming(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		c.Response().Header().Del(echo.HeaderXFrameOptions)
		return next(c)
	}
}
