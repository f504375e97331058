package postgres

import (
	"context"
	"regexp"
	"sync"

	"github.com/jackc/pgx/v5"
)

var placeholderPattern = regexp.MustCompile(`@(\w+)`)

// NamedArgs is pgx.NamedArgs, except that each statement is parsed once instead of on every call.
// A statement must therefore contain no input beyond a bounded row limit.
type NamedArgs map[string]any

// positionalStatement is a statement whose @name placeholders are replaced with $1, $2 and so on.
type positionalStatement struct {
	sql      string
	argNames []string
}

// positionalStatements maps the SQL of a statement to its positionalStatement.
var positionalStatements sync.Map

// RewriteQuery implements pgx.QueryRewriter. A missing argument is NULL.
func (a NamedArgs) RewriteQuery(ctx context.Context, _ *pgx.Conn, sql string, _ []any) (string, []any, error) {
	statement, err := getPositionalStatement(ctx, sql)

	values := make([]any, len(statement.argNames))
	for index, name := range statement.argNames {
		values[index] = a[name]
	}
	return statement.sql, values, err
}

func getPositionalStatement(ctx context.Context, sql string) (positionalStatement, error) {
	if cached, ok := positionalStatements.Load(sql); ok {
		return cached.(positionalStatement), nil
	}

	// With each name as its own value, pgx returns the names in positional order.
	names := pgx.NamedArgs{}
	for _, match := range placeholderPattern.FindAllStringSubmatch(sql, -1) {
		names[match[1]] = match[1]
	}
	positionalSQL, orderedNames, err := names.RewriteQuery(ctx, nil, sql, nil)
	if err != nil {
		return positionalStatement{}, err
	}

	statement := positionalStatement{sql: positionalSQL}
	for _, name := range orderedNames {
		statement.argNames = append(statement.argNames, name.(string))
	}
	positionalStatements.Store(sql, statement)
	return statement, nil
}
