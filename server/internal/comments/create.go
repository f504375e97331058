package comments

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/events"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/posts"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

const maxTextLength = 300

// Input holds the fields of a new comment. ParentID is nil for a top-level comment.
type Input struct {
	PostID   uuid.UUID
	ParentID *uuid.UUID
	Text     string
}

// CreateComment publishes a comment by the viewer on a visible post whose author does not block the
// viewer. If the viewer has used idempotencyKey before, it returns the comment of that request.
func (s *Service) CreateComment(
	ctx context.Context, viewer access.Viewer, input Input, idempotencyKey *string,
) (Comment, error) {
	if err := viewer.CheckCanWrite(); err != nil {
		return Comment{}, err
	}

	commentID, err := s.Transactions.CreateOnce(ctx, viewer, "comment", idempotencyKey,
		func(tx *transaction.Tx, commentID uuid.UUID) error {
			return s.insertComment(ctx, tx, viewer, commentID, input)
		})
	if err != nil {
		return Comment{}, err
	}
	return getComment(ctx, s.Pool, viewer, commentID)
}

func (s *Service) insertComment(
	ctx context.Context, tx *transaction.Tx, viewer access.Viewer, commentID uuid.UUID, input Input,
) error {
	text, err := s.normalizeText(input.Text)
	if err != nil {
		return err
	}
	post, err := posts.GetMetadata(ctx, tx, viewer, input.PostID)
	if err != nil {
		return err
	}
	if err := accounts.CheckNotBlockedBy(ctx, tx, viewer, post.AuthorID); err != nil {
		return err
	}

	// A member who wrote both the post and the parent is notified once, of the reply.
	typeByRecipientID := map[uuid.UUID]notifications.Type{post.AuthorID: notifications.TypeComment}
	if input.ParentID != nil {
		parent, err := getParent(ctx, tx, viewer, input.PostID, *input.ParentID)
		if err != nil {
			return err
		}
		if err := accounts.CheckNotBlockedBy(ctx, tx, viewer, parent.Author.ID); err != nil {
			return err
		}
		typeByRecipientID[parent.Author.ID] = notifications.TypeReply
	}

	_, err = tx.Exec(ctx, `
		INSERT INTO comments (id, post_id, author_id, parent_id, text, created_at)
		VALUES ($1, $2, $3, $4, $5, $6)`,
		commentID, input.PostID, viewer.UserID, input.ParentID, text, s.Now())
	if err != nil || post.Status != access.StatusActive {
		return err
	}

	tx.PublishEvent(events.NewCommentCreation(input.PostID))
	return notifyRecipients(ctx, tx, typeByRecipientID, notifications.Activity{
		ID:         commentID,
		ActorID:    &viewer.UserID,
		Subject:    notifications.Subject{PostID: &input.PostID, CommentID: &commentID},
		OccurredAt: s.Now(),
	})
}

func (s *Service) normalizeText(rawText string) (string, error) {
	validator := validation.Validator{BlockedWords: s.BlockedWords}
	text := validator.CheckText("text", rawText, 1, maxTextLength)
	return text, validator.Err()
}

// getParent returns a field error unless parentID is a visible top-level comment of postID.
func getParent(ctx context.Context, tx *transaction.Tx, viewer access.Viewer, postID, parentID uuid.UUID) (Comment, error) {
	parent, err := getComment(ctx, tx, viewer, parentID)
	if errors.Is(err, ErrNotFound) {
		return Comment{}, apperror.NewInvalidField("parentId", apperror.FieldNotFound, "comment %s not found", parentID)
	}
	if err != nil {
		return Comment{}, err
	}
	if parent.PostID != postID || parent.ParentID != nil {
		return Comment{}, apperror.NewInvalidField("parentId", apperror.FieldInvalid,
			"parentId must be a top-level comment of post %s, received %s", postID, parentID)
	}
	return parent, nil
}

func notifyRecipients(
	ctx context.Context, tx *transaction.Tx,
	typeByRecipientID map[uuid.UUID]notifications.Type, activity notifications.Activity,
) error {
	for recipientID, notificationType := range typeByRecipientID {
		activity.Type, activity.RecipientIDs = notificationType, []uuid.UUID{recipientID}
		if err := notifications.EnqueueActivity(ctx, tx, activity); err != nil {
			return err
		}
	}
	return nil
}
