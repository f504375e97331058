package identity

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"
)

const maxErrorBodyBytes = 1024

// tokenSet is the result of an authorization code exchange.
type tokenSet struct {
	accessToken  string
	refreshToken string
	idToken      string
}

// statusError is a provider's response with a status other than 200.
type statusError struct {
	statusCode int
	body       []byte
}

func (e *statusError) Error() string {
	return fmt.Sprintf("status %d: %s", e.statusCode, e.body)
}

// exchangeCode redeems an authorization code at the token endpoint of config.
func exchangeCode(
	ctx context.Context, client *http.Client, config oauth2.Config, code string, options ...oauth2.AuthCodeOption,
) (tokenSet, error) {
	token, err := config.Exchange(oidc.ClientContext(ctx, client), code, options...)
	if isCodeRejected(err) {
		return tokenSet{}, newRefusedError(err)
	}
	if err != nil {
		return tokenSet{}, newUnavailableError(err)
	}

	idToken, _ := token.Extra("id_token").(string)
	return tokenSet{accessToken: token.AccessToken, refreshToken: token.RefreshToken, idToken: idToken}, nil
}

// isCodeRejected distinguishes an invalid code from an outage, a rate limit and invalid client keys.
func isCodeRejected(err error) bool {
	rejection, ok := errors.AsType[*oauth2.RetrieveError](err)
	if !ok || rejection.ErrorCode == "invalid_client" {
		return false
	}
	statusCode := rejection.Response.StatusCode
	return statusCode < http.StatusInternalServerError && statusCode != http.StatusTooManyRequests
}

// revokeToken sends an RFC 7009 revocation request as the client of config.
func revokeToken(ctx context.Context, client *http.Client, config oauth2.Config, revokeURL, token string) error {
	request, err := newFormRequest(ctx, revokeURL, url.Values{
		"client_id":     {config.ClientID},
		"client_secret": {config.ClientSecret},
		"token":         {token},
	})
	if err != nil {
		return err
	}
	return sendRequest(client, request)
}

func newFormRequest(ctx context.Context, endpointURL string, form url.Values) (*http.Request, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpointURL, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return request, nil
}

// sendRequest fails with the code unavailable, which wraps a *statusError if the provider responded.
func sendRequest(client *http.Client, request *http.Request) error {
	response, err := client.Do(request)
	if err != nil {
		return newUnavailableError(err)
	}
	defer response.Body.Close()

	if response.StatusCode != http.StatusOK {
		body, _ := io.ReadAll(io.LimitReader(response.Body, maxErrorBodyBytes))
		return newUnavailableError(fmt.Errorf("%s: %w", request.URL, &statusError{statusCode: response.StatusCode, body: body}))
	}
	return nil
}
