// Package deletion deletes an account together with its data in the other domains.
package deletion

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
	"degul.app/server/internal/comments"
	"degul.app/server/internal/goods"
	"degul.app/server/internal/media"
	"degul.app/server/internal/outbox"
	"degul.app/server/internal/posts"
	"degul.app/server/internal/reviews"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/transaction"
)

// revocationTimeout keeps an unresponsive provider within the time limit of the request.
const revocationTimeout = 5 * time.Second

// Options holds the choices of the member who deletes their account.
type Options struct {
	// ShouldDeleteContent also deletes posts, comments and reviews, which otherwise lose only their author.
	ShouldDeleteContent bool
	// Credential is a fresh sign-in, which Apple and Naver need for revocation. It is never stored.
	Credential *auth.Credential
}

// Service implements account deletion.
type Service struct {
	Transactions *transaction.Runner
	Auth         *auth.Service
	Media        *media.Service
	Posts        *posts.Service
	Stores       *stores.Service
	Logger       *slog.Logger
	Now          func() time.Time
}

// step deletes one kind of data of userID.
type step func(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error

// DeleteAccount deletes the viewer's account in one transaction, and then revokes the provider
// link. A failed revocation does not undo or fail the deletion.
func (s *Service) DeleteAccount(ctx context.Context, viewer access.Viewer, options Options) error {
	steps := []step{deletePrivateData, goods.RemoveAdditionsByUser, s.Media.DeleteAvatarAndUploads, s.Stores.DeleteStoresByOwner}
	if options.ShouldDeleteContent {
		steps = append(steps, comments.DeleteCommentsByAuthor, reviews.DeleteReviewsByAuthor, s.Posts.DeletePostsByAuthor)
	}

	link, err := s.Auth.GetLink(ctx, viewer.UserID)
	if err != nil {
		return err
	}
	// Kakao needs no credential, so its revocation can be stored and retried.
	isRevokedByJob := link.Provider == accounts.ProviderKakao

	err = s.Transactions.RunAs(ctx, viewer, func(tx *transaction.Tx) error {
		for _, deleteData := range append(steps, s.anonymizeUser) {
			if err := deleteData(ctx, tx, viewer.UserID); err != nil {
				return err
			}
		}
		if isRevokedByJob {
			return tx.EnqueueJob(ctx, outbox.JobRevokeLink, link)
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", viewer.UserID, err)
	}

	if !isRevokedByJob {
		s.revokeLinkOnce(ctx, link, options.Credential)
	}
	return nil
}

// revokeLinkOnce continues if the client disconnects, because there is no later attempt.
func (s *Service) revokeLinkOnce(ctx context.Context, link auth.Link, credential *auth.Credential) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), revocationTimeout)
	defer cancel()

	if err := s.Auth.RevokeLink(ctx, link, credential); err != nil {
		s.Logger.WarnContext(ctx, "provider link not revoked", "provider", link.Provider, "error", err)
	}
}

// anonymizeUser keeps the row, which the remaining content refers to, and frees the nickname.
func (s *Service) anonymizeUser(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE users
		SET provider_sub = NULL, nickname = NULL, nickname_key = NULL, avatar_id = NULL, role = 'member', deleted_at = $2,
			provider_sub_hash = CASE WHEN suspended_at IS NOT NULL THEN sha256(convert_to(provider_sub, 'UTF8')) END
		WHERE id = $1`,
		userID, s.Now())
	return err
}

func deletePrivateData(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error {
	for _, statement := range []string{
		`DELETE FROM sessions WHERE user_id = $1`,
		`DELETE FROM idempotency_keys WHERE user_id = $1`,
		`DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1`,
		`DELETE FROM notifications WHERE recipient_id = $1`,
		`DELETE FROM saved_stores WHERE user_id = $1`,
		`DELETE FROM watches WHERE user_id = $1`,
		`DELETE FROM stock_reports WHERE user_id = $1`,
		`DELETE FROM post_views WHERE user_id = $1`,
		`DELETE FROM likes WHERE user_id = $1`,
	} {
		if _, err := tx.Exec(ctx, statement, userID); err != nil {
			return err
		}
	}
	return nil
}
