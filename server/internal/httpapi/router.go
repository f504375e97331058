package httpapi

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"

	"degul.app/server"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/pages"
)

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
		newClientAddressMiddleware(api.Config.TrustedProxies),
		api.newRateLimitMiddleware(api.listAddressLimits),
		api.authenticate,
		api.newRateLimitMiddleware(api.listMemberLimits),
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		api.writeProblem(w, r, apperror.NewNotFound("route"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		api.writeProblem(w, r, apperror.New(apperror.KindMethodNotAllowed, "method_not_allowed",
			"method %s is not allowed on this route", r.Method))
	})

	router.Get("/ws", api.newWebSocketHandler())
	router.Get("/auth/naver/callback", redirectNaverCallback)
	site := &pages.Site{Config: api.Config, Media: api.Media, Posts: api.Posts, Stores: api.Stores, Logger: api.Logger}
	site.RegisterRoutes(router)

	strictHandler := apigen.NewStrictHandlerWithOptions(api, nil, apigen.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  api.writeMalformedRequest,
		ResponseErrorHandlerFunc: api.writeProblem,
	})
	return apigen.HandlerWithOptions(strictHandler, apigen.ChiServerOptions{
		BaseRouter:       router,
		Middlewares:      []apigen.MiddlewareFunc{setJSONContentLength, api.newContractMiddleware(contract)},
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
