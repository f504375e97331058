package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func TestInbox_TellsAuthorOnceOfHidingAndRestoring(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	moderator := server.createModerator(t)

	for _, action := range []string{"hide", "hide", "unhide", "unhide"} {
		moderator.applyAction(t, action, target{"post", post.ID})
	}

	assert.Equal(t, []string{"content_restored", "content_hidden"}, server.listInboxTypes(t, author))
}

func TestInbox_GivesReasonButNotModerator(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)

	server.createModerator(t).hideTarget(t, target{"post", post.ID})

	notification := server.listInbox(t, author)[0]
	assert.Equal(t, new(apigen.ReportReasonSpam), notification.Reason)
	assert.Nil(t, notification.Actor)
}

func TestInbox_TellsReporterOfResult(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)
	reporter, moderator := server.createMember(t), server.createModerator(t)

	for _, action := range []string{"dismiss", "hide"} {
		reporter.createReport(t, target{"post", post.ID}, "spam")
		moderator.applyAction(t, action, target{"post", post.ID})
	}

	assert.Equal(t, []string{"report_actioned", "report_dismissed"}, server.listInboxTypes(t, reporter))
}
