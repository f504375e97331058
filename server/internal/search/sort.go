package search

import (
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/posts"
)

// Sort is the order of post results, highest value first.
type Sort string

// The sorts.
const (
	SortNewest   Sort = "newest"
	SortLikes    Sort = "likes"
	SortComments Sort = "comments"
	SortViews    Sort = "views"
)

// sortKey describes a Sort. table has an index on column and post_id.
type sortKey struct {
	table  string
	column string
	// mayMatchSQL rejects what it can from the columns of table, which saves reading those posts.
	mayMatchSQL string
	// matchValueSQL is the value of column for a row of post_search.
	matchValueSQL string
	// cursorValueSQL is the cursor's sort value in the type of column.
	cursorValueSQL string
	// resultOrderSQL is the same order for posts.BuildPostsQuery.
	resultOrderSQL string
	buildCursor    func(posts.Post) pagination.Cursor
}

var sortKeys = map[Sort]sortKey{
	SortNewest: {
		table:          "post_search",
		column:         "created_at",
		mayMatchSQL:    hasTermsSQL,
		matchValueSQL:  "created_at",
		cursorValueSQL: "@cursor_time",
		resultOrderSQL: posts.NewestFirstSQL,
		buildCursor:    posts.BuildCursor,
	},
	SortLikes:    newCounterSortKey("like_count", func(post posts.Post) int { return post.LikeCount }),
	SortComments: newCounterSortKey("comment_count", func(post posts.Post) int { return post.CommentCount }),
	SortViews:    newCounterSortKey("view_count", func(post posts.Post) int { return post.ViewCount }),
}

func newCounterSortKey(column string, getCount func(posts.Post) int) sortKey {
	return sortKey{
		table:          "post_counters",
		column:         column,
		mayMatchSQL:    "true",
		matchValueSQL:  "(SELECT " + column + " FROM post_counters WHERE post_id = post_search.post_id)",
		cursorValueSQL: "@cursor_value::bigint",
		resultOrderSQL: column + " DESC, posts.id DESC",
		buildCursor: func(post posts.Post) pagination.Cursor {
			return pagination.Cursor{SortValue: int64(getCount(post)), ID: post.ID}
		},
	}
}
