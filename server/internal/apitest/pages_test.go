package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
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

func TestPostSharePage_HasOpenGraphTagsAndAppLink(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)
	post := author.createPostFrom(t, apigen.PostInput{Text: "Hello", Images: []string{author.uploadImage(t).URL}})

	page := author.readPage(t, "/p/"+post.ID.String())

	assert.Contains(t, page, `<meta property="og:title" content="`+post.Author.Nickname+`">`)
	assert.Contains(t, page, `<meta property="og:description" content="Hello">`)
	assert.Contains(t, page, `<meta property="og:image" content="`+post.Images[0]+`">`)
	assert.Contains(t, page, `href="degul://p/`+post.ID.String()+`">Open in Degul</a>`)
}

func TestPostSharePage_EscapesText(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)
	post := author.createPostFrom(t, apigen.PostInput{Text: `"><b>bold</b>`})

	page := author.readPage(t, "/p/"+post.ID.String())

	assert.NotContains(t, page, "<b>")
}

func TestPostSharePage_ShowsDeletedUser(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)

	author.deleteAccount(t, nil)

	assert.Contains(t, server.visitor.readPage(t, "/p/"+post.ID.String()), "<h1>Deleted user</h1>")
}

func TestStoreSharePage_HasOpenGraphTagsAndAppLink(t *testing.T) {
	t.Parallel()
	server, store, _ := newStoreScenario(t)

	page := server.visitor.readPage(t, "/s/"+store.ID.String())

	assert.Contains(t, page, `<meta property="og:title" content="Orbit Capsules">`)
	assert.Contains(t, page, `href="degul://s/`+store.ID.String()+`">Open in Degul</a>`)
}

func TestAppleAppSiteAssociation_ListsSharePaths(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) { s.config.Identity.AppleTeamID = "TEAM" })

	actual := server.visitor.readPage(t, "/.well-known/apple-app-site-association")

	assert.JSONEq(t, `{"applinks": {"details": [
		{"appIDs": ["TEAM.app.degul"], "components": [{"/": "/p/*"}, {"/": "/s/*"}]}
	]}}`, actual)
}

func TestAndroidAssetLinks_ListCertificates(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) { s.config.MobileApp.AndroidCertificateFingerprints = []string{"AB:CD"} })

	actual := server.visitor.readPage(t, "/.well-known/assetlinks.json")

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.degul", "sha256_cert_fingerprints": ["AB:CD"]}
	}]`, actual)
}
