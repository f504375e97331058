// Package httpapi maps the operations of openapi.yaml to the domain services. When a handler
// returns an error, the generated server ignores its response value and calls writeProblem.
package httpapi

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
	"degul.app/server/internal/comments"
	"degul.app/server/internal/config"
	"degul.app/server/internal/deletion"
	"degul.app/server/internal/goods"
	"degul.app/server/internal/media"
	"degul.app/server/internal/metrics"
	"degul.app/server/internal/moderation"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/posts"
	"degul.app/server/internal/ratelimit"
	"degul.app/server/internal/realtime"
	"degul.app/server/internal/reviews"
	"degul.app/server/internal/search"
	"degul.app/server/internal/storedetail"
	"degul.app/server/internal/stores"
)

// Services holds the domain services that the handlers call.
type Services struct {
	Accounts      *accounts.Service
	Auth          *auth.Service
	Comments      *comments.Service
	Deletion      *deletion.Service
	Gazetteer     Gazetteer
	Goods         *goods.Service
	Media         *media.Service
	Moderation    *moderation.Service
	Notifications *notifications.Service
	Posts         *posts.Service
	Reviews       *reviews.Service
	Search        *search.Service
	StoreDetail   *storedetail.Service
	Stores        *stores.Service
}

// API implements apigen.StrictServerInterface.
type API struct {
	Services
	Config  config.Config
	Pool    *pgxpool.Pool
	Hub     *realtime.Hub
	Limiter *ratelimit.Limiter
	Metrics *metrics.Metrics
	Logger  *slog.Logger
}
