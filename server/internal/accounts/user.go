// Package accounts manages users, their profiles and their blocks.
package accounts

import (
	"time"

	"github.com/google/uuid"
)

// Provider identifies a way to sign in.
type Provider string

// The sign-in providers.
const (
	ProviderPlatform Provider = "platform" // Apple or Google
	ProviderKakao    Provider = "regionalA"
	ProviderNaver    Provider = "regionalB"
)

// Role is a user's permission level.
type Role string

// The roles.
const (
	RoleMember    Role = "member"
	RoleModerator Role = "moderator"
)

// User is an account as its owner sees it. Nickname is nil until the user sets one.
type User struct {
	ID          uuid.UUID
	Provider    Provider
	Nickname    *string
	AvatarID    uuid.UUID
	Role        Role
	IsSuspended bool
	CreatedAt   time.Time
}

// Author is the public part of a user. Nickname is nil if the account was deleted, and AvatarID is
// uuid.Nil if the user has no avatar.
type Author struct {
	ID       uuid.UUID
	Nickname *string
	AvatarID uuid.UUID
}

// Identity is a user as verified by a provider.
type Identity struct {
	// Subject is unique within the provider and includes the token's issuer.
	Subject string
	// InitialRole is the role of the user if the identity is new.
	InitialRole Role
	// IsNonceBound reports that the provider signed the credential's nonce, which must then be consumed.
	IsNonceBound bool
}
