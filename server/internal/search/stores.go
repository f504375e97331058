package search

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/textnorm"
)

// isNameMatchSQL relies on the name being the first key of store_search.search_text.
const isNameMatchSQL = `split_part(search_text, ' ', 1) LIKE ALL(@patterns)`

const matchOrderSQL = ` ORDER BY is_name_match DESC, sort_time DESC, store_id DESC`

// indexedStoresSQL lists name matches first. The cursor's store tells which of the two parts the
// page continues, and the first page, whose cursor is no store, starts with the name matches.
const indexedStoresSQL = `(
	SELECT store_id, created_at AS sort_time, ` + isNameMatchSQL + ` AS is_name_match
	FROM store_search
	WHERE build_grams(search_text) @@ @gram_query::text::tsquery
		AND search_text LIKE ALL(@patterns)
		AND (` + isNameMatchSQL + `, created_at, store_id) < (
			coalesce((SELECT name_key LIKE ALL(@patterns) FROM stores WHERE id = @cursor_id), true),
			@cursor_time,
			@cursor_id
		)` + matchOrderSQL + `
) AS matches` + stores.JoinByIDSQL

// SearchStores returns the visible stores that have every term of queryText in their name, address,
// tags or goods tags: name matches first, then newest first.
func (s *Service) SearchStores(
	ctx context.Context, viewer access.Viewer, queryText string, page pagination.Request,
) (Result[stores.Summary], error) {
	query := parseQuery(queryText)
	args := query.buildArgs(viewer, page)

	var matches []stores.Summary
	selectStores := func(tx pgx.Tx, source, clauses string) (err error) {
		matches, err = s.Stores.SelectSummaries(ctx, tx, source, clauses, page.RowLimit(), args)
		return err
	}
	searchIndex := func(tx pgx.Tx) error {
		if len(query.terms) == 0 {
			return selectStores(tx, stores.TableSQL, stores.NewestPageSQL)
		}
		return selectStores(tx, indexedStoresSQL, matchOrderSQL)
	}
	searchPrefix := func(tx pgx.Tx) error {
		return selectStores(tx, stores.TableSQL, " AND "+buildPrefixSQL("name_key")+stores.NewestPageSQL)
	}

	isLimited, err := s.runWithFallback(ctx, searchIndex, searchPrefix)
	if err != nil {
		return Result[stores.Summary]{}, err
	}

	if err := s.setMatchedTags(ctx, matches, query); err != nil {
		return Result[stores.Summary]{}, err
	}
	err = s.Stores.SetMatchedGoods(ctx, viewer, matches, query.patterns)
	return Result[stores.Summary]{Page: pagination.NewPage(matches, page, stores.BuildCursor), IsLimited: isLimited}, err
}

func (s *Service) setMatchedTags(ctx context.Context, matches []stores.Summary, query query) error {
	storeIDs := make([]uuid.UUID, len(matches))
	for index, match := range matches {
		storeIDs[index] = match.ID
	}
	rows, err := s.Pool.Query(ctx, `SELECT id, tags FROM stores WHERE id = ANY($1)`, storeIDs)
	if err != nil {
		return fmt.Errorf("select store tags: %w", err)
	}

	var storeID uuid.UUID
	var tags []string
	_, err = pgx.ForEachRow(rows, []any{&storeID, &tags}, func() error {
		matches[slices.Index(storeIDs, storeID)].MatchedTag = query.findMatchingTag(tags)
		return nil
	})
	return err
}

// findMatchingTag returns the first of tags that contains a term, or an empty string.
func (q query) findMatchingTag(tags []string) string {
	for _, tag := range tags {
		tagKey := textnorm.BuildKey(tag)
		if slices.ContainsFunc(q.terms, func(term string) bool { return strings.Contains(tagKey, term) }) {
			return tag
		}
	}
	return ""
}
