package apitest

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestWebSocket_ChecksOrigin(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, withAllowedOrigin("https://a.example"))

	for origin, expectedStatus := range map[string]int{
		server.visitor.baseURL: http.StatusSwitchingProtocols,
		"https://a.example":    http.StatusSwitchingProtocols,
		"https://b.example":    http.StatusForbidden,
	} {
		_, status := server.visitor.withHeader("Origin", origin).dialSocket(t)

		assert.Equal(t, expectedStatus, status, origin)
	}
}

func TestWebSocket_RejectsPlainRequest(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	assertProblem(t, server.visitor.get(t, "/ws"), http.StatusBadRequest, "malformed_request")
}

func TestWebSocket_ClosesOnInvalidMessage(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for name, message := range map[string]string{
		"malformed": `{"type":`,
		"oversized": `{"type":"ping","channel":"` + strings.Repeat("a", 3000) + `"}`,
	} {
		t.Run(name, func(t *testing.T) {
			socket := server.visitor.openSocket(t)

			require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(message)))

			socket.assertClosedByServer(t)
		})
	}
}

func TestWebSocket_ClosesWhenPingsAreUnanswered(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) { s.config.WebSocketPingInterval = 50 * time.Millisecond })
	socket := server.visitor.openSocket(t)

	socket.SetPingHandler(func(string) error { return nil })

	socket.assertClosedByServer(t)
}

func TestWebSocket_StaysOpenWhilePingsAreAnswered(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) { s.config.WebSocketPingInterval = time.Second })
	socket := server.visitor.openSocket(t)
	errThirdPing, sendPong, pingCount := errors.New("third ping received"), socket.PingHandler(), 0
	socket.SetPingHandler(func(payload string) error {
		if pingCount++; pingCount == 3 {
			return errThirdPing
		}
		return sendPong(payload)
	})

	_, _, err := socket.ReadMessage()

	assert.ErrorIs(t, err, errThirdPing)
}

func TestWebSocket_ClosesOnShutdown(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	socket := server.visitor.openSocket(t)

	server.stop()

	socket.assertClosedByServer(t)
}

func TestWebSocket_IgnoresUnknownMessageType(t *testing.T) {
	t.Parallel()
	socket := newTestServer(t).visitor.openSocket(t)

	require.NoError(t, socket.WriteJSON(object{"type": "typing"}))

	assert.Empty(t, socket.readQueuedTypes(t))
}
