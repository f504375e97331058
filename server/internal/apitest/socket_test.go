package apitest

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

type testSocket struct {
	*websocket.Conn
	accessToken string
}

func buildChannel(scope string, id uuid.UUID) string {
	return scope + ":" + id.String()
}

// dialSocket returns the status of the handshake, and a socket if it succeeded.
func (c *testClient) dialSocket(t *testing.T) (*testSocket, int) {
	t.Helper()
	socketURL := strings.Replace(c.baseURL, "http", "ws", 1) + "/ws"
	connection, response, err := new(websocket.Dialer).DialContext(t.Context(), socketURL, c.header)
	require.NotNil(t, response, "dial error: %v", err)
	defer response.Body.Close()
	if err != nil {
		return nil, response.StatusCode
	}

	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return &testSocket{Conn: connection, accessToken: c.AccessToken}, response.StatusCode
}

func (c *testClient) openSocket(t *testing.T) *testSocket {
	t.Helper()
	socket, status := c.dialSocket(t)
	require.Equal(t, http.StatusSwitchingProtocols, status)
	return socket
}

// joinChannel returns a new socket that has joined channel.
func (c *testClient) joinChannel(t *testing.T, channel string) *testSocket {
	t.Helper()
	socket := c.openSocket(t)
	require.Equal(t, apigen.ServerMessage{Type: "joined", Channel: &channel}, socket.sendJoin(t, channel))
	return socket
}

func (s *testSocket) sendJoin(t *testing.T, channel string) apigen.ServerMessage {
	t.Helper()
	require.NoError(t, s.WriteJSON(apigen.ClientMessage{Type: "join", Channel: &channel, AccessToken: &s.accessToken}))
	return s.readMessage(t)
}

func (s *testSocket) readMessage(t *testing.T) apigen.ServerMessage {
	t.Helper()
	var message apigen.ServerMessage
	require.NoError(t, s.ReadJSON(&message))
	return message
}

// readQueuedTypes returns the types of the messages that precede the answer to a new ping. The
// server queues a write's events before it responds, so none of them can arrive later.
func (s *testSocket) readQueuedTypes(t *testing.T) []string {
	t.Helper()
	require.NoError(t, s.WriteJSON(apigen.ClientMessage{Type: "ping"}))

	var types []string
	for message := s.readMessage(t); message.Type != "pong"; message = s.readMessage(t) {
		types = append(types, string(message.Type))
	}
	return types
}

func (s *testSocket) assertClosedByServer(t *testing.T) {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = s.ReadMessage()
	}
	assert.False(t, os.IsTimeout(err), "the connection is still open")
}
