package apitest

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server"
)

// writeRoute is a valid request for one write operation on the content of a contentFixture.
type writeRoute struct {
	// operation is the method and the path as in openapi.yaml.
	operation string
	id        uuid.UUID
	body      any
	// otherMemberStatus is how a member who is not the author is refused, or 0 if they are not.
	otherMemberStatus int
	isPublishing      bool
}

func (f *contentFixture) listWriteRoutes() []writeRoute {
	const forbidden, notFound = http.StatusForbidden, http.StatusNotFound
	text, label := object{"text": "Hello"}, object{"label": "dino"}
	report := object{"targetType": "post", "targetId": f.comment.PostID, "reason": "spam"}
	action := object{"targetType": "post", "targetId": f.post.ID, "action": "dismiss"}

	return []writeRoute{
		{operation: "PUT /me", body: object{"nickname": "renamed"}, isPublishing: true},
		{operation: "POST /media", isPublishing: true},
		{operation: "POST /posts", body: text, isPublishing: true},
		{operation: "PUT /posts/{id}", id: f.post.ID, body: text, otherMemberStatus: forbidden, isPublishing: true},
		{operation: "POST /posts/{id}/like", id: f.post.ID, body: object{"liked": true}, isPublishing: true},
		{operation: "POST /posts/{id}/view", id: f.post.ID},
		{operation: "POST /posts/{id}/comments", id: f.post.ID, body: text, isPublishing: true},
		{operation: "PUT /comments/{id}", id: f.comment.ID, body: text, otherMemberStatus: forbidden, isPublishing: true},
		{operation: "POST /stores", body: buildStoreInput(nil), isPublishing: true},
		{operation: "PUT /stores/{id}", id: f.store.ID, body: buildStoreInput(nil), otherMemberStatus: forbidden, isPublishing: true},
		{operation: "PUT /stores/{id}/review", id: f.review.StoreID, body: object{"rating": 1, "text": "a"}, isPublishing: true},
		{operation: "POST /stores/{id}/goods-tags", id: f.store.ID, body: label, isPublishing: true},
		{operation: "PUT /goods-tags/{id}/availability", id: f.tag.ID, body: object{"availability": "sold_out"}, isPublishing: true},
		{operation: "POST /reports", body: report, isPublishing: true},
		{operation: "POST /notifications/read", body: object{"until": 0}},
		{operation: "PUT /me/blocks/{id}", id: f.moderator.User.ID},
		{operation: "DELETE /me/blocks/{id}", id: f.moderator.User.ID},
		{operation: "PUT /me/saved-stores/{id}", id: f.store.ID},
		{operation: "DELETE /me/saved-stores/{id}", id: f.store.ID},
		{operation: "POST /me/watched-goods", body: label},
		{operation: "DELETE /me/watched-goods/{id}", id: uuid.New()},
		{operation: "POST /moderation/actions", body: action, otherMemberStatus: forbidden},
		{operation: "PUT /moderation/suspensions/{id}", id: f.author.User.ID, otherMemberStatus: forbidden},
		{operation: "DELETE /moderation/suspensions/{id}", id: f.author.User.ID, otherMemberStatus: forbidden},
		// The deletions come last, because the requests above need their content.
		{operation: "DELETE /comments/{id}", id: f.comment.ID, otherMemberStatus: forbidden},
		{operation: "DELETE /posts/{id}", id: f.post.ID, otherMemberStatus: forbidden},
		{operation: "DELETE /goods-tags/{id}", id: f.tag.ID, otherMemberStatus: notFound},
		{operation: "DELETE /stores/{id}/review", id: f.review.StoreID, otherMemberStatus: notFound},
		{operation: "DELETE /stores/{id}", id: f.store.ID, otherMemberStatus: forbidden},
		{operation: "DELETE /me"},
	}
}

func (c *testClient) sendWrite(t *testing.T, route writeRoute) testResponse {
	t.Helper()
	method, path, _ := strings.Cut(route.operation, " ")
	if path == "/media" {
		return c.sendFile(t, "file", encodeJPEG(t, 8, 8))
	}
	return c.send(t, method, strings.Replace(path, "{id}", route.id.String(), 1), route.body)
}

func TestWriteRoutes_CoverContract(t *testing.T) {
	t.Parallel()
	contract, err := server.LoadContract()
	require.NoError(t, err)
	var expected []string
	for path, pathItem := range contract.Paths.Map() {
		for method := range pathItem.Operations() {
			if method != http.MethodGet && method != http.MethodHead && !strings.HasPrefix(path, "/auth/") {
				expected = append(expected, method+" "+path)
			}
		}
	}

	actual := mapItems(newContentFixture(t).listWriteRoutes(), func(route writeRoute) string { return route.operation })

	assert.ElementsMatch(t, expected, actual)
}

func TestWriteRoutes_RefuseVisitor(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for _, route := range fixture.listWriteRoutes() {
		t.Run(route.operation, func(t *testing.T) {
			assertProblem(t, fixture.server.visitor.sendWrite(t, route), http.StatusUnauthorized, "unauthenticated")
		})
	}
}

func TestWriteRoutes_RefuseUserWithoutNicknameWhenPublishing(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	user := fixture.server.signIn(t, "new user")
	routes := slices.DeleteFunc(fixture.listWriteRoutes(), func(route writeRoute) bool {
		return !route.isPublishing || route.operation == "PUT /me"
	})

	for _, route := range routes {
		t.Run(route.operation, func(t *testing.T) {
			assertProblem(t, user.sendWrite(t, route), http.StatusForbidden, "nickname_required")
		})
	}
}

func TestWriteRoutes_RefuseMemberWhoIsNotAuthor(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for _, route := range fixture.listWriteRoutes() {
		if route.otherMemberStatus != 0 {
			assert.Equal(t, route.otherMemberStatus, fixture.member.sendWrite(t, route).status, route.operation)
		}
	}
}

func TestWriteRoutes_RefuseModeratorWhoIsNotAuthor(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)

	for _, route := range slices.DeleteFunc(fixture.listWriteRoutes(), isModerationRoute) {
		if route.otherMemberStatus != 0 {
			assert.Equal(t, route.otherMemberStatus, fixture.moderator.sendWrite(t, route).status, route.operation)
		}
	}
}

func TestWriteRoutes_RefuseSuspendedMemberWhenPublishing(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.moderator.suspendMember(t, fixture.author)
	routes := slices.DeleteFunc(fixture.listWriteRoutes(), func(route writeRoute) bool { return !route.isPublishing })

	for _, route := range routes {
		t.Run(route.operation, func(t *testing.T) {
			assertProblem(t, fixture.author.sendWrite(t, route), http.StatusForbidden, "suspended")
		})
	}
}

func TestWriteRoutes_AllowSuspendedMemberWhenNotPublishing(t *testing.T) {
	t.Parallel()
	fixture := newContentFixture(t)
	fixture.moderator.suspendMember(t, fixture.author)
	routes := slices.DeleteFunc(fixture.listWriteRoutes(), func(route writeRoute) bool {
		return route.isPublishing || isModerationRoute(route)
	})

	for _, route := range routes {
		t.Run(route.operation, func(t *testing.T) {
			assert.Contains(t, []int{http.StatusOK, http.StatusNoContent}, fixture.author.sendWrite(t, route).status)
		})
	}
}

func isModerationRoute(route writeRoute) bool {
	return strings.Contains(route.operation, "/moderation/")
}
