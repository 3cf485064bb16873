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
	"hirfa/internal/filestore"
	"hirfa/internal/jobs"
	"hirfa/internal/mail"
	"hirfa/internal/payment"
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
	mailer, err := mail.NewSMTP(settings.Mail)
	if err != nil {
		return err
	}
	payments := payment.NewStripe(settings.Stripe)
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	router, err := api.NewRouter(api.Dependencies{
		Store:          database,
		Sessions:       auth.NewSessions(settings.SessionSecret, time.Now),
		Identity:       identity,
		Payments:       payments,
		Files:          filestore.NewS3(settings.Storage),
		Logger:         logger,
		GetPublicURL:   func(context.Context) string { return settings.PublicURL },
		SupportAddress: settings.Mail.SupportAddress,
		TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return err
	}

	stopJobs := jobs.Runner{Store: database, Payments: payments, Mailer: mailer, Logger: logger}.Start(ctx)
	defer stopJobs()
	return api.Serve(ctx, settings.HTTPAddress, router)
}
