// Package mail sends plain-text mail through an SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// Config holds the settings of the SMTP server.
type Config struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM"`
}

// Message is a plain-text mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// SMTPMailer opens one connection for each message.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// NewSMTPMailer validates cfg without connecting.
func NewSMTPMailer(cfg Config) (*SMTPMailer, error) {
	securityOption, ok := securityOptions[cfg.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, received %q", cfg.Security)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(cfg.Port)}
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(cfg.Username),
			gomail.WithPassword(cfg.Password))
	}

	client, err := gomail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST %q with SMTP_PORT %d is invalid: %w", cfg.Host, cfg.Port, err)
	}
	return &SMTPMailer{client: client, from: cfg.From}, nil
}

// SendMessage returns when the SMTP server has accepted message.
func (m *SMTPMailer) SendMessage(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := errors.Join(outgoing.From(m.from), outgoing.To(message.To)); err != nil {
		return err
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	return m.client.DialAndSendWithContext(ctx, outgoing)
}
