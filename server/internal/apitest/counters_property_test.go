package apitest

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func TestCounters_EqualRecountAfterRandomConcurrentWritesAndDeletions(t *testing.T) {
	t.Parallel()

	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			server := newTestServer(t)
			fixtures := server.createLinkedFixtures(t, 6)

			var sessions sync.WaitGroup
			for index, fixture := range fixtures {
				random := rand.New(rand.NewPCG(seed, uint64(index)))
				sessions.Go(func() { fixture.runRandomSession(t, random, fixtures) })
			}
			sessions.Wait()

			server.assertCountersEqualRecount(t)
		})
	}
}

// createLinkedFixtures gives each of authorCount moderators a store and a post, and a comment, a
// review and a goods tag on those of the next one.
func (s *testServer) createLinkedFixtures(t *testing.T, authorCount int) []*contentFixture {
	t.Helper()
	fixtures := make([]*contentFixture, authorCount)
	for index := range fixtures {
		author := s.createModerator(t)
		store := author.createStore(t)
		fixtures[index] = &contentFixture{server: s, author: author, store: store, post: author.createStorePost(t, store.ID)}
	}

	for index, fixture := range fixtures {
		next := fixtures[(index+1)%authorCount]
		fixture.comment = fixture.author.createComment(t, next.post.ID, "a")
		fixture.review = fixture.author.saveReview(t, next.store.ID, 3)
		fixture.tag = fixture.author.addGoodsTag(t, next.store.ID, "tiny bear")
	}
	return fixtures
}

// runRandomSession makes the author write to the content of all fixtures, and change their own.
// The sessions differ in length, so an account deletion overlaps the writes of other authors.
func (f *contentFixture) runRandomSession(t *testing.T, random *rand.Rand, fixtures []*contentFixture) {
	t.Helper()
	for range 20 + random.IntN(30) {
		other := pickRandom(random, fixtures)
		route := other.pickRandomWrite(random)
		if random.IntN(8) == 0 {
			route = f.pickRandomOwnWrite(random, other)
		}
		assert.Less(t, f.author.sendWrite(t, route).status, http.StatusInternalServerError, route.operation)
	}

	if random.IntN(2) == 0 {
		f.author.deleteAccount(t, object{"deleteContent": random.IntN(2) == 0})
	}
}

func (f *contentFixture) pickRandomOwnWrite(random *rand.Rand, other *contentFixture) writeRoute {
	reply := apigen.CommentInput{Text: "a", ParentID: &other.comment.ID}

	return pickRandom(random, []writeRoute{
		{operation: "POST /posts/{id}/comments", id: other.comment.PostID, body: reply},
		{operation: "PUT /posts/{id}", id: f.post.ID, body: object{"text": generateText(random, 8) + "a"}},
		{operation: "DELETE /comments/{id}", id: f.comment.ID},
		{operation: "DELETE /goods-tags/{id}", id: f.tag.ID},
		{operation: "DELETE /stores/{id}/review", id: f.review.StoreID},
		{operation: "DELETE /posts/{id}", id: f.post.ID},
		{operation: "DELETE /stores/{id}", id: f.store.ID},
	})
}
