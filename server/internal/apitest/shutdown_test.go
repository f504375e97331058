package apitest

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// startPendingRequest returns a connection on which the server is waiting for the body of a
// sign-out request, and the reader of its response.
func (s *testServer) startPendingRequest(t *testing.T, contentLength int) (net.Conn, *bufio.Reader) {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(s.visitor.baseURL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })

	_, err = fmt.Fprintf(connection, "POST /auth/sign-out HTTP/1.1\r\nHost: degul.example\r\nExpect: 100-continue\r\n"+
		"Content-Type: application/json\r\nContent-Length: %d\r\n\r\n", contentLength)
	require.NoError(t, err)

	reader := bufio.NewReader(connection)
	require.Equal(t, http.StatusContinue, readStatus(t, reader))
	return connection, reader
}

func readStatus(t *testing.T, reader *bufio.Reader) int {
	t.Helper()
	response, err := http.ReadResponse(reader, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestShutdown_CompletesRequestInProgress(t *testing.T) {
	t.Parallel()
	const body = `{"refreshToken": "unknown"}`
	server := newTestServer(t)
	connection, reader := server.startPendingRequest(t, len(body))
	idleConnection, idleReader := server.startPendingRequest(t, len(body))
	_, err := io.WriteString(idleConnection, body)
	require.NoError(t, err)

	// Shutdown closes an idle connection at once, so the end of its data marks the start of the shutdown.
	go server.stop()
	_, err = io.ReadAll(idleReader)
	require.NoError(t, err)
	_, err = io.WriteString(connection, body)

	require.NoError(t, err)
	assert.Equal(t, http.StatusNoContent, readStatus(t, reader))
}

func TestShutdown_AbortsRequestAfterShutdownTimeout(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) { s.config.ShutdownTimeout = time.Millisecond })
	_, reader := server.startPendingRequest(t, 1)

	server.stop()

	_, err := reader.ReadByte()
	assert.ErrorIs(t, err, io.EOF)
}
