package metrics

import (
	"bufio"
	"net"
	"net/http"
	"sync"
)

// TrackWebSocket returns a writer whose connection counts as a WebSocket from its upgrade until it is closed.
func (m *Metrics) TrackWebSocket(w http.ResponseWriter) http.ResponseWriter {
	return trackedWriter{ResponseWriter: w, metrics: m}
}

type trackedWriter struct {
	http.ResponseWriter
	metrics *Metrics
}

func (w trackedWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffers, err := http.NewResponseController(w.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, err
	}
	w.metrics.webSocketCount.Inc()
	return &trackedConnection{Conn: connection, onClose: sync.OnceFunc(w.metrics.webSocketCount.Dec)}, buffers, nil
}

type trackedConnection struct {
	net.Conn
	onClose func()
}

func (c *trackedConnection) Close() error {
	c.onClose()
	return c.Conn.Close()
}
