package pages

import (
	"html/template"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/media"
	"degul.app/server/internal/posts"
)

// preview is what a share page and its Open Graph tags show of a post or store.
type preview struct {
	// Heading is empty for the post of a deleted account.
	Heading string
	// Location is the address of a store, or the name of a post's store.
	Location string
	Text     string
	ImageURL string
	// AppPath follows degul:// in the link that opens the app.
	AppPath template.URL
}

// visitor is the viewer of every share page, so a page never shows hidden content.
var visitor access.Viewer

func (s *Site) servePost(w http.ResponseWriter, r *http.Request) {
	post, err := s.Posts.GetPost(r.Context(), visitor, parseID(r))
	if err != nil {
		s.renderError(w, r, err)
		return
	}

	content := preview{
		Location: post.Store.Name,
		Text:     post.Text,
		ImageURL: s.buildCoverURL(post.ImageIDs),
		AppPath:  template.URL("p/" + post.ID.String()),
	}
	if post.Kind == posts.KindStore && post.Store.Name != "" {
		content.Heading, content.Location = post.Store.Name, ""
	} else if post.Author.Nickname != nil {
		content.Heading = *post.Author.Nickname
	}
	s.renderPage(w, r, http.StatusOK, "share", &content)
}

func (s *Site) serveStore(w http.ResponseWriter, r *http.Request) {
	store, err := s.Stores.GetStore(r.Context(), visitor, parseID(r))
	if err != nil {
		s.renderError(w, r, err)
		return
	}

	s.renderPage(w, r, http.StatusOK, "share", &preview{
		Heading:  store.Name,
		Location: store.Address,
		Text:     store.Description,
		ImageURL: s.buildCoverURL(store.ImageIDs),
		AppPath:  template.URL("s/" + store.ID.String()),
	})
}

// buildCoverURL returns an empty string if imageIDs is empty.
func (s *Site) buildCoverURL(imageIDs []uuid.UUID) string {
	if len(imageIDs) == 0 {
		return ""
	}
	return s.Media.BuildURL(imageIDs[0], media.VariantFull)
}

// parseID returns uuid.Nil, which identifies nothing, if the id parameter is malformed.
func parseID(r *http.Request) uuid.UUID {
	id, err := uuid.Parse(chi.URLParam(r, "id"))
	if err != nil {
		return uuid.Nil
	}
	return id
}
