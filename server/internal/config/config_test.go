package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment(name, value string) map[string]string {
	environment := map[string]string{
		"PUBLIC_URL":        "https://degul.example",
		"DATABASE_URL":      "postgres:///degul",
		"TOKEN_SIGNING_KEY": "test-signing-key-with-at-least-32-bytes",
		"REDIS_URL":         "redis://127.0.0.1:6379",
		"OPERATOR_NAME":     "Degul Inc.",
		"OPERATOR_ADDRESS":  "1 Example-ro, Seoul",
		"OPERATOR_EMAIL":    "hello@degul.example",
	}
	environment[name] = value
	return environment
}

func TestLoad_NamesInvalidVariable(t *testing.T) {
	t.Parallel()

	for _, testCase := range []struct{ name, value string }{
		{"TOKEN_SIGNING_KEY", ""},
		{"TOKEN_SIGNING_KEY", "short"},
		{"DATABASE_URL", ""},
		{"PUBLIC_URL", "degul.example"},
		{"REDIS_URL", ""},
		{"OPERATOR_NAME", ""},
		{"OPERATOR_EMAIL", "hello"},
		{"MODERATOR_EMAIL", "moderators"},
		{"MAIL_FROM", "Degul"},
		{"TRUSTED_PROXIES", "10.0.0.1"},
		{"SEARCH_TIMEOUT", "-1s"},
		{"SHUTDOWN_TIMEOUT", "0s"},
		{"WEBSOCKET_PING_INTERVAL", "0s"},
		{"BLOCKED_WORDS_FILE", "missing.txt"},
	} {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			_, err := Load(buildEnvironment(testCase.name, testCase.value))

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}

func TestLoad_RemovesTrailingSlashFromPublicURL(t *testing.T) {
	t.Parallel()

	config, err := Load(buildEnvironment("PUBLIC_URL", "https://degul.example/"))

	require.NoError(t, err)
	assert.Equal(t, "https://degul.example", config.PublicURL)
}

func TestLoad_DefaultsMailAddressesToOperatorEmail(t *testing.T) {
	t.Parallel()

	config, err := Load(buildEnvironment("OPERATOR_EMAIL", "operator@degul.example"))

	require.NoError(t, err)
	assert.Equal(t, "operator@degul.example", config.Operator.ModeratorEmail)
	assert.Equal(t, "operator@degul.example", config.SMTP.From)
}

func TestLoad_OmitsSigningKeyFromError(t *testing.T) {
	t.Parallel()

	_, err := Load(buildEnvironment("TOKEN_SIGNING_KEY", "short-secret"))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "short-secret")
}
