package apitest

import (
	"math/rand/v2"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

// counterMismatches holds, for each counter, the rows in which it differs from a recount.
var counterMismatches = []string{
	`post_counters WHERE like_count <> (SELECT count(*) FROM likes WHERE post_id = post_counters.post_id)`,
	`post_counters WHERE comment_count <> (
		SELECT count(*) FROM comments WHERE post_id = post_counters.post_id AND status = 'active')`,
	`stores WHERE (post_count, store_post_count) <> (
		SELECT count(*), count(*) FILTER (WHERE kind = 'store') FROM posts WHERE store_id = stores.id AND status = 'active')`,
	`stores WHERE (review_count, rating_sum) <> (
		SELECT count(*), coalesce(sum(rating), 0) FROM reviews WHERE store_id = stores.id AND status = 'active')`,
	`stores, generate_series(1, 5) AS stars WHERE rating_counts[stars] <> (
		SELECT count(*) FROM reviews WHERE store_id = stores.id AND status = 'active' AND rating = stars)`,
	`goods_tags WHERE addition_count <> (SELECT count(*) FROM goods_tag_additions WHERE tag_id = goods_tags.id)`,
	`goods_tags WHERE (addition_count = 0) <> (status = 'deleted')`,
	`goods_labels WHERE store_count <> (
		SELECT count(*) FROM goods_tags JOIN stores ON stores.id = store_id
		WHERE label_key = goods_labels.label_key AND goods_tags.status = 'active' AND stores.status = 'active')`,
	`goods_labels WHERE report_count <> (
		SELECT count(*) FROM stock_reports JOIN goods_tags ON goods_tags.id = tag_id JOIN stores ON stores.id = store_id
		WHERE label_key = goods_labels.label_key AND goods_tags.status = 'active' AND stores.status = 'active')`,
}

func (s *testServer) assertCountersEqualRecount(t *testing.T) {
	t.Helper()
	for _, mismatches := range counterMismatches {
		assert.Zero(t, s.countRows(t, mismatches), mismatches)
	}
}

func TestCounters_EqualRecountAfterEachHideUnhideAndDelete(t *testing.T) {
	t.Parallel()

	for _, sequence := range []string{
		"hide hide unhide unhide delete delete",
		"unhide hide delete unhide hide delete",
		"delete hide unhide delete",
	} {
		t.Run(sequence, func(t *testing.T) {
			t.Parallel()
			fixture := newContentFixture(t)

			for step := range strings.FieldsSeq(sequence) {
				for _, contentType := range contentTypes {
					fixture.applyStep(t, step, contentType)
					fixture.server.assertCountersEqualRecount(t)
				}
			}
		})
	}
}

func (f *contentFixture) applyStep(t *testing.T, step string, contentType apigen.TargetType) {
	t.Helper()
	if step != "delete" {
		f.moderator.applyAction(t, step, f.getTarget(contentType))
		return
	}

	response := f.author.delete(t, map[apigen.TargetType]string{
		"post":      buildPostPath(f.post.ID),
		"comment":   buildCommentPath(f.comment.ID),
		"review":    buildReviewPath(f.review.StoreID),
		"store":     buildStorePath(f.store.ID),
		"goods_tag": buildGoodsTagPath(f.tag.ID),
	}[contentType])
	require.Contains(t, []int{http.StatusNoContent, http.StatusNotFound}, response.status)
}

func (f *contentFixture) pickRandomWrite(random *rand.Rand) writeRoute {
	storeID := pickRandom(random, []uuid.UUID{f.store.ID, f.review.StoreID})
	moderated := f.getTarget(pickRandom(random, contentTypes))
	action := object{
		"action":     pickRandom(random, []string{"hide", "unhide"}),
		"targetType": moderated.targetType,
		"targetId":   moderated.id,
		"reason":     "spam",
	}
	label := pickRandom(random, []string{f.tag.Label, "dino"})

	return pickRandom(random, []writeRoute{
		{operation: "POST /posts", body: object{"text": "a", "storeId": storeID}},
		{operation: "POST /posts/{id}/like", id: f.post.ID, body: object{"liked": random.IntN(2) == 0}},
		{operation: "POST /posts/{id}/comments", id: f.comment.PostID, body: object{"text": "a"}},
		{operation: "PUT /stores/{id}/review", id: storeID, body: object{"rating": 1 + random.IntN(5), "text": "a"}},
		{operation: "DELETE /stores/{id}/review", id: storeID},
		{operation: "POST /stores/{id}/goods-tags", id: storeID, body: object{"label": label}},
		{operation: "DELETE /goods-tags/{id}", id: f.tag.ID},
		{operation: "POST /moderation/actions", body: action},
	})
}
