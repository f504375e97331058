package posts

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/stores"
)

// VisibleSQL is the visibility predicate for the posts table.
var VisibleSQL = access.BuildVisibleSQL("posts.status", "posts.author_id")

// Filter restricts a list of posts. A nil field matches every post.
type Filter struct {
	StoreID  *uuid.UUID
	AuthorID *uuid.UUID
	Kind     *Kind
}

// GetPost returns the post with postID, or ErrNotFound if it is not visible to the viewer.
func (s *Service) GetPost(ctx context.Context, viewer access.Viewer, postID uuid.UUID) (Post, error) {
	matches, err := s.selectPosts(ctx, "posts.id = @post_id", 1, viewer.BindArgs(pgx.NamedArgs{"post_id": postID}))
	if err != nil {
		return Post{}, err
	}
	if len(matches) == 0 {
		return Post{}, ErrNotFound
	}
	return matches[0], nil
}

// ListPosts returns the posts that match filter and are visible to the viewer, newest first.
func (s *Service) ListPosts(
	ctx context.Context, viewer access.Viewer, filter Filter, page pagination.Request,
) (pagination.Page[Post], error) {
	// Each filter combination is a separate statement, so that each is planned with its own index.
	condition := "(posts.created_at, posts.id) < (@cursor_time, @cursor_id)"
	if filter.StoreID != nil {
		condition += " AND posts.store_id = @store_id"
	}
	if filter.AuthorID != nil {
		condition += " AND posts.author_id = @author_id"
	}
	if filter.Kind != nil {
		condition += " AND posts.kind = @kind"
	}

	rows, err := s.selectPosts(ctx, condition, page.RowLimit(), viewer.BindArgs(pgx.NamedArgs{
		"cursor_time": page.Cursor.Time(),
		"cursor_id":   page.Cursor.ID,
		"store_id":    filter.StoreID,
		"author_id":   filter.AuthorID,
		"kind":        filter.Kind,
	}))
	if err != nil {
		return pagination.Page[Post]{}, err
	}
	return pagination.NewPage(rows, page, func(post Post) pagination.Cursor {
		return pagination.NewTimeCursor(post.CreatedAt, post.ID)
	}), nil
}

// CheckVisible returns ErrNotFound unless postID is visible to the viewer.
func CheckVisible(ctx context.Context, querier postgres.Querier, viewer access.Viewer, postID uuid.UUID) error {
	err := querier.QueryRow(ctx, `
		SELECT
		FROM posts
		WHERE posts.id = @post_id AND `+VisibleSQL,
		viewer.BindArgs(pgx.NamedArgs{"post_id": postID}),
	).Scan()
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrNotFound
	}
	return err
}

// selectPosts returns the newest rowLimit visible posts that satisfy condition.
// The limit is a literal inside the subquery, so that the cached plan joins only that many rows.
func (s *Service) selectPosts(ctx context.Context, condition string, rowLimit int, args pgx.NamedArgs) ([]Post, error) {
	rows, err := s.Pool.Query(ctx, fmt.Sprintf(`
		SELECT
			posts.id, posts.store_id, posts.kind, posts.text, posts.image_ids,
			posts.status, posts.created_at, posts.edited_at,
			users.id, users.nickname, users.avatar_id,
			stores.id, stores.owner_id, coalesce(stores.name, ''), stores.image_ids[1],
			post_counters.like_count, post_counters.comment_count, post_counters.view_count,
			coalesce((SELECT true FROM likes WHERE post_id = posts.id AND user_id = @viewer_id), false)
		FROM (
			SELECT *
			FROM posts
			WHERE %s AND %s
			ORDER BY created_at DESC, id DESC
			LIMIT %d
		) AS posts
		JOIN users ON users.id = posts.author_id
		JOIN post_counters ON post_counters.post_id = posts.id
		LEFT JOIN stores ON stores.id = posts.store_id AND %s
		ORDER BY posts.created_at DESC, posts.id DESC`,
		condition, VisibleSQL, rowLimit, stores.VisibleSQL), args)
	if err != nil {
		return nil, fmt.Errorf("select posts: %w", err)
	}
	return pgx.CollectRows(rows, scanPost)
}

func scanPost(row pgx.CollectableRow) (Post, error) {
	var post Post
	var store stores.Reference
	err := row.Scan(
		&post.ID, &post.StoreID, &post.Kind, &post.Text, &post.ImageIDs,
		&post.Status, &post.CreatedAt, &post.EditedAt,
		&post.Author.ID, &post.Author.Nickname, &post.Author.AvatarID,
		&store.ID, &store.OwnerID, &store.Name, &store.CoverImageID,
		&post.LikeCount, &post.CommentCount, &post.ViewCount,
		&post.Liked,
	)
	if store.ID != uuid.Nil {
		post.Store = &store
	}
	return post, err
}
