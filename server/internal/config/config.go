// Package config reads the production settings from the environment.
package config

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const minSessionSecretLength = 32

// Database is all that an operator command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server is what `hirfa serve` needs.
type Server struct {
	Database
	HTTPAddress     string         `env:"HTTP_ADDRESS"               envDefault:":8080"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	SessionSecret   string         `env:"SESSION_SECRET,notEmpty"`
	GoogleClientIDs []string       `env:"GOOGLE_CLIENT_IDS,notEmpty"`
}

// LoadServer reads Server. Its error names every missing variable.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err == nil && len(settings.SessionSecret) < minSessionSecretLength {
		return settings, fmt.Errorf("SESSION_SECRET has %d bytes, expected at least %d",
			len(settings.SessionSecret), minSessionSecretLength)
	}
	return settings, err
}
