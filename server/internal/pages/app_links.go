package pages

import (
	"encoding/json"
	"net/http"
)

const bundleID = "app.degul"

// serveAppleAssociation lets iOS open share links in the app. It needs APPLE_TEAM_ID.
func (s *Site) serveAppleAssociation(w http.ResponseWriter, r *http.Request) {
	teamID := s.Config.Identity.AppleTeamID
	if teamID == "" {
		http.NotFound(w, r)
		return
	}

	writeJSON(w, map[string]any{"applinks": map[string]any{
		"details": []map[string]any{{
			"appIDs":     []string{teamID + "." + bundleID},
			"components": []map[string]string{{"/": "/p/*"}, {"/": "/s/*"}},
		}},
	}})
}

// serveAndroidAssetLinks lets Android open share links in the app. It needs ANDROID_CERTIFICATE_FINGERPRINTS.
func (s *Site) serveAndroidAssetLinks(w http.ResponseWriter, r *http.Request) {
	fingerprints := s.Config.MobileApp.AndroidCertificateFingerprints
	if len(fingerprints) == 0 {
		http.NotFound(w, r)
		return
	}

	writeJSON(w, []map[string]any{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             bundleID,
			"sha256_cert_fingerprints": fingerprints,
		},
	}})
}

func writeJSON(w http.ResponseWriter, body any) {
	w.Header().Set("Content-Type", "application/json")
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}
