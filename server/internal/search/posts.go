package search

import (
	"context"
	"strconv"

	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/posts"
)

// scanRowCount is the number of posts that the first phase reads in sort order.
const scanRowCount = 5000

// indexedPostsSQL collects the index matches in an array. With a join, the planner may instead read
// posts in sort order until enough match, which for a rare term is the whole table.
const indexedPostsSQL = `
	posts.id = ANY(ARRAY(SELECT post_id FROM post_search WHERE grams @@ @gram_query::text::tsquery))
	AND posts.text_key LIKE ALL(@patterns)`

// SearchPosts returns the visible posts whose text contains every term of queryText, in the order of sort.
func (s *Service) SearchPosts(
	ctx context.Context, viewer access.Viewer, queryText string, sort Sort, page pagination.Request,
) (Result[posts.Post], error) {
	query, key := parseQuery(queryText), sortKeys[sort]
	args := query.buildArgs(viewer, page)

	var matches []posts.Post
	selectPosts := func(tx pgx.Tx, subquery string) (err error) {
		matches, err = posts.SelectPosts(ctx, tx, subquery, key.buildOrderSQL(), args)
		return err
	}
	// A common term fills the page from the next posts in sort order, sooner than the index could
	// list all of its matches. A rare term does not, but has few matches to sort.
	searchIndex := func(tx pgx.Tx) error {
		err := selectPosts(tx, buildScanSQL(key, page.RowLimit()))
		if err != nil || len(matches) == page.RowLimit() || len(query.terms) == 0 {
			return err
		}
		return selectPosts(tx, key.buildSelectSQL(indexedPostsSQL, page.RowLimit()))
	}
	searchPrefix := func(tx pgx.Tx) error {
		return selectPosts(tx, key.buildSelectSQL(buildPrefixSQL("posts.text_key"), page.RowLimit()))
	}

	isLimited, err := s.runWithFallback(ctx, searchIndex, searchPrefix)
	return Result[posts.Post]{Page: pagination.NewPage(matches, page, key.buildCursor), IsLimited: isLimited}, err
}

func buildScanSQL(key sortKey, rowLimit int) string {
	return `
		SELECT *
		FROM (` + key.buildSelectSQL("true", scanRowCount) + `) AS candidates
		WHERE text_key LIKE ALL(@patterns)
		ORDER BY sort_value DESC, id DESC
		LIMIT ` + strconv.Itoa(rowLimit)
}
