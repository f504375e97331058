package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func (c *testClient) readPage(t *testing.T, path string) string {
	t.Helper()
	response := c.getPage(t, path)
	requireStatus(t, response, http.StatusOK)
	return string(response.body)
}

func TestLegalPages_NameOperatorInEachLanguage(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for _, document := range []string{"terms", "privacy", "community-standards", "contact", "account-deletion"} {
		for _, language := range []string{"en", "ko"} {
			t.Run(document+" "+language, func(t *testing.T) {
				page := server.visitor.withHeader("Accept-Language", language).readPage(t, "/legal/"+document)

				for _, expected := range []string{`<html lang="` + language + `">`, "Degul Inc.", "hello@degul.example", "</html>"} {
					assert.Contains(t, page, expected)
				}
			})
		}
	}
}

func TestPages_PreferLangParameterToAcceptLanguage(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	page := server.visitor.withHeader("Accept-Language", "en").readPage(t, "/legal/terms?lang=ko")

	assert.Contains(t, page, "<h1>이용약관</h1>")
}

func TestPages_ExplainUnknownResource(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for _, path := range []string{"/legal/share", "/p/not-a-uuid", "/s/" + uuid.NewString()} {
		response := server.visitor.getPage(t, path)

		assert.Equal(t, http.StatusNotFound, response.status, path)
		assert.Contains(t, string(response.body), "This page is not available", path)
	}
}

func TestPages_SetContentSecurityPolicy(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.getPage(t, "/legal/terms")

	assert.Contains(t, response.header.Get("Content-Security-Policy"), "default-src 'none'")
}

func TestPages_ServeStylesheet(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.visitor.getPage(t, "/static/style.css")

	requireStatus(t, response, http.StatusOK)
	assert.Contains(t, response.header.Get("Content-Type"), "text/css")
}
