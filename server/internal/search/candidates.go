package search

import (
	"degul.app/server/internal/access"
)

const hasTermsSQL = `text_key LIKE ALL(@patterns)`

// candidateSet is the posts that one phase of a search examines.
type candidateSet struct {
	// selectSQL selects post_id, the sort column, and whether the post may contain the terms.
	selectSQL string
	// limitSQL is how many rows after the cursor are examined.
	limitSQL string
}

// buildScanCandidates returns the first phase: the next posts in sort order.
func (k sortKey) buildScanCandidates() candidateSet {
	return candidateSet{limitSQL: "5000", selectSQL: `SELECT post_id, ` + k.column + `, ` + k.mayMatchSQL + ` FROM ` + k.table}
}

// buildIndexCandidates returns the second phase: the matches of the gram index. Without
// MATERIALIZED, the planner may read in sort order instead, which for a rare term is the whole table.
func (k sortKey) buildIndexCandidates() candidateSet {
	return candidateSet{limitSQL: "ALL", selectSQL: `
		WITH matches AS MATERIALIZED (
			SELECT post_id, ` + k.matchValueSQL + `
			FROM post_search
			WHERE build_grams(text_key) @@ @gram_query::text::tsquery
		)
		SELECT *, true FROM matches`}
}

// buildPrefixCandidates returns the candidates of a limited search, which does not use post_search.
func (k sortKey) buildPrefixCandidates() candidateSet {
	return candidateSet{limitSQL: "ALL", selectSQL: `
		SELECT post_id, ` + k.column + `, true
		FROM posts
		JOIN post_counters ON post_id = posts.id
		WHERE status <> 'deleted' AND ` + buildPrefixSQL("text_key")}
}

// buildMatchesSQL returns the query for the candidates that are visible and contain every term.
// LIMIT 1 makes the join a nested loop, which reads posts only until the page is full.
func (k sortKey) buildMatchesSQL(candidates candidateSet) string {
	return `
		SELECT posts.*
		FROM (
			SELECT *
			FROM (` + candidates.selectSQL + `) AS candidates (post_id, sort_value, may_match)
			WHERE (sort_value, post_id) < (` + k.cursorValueSQL + `, @cursor_id)
			ORDER BY sort_value DESC, post_id DESC
			LIMIT ` + candidates.limitSQL + `
		) AS candidates
		CROSS JOIN LATERAL (
			SELECT *
			FROM posts
			WHERE id = candidates.post_id AND ` + hasTermsSQL + ` AND ` + access.PostVisibleSQL + `
			LIMIT 1
		) AS posts
		WHERE may_match
		ORDER BY sort_value DESC, post_id DESC`
}
