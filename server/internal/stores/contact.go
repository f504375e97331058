package stores

import (
	"net/url"
	"regexp"
	"strings"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/width"

	"degul.app/server/internal/validation"
)

const (
	defaultPhoneRegion = "KR"
	maxPhoneLength     = 30
	maxWebsiteLength   = 300
)

var (
	phonePattern  = regexp.MustCompile(`^\+?[0-9 ().\p{Pd}]+$`)
	schemePattern = regexp.MustCompile(`^[A-Za-z][A-Za-z0-9+.-]*://`)
)

// checkPhone returns the number with ASCII digits, grouped as the owner typed it.
func checkPhone(validator *validation.Validator, value string) string {
	text := validator.CheckLine("phone", width.Fold.String(value), 0, maxPhoneLength)
	if text == "" {
		return ""
	}

	number, err := phonenumbers.Parse(text, defaultPhoneRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) || !phonePattern.MatchString(text) {
		validator.Reject("phone", "must be a valid phone number, received %.30q", text)
		return ""
	}
	return text
}

// checkWebsite returns an http or https URL. An address without a scheme becomes https.
func checkWebsite(validator *validation.Validator, value string) string {
	text := validator.CheckLine("website", value, 0, maxWebsiteLength)
	if text == "" {
		return ""
	}

	website := "https://" + text
	if schemePattern.MatchString(text) {
		website = schemePattern.ReplaceAllStringFunc(text, strings.ToLower)
	}
	if !isWebURL(website) {
		validator.Reject("website", "must be an http or https address, received %.100q", text)
		return ""
	}
	return website
}

func isWebURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil &&
		(parsed.Scheme == "https" || parsed.Scheme == "http") &&
		parsed.User == nil &&
		strings.Contains(strings.Trim(parsed.Hostname(), "."), ".") &&
		!strings.Contains(value, " ")
}
