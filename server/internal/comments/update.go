package comments

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/events"
	"degul.app/server/internal/postgres"
	"degul.app/server/internal/posts"
	"degul.app/server/internal/transaction"
)

// UpdateComment replaces the text of the viewer's comment. A hidden comment stays hidden.
func (s *Service) UpdateComment(
	ctx context.Context, viewer access.Viewer, commentID uuid.UUID, rawText string,
) (Comment, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Comment{}, err
	}
	text, err := s.normalizeText(rawText)
	if err != nil {
		return Comment{}, err
	}

	err = s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		if err := checkIsAuthor(ctx, tx, viewer, commentID); err != nil {
			return err
		}
		if err := checkCanWriteInThread(ctx, tx, viewer, commentID); err != nil {
			return err
		}
		_, err := tx.ExecAndPublish(ctx, events.NewPostUpdate, `
			UPDATE comments
			SET text = $3, edited_at = $4
			WHERE id = $1 AND author_id = $2 AND text <> $3
			RETURNING post_id`,
			commentID, viewer.UserID, text, s.Now())
		return err
	})
	if err != nil {
		return Comment{}, fmt.Errorf("update comment %s: %w", commentID, err)
	}
	return getComment(ctx, s.Pool, viewer, commentID)
}

func checkIsAuthor(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, commentID uuid.UUID) error {
	comment, err := getComment(ctx, tx, viewer, commentID)
	if err != nil {
		return err
	}
	return viewer.CheckIsAuthor(comment.Author.ID)
}

// checkCanWriteInThread fails if the comment's post is not visible to the viewer, or if the author
// of that post or of the parent comment blocks the viewer.
func checkCanWriteInThread(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, commentID uuid.UUID) error {
	var postAuthorID, parentAuthorID uuid.UUID
	err := tx.QueryRow(ctx, `
		SELECT posts.author_id, coalesce(parents.author_id, posts.author_id)
		FROM comments
		JOIN posts ON posts.id = comments.post_id AND `+access.PostVisibleSQL+`
		LEFT JOIN comments AS parents ON parents.id = comments.parent_id
		WHERE comments.id = @comment_id`,
		viewer.BindArgs(postgres.NamedArgs{"comment_id": commentID}),
	).Scan(&postAuthorID, &parentAuthorID)
	if errors.Is(err, pgx.ErrNoRows) {
		return posts.ErrNotFound
	}
	if err != nil {
		return err
	}
	return accounts.CheckNotBlockedBy(ctx, tx, viewer, postAuthorID, parentAuthorID)
}
