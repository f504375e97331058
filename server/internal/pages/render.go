package pages

import (
	"cmp"
	"embed"
	"errors"
	"html/template"
	"net/http"

	"degul.app/server/internal/apperror"
	"degul.app/server/internal/config"
	"degul.app/server/internal/gazetteer"
)

const contentSecurityPolicy = "default-src 'none'; img-src *; style-src 'self'; frame-ancestors 'none'"

//go:embed templates
var templateFiles embed.FS

var languageCodes = map[gazetteer.Language]string{gazetteer.English: "en", gazetteer.Korean: "ko"}

// templatesByLanguage holds the shared templates together with those of one language.
var templatesByLanguage = map[string]*template.Template{"en": parseTemplates("en"), "ko": parseTemplates("ko")}

// pageData is the argument of every template.
type pageData struct {
	// Preview is nil except on a share page.
	Preview *preview

	Title        string
	Language     string
	CanonicalURL string
	Operator     config.Operator
	MobileApp    config.MobileApp
}

// WithTitle lets a template pass its title to the header.
func (d pageData) WithTitle(title string) pageData {
	d.Title = title
	return d
}

func parseTemplates(languageCode string) *template.Template {
	return template.Must(template.ParseFS(templateFiles, "templates/*.gohtml", "templates/"+languageCode+"/*.gohtml"))
}

// renderPage renders a template in the language of the lang parameter, or else of Accept-Language.
func (s *Site) renderPage(w http.ResponseWriter, r *http.Request, status int, name string, content *preview) {
	language := gazetteer.ParseLanguage(cmp.Or(r.URL.Query().Get("lang"), r.Header.Get("Accept-Language")))
	data := pageData{
		Preview:      content,
		Language:     languageCodes[language],
		CanonicalURL: s.Config.PublicURL + r.URL.EscapedPath(),
		Operator:     s.Config.Operator,
		MobileApp:    s.Config.MobileApp,
	}

	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	// A cached copy would keep showing content after it is hidden.
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	if err := templatesByLanguage[data.Language].ExecuteTemplate(w, name+".gohtml", data); err != nil {
		s.Logger.WarnContext(r.Context(), "page not rendered", "template", name, "error", err)
	}
}

func (s *Site) renderError(w http.ResponseWriter, r *http.Request, err error) {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok && appErr.Kind == apperror.KindNotFound {
		s.renderPage(w, r, http.StatusNotFound, "not-found", nil)
		return
	}
	s.Logger.ErrorContext(r.Context(), "page failed", "path", r.URL.Path, "error", err)
	s.renderPage(w, r, http.StatusInternalServerError, "error", nil)
}
