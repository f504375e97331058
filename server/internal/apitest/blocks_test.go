package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func buildBlockPath(member *testClient) string {
	return "/me/blocks/" + member.User.ID.String()
}

func (c *testClient) blockMember(t *testing.T, member *testClient) {
	t.Helper()
	requireStatus(t, c.put(t, buildBlockPath(member), nil), http.StatusNoContent)
}

func newBlockScenario(t *testing.T) (server *testServer, blocker, blocked *testClient) {
	t.Helper()
	server = newTestServer(t)
	blocker, blocked = server.createMember(t), server.createMember(t)
	blocker.blockMember(t, blocked)
	return server, blocker, blocked
}

func TestBlockUser_AffectsOnlyBlocker(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := newBlockScenario(t)

	blocked.createPost(t)

	assert.Empty(t, blocker.listPosts(t, "").Items)
	assert.Len(t, server.createMember(t).listPosts(t, "").Items, 1)
}

func TestBlockUser_RefusesLikeOfBlockersPost(t *testing.T) {
	t.Parallel()
	_, blocker, blocked := newBlockScenario(t)
	post := blocker.createPost(t)

	response := blocked.post(t, buildPostPath(post.ID)+"/like", apigen.LikeInput{Liked: true})

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}

func TestBlockUser_RefusesCommentOnBlockersPost(t *testing.T) {
	t.Parallel()
	_, blocker, blocked := newBlockScenario(t)
	post := blocker.createPost(t)

	response := blocked.sendComment(t, post.ID, apigen.CommentInput{Text: "Hello"})

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}

func TestBlockUser_KeepsProfileAndAvatarReadable(t *testing.T) {
	t.Parallel()
	_, blocker, blocked := newBlockScenario(t)
	blocked.setAvatar(t, blocked.uploadImage(t).URL)

	profile := blocker.getProfile(t, blocked)

	assert.True(t, profile.IsBlocked)
	assert.Equal(t, http.StatusOK, blocker.get(t, *profile.AvatarURL).status)
}

func TestBlockUser_RejectsOwnAccount(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	assertProblem(t, member.put(t, buildBlockPath(member), nil), http.StatusForbidden, "forbidden")
}

func TestBlockUser_RejectsUnknownUser(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	assertProblem(t, member.put(t, "/me/blocks/"+uuid.NewString(), nil), http.StatusNotFound, "not_found")
}

func TestUnblockUser_RestoresContent(t *testing.T) {
	t.Parallel()
	_, blocker, blocked := newBlockScenario(t)
	blocked.createPost(t)

	blocker.deleteResource(t, buildBlockPath(blocked))

	assert.Len(t, blocker.listPosts(t, "").Items, 1)
}

func TestListBlockedUsers_ReturnsMostRecentFirst(t *testing.T) {
	t.Parallel()
	server, blocker, older := newBlockScenario(t)
	newer := server.createMember(t)
	blocker.blockMember(t, newer)

	members := listAllPages[apigen.Author](t, blocker, "/me/blocks?limit=1")

	actual := mapItems(members, func(member apigen.Author) uuid.UUID { return member.ID })
	assert.Equal(t, []uuid.UUID{newer.User.ID, older.User.ID}, actual)
}

func TestBlockUser_KeepsGoodsTagThatOthersAdded(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := newBlockScenario(t)
	store := server.createMember(t).createStore(t)
	blocked.addGoodsTag(t, store.ID, "dino")

	server.createMember(t).addGoodsTag(t, store.ID, "dino")

	assert.Len(t, blocker.getStore(t, store.ID).GoodsTags, 1)
}

func TestBlockUser_KeepsStoreInGoodsFilterIfOtherTagMatches(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := newBlockScenario(t)
	owner := server.createMember(t)
	store := owner.createStore(t)
	blocked.addGoodsTag(t, store.ID, "dino")
	owner.addGoodsTag(t, store.ID, "dino keyring")

	area := blocker.listStoresInArea(t, hongdaeViewport+"&goods=dino")

	assert.Equal(t, []string{store.Name}, listStoreNames(area.Items))
}

func TestBlockUser_OmitsStoreFromGoodsFilterIfOnlyBlockedTagMatches(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := newBlockScenario(t)
	blocked.addGoodsTag(t, server.createMember(t).createStore(t).ID, "dino")

	area := blocker.listStoresInArea(t, hongdaeViewport+"&goods=dino")

	assert.Empty(t, area.Items)
}

func TestBlockUser_RefusesReplyToBlockersComment(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := newBlockScenario(t)
	comment := blocker.createComment(t, server.createMember(t).createPost(t).ID, "a")

	response := blocked.sendComment(t, comment.PostID, apigen.CommentInput{Text: "a", ParentID: &comment.ID})

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}

func TestBlockUser_RefusesEditOfCommentOnBlockersPost(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	blocker, blocked := server.createMember(t), server.createMember(t)
	comment := blocked.createComment(t, blocker.createPost(t).ID, "Hello")
	blocker.blockMember(t, blocked)

	response := blocked.put(t, buildCommentPath(comment.ID), apigen.CommentInput{Text: "Edited"})

	assertProblem(t, response, http.StatusForbidden, "forbidden")
}
