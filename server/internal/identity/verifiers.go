// Package identity verifies credentials with Apple, Google, Kakao and Naver, and revokes account links.
package identity

import (
	"net/http"
	"time"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
)

const requestTimeout = 5 * time.Second

// NewVerifiers returns a verifier for each provider that cfg configures. publicURL is the server's
// address without a trailing slash. It sends no request: signing keys are fetched on first use.
func NewVerifiers(cfg Config, publicURL string, now func() time.Time) (map[accounts.Provider]auth.Verifier, error) {
	return buildVerifiers(cfg, publicURL, &http.Client{Timeout: requestTimeout}, now)
}

func buildVerifiers(
	cfg Config, publicURL string, client *http.Client, now func() time.Time,
) (map[accounts.Provider]auth.Verifier, error) {
	if err := cfg.validate(); err != nil {
		return nil, err
	}

	var platform platformVerifier
	if cfg.AppleBundleID != "" {
		apple, err := newAppleVerifier(cfg, client, now)
		if err != nil {
			return nil, err
		}
		platform.apple = apple
	}
	if cfg.GoogleWebClientID != "" {
		platform.google = newGoogleVerifier(cfg, client, now)
	}

	verifiers := map[accounts.Provider]auth.Verifier{}
	if platform.apple != nil || platform.google != nil {
		verifiers[accounts.ProviderPlatform] = platform
	}
	if cfg.KakaoNativeAppKey != "" {
		verifiers[accounts.ProviderKakao] = newKakaoVerifier(cfg, client, now)
	}
	if cfg.NaverClientID != "" {
		verifiers[accounts.ProviderNaver] = newNaverVerifier(cfg, publicURL, client, now)
	}
	return verifiers, nil
}
