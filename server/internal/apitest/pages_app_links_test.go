package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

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

func TestAppLinkFiles_AreNotFoundWithoutConfiguration(t *testing.T) {
	t.Parallel()
	visitor := newTestServer(t).visitor

	for _, path := range []string{"/.well-known/apple-app-site-association", "/.well-known/assetlinks.json"} {
		assert.Equal(t, http.StatusNotFound, visitor.getPage(t, path).status, path)
	}
}
