// Package moderation handles reports and the actions that moderators take on them.
package moderation

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/mail"
	"degul.app/server/internal/transaction"
)

// ReportState is the outcome of the reports of one target.
type ReportState string

// The report states.
const (
	StateOpen      ReportState = "open"
	StateActioned  ReportState = "actioned"
	StateDismissed ReportState = "dismissed"
)

// Mailer sends mail.
type Mailer interface {
	SendMessage(ctx context.Context, message mail.Message) error
}

// Service implements the operations on reports and their targets.
type Service struct {
	Pool           *pgxpool.Pool
	Transactions   *transaction.Runner
	Accounts       *accounts.Service
	Mailer         Mailer
	ModeratorEmail string
	Now            func() time.Time
}
