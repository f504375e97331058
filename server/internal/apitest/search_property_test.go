package apitest

import (
	"maps"
	"math/rand/v2"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

// matchByScan is the reference implementation: each term of query must be in one of fields.
func matchByScan(query string, fields ...string) bool {
	for term := range strings.FieldsSeq(strings.ToLower(query)) {
		containsTerm := func(field string) bool {
			return strings.Contains(strings.ToLower(strings.ReplaceAll(field, " ", "")), term)
		}
		if !slices.ContainsFunc(fields, containsTerm) {
			return false
		}
	}
	return true
}

func TestSearchPosts_EqualsBruteForceScan(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 1))
	member := newTestServer(t).createMember(t)
	for index := range 80 {
		post := member.createPostFrom(t, apigen.PostInput{Text: generateText(random, 20) + strconv.Itoa(index)})
		member.setLike(t, post.ID, random.IntN(2) == 0)
	}
	newest := listAllPages[apigen.Post](t, member, "/posts?limit=50")
	postsBySort := map[string][]apigen.Post{
		"newest": newest,
		"likes": slices.SortedStableFunc(slices.Values(newest), func(first, second apigen.Post) int {
			return second.LikeCount - first.LikeCount
		}),
	}

	for range 80 {
		query, sort := generateText(random, 1+random.IntN(4)), pickRandom(random, []string{"newest", "likes"})
		expected := slices.DeleteFunc(listPostTexts(postsBySort[sort]), func(text string) bool { return !matchByScan(query, text) })

		actual := listAllPages[apigen.Post](t, member, "/search?scope=posts&limit=15&sort="+sort+"&q="+url.QueryEscape(query))

		require.Equal(t, expected, listPostTexts(actual), "query %q, sort %s", query, sort)
	}
}

func TestSearchStores_EqualsBruteForceScan(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(2, 2))
	owner := newTestServer(t).createMember(t)
	fieldsByName := map[string][]string{}
	for index := range 40 {
		name, address, label := generateText(random, 8)+strconv.Itoa(10+index), "1"+generateText(random, 8), "1"+generateText(random, 5)
		store := owner.createStoreWith(t, object{"name": name, "address": address})
		owner.addGoodsTag(t, store.ID, label)
		fieldsByName[store.Name] = []string{name, address, label}
	}

	for range 60 {
		query := generateText(random, 1+random.IntN(4))
		expected := slices.DeleteFunc(slices.Collect(maps.Keys(fieldsByName)), func(name string) bool {
			return !matchByScan(query, fieldsByName[name]...)
		})

		actual := listAllPages[apigen.StoreSummary](t, owner, "/search?scope=stores&limit=10&q="+url.QueryEscape(query))

		require.ElementsMatch(t, expected, listStoreNames(actual), "query %q", query)
	}
}
