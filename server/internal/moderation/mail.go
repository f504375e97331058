package moderation

import (
	"context"
	"fmt"
	"strings"

	"degul.app/server/internal/access"
	"degul.app/server/internal/mail"
)

const reportMailFormat = `A member reported this %s for "%s":

%s

ID: %s

Open Me > Reports in Degul to act on it.
`

// ReportMail is the content of the mail about one new report. It does not identify the reporter.
type ReportMail struct {
	Target     Target
	Reason     access.Reason
	TargetText string
}

// SendReportMail mails a new report to the moderators.
func (s *Service) SendReportMail(ctx context.Context, report ReportMail) error {
	targetType := strings.ReplaceAll(string(report.Target.Type), "_", " ")
	reason := strings.ReplaceAll(string(report.Reason), "_", " ")

	return s.Mailer.SendMessage(ctx, mail.Message{
		To:      s.ModeratorEmail,
		Subject: fmt.Sprintf("[Degul] New %s report: %s", targetType, reason),
		Body:    fmt.Sprintf(reportMailFormat, targetType, reason, report.TargetText, report.Target.ID),
	})
}
