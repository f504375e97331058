package posts

import (
	"context"
	"errors"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/stores"
)

// NewestFirstSQL is the order that BuildCursor belongs to.
const NewestFirstSQL = "posts.created_at DESC, posts.id DESC"

// Filter restricts a list of posts. A nil field matches every post.
type Filter struct {
	StoreID  *uuid.UUID
	AuthorID *uuid.UUID
	Kind     *Kind
}

// GetPost returns the post with postID, or ErrNotFound if it is not visible to the viewer.
func (s *Service) GetPost(ctx context.Context, viewer access.Viewer, postID uuid.UUID) (Post, error) {
	query := buildNewestQuery("posts.id = @post_id", 1, viewer.BindArgs(postgres.NamedArgs{"post_id": postID}))
	return query.SelectRow(ctx, s.Pool, ErrNotFound)
}

// ListPosts returns the posts that match filter and are visible to the viewer, newest first.
func (s *Service) ListPosts(
	ctx context.Context, viewer access.Viewer, filter Filter, page pagination.Request,
) (pagination.Page[Post], error) {
	// Each filter combination is a separate statement, so that each is planned with its own index.
	condition := "(posts.created_at, posts.id) < (@cursor_time, @cursor_id)"
	args := page.BindArgs(viewer.BindArgs(postgres.NamedArgs{}))
	if filter.StoreID != nil {
		condition += " AND posts.store_id = @store_id"
		args["store_id"] = *filter.StoreID
	}
	if filter.AuthorID != nil {
		condition += " AND posts.author_id = @author_id"
		args["author_id"] = *filter.AuthorID
	}
	if filter.Kind != nil {
		condition += " AND posts.kind = @kind"
		args["kind"] = *filter.Kind
	}

	rows, err := buildNewestQuery(condition, page.RowLimit(), args).SelectRows(ctx, s.Pool)
	return pagination.NewPage(rows, page, BuildCursor), err
}

// BuildCursor returns the position of post in a list that is ordered by creation time.
func BuildCursor(post Post) pagination.Cursor {
	return pagination.NewTimeCursor(post.CreatedAt, post.ID)
}

// GetMetadata returns the metadata of postID, or ErrNotFound if it is not visible to the viewer.
func GetMetadata(
	ctx context.Context, querier postgres.Querier, viewer access.Viewer, postID uuid.UUID,
) (Metadata, error) {
	var post Metadata
	err := querier.QueryRow(ctx, `
		SELECT author_id, store_id, kind, status
		FROM posts
		WHERE id = @post_id AND `+access.PostVisibleSQL,
		viewer.BindArgs(postgres.NamedArgs{"post_id": postID}),
	).Scan(&post.AuthorID, &post.StoreID, &post.Kind, &post.Status)
	if errors.Is(err, pgx.ErrNoRows) {
		return Metadata{}, ErrNotFound
	}
	return post, err
}

// buildNewestQuery returns the query for the newest rowLimit visible posts that satisfy condition.
func buildNewestQuery(condition string, rowLimit int, args postgres.NamedArgs) postgres.Query[Post] {
	subquery := `
		SELECT *
		FROM posts
		WHERE ` + condition + ` AND ` + access.PostVisibleSQL + `
		ORDER BY ` + NewestFirstSQL
	return BuildPostsQuery(subquery, NewestFirstSQL, rowLimit, args)
}

// BuildPostsQuery returns the query that completes the first rowLimit rows of subquery, which must
// select visible rows of the posts table. orderBy may refer to posts and post_counters.
//
// The limit is a literal inside the subquery, so that the cached plan joins only that many rows.
func BuildPostsQuery(subquery, orderBy string, rowLimit int, args postgres.NamedArgs) postgres.Query[Post] {
	sql := `
		SELECT
			posts.id, posts.store_id, posts.kind, posts.text, posts.image_ids,
			posts.status, posts.hidden_reason, posts.created_at, posts.edited_at,
			users.id, users.nickname, users.avatar_id,
			` + stores.ReferenceColumnsSQL + `,
			post_counters.like_count, post_counters.comment_count, post_counters.view_count,
			coalesce((SELECT true FROM likes WHERE post_id = posts.id AND user_id = @viewer_id), false)
		FROM (` + subquery + ` LIMIT ` + strconv.Itoa(rowLimit) + `) AS posts
		JOIN users ON users.id = posts.author_id
		JOIN post_counters ON post_counters.post_id = posts.id
		LEFT JOIN stores ON stores.id = posts.store_id AND ` + stores.IsReferableSQL + `
		ORDER BY ` + orderBy
	return postgres.Query[Post]{SQL: sql, Args: args, ListScanTargets: listScanTargets, ExpectedRowCount: rowLimit}
}

// listScanTargets converts the types that pgx would otherwise scan by reflection.
func listScanTargets(post *Post) []any {
	return []any{
		&post.ID, &post.StoreID, (*string)(&post.Kind), &post.Text, (*pgtype.FlatArray[uuid.UUID])(&post.ImageIDs),
		(*string)(&post.Status), &post.HiddenReason, &post.CreatedAt, &post.EditedAt,
		&post.Author.ID, &post.Author.Nickname, &post.Author.AvatarID,
		&post.Store.ID, &post.Store.OwnerID, &post.Store.Name, &post.Store.CoverImageID, &post.Store.IsOwnerBlocked,
		&post.LikeCount, &post.CommentCount, &post.ViewCount,
		&post.Liked,
	}
}
