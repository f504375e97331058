package identity

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"net/url"
	"strings"
	"time"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
)

const (
	kakaoIssuer    = "https://kauth.kakao.com"
	kakaoKeysURL   = kakaoIssuer + "/.well-known/jwks.json"
	kakaoUnlinkURL = "https://kapi.kakao.com/v1/user/unlink"

	kakaoUserNotLinkedCode = -101
)

type kakaoVerifier struct {
	idTokens idTokenVerifier
	client   *http.Client
	adminKey string
}

func newKakaoVerifier(cfg Config, client *http.Client, now func() time.Time) *kakaoVerifier {
	return &kakaoVerifier{
		idTokens: newIDTokenVerifier(kakaoIssuer, kakaoKeysURL, cfg.KakaoNativeAppKey, client, now),
		client:   client,
		adminKey: cfg.KakaoAdminKey,
	}
}

func (v *kakaoVerifier) VerifyCredential(ctx context.Context, credential auth.Credential) (accounts.Identity, error) {
	return v.idTokens.verifyWithNonce(ctx, credential.Token, credential.Nonce)
}

// RevokeLink uses the admin key, so it needs no credential. It succeeds if the user has already unlinked.
func (v *kakaoVerifier) RevokeLink(ctx context.Context, subject string, _ *auth.Credential) error {
	request, err := newFormRequest(ctx, kakaoUnlinkURL, url.Values{
		"target_id_type": {"user_id"},
		"target_id":      {strings.TrimPrefix(subject, kakaoIssuer+subjectSeparator)},
	})
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "KakaoAK "+v.adminKey)

	err = sendRequest(v.client, request)
	if isKakaoUserNotLinked(err) {
		return nil
	}
	return err
}

func isKakaoUserNotLinked(err error) bool {
	statusErr, ok := errors.AsType[*statusError](err)
	if !ok {
		return false
	}
	var body struct {
		Code int `json:"code"`
	}
	return json.Unmarshal(statusErr.body, &body) == nil && body.Code == kakaoUserNotLinkedCode
}
