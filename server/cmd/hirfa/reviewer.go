package main

import (
	"context"
	"fmt"
	"time"

	"hirfa/internal/config"
	"hirfa/internal/store"

	"github.com/caarlos0/env/v11"
)

func setReviewerRole(ctx context.Context, email string, isGranted bool) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	database, err := store.Open(settings.DatabaseURL, time.Now)
	if err != nil {
		return err
	}
	defer database.Close()

	if err := database.SetReviewerRole(ctx, email, isGranted); err != nil {
		return err
	}
	fmt.Printf("%s: reviewer=%t\n", email, isGranted)
	return nil
}
