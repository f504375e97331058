package search

import (
	"strconv"

	"degul.app/server/internal/access"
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

// sortKey is the pair of columns that the index of a Sort holds.
type sortKey struct {
	valueColumn string
	idColumn    string
	// cursorValueSQL is the cursor's sort value in the type of valueColumn.
	cursorValueSQL string
	buildCursor    func(posts.Post) pagination.Cursor
}

var sortKeys = map[Sort]sortKey{
	SortNewest: {
		valueColumn:    "posts.created_at",
		idColumn:       "posts.id",
		cursorValueSQL: "@cursor_time",
		buildCursor:    posts.BuildCursor,
	},
	SortLikes:    newCounterSortKey("like_count", func(post posts.Post) int { return post.LikeCount }),
	SortComments: newCounterSortKey("comment_count", func(post posts.Post) int { return post.CommentCount }),
	SortViews:    newCounterSortKey("view_count", func(post posts.Post) int { return post.ViewCount }),
}

func newCounterSortKey(column string, getCount func(posts.Post) int) sortKey {
	return sortKey{
		valueColumn:    "post_counters." + column,
		idColumn:       "post_counters.post_id",
		cursorValueSQL: "@cursor_value::bigint",
		buildCursor: func(post posts.Post) pagination.Cursor {
			return pagination.Cursor{SortValue: int64(getCount(post)), ID: post.ID}
		},
	}
}

func (k sortKey) buildOrderSQL() string {
	return k.valueColumn + " DESC, " + k.idColumn + " DESC"
}

// buildSelectSQL returns the query for the first rowLimit visible posts after the cursor that
// satisfy condition.
func (k sortKey) buildSelectSQL(condition string, rowLimit int) string {
	return `
		SELECT posts.*, ` + k.valueColumn + ` AS sort_value
		FROM posts
		JOIN post_counters ON post_counters.post_id = posts.id
		WHERE (` + k.valueColumn + `, ` + k.idColumn + `) < (` + k.cursorValueSQL + `, @cursor_id)
			AND ` + access.PostVisibleSQL + `
			AND ` + condition + `
		ORDER BY ` + k.buildOrderSQL() + `
		LIMIT ` + strconv.Itoa(rowLimit)
}
