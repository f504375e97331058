package app

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/config"
)

func TestNew_OmitsPasswordOfMalformedRedisURLFromError(t *testing.T) {
	t.Parallel()
	cfg := config.Config{RedisURL: "redis://user:secret@redis.invalid:port"}

	_, err := New(t.Context(), cfg, Dependencies{})

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestRun_NamesPortVariableWhenPortIsInUse(t *testing.T) {
	t.Parallel()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	cfg := config.Config{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).AddrPort().Port()}

	err = Run(t.Context(), cfg, Dependencies{})

	assert.ErrorContains(t, err, "set PORT")
}
