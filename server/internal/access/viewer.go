// Package access defines who is making a request and which content they can see.
package access

import (
	"github.com/google/uuid"

	"degul.app/server/internal/apperror"
)

// Errors of the permission checks.
var (
	ErrUnauthenticated = apperror.New(apperror.KindUnauthenticated, "unauthenticated",
		"the token is missing, invalid, expired or revoked")
	ErrNicknameRequired = apperror.New(apperror.KindForbidden, "nickname_required",
		"a nickname must be set with PUT /me before writing")
	ErrSuspended    = apperror.New(apperror.KindForbidden, "suspended", "a suspended member cannot publish")
	ErrNotAuthor    = apperror.NewForbidden("only the author or owner can change this content")
	ErrNotModerator = apperror.NewForbidden("the moderator role is required")
)

// Viewer is the sender of a request. The zero value is a visitor.
type Viewer struct {
	UserID      uuid.UUID
	IsModerator bool
	HasNickname bool
	IsSuspended bool
}

// IsSignedIn reports whether the viewer has a session.
func (v Viewer) IsSignedIn() bool {
	return v.UserID != uuid.Nil
}

// CheckCanWrite returns an error unless the viewer may publish content.
func (v Viewer) CheckCanWrite() error {
	if !v.IsSignedIn() {
		return ErrUnauthenticated
	}
	if !v.HasNickname {
		return ErrNicknameRequired
	}
	if v.IsSuspended {
		return ErrSuspended
	}
	return nil
}

// CheckIsAuthor returns ErrNotAuthor unless the viewer is authorID.
func (v Viewer) CheckIsAuthor(authorID uuid.UUID) error {
	if v.UserID != authorID {
		return ErrNotAuthor
	}
	return nil
}

// CheckIsModerator returns ErrNotModerator unless the viewer has the moderator role.
func (v Viewer) CheckIsModerator() error {
	if !v.IsModerator {
		return ErrNotModerator
	}
	return nil
}
