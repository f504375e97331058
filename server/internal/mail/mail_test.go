package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNewSMTPMailer_NamesInvalidVariable(t *testing.T) {
	t.Parallel()

	for expectedName, config := range map[string]Config{
		"SMTP_SECURITY": {Host: "smtp.invalid", Port: 587, Security: "ssl"},
		"SMTP_HOST":     {Port: 587, Security: "starttls"},
		"SMTP_PORT":     {Host: "smtp.invalid", Port: 65536, Security: "starttls"},
	} {
		t.Run(expectedName, func(t *testing.T) {
			_, err := NewSMTPMailer(config)

			assert.ErrorContains(t, err, expectedName)
		})
	}
}
