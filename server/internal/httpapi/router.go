// Package httpapi maps the operations of openapi.yaml to the domain services.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/auth"
	"degul.app/server/internal/config"
	"degul.app/server/internal/media"
	"degul.app/server/internal/posts"
	"degul.app/server/internal/stores"
)

// Services holds the domain services that the handlers call.
type Services struct {
	Accounts *accounts.Service
	Auth     *auth.Service
	Media    *media.Service
	Posts    *posts.Service
	Stores   *stores.Service
}

// API implements apigen.StrictServerInterface.
type API struct {
	Services
	Config config.Config
	Pool   *pgxpool.Pool
	Logger *slog.Logger
}

// NewRouter returns the handler of every route.
func NewRouter(api *API) (http.Handler, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}

	router := chi.NewRouter()
	router.Use(
		api.logRequests,
		api.recoverPanics,
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		newCORSMiddleware(api.Config.CORSAllowedOrigins),
		limitRequest,
		api.authenticate,
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		api.writeProblem(w, r, apperror.NewNotFound("route"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		api.writeProblem(w, r, apperror.New(apperror.KindMethodNotAllowed, "method_not_allowed",
			"method %s is not allowed on this route", r.Method))
	})

	strictHandler := apigen.NewStrictHandlerWithOptions(api, nil, apigen.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  api.writeMalformedRequest,
		ResponseErrorHandlerFunc: api.writeProblem,
	})
	return apigen.HandlerWithOptions(strictHandler, apigen.ChiServerOptions{
		BaseRouter:       router,
		Middlewares:      []apigen.MiddlewareFunc{api.newContractMiddleware(contract)},
		ErrorHandlerFunc: api.writeMalformedRequest,
	}), nil
}

func newCORSMiddleware(allowedOrigins []string) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		// AllowedOrigins is not used because an empty list would allow every origin.
		AllowOriginFunc: func(_ *http.Request, origin string) bool { return slices.Contains(allowedOrigins, origin) },
		AllowedMethods:  []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders:  []string{"Accept-Language", "Authorization", "Content-Type", "Idempotency-Key"},
		ExposedHeaders:  []string{"Retry-After", middleware.RequestIDHeader},
		MaxAge:          3600,
	})
}
