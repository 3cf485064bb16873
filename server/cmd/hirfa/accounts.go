package main

import (
	"context"
	"fmt"
	"time"

	"github.com/caarlos0/env/v11"

	"hirfa/internal/config"
	"hirfa/internal/store"
)

func setReviewerRole(ctx context.Context, email string, isGranted bool) error {
	database, err := openDatabase()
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

func deleteAccount(ctx context.Context, email string) error {
	database, err := openDatabase()
	if err != nil {
		return err
	}
	defer database.Close()

	user, err := database.FindUserByEmail(ctx, email)
	if err != nil {
		return err
	}
	if err := database.DeleteAccount(ctx, user.ID); err != nil {
		return err
	}
	fmt.Printf("%s: deleted\n", email)
	return nil
}

func openDatabase() (*store.Store, error) {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return nil, err
	}
	return store.Open(settings.DatabaseURL, time.Now)
}
