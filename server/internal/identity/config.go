package identity

import (
	"errors"
	"fmt"
	"slices"
	"strings"
)

// Config holds the providers' keys. A provider needs all of its variables or none.
type Config struct {
	AppleBundleID string `env:"APPLE_BUNDLE_ID"`
	AppleTeamID   string `env:"APPLE_TEAM_ID"`
	AppleKeyID    string `env:"APPLE_KEY_ID"`
	// ApplePrivateKey is the PEM content of the Sign in with Apple key's .p8 file.
	ApplePrivateKey string `env:"APPLE_PRIVATE_KEY"`

	GoogleWebClientID string `env:"GOOGLE_WEB_CLIENT_ID"`

	KakaoNativeAppKey string `env:"KAKAO_NATIVE_APP_KEY"`
	KakaoAdminKey     string `env:"KAKAO_ADMIN_KEY"`

	NaverClientID     string `env:"NAVER_CLIENT_ID"`
	NaverClientSecret string `env:"NAVER_CLIENT_SECRET"`
}

func (c Config) validate() error {
	return errors.Join(
		requireAllOrNone(map[string]string{
			"APPLE_BUNDLE_ID":   c.AppleBundleID,
			"APPLE_TEAM_ID":     c.AppleTeamID,
			"APPLE_KEY_ID":      c.AppleKeyID,
			"APPLE_PRIVATE_KEY": c.ApplePrivateKey,
		}),
		requireAllOrNone(map[string]string{
			"KAKAO_NATIVE_APP_KEY": c.KakaoNativeAppKey,
			"KAKAO_ADMIN_KEY":      c.KakaoAdminKey,
		}),
		requireAllOrNone(map[string]string{
			"NAVER_CLIENT_ID":     c.NaverClientID,
			"NAVER_CLIENT_SECRET": c.NaverClientSecret,
		}),
	)
}

func requireAllOrNone(valuesByName map[string]string) error {
	var setNames, missingNames []string
	for name, value := range valuesByName {
		if value == "" {
			missingNames = append(missingNames, name)
		} else {
			setNames = append(setNames, name)
		}
	}
	if len(setNames) == 0 || len(missingNames) == 0 {
		return nil
	}

	slices.Sort(missingNames)
	return fmt.Errorf("%s must be set because %s is set", strings.Join(missingNames, ", "), slices.Min(setNames))
}
