// Package pages serves what browsers and phone platforms request: the legal pages, the pages behind
// shared links, and the files that let those links open the app.
package pages

import (
	"embed"
	"log/slog"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"degul.app/server/internal/apperror"
	"degul.app/server/internal/config"
	"degul.app/server/internal/media"
	"degul.app/server/internal/posts"
	"degul.app/server/internal/stores"
)

//go:embed static
var staticFiles embed.FS

// Site holds the dependencies of the pages.
type Site struct {
	Config config.Config
	Media  *media.Service
	Posts  *posts.Service
	Stores *stores.Service
	Logger *slog.Logger
}

// RegisterRoutes adds the pages to router.
func (s *Site) RegisterRoutes(router chi.Router) {
	router.Get("/legal/{document}", s.serveLegalDocument)
	router.Get("/p/{id}", s.servePost)
	router.Get("/s/{id}", s.serveStore)
	router.Get("/.well-known/apple-app-site-association", s.serveAppleAssociation)
	router.Get("/.well-known/assetlinks.json", s.serveAndroidAssetLinks)
	router.With(middleware.SetHeader("Cache-Control", "public, max-age=3600")).
		Get("/static/{name}", http.FileServerFS(staticFiles).ServeHTTP)
}

func (s *Site) serveLegalDocument(w http.ResponseWriter, r *http.Request) {
	document := chi.URLParam(r, "document")
	if !slices.Contains([]string{"terms", "privacy", "community-standards", "contact", "account-deletion"}, document) {
		s.renderError(w, r, apperror.NewNotFound("document"))
		return
	}
	s.renderPage(w, r, http.StatusOK, document, nil)
}
