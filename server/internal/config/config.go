// Package config reads and validates the server's environment variables.
package config

import (
	"cmp"
	"net"
	"strconv"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"degul.app/server/internal/identity"
	"degul.app/server/internal/mail"
)

// Config holds the settings that docs/configuration.md describes.
type Config struct {
	Host               string   `env:"HOST"`
	Port               uint16   `env:"PORT" envDefault:"4000"`
	MetricsAddress     string   `env:"METRICS_ADDRESS"`
	PublicURL          string   `env:"PUBLIC_URL,notEmpty"`
	DatabaseURL        string   `env:"DATABASE_URL,notEmpty"`
	RedisURL           string   `env:"REDIS_URL,notEmpty"`
	MediaBucketURL     string   `env:"MEDIA_BUCKET_URL" envDefault:"file:///var/lib/degul/media?create_dir=true&no_tmp_dir=true"`
	TokenSigningKey    string   `env:"TOKEN_SIGNING_KEY,notEmpty"`
	CORSAllowedOrigins []string `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`

	// BlockedWords is the content of the file, or empty for the built-in list.
	BlockedWords          string        `env:"BLOCKED_WORDS_FILE,file"`
	SearchTimeout         time.Duration `env:"SEARCH_TIMEOUT" envDefault:"2s"`
	ShutdownTimeout       time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"20s"`
	WebSocketPingInterval time.Duration `env:"WEBSOCKET_PING_INTERVAL" envDefault:"25s"`

	RateLimits RateLimits
	Operator   Operator
	MobileApp  MobileApp
	SMTP       mail.Config
	Identity   identity.Config
}

// RateLimits holds numbers of requests per minute. 0 turns a limit off.
type RateLimits struct {
	Address       uint `env:"RATE_LIMIT_ADDRESS" envDefault:"30000"`
	AddressAuth   uint `env:"RATE_LIMIT_ADDRESS_AUTH" envDefault:"600"`
	Member        uint `env:"RATE_LIMIT_MEMBER" envDefault:"3000"`
	MemberWrites  uint `env:"RATE_LIMIT_MEMBER_WRITES" envDefault:"240"`
	MemberUploads uint `env:"RATE_LIMIT_MEMBER_UPLOADS" envDefault:"60"`
}

// Operator identifies who runs the service, for the legal pages and the report mail.
type Operator struct {
	Name           string `env:"OPERATOR_NAME,notEmpty"`
	Address        string `env:"OPERATOR_ADDRESS,notEmpty"`
	Email          string `env:"OPERATOR_EMAIL,notEmpty"`
	ModeratorEmail string `env:"MODERATOR_EMAIL"`
}

// MobileApp holds what shared links need in order to open or install the app.
type MobileApp struct {
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	AppStoreURL                    string   `env:"APP_STORE_URL"`
	PlayStoreURL                   string   `env:"PLAY_STORE_URL"`
}

// Load parses environment, which maps variable names to values.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}

	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.Operator.ModeratorEmail = cmp.Or(config.Operator.ModeratorEmail, config.Operator.Email)
	config.SMTP.From = cmp.Or(config.SMTP.From, config.Operator.Email)
	return config, config.validate()
}

// ListenAddress returns the host and port of the API listener.
func (c Config) ListenAddress() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(int(c.Port)))
}
