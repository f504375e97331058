package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func TestInbox_NotifiesAuthorOncePerStatusChange(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	moderator := server.createModerator(t)

	for _, action := range []string{"hide", "hide", "unhide", "unhide"} {
		moderator.applyAction(t, action, target{"post", post.ID})
	}

	assert.Equal(t, []string{"content_restored", "content_hidden"}, server.listInboxTypes(t, author))
}

func TestInbox_IncludesHiddenReason(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)

	server.createModerator(t).hideTarget(t, target{"post", post.ID})

	assert.Equal(t, new(apigen.ReportReasonSpam), server.listInbox(t, author)[0].Reason)
}

func TestInbox_OmitsModeratorIdentity(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)

	server.createModerator(t).hideTarget(t, target{"post", post.ID})

	assert.Nil(t, server.listInbox(t, author)[0].Actor)
}

func TestInbox_NotifiesReporterOfResolution(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)
	reporter, moderator := server.createMember(t), server.createModerator(t)

	for _, action := range []string{"dismiss", "hide"} {
		reporter.createReport(t, target{"post", post.ID}, "spam")
		moderator.applyAction(t, action, target{"post", post.ID})
	}

	assert.Equal(t, []string{"report_actioned", "report_dismissed"}, server.listInboxTypes(t, reporter))
}
