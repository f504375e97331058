// Package metrics exposes the state of the server to Prometheus.
package metrics

import (
	"cmp"
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors of one server instance.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	webSocketCount   prometheus.Gauge
}

// New returns the metrics of a server that uses pool.
func New(pool *pgxpool.Pool) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	registerDatabaseMetrics(factory, pool)

	return &Metrics{
		registry: registry,
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "degul_http_request_duration_seconds",
			Help:    "Duration of HTTP requests, by route pattern.",
			Buckets: append([]float64{0.001, 0.0025}, prometheus.DefBuckets...),
		}, []string{"method", "route", "status"}),
		webSocketCount: factory.NewGauge(prometheus.GaugeOpts{
			Name: "degul_websocket_connections",
			Help: "Number of open WebSocket connections.",
		}),
	}
}

// NewHandler returns the handler of GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// ObserveRequest records a finished request. routePattern is empty if the request reached no route,
// and status is 0 if its connection was upgraded.
func (m *Metrics) ObserveRequest(method, routePattern string, status int, duration time.Duration) {
	if routePattern == "" {
		// The client chooses the method, which would make the number of series unbounded.
		method, routePattern = "other", "other"
	}
	statusLabel := strconv.Itoa(cmp.Or(status, http.StatusSwitchingProtocols))
	m.requestDurations.WithLabelValues(method, routePattern, statusLabel).Observe(duration.Seconds())
}
