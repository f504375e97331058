package identity

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// testIssuer is a local OpenID Connect issuer. As an http.RoundTripper, it sends the requests for
// every host to its own server, so the tests use the providers' real URLs without reaching them.
type testIssuer struct {
	server     *httptest.Server
	signingKey *rsa.PrivateKey
	keyID      string
	// isUnreachable makes the server close each connection without a response.
	isUnreachable atomic.Bool

	mutex     sync.Mutex
	responses map[string]stubResponse
	requests  map[string][]recordedRequest
}

type stubResponse struct {
	statusCode int
	body       map[string]any
}

type recordedRequest struct {
	header http.Header
	form   url.Values
}

func newTestIssuer(t *testing.T) *testIssuer {
	t.Helper()
	issuer := &testIssuer{responses: map[string]stubResponse{}, requests: map[string][]recordedRequest{}}
	issuer.server = httptest.NewServer(issuer)
	t.Cleanup(issuer.server.Close)

	issuer.rotateKey(t)
	for _, revokeURL := range []string{appleRevokeURL, kakaoUnlinkURL, naverRevokeURL} {
		issuer.setResponse(revokeURL, http.StatusOK, nil)
	}
	return issuer
}

func (i *testIssuer) RoundTrip(request *http.Request) (*http.Response, error) {
	localRequest := request.Clone(request.Context())
	localRequest.URL.Scheme, localRequest.URL.Host, _ = strings.Cut(i.server.URL, "://")
	return i.server.Client().Transport.RoundTrip(localRequest)
}

func (i *testIssuer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if i.isUnreachable.Load() {
		panic(http.ErrAbortHandler)
	}
	i.mutex.Lock()
	defer i.mutex.Unlock()

	endpointURL := "https://" + r.Host + r.URL.Path
	_ = r.ParseForm()
	i.requests[endpointURL] = append(i.requests[endpointURL], recordedRequest{header: r.Header, form: r.PostForm})

	response, ok := i.responses[endpointURL]
	if !ok {
		http.NotFound(w, r)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(response.statusCode)
	_ = json.NewEncoder(w).Encode(response.body)
}

func (i *testIssuer) setResponse(endpointURL string, statusCode int, body map[string]any) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.responses[endpointURL] = stubResponse{statusCode: statusCode, body: body}
}

func (i *testIssuer) listRequests(endpointURL string) []recordedRequest {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.requests[endpointURL]
}

// rotateKey replaces the signing key and publishes it as the only key of every provider.
func (i *testIssuer) rotateKey(t *testing.T) {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	i.signingKey, i.keyID = key, rand.Text()

	publicKey := map[string]string{
		"kty": "RSA",
		"kid": i.keyID,
		"n":   base64.RawURLEncoding.EncodeToString(key.N.Bytes()),
		"e":   "AQAB",
	}
	for _, keysURL := range []string{appleKeysURL, googleKeysURL, kakaoKeysURL, naverKeysURL} {
		i.setResponse(keysURL, http.StatusOK, map[string]any{"keys": []any{publicKey}})
	}
}

func (i *testIssuer) signIDToken(t *testing.T, claims jwt.MapClaims) string {
	t.Helper()
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = i.keyID
	signed, err := token.SignedString(i.signingKey)
	require.NoError(t, err)
	return signed
}

// issueCode makes tokenURL respond with an ID token that has claims, and returns the code.
func (i *testIssuer) issueCode(t *testing.T, tokenURL string, claims jwt.MapClaims) string {
	t.Helper()
	i.setResponse(tokenURL, http.StatusOK, map[string]any{
		"access_token":  "access-token",
		"refresh_token": "refresh-token",
		"id_token":      i.signIDToken(t, claims),
	})
	return "authorization-code"
}
