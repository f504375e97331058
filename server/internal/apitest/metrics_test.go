package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
)

// waitForMetric serves the metrics on their own listener, and returns when they include sampleLine.
func (s *testServer) waitForMetric(t *testing.T, sampleLine string) {
	t.Helper()
	listener := listenOnLoopback(t)
	go func() { _ = s.ServeMetrics(t.Context(), listener) }()
	scraper := &testClient{baseURL: "http://" + listener.Addr().String()}

	waitUntil(t, "the metrics include "+sampleLine, func() bool {
		return strings.Contains(scraper.readPage(t, "/metrics"), "\n"+sampleLine+"\n")
	})
}

func TestMetrics_GroupRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	server.visitor.get(t, "/posts/"+uuid.NewString())
	server.visitor.get(t, "/posts/"+uuid.NewString())

	server.waitForMetric(t, `degul_http_request_duration_seconds_count{method="GET",route="/posts/{id}",status="404"} 2`)
}

func TestMetrics_GroupUnknownRoutesInOneSeries(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	server.visitor.get(t, "/first-unknown")
	server.visitor.post(t, "/second-unknown", object{})

	server.waitForMetric(t, `degul_http_request_duration_seconds_count{method="other",route="other",status="404"} 2`)
}

func TestMetrics_CountOpenWebSockets(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.visitor.openSocket(t)

	server.visitor.openSocket(t).Close()

	server.waitForMetric(t, "degul_websocket_connections 1")
}

func TestMetrics_CountOutboxJobs(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	server.execSQL(t, `INSERT INTO outbox (id, type, enqueued_at) VALUES (gen_random_uuid(), 'purge_images', 'infinity')`)

	server.waitForMetric(t, "degul_outbox_jobs 1")
}

func TestMetrics_ReportPoolSize(t *testing.T) {
	t.Parallel()

	newTestServer(t).waitForMetric(t, "degul_database_connections_max "+maxPoolSize)
}

func TestMetrics_AreNotServedOnAPIAddress(t *testing.T) {
	t.Parallel()

	response := newTestServer(t).visitor.get(t, "/metrics")

	requireStatus(t, response, http.StatusNotFound)
}
