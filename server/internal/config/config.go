// Package config reads the production settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"os"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSessionSecretLength = 32

// Database is all that an operator command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Stripe is the charity's Stripe account.
type Stripe struct {
	APIURL        string `env:"STRIPE_API_URL"                 envDefault:"https://api.stripe.com"`
	SecretKey     string `env:"STRIPE_SECRET_KEY,notEmpty"`
	WebhookSecret string `env:"STRIPE_WEBHOOK_SECRET,notEmpty"`
}

// Mail is the SMTP account that sends support messages.
type Mail struct {
	Host           string `env:"SMTP_HOST,notEmpty"`
	Port           int    `env:"SMTP_PORT"              envDefault:"587"`
	Username       string `env:"SMTP_USERNAME,notEmpty"`
	Password       string `env:"SMTP_PASSWORD,notEmpty"`
	FromAddress    string `env:"MAIL_FROM,notEmpty"`
	SupportAddress string `env:"SUPPORT_EMAIL,notEmpty"`
}

// Storage is the S3-compatible bucket for project images.
type Storage struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Server is what `hirfa serve` needs.
type Server struct {
	Database
	HTTPAddress     string         `env:"HTTP_ADDRESS"               envDefault:":8080"`
	PublicURL       string         `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	SessionSecret   string         `env:"SESSION_SECRET,notEmpty"`
	GoogleClientIDs []string       `env:"GOOGLE_CLIENT_IDS,notEmpty"`
	Stripe          Stripe
	Mail            Mail
	Storage         Storage
}

// LoadServer reads Server. Its error names every missing variable, or else every invalid one.
func LoadServer() (Server, error) {
	// A pasted secret often ends in a newline. Trimming first makes a blank secret count as missing.
	environment := env.ToMap(os.Environ())
	for name, value := range environment {
		environment[name] = strings.TrimSpace(value)
	}
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return settings, err
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	for index, clientID := range settings.GoogleClientIDs {
		settings.GoogleClientIDs[index] = strings.TrimSpace(clientID)
	}
	return settings, errors.Join(
		checkSessionSecret(settings.SessionSecret),
		checkClientIDs(settings.GoogleClientIDs),
		checkURL("PUBLIC_URL", settings.PublicURL),
		checkURL("S3_ENDPOINT", settings.Storage.Endpoint),
		checkMailAddress("MAIL_FROM", settings.Mail.FromAddress),
		checkMailAddress("SUPPORT_EMAIL", settings.Mail.SupportAddress),
	)
}

func checkSessionSecret(secret string) error {
	if len(secret) < minSessionSecretLength {
		return fmt.Errorf("SESSION_SECRET has %d bytes, expected at least %d", len(secret), minSessionSecretLength)
	}
	return nil
}

// checkClientIDs rejects an empty entry, which would admit an ID token that has no audience.
func checkClientIDs(clientIDs []string) error {
	if slices.Contains(clientIDs, "") {
		return errors.New("GOOGLE_CLIENT_IDS has an empty entry")
	}
	return nil
}

func checkURL(name, value string) error {
	parsedURL, err := url.Parse(value)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "https" && parsedURL.Scheme != "http") {
		return fmt.Errorf("%s is %q, expected an absolute http or https URL", name, value)
	}
	return nil
}

func checkMailAddress(name, value string) error {
	if address, err := mail.ParseAddress(value); err != nil || address.Address != value {
		return fmt.Errorf("%s is %q, expected an email address with no display name", name, value)
	}
	return nil
}
