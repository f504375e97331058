package apitest

import (
	"io"
	"net"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/mail"
)

// smtpInbox is the session of a local SMTP server, which keeps the messages that it accepts.
type smtpInbox struct {
	// refusalCount is the number of messages to refuse before accepting one.
	refusalCount atomic.Int64
	messages     chan string
}

func (*smtpInbox) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpInbox) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*smtpInbox) Reset()                               {}
func (*smtpInbox) Logout() error                        { return nil }

func (i *smtpInbox) Data(content io.Reader) error {
	if i.refusalCount.Add(-1) >= 0 {
		return &smtp.SMTPError{Code: 451, Message: "temporary failure"}
	}
	message, err := io.ReadAll(content)
	i.messages <- string(message)
	return err
}

func withSMTPServer(t *testing.T, inbox *smtpInbox) serverOption {
	t.Helper()
	inbox.messages = make(chan string, 10)
	listener := listenOnLoopback(t)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inbox, nil }))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { smtpServer.Close() })

	port := listener.Addr().(*net.TCPAddr).Port
	mailer, err := mail.NewSMTPMailer(mail.Config{Host: "127.0.0.1", Port: port, Security: "none", From: "server@degul.example"})
	require.NoError(t, err)
	return func(s *testServer) {
		s.dependencies.Mailer = mailer
		s.config.Operator.ModeratorEmail = "moderators@degul.example"
	}
}

func TestCreateReport_MailsModeratorsOnce(t *testing.T) {
	t.Parallel()
	var inbox smtpInbox
	server, post, _ := newPostScenario(t, withSMTPServer(t, &inbox))
	reporter := server.createMember(t)

	reporter.createReport(t, target{"post", post.ID}, "false_information")
	reporter.createReport(t, target{"post", post.ID}, "false_information")

	server.waitForJobs(t)
	require.Len(t, inbox.messages, 1)
	message := <-inbox.messages
	assert.Contains(t, message, "To: <moderators@degul.example>")
	assert.Contains(t, message, "Subject: [Degul] New post report: false information")
	assert.Contains(t, message, post.Text)
}

func TestCreateReport_RetriesRefusedMail(t *testing.T) {
	t.Parallel()
	var inbox smtpInbox
	inbox.refusalCount.Store(1)
	server, post, _ := newPostScenario(t, withSMTPServer(t, &inbox))

	server.createMember(t).createReport(t, target{"post", post.ID}, "spam")

	server.waitForJobs(t)
	assert.Len(t, inbox.messages, 1)
}

func TestCreateReport_OmitsReporterFromMail(t *testing.T) {
	t.Parallel()
	var inbox smtpInbox
	server, post, _ := newPostScenario(t, withSMTPServer(t, &inbox))
	reporter := server.createMember(t)

	reporter.createReport(t, target{"post", post.ID}, "spam")

	server.waitForJobs(t)
	require.Len(t, inbox.messages, 1)
	message := <-inbox.messages
	assert.NotContains(t, message, *reporter.User.Nickname)
	assert.NotContains(t, message, reporter.User.ID.String())
}
