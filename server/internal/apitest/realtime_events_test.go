package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/events"
)

func TestRealtime_SendsLikeCountToVisitor(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	channel := buildChannel("post", post.ID)
	socket := server.visitor.joinChannel(t, channel)

	author.setLike(t, post.ID, true)

	assert.Equal(t, apigen.ServerMessage{Type: "post:like", Channel: &channel, LikeCount: new(1)}, socket.readMessage(t))
}

func TestRealtime_AnnouncesCommentOnlyOnItsPost(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	socket := server.visitor.joinChannel(t, buildChannel("post", post.ID))

	author.createComment(t, author.createPost(t).ID, "Other post")
	author.createComment(t, post.ID, "Hello")

	assert.Equal(t, []string{"comment:new"}, socket.readQueuedTypes(t))
}

// namedChange is a write that must cause one event.
type namedChange struct {
	name  string
	apply func()
}

func (s *testSocket) assertEachChangeSends(t *testing.T, expectedType string, changes []namedChange) {
	t.Helper()
	for _, change := range changes {
		change.apply()
		assert.Equal(t, []string{expectedType}, s.readQueuedTypes(t), change.name)
	}
}

func TestRealtime_SendsPostUpdateForEachOtherChange(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	moderator, comment := server.createModerator(t), author.createComment(t, post.ID, "Hello")
	socket := server.visitor.joinChannel(t, buildChannel("post", post.ID))

	socket.assertEachChangeSends(t, "post:update", []namedChange{
		{"edit comment", func() { author.put(t, buildCommentPath(comment.ID), object{"text": "Edited"}) }},
		{"hide comment", func() { moderator.hideTarget(t, target{"comment", comment.ID}) }},
		{"delete comment", func() { author.deleteResource(t, buildCommentPath(comment.ID)) }},
		{"edit post", func() { author.updatePost(t, post.ID, apigen.PostInput{Text: "Edited"}) }},
		{"hide post", func() { moderator.hideTarget(t, target{"post", post.ID}) }},
		{"delete post", func() { author.deleteResource(t, buildPostPath(post.ID)) }},
	})
}

func TestRealtime_SendsStoreUpdateForEachChange(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	owner, member := server.createMember(t), server.createMember(t)
	store := owner.createStore(t)
	post, tag := owner.createStorePost(t, store.ID), member.addGoodsTag(t, store.ID, "dino")
	socket := server.visitor.joinChannel(t, buildChannel("store", store.ID))

	socket.assertEachChangeSends(t, "store:update", []namedChange{
		{"write review", func() { member.saveReview(t, store.ID, 5) }},
		{"delete review", func() { member.deleteResource(t, buildReviewPath(store.ID)) }},
		{"add tag", func() { member.addGoodsTag(t, store.ID, "whale") }},
		{"report stock", func() { member.reportAvailability(t, tag.ID, "sold_out") }},
		{"remove tag", func() { member.deleteResource(t, buildGoodsTagPath(tag.ID)) }},
		{"create post", func() { member.createPostFrom(t, apigen.PostInput{Text: "Hello", StoreID: &store.ID}) }},
		{"edit post", func() { owner.updatePost(t, post.ID, apigen.PostInput{Text: "Edited"}) }},
		{"delete post", func() { owner.deleteResource(t, buildPostPath(post.ID)) }},
		{"edit store", func() { owner.updateStore(t, store.ID, object{"name": "Renamed"}) }},
		{"hide store", func() { server.createModerator(t).hideTarget(t, target{"store", store.ID}) }},
		{"delete store", func() { owner.deleteResource(t, buildStorePath(store.ID)) }},
	})
}

func TestRealtime_SendsNoLikeOrCommentOfHiddenPost(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	socket := server.visitor.joinChannel(t, buildChannel("post", post.ID))
	server.createModerator(t).hideTarget(t, target{"post", post.ID})

	author.setLike(t, post.ID, true)
	author.createComment(t, post.ID, "Hello")

	assert.Equal(t, []string{"post:update"}, socket.readQueuedTypes(t))
}

func TestRealtime_SendsNothingForRejectedWrite(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStore(t)
	socket := owner.joinChannel(t, buildChannel("store", store.ID))

	owner.put(t, buildStorePath(store.ID), buildStoreInput(object{"name": ""}))

	assert.Empty(t, socket.readQueuedTypes(t))
}

func TestRealtime_UpdatesInboxOfWatcher(t *testing.T) {
	t.Parallel()
	server, store, watcher := newStoreScenario(t)
	watcher.createWatch(t, "tiny bear")
	socket := watcher.joinChannel(t, buildChannel("user", watcher.User.ID))

	server.createMember(t).addGoodsTag(t, store.ID, "tiny bear")

	assert.Equal(t, apigen.ServerMessageTypeInboxUpdate, socket.readMessage(t).Type)
}

func (s *testServer) waitForSubscribedInstances(t *testing.T, expectedCount int) {
	t.Helper()
	waitUntil(t, "every instance has subscribed", func() bool {
		return s.redis.PubSubNumSub(events.RedisChannel)[events.RedisChannel] == expectedCount
	})
}

func TestRealtime_ReachesClientsOfEachInstanceOnce(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	local := server.visitor.joinChannel(t, buildChannel("post", post.ID))
	remote := server.startOtherInstance(t).visitor.joinChannel(t, buildChannel("post", post.ID))
	server.waitForSubscribedInstances(t, 2)

	author.setLike(t, post.ID, true)

	assert.Equal(t, new(1), remote.readMessage(t).LikeCount)
	assert.Equal(t, []string{"post:like"}, local.readQueuedTypes(t))
}

func TestRealtime_UpdatesInboxWhenNotificationsAreRead(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	server.createMember(t).createComment(t, post.ID, "Hello")
	notification := server.listInbox(t, author)[0]
	socket := author.joinChannel(t, buildChannel("user", author.User.ID))

	author.markRead(t, notification)

	assert.Equal(t, []string{"inbox:update"}, socket.readQueuedTypes(t))
}
