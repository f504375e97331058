package postgres

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func rewriteQuery(t *testing.T, rewriter pgx.QueryRewriter, sql string) []any {
	t.Helper()
	positionalSQL, values, err := rewriter.RewriteQuery(t.Context(), nil, sql, nil)
	require.NoError(t, err)
	return append([]any{positionalSQL}, values...)
}

func TestNamedArgs_RewritesLikePgx(t *testing.T) {
	t.Parallel()
	args := map[string]any{"first": 1, "second_id": 2, "unused": 3}

	for _, sql := range []string{
		"SELECT 1",
		"SELECT @second_id, @first, @second_id",
		"SELECT @missing",
		"SELECT '@first', @second_id -- @first",
		"SELECT grams @@ @first::tsquery, location <@ box(@second_id)",
	} {
		assert.Equal(t, rewriteQuery(t, pgx.NamedArgs(args), sql), rewriteQuery(t, NamedArgs(args), sql))
	}
}

func TestNamedArgs_BindsNewValuesToCachedStatement(t *testing.T) {
	t.Parallel()
	rewriteQuery(t, NamedArgs{"value": "earlier"}, "SELECT @value")

	actual := rewriteQuery(t, NamedArgs{"value": "later"}, "SELECT @value")

	assert.Equal(t, []any{"SELECT $1", "later"}, actual)
}
