package config

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"time"
)

const minSigningKeyBytes = 32

// validate reports every invalid variable by name.
func (c Config) validate() error {
	return errors.Join(
		checkSigningKey("TOKEN_SIGNING_KEY", c.TokenSigningKey),
		checkHTTPURL("PUBLIC_URL", c.PublicURL),
		checkPrefixes("TRUSTED_PROXIES", c.TrustedProxies),
		checkDuration("SEARCH_TIMEOUT", c.SearchTimeout),
		checkDuration("SHUTDOWN_TIMEOUT", c.ShutdownTimeout),
		checkDuration("WEBSOCKET_PING_INTERVAL", c.WebSocketPingInterval),
		checkMailAddress("OPERATOR_EMAIL", c.Operator.Email),
		checkMailAddress("MODERATOR_EMAIL", c.Operator.ModeratorEmail),
		checkMailAddress("MAIL_FROM", c.SMTP.From),
	)
}

func checkSigningKey(name, value string) error {
	if len(value) < minSigningKeyBytes {
		return fmt.Errorf("%s must have at least %d bytes, received %d", name, minSigningKeyBytes, len(value))
	}
	return nil
}

func checkHTTPURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http or https URL, received %q", name, value)
	}
	return nil
}

func checkPrefixes(name string, values []string) error {
	for _, value := range values {
		if _, err := netip.ParsePrefix(value); err != nil {
			return fmt.Errorf("%s must list CIDR prefixes such as 10.0.0.0/8, received %q", name, value)
		}
	}
	return nil
}

func checkDuration(name string, value time.Duration) error {
	if value < time.Millisecond {
		return fmt.Errorf("%s must be at least 1ms, received %s", name, value)
	}
	return nil
}

func checkMailAddress(name, value string) error {
	if _, err := netmail.ParseAddress(value); err != nil {
		return fmt.Errorf("%s must be a mail address, received %q", name, value)
	}
	return nil
}
