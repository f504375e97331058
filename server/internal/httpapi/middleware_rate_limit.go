package httpapi

import (
	"math"
	"net/http"
	"net/netip"
	"strconv"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"degul.app/server/internal/apperror"
)

// ipv6SubscriberPrefixBits is the size of the network that one subscriber usually holds.
const ipv6SubscriberPrefixBits = 64

// rateLimit is one of the limits that a request counts against.
type rateLimit struct {
	key               string
	requestsPerMinute uint
}

// newClientAddressMiddleware reads X-Forwarded-For only if the request comes from one of trustedProxies.
func newClientAddressMiddleware(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

func (a *API) newRateLimitMiddleware(listLimits func(*http.Request) []rateLimit) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			for _, limit := range listLimits(r) {
				if retryAfter := a.Limiter.CountRequest(r.Context(), limit.key, limit.requestsPerMinute); retryAfter > 0 {
					a.writeRateLimited(w, r, retryAfter)
					return
				}
			}
			next.ServeHTTP(w, r)
		})
	}
}

// listAddressLimits exempts the health routes: the app and the load balancer read a failed probe as an outage.
func (a *API) listAddressLimits(r *http.Request) []rateLimit {
	if r.URL.Path == "/health" || r.URL.Path == "/health/ready" {
		return nil
	}
	address := middleware.GetClientIPAddr(r.Context())
	if address.Is6() {
		address = netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().Addr()
	}

	limits := []rateLimit{{"address:" + address.String(), a.Config.RateLimits.Address}}
	if strings.HasPrefix(r.URL.Path, "/auth/") {
		limits = append(limits, rateLimit{"auth:" + address.String(), a.Config.RateLimits.AddressAuth})
	}
	return limits
}

func (a *API) listMemberLimits(r *http.Request) []rateLimit {
	viewer := getViewer(r.Context())
	if !viewer.IsSignedIn() {
		return nil
	}
	userID := viewer.UserID.String()

	limits := []rateLimit{{"member:" + userID, a.Config.RateLimits.Member}}
	if r.Method != http.MethodGet && r.Method != http.MethodHead {
		limits = append(limits, rateLimit{"writes:" + userID, a.Config.RateLimits.MemberWrites})
	}
	if r.URL.Path == uploadPath {
		limits = append(limits, rateLimit{"uploads:" + userID, a.Config.RateLimits.MemberUploads})
	}
	return limits
}

func (a *API) writeRateLimited(w http.ResponseWriter, r *http.Request, retryAfter time.Duration) {
	seconds := int(math.Ceil(retryAfter.Seconds()))
	w.Header().Set("Retry-After", strconv.Itoa(seconds))
	a.writeProblem(w, r, apperror.New(apperror.KindRateLimited, "rate_limited",
		"too many requests; retry after %d seconds", seconds))
}
