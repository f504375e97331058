package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
)

func TestHide_RequiresReason(t *testing.T) {
	t.Parallel()
	moderator := newTestServer(t).createModerator(t)

	response := moderator.post(t, "/moderation/actions", object{"action": "hide", "targetType": "post", "targetId": uuid.New()})

	assertFieldError(t, response, "reason", "required")
}

func TestHide_RejectsUserTarget(t *testing.T) {
	t.Parallel()
	moderator := newTestServer(t).createModerator(t)

	response := moderator.post(t, "/moderation/actions", object{"action": "hide", "targetType": "user", "targetId": uuid.New()})

	assertFieldError(t, response, "action", "invalid")
}

func TestHide_RejectsClosedDownForPost(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)
	action := object{"action": "hide", "targetType": "post", "targetId": post.ID, "reason": "closed_down"}

	response := server.createModerator(t).post(t, "/moderation/actions", action)

	assertFieldError(t, response, "reason", "invalid")
}

func TestModerationAction_RejectsUnknownTarget(t *testing.T) {
	t.Parallel()
	moderator := newTestServer(t).createModerator(t)

	response := moderator.post(t, "/moderation/actions", object{"action": "dismiss", "targetType": "post", "targetId": uuid.New()})

	assertProblem(t, response, http.StatusNotFound, "not_found")
}
