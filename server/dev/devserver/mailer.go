package main

import (
	"context"
	"log/slog"

	"degul.app/server/internal/mail"
)

// logMailer logs each message instead of sending it.
type logMailer struct{}

func (logMailer) SendMessage(ctx context.Context, message mail.Message) error {
	slog.InfoContext(ctx, "mail", "to", message.To, "subject", message.Subject, "body", message.Body)
	return nil
}
