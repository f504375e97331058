package comments

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/pagination"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/posts"
)

const placeholderText = "Deleted comment"

var selectCommentsSQL = `
	SELECT
		comments.id, comments.post_id, comments.parent_id, comments.text, comments.status,
		comments.hidden_reason, comments.created_at, comments.edited_at,
		comments.sequence_number, comments.thread_id,
		users.id, users.nickname, users.avatar_id,
		` + access.CommentVisibleSQL + `
	FROM comments
	JOIN users ON users.id = comments.author_id`

var hasVisibleReplySQL = `EXISTS (
	SELECT
	FROM comments AS replies
	WHERE replies.post_id = @post_id
		AND replies.thread_id = comments.id
		AND ` + access.BuildVisibleSQL("replies.status", "replies.author_id") + `
)`

// ListComments returns the comments of postID, oldest first, each followed by its replies.
// It returns posts.ErrNotFound if postID is not visible to the viewer.
func (s *Service) ListComments(
	ctx context.Context, viewer access.Viewer, postID uuid.UUID, page pagination.Request,
) (pagination.Page[Comment], error) {
	if _, err := posts.GetMetadata(ctx, s.Pool, viewer, postID); err != nil {
		return pagination.Page[Comment]{}, err
	}
	if page.IsFirstPage {
		// The list is ascending, so it starts below every row.
		page.Cursor = pagination.Cursor{}
	}

	rows, err := s.Pool.Query(ctx, selectCommentsSQL+`
		WHERE comments.post_id = @post_id
			AND (comments.thread_id, comments.sequence_number) > (@cursor_id, @cursor_value)
			AND (`+access.CommentVisibleSQL+` OR `+hasVisibleReplySQL+`)
		ORDER BY comments.thread_id, comments.sequence_number
		LIMIT @row_limit`,
		page.BindArgs(viewer.BindArgs(postgres.NamedArgs{"post_id": postID})))
	if err != nil {
		return pagination.Page[Comment]{}, fmt.Errorf("select comments of post %s: %w", postID, err)
	}

	comments, err := pgx.CollectRows(rows, scanComment)
	return pagination.NewPage(comments, page, func(comment Comment) pagination.Cursor { return comment.cursor }), err
}

// getComment returns the comment with commentID, or ErrNotFound if it is not visible to the viewer.
func getComment(ctx context.Context, querier postgres.Querier, viewer access.Viewer, commentID uuid.UUID) (Comment, error) {
	rows, err := querier.Query(ctx, selectCommentsSQL+`
		WHERE comments.id = @comment_id AND `+access.CommentVisibleSQL,
		viewer.BindArgs(postgres.NamedArgs{"comment_id": commentID}))
	if err != nil {
		return Comment{}, fmt.Errorf("select comment %s: %w", commentID, err)
	}

	comment, err := pgx.CollectOneRow(rows, scanComment)
	if errors.Is(err, pgx.ErrNoRows) {
		return Comment{}, ErrNotFound
	}
	return comment, err
}

func scanComment(row pgx.CollectableRow) (Comment, error) {
	var comment Comment
	var isVisible bool
	err := row.Scan(
		&comment.ID, &comment.PostID, &comment.ParentID, &comment.Text, &comment.Status,
		&comment.HiddenReason, &comment.CreatedAt, &comment.EditedAt,
		&comment.cursor.SortValue, &comment.cursor.ID,
		&comment.Author.ID, &comment.Author.Nickname, &comment.Author.AvatarID,
		&isVisible,
	)
	if !isVisible {
		return buildPlaceholder(comment), err
	}
	return comment, err
}

func buildPlaceholder(comment Comment) Comment {
	return Comment{
		ID:        comment.ID,
		PostID:    comment.PostID,
		Text:      placeholderText,
		Status:    access.StatusDeleted,
		CreatedAt: comment.CreatedAt,
		cursor:    comment.cursor,
	}
}
