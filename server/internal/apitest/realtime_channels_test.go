package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

func TestJoin_IsAuthorizedForEachViewer(t *testing.T) {
	t.Parallel()
	fixture := newHiddenContentFixture(t)
	visitor, member, author := fixture.server.visitor, fixture.member, fixture.author
	invalidSession := &testClient{baseURL: visitor.baseURL, Session: apigen.Session{AccessToken: "invalid"}}
	hiddenPost, hiddenStore := buildChannel("post", fixture.post.ID), buildChannel("store", fixture.store.ID)
	authorInbox := buildChannel("user", author.User.ID)

	for name, testCase := range map[string]struct {
		client  *testClient
		channel string
		// expected is "joined" or the code of the refusal.
		expected string
	}{
		"hidden post, visitor":    {visitor, hiddenPost, "not_found"},
		"hidden post, member":     {member, hiddenPost, "not_found"},
		"hidden post, author":     {author, hiddenPost, "joined"},
		"hidden store, member":    {member, hiddenStore, "not_found"},
		"hidden store, moderator": {fixture.moderator, hiddenStore, "joined"},
		"inbox, visitor":          {visitor, authorInbox, "unauthenticated"},
		"inbox, member":           {member, authorInbox, "forbidden"},
		"inbox, moderator":        {fixture.moderator, authorInbox, "forbidden"},
		"inbox, owner":            {author, authorInbox, "joined"},
		"nil user ID, visitor":    {visitor, buildChannel("user", uuid.Nil), "unauthenticated"},
		"invalid token":           {invalidSession, buildChannel("post", fixture.comment.PostID), "unauthenticated"},
		"unknown scope":           {author, buildChannel("feed", author.User.ID), "malformed_request"},
	} {
		t.Run(name, func(t *testing.T) {
			reply := testCase.client.openSocket(t).sendJoin(t, testCase.channel)

			actual := string(reply.Type)
			if reply.Type == "refused" {
				actual = string(*reply.Code)
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestJoin_RefusesMoreThanFiftyChannels(t *testing.T) {
	t.Parallel()
	_, post, author := newPostScenario(t)
	socket := author.openSocket(t)
	for range 50 {
		require.Nil(t, socket.sendJoin(t, buildChannel("post", author.createPost(t).ID)).Code)
	}

	reply := socket.sendJoin(t, buildChannel("post", post.ID))

	assert.Equal(t, new(apigen.ProblemCodeLimitReached), reply.Code)
}

func TestLeave_StopsEvents(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	channel := buildChannel("post", post.ID)
	socket := server.visitor.joinChannel(t, channel)
	require.NoError(t, socket.WriteJSON(apigen.ClientMessage{Type: "leave", Channel: &channel}))
	require.Empty(t, socket.readQueuedTypes(t))

	author.setLike(t, post.ID, true)

	assert.Empty(t, socket.readQueuedTypes(t))
}

func TestJoin_RepeatedRequestDeliversEachEventOnce(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)
	socket := server.visitor.joinChannel(t, buildChannel("post", post.ID))
	socket.sendJoin(t, buildChannel("post", post.ID))

	author.setLike(t, post.ID, true)

	assert.Equal(t, []string{"post:like"}, socket.readQueuedTypes(t))
}

func TestJoin_IsUnavailableWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.Pool.Close()

	reply := server.visitor.openSocket(t).sendJoin(t, buildChannel("post", uuid.New()))

	assert.Equal(t, new(apigen.ProblemCodeUnavailable), reply.Code)
}
