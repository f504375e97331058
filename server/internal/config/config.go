// Package config reads and validates the server's environment variables.
package config

import (
	"fmt"
	"net"
	"net/url"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSigningKeyBytes = 32

// Config holds the settings that docs/configuration.md describes.
type Config struct {
	Host               string   `env:"HOST"`
	Port               uint16   `env:"PORT" envDefault:"4000"`
	PublicURL          string   `env:"PUBLIC_URL,notEmpty"`
	DatabaseURL        string   `env:"DATABASE_URL,notEmpty"`
	MediaBucketURL     string   `env:"MEDIA_BUCKET_URL" envDefault:"file:///var/lib/degul/media?create_dir=true&no_tmp_dir=true"`
	TokenSigningKey    string   `env:"TOKEN_SIGNING_KEY,notEmpty"`
	CORSAllowedOrigins []string `env:"CORS_ALLOWED_ORIGINS"`
}

// Load parses environment, which maps variable names to values.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}

	if len(config.TokenSigningKey) < minSigningKeyBytes {
		return Config{}, fmt.Errorf("TOKEN_SIGNING_KEY must have at least %d bytes, received %d",
			minSigningKeyBytes, len(config.TokenSigningKey))
	}
	if !isHTTPURL(config.PublicURL) {
		return Config{}, fmt.Errorf("PUBLIC_URL must be an http or https URL, received %q", config.PublicURL)
	}

	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, nil
}

// ListenAddress returns the host and port of the API listener.
func (c Config) ListenAddress() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(int(c.Port)))
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
