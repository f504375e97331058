package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/config"
)

func withRateLimits(limits config.RateLimits) serverOption {
	return func(s *testServer) { s.config.RateLimits = limits }
}

// repeatUntilLimited does not count requests, because a slow Redis response disables the limits briefly.
func repeatUntilLimited(t *testing.T, sendRequest func() testResponse) testResponse {
	t.Helper()
	var response testResponse
	waitUntil(t, "a request is rate limited", func() bool {
		response = sendRequest()
		return response.status == http.StatusTooManyRequests
	})
	return response
}

func (c *testClient) readUntilLimited(t *testing.T) testResponse {
	t.Helper()
	return repeatUntilLimited(t, func() testResponse { return c.get(t, "/posts") })
}

func TestRateLimit_SetsRetryAfterHeader(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, withRateLimits(config.RateLimits{Address: 1}))

	response := server.visitor.readUntilLimited(t)

	assertProblem(t, response, http.StatusTooManyRequests, "rate_limited")
	assert.Regexp(t, `^[1-6][0-9]$`, response.header.Get("Retry-After"))
}

func TestRateLimit_ExemptsHealthRoutes(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, withRateLimits(config.RateLimits{Address: 1}))

	server.visitor.readUntilLimited(t)

	assert.Equal(t, http.StatusOK, server.visitor.get(t, "/health").status)
}

func TestMemberRateLimit_ExemptsOtherMembersAtSameAddress(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, withRateLimits(config.RateLimits{Member: 2}))

	server.createMember(t).readUntilLimited(t)

	assert.Equal(t, http.StatusOK, server.createMember(t).get(t, "/posts").status)
}

func TestWriteRateLimit_ExemptsReads(t *testing.T) {
	t.Parallel()
	member := newTestServer(t, withRateLimits(config.RateLimits{MemberWrites: 2})).createMember(t)

	repeatUntilLimited(t, func() testResponse { return member.post(t, "/posts", object{"text": "Hello"}) })

	assert.Equal(t, http.StatusOK, member.get(t, "/posts").status)
}

func TestUploadRateLimit_ExemptsOtherWrites(t *testing.T) {
	t.Parallel()
	member := newTestServer(t, withRateLimits(config.RateLimits{MemberUploads: 1})).createMember(t)

	repeatUntilLimited(t, func() testResponse { return member.sendFile(t, "file", encodeJPEG(t, 8, 8)) })

	assert.Equal(t, http.StatusCreated, member.post(t, "/posts", object{"text": "Hello"}).status)
}

func TestAuthRateLimit_ExemptsOtherRoutes(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, withRateLimits(config.RateLimits{AddressAuth: 1}))

	repeatUntilLimited(t, func() testResponse { return server.visitor.post(t, "/auth/nonce", nil) })

	assert.Equal(t, http.StatusOK, server.visitor.get(t, "/posts").status)
}

func TestRateLimit_CountsForwardedAddressOnlyFromTrustedProxy(t *testing.T) {
	t.Parallel()

	for name, testCase := range map[string]struct {
		trustedProxies  []string
		forwardedFor    string
		expectedAddress string
	}{
		"no proxy":        {nil, "192.0.2.1", "127.0.0.1"},
		"untrusted proxy": {[]string{"10.0.0.0/8"}, "192.0.2.1", "127.0.0.1"},
		"trusted proxy":   {[]string{"127.0.0.0/8"}, "198.51.100.1, 192.0.2.1", "192.0.2.1"},
		"IPv6 network":    {[]string{"127.0.0.0/8"}, "2001:db8::1234", "2001:db8::"},
	} {
		t.Run(name, func(t *testing.T) {
			server := newTestServer(t, withRateLimits(config.RateLimits{Address: 1}), func(s *testServer) {
				s.config.TrustedProxies = testCase.trustedProxies
			})

			server.visitor.withHeader("X-Forwarded-For", testCase.forwardedFor).readUntilLimited(t)

			assert.Contains(t, server.redis.Keys(), "rate:address:"+testCase.expectedAddress)
		})
	}
}

func TestRateLimit_AppliesToUnknownPathWithHealthPrefix(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, withRateLimits(config.RateLimits{Address: 1}))

	response := repeatUntilLimited(t, func() testResponse { return server.visitor.getPage(t, "/healthy") })

	assertProblem(t, response, http.StatusTooManyRequests, "rate_limited")
}
