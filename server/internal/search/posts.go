package search

import (
	"context"

	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/posts"
)

// SearchPosts returns the visible posts whose text contains every term of queryText, in the order of sort.
func (s *Service) SearchPosts(
	ctx context.Context, viewer access.Viewer, queryText string, sort Sort, page pagination.Request,
) (Result[posts.Post], error) {
	query, key := parseQuery(queryText), sortKeys[sort]
	args := query.buildArgs(viewer, page)

	var matches []posts.Post
	selectPosts := func(tx pgx.Tx, candidates candidateSet) (err error) {
		postsQuery := posts.BuildPostsQuery(key.buildMatchesSQL(candidates), key.resultOrderSQL, page.RowLimit(), args)
		matches, err = postsQuery.SelectRows(ctx, tx)
		return err
	}
	// A common term fills the page from the next posts in sort order, sooner than the index could
	// list all of its matches. A rare term does not, but has few matches to sort.
	searchIndex := func(tx pgx.Tx) error {
		isCommon, err := isQueryCommon(ctx, tx, query)
		if err != nil {
			return err
		}
		if isCommon {
			err := selectPosts(tx, key.buildScanCandidates())
			if err != nil || len(matches) == page.RowLimit() || len(query.terms) == 0 {
				return err
			}
		}
		return selectPosts(tx, key.buildIndexCandidates())
	}
	searchPrefix := func(tx pgx.Tx) error {
		return selectPosts(tx, key.buildPrefixCandidates())
	}

	isLimited, err := s.runWithFallback(ctx, searchIndex, searchPrefix)
	return Result[posts.Post]{Page: pagination.NewPage(matches, page, key.buildCursor), IsLimited: isLimited}, err
}

// isQueryCommon estimates from the newest 1,000 posts whether the first phase can fill a page.
func isQueryCommon(ctx context.Context, tx pgx.Tx, query query) (bool, error) {
	if len(query.terms) == 0 {
		return true, nil
	}

	const minMatchCount = 3
	var matchCount int
	err := tx.QueryRow(ctx, `
		SELECT count(*)
		FROM (
			SELECT
			FROM (SELECT text_key FROM post_search ORDER BY created_at DESC LIMIT 1000) AS sample
			WHERE `+hasTermsSQL+`
			LIMIT @row_limit
		) AS matches`,
		postgres.NamedArgs{"patterns": query.patterns, "row_limit": minMatchCount},
	).Scan(&matchCount)
	return matchCount == minMatchCount, err
}
