package search

import (
	"fmt"
	"strings"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/textnorm"
)

// query is a parsed search text.
type query struct {
	// terms are comparison keys, each of which a match must contain.
	terms []string
	// patterns holds the LIKE pattern of each term.
	patterns []string
}

func parseQuery(text string) query {
	terms := textnorm.BuildWordKeys(text)
	return query{terms: terms, patterns: postgres.BuildSubstringPatterns(terms...)}
}

// buildArgs returns the arguments of every search statement.
func (q query) buildArgs(viewer access.Viewer, page pagination.Request) postgres.NamedArgs {
	return page.BindArgs(viewer.BindArgs(postgres.NamedArgs{
		"patterns":   q.patterns,
		"gram_query": q.buildGramQuery(),
		"prefix":     strings.Join(q.terms, ""),
	}))
}

func (q query) buildGramQuery() string {
	return postgres.BuildGramQuery(q.terms...)
}

// buildPrefixSQL returns the condition of a limited search. Its first half matches the prefix index.
func buildPrefixSQL(keyColumn string) string {
	return fmt.Sprintf("starts_with(left(%[1]s, 20), left(@prefix, 20)) AND starts_with(%[1]s, @prefix)", keyColumn)
}
