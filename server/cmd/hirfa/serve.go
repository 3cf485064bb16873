package main

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"time"

	"hirfa/internal/api"
	"hirfa/internal/auth"
	"hirfa/internal/config"
	"hirfa/internal/store"
)

func runServer(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	if err := store.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	database, err := store.Open(settings.DatabaseURL, time.Now)
	if err != nil {
		return err
	}
	defer database.Close()

	identity, err := auth.NewGoogleVerifier(ctx, settings.GoogleClientIDs, http.DefaultTransport)
	if err != nil {
		return err
	}
	router, err := api.NewRouter(api.Dependencies{
		Store:          database,
		Sessions:       auth.NewSessions(settings.SessionSecret, time.Now),
		Identity:       identity,
		Logger:         slog.New(slog.NewJSONHandler(os.Stdout, nil)),
		TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return err
	}
	return api.Serve(ctx, settings.HTTPAddress, router)
}
