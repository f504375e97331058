// Package events defines the realtime events and carries them between server instances.
package events

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"degul.app/server/internal/apperror"
)

// Scope is the type of resource that a channel is about.
type Scope string

// The channel scopes.
const (
	ScopePost  Scope = "post"
	ScopeStore Scope = "store"
	ScopeUser  Scope = "user"
)

// Channel identifies the events of one post, store or user.
type Channel struct {
	Scope Scope
	ID    uuid.UUID
}

// ParseChannel is the inverse of Channel.String.
func ParseChannel(name string) (Channel, error) {
	scope, idText, _ := strings.Cut(name, ":")
	id, err := uuid.Parse(idText)
	if err != nil || !slices.Contains([]Scope{ScopePost, ScopeStore, ScopeUser}, Scope(scope)) {
		return Channel{}, apperror.New(apperror.KindMalformed, "malformed_request",
			"channel must be post:{id}, store:{id} or user:{id}, received %.100q", name)
	}
	return Channel{Scope: Scope(scope), ID: id}, nil
}

func (c Channel) String() string {
	return string(c.Scope) + ":" + c.ID.String()
}

// Event tells the subscribers of a channel that something changed. It never carries text, so
// clients read the change through the API, which applies the visibility rule.
type Event struct {
	Type      string
	Channel   Channel
	LikeCount *int
}

// NewPostLike reports the new like count of a post.
func NewPostLike(postID uuid.UUID, likeCount int) Event {
	return Event{Type: "post:like", Channel: Channel{ScopePost, postID}, LikeCount: &likeCount}
}

// NewCommentCreation reports a new comment on a post.
func NewCommentCreation(postID uuid.UUID) Event {
	return Event{Type: "comment:new", Channel: Channel{ScopePost, postID}}
}

// NewPostUpdate reports any other change to a post or its comments.
func NewPostUpdate(postID uuid.UUID) Event {
	return Event{Type: "post:update", Channel: Channel{ScopePost, postID}}
}

// NewStoreUpdate reports a change to a store, or to its reviews, goods tags or posts.
func NewStoreUpdate(storeID uuid.UUID) Event {
	return Event{Type: "store:update", Channel: Channel{ScopeStore, storeID}}
}

// NewInboxUpdate reports a change to the notifications of a user.
func NewInboxUpdate(userID uuid.UUID) Event {
	return Event{Type: "inbox:update", Channel: Channel{ScopeUser, userID}}
}
