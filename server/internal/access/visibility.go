package access

import (
	"fmt"

	"degul.app/server/internal/postgres"
)

// Status is the moderation state of a post, comment, review, store or goods tag.
type Status string

// The content statuses.
const (
	StatusActive  Status = "active"
	StatusHidden  Status = "hidden"
	StatusDeleted Status = "deleted"
)

// Reason is why content was reported or hidden. Its values are the ReportReason of openapi.yaml.
type Reason string

// The visibility predicate of each content table.
var (
	PostVisibleSQL     = BuildVisibleSQL("posts.status", "posts.author_id")
	CommentVisibleSQL  = BuildVisibleSQL("comments.status", "comments.author_id")
	StoreVisibleSQL    = BuildVisibleSQL("stores.status", "stores.owner_id")
	ReviewVisibleSQL   = BuildVisibleSQL("reviews.status", "reviews.author_id")
	GoodsTagVisibleSQL = BuildVisibleSQL("goods_tags.status", goodsTagAuthorSQL)
)

// goodsTagAuthorSQL selects, among the creator of a tag and the members who added it, one who makes
// the tag visible if any does: the viewer, or else a member whom the viewer does not block.
var goodsTagAuthorSQL = `CASE
	WHEN goods_tags.creator_id = @viewer_id
		OR (goods_tags.status = 'active' AND ` + BuildNotBlockedSQL("goods_tags.creator_id") + `)
	THEN goods_tags.creator_id
	ELSE coalesce((
		SELECT user_id
		FROM goods_tag_additions
		WHERE tag_id = goods_tags.id AND ` + BuildNotBlockedSQL("user_id") + `
		ORDER BY user_id = @viewer_id DESC
		LIMIT 1
	), goods_tags.creator_id)
END`

// BuildVisibleSQL returns the predicate that every content query applies: deleted content is
// visible to nobody, hidden content only to its author and to moderators, and no content to a
// viewer who blocks its author. The query's arguments must come from Viewer.BindArgs.
func BuildVisibleSQL(statusColumn, authorColumn string) string {
	return "(" + BuildStatusVisibleSQL(statusColumn, authorColumn) + " AND " + BuildNotBlockedSQL(authorColumn) + ")"
}

// BuildStatusVisibleSQL returns the part of BuildVisibleSQL that does not depend on blocks.
// The first comparison is a literal so that the planner can use the partial indexes.
func BuildStatusVisibleSQL(statusColumn, authorColumn string) string {
	return fmt.Sprintf(`%[1]s <> 'deleted' AND (%[1]s = 'active' OR %[2]s = @viewer_id OR @viewer_is_moderator)`,
		statusColumn, authorColumn)
}

// BuildNotBlockedSQL returns the predicate that the viewer does not block the user in userColumn.
// The array is computed once for the query, and leaves the join order unchanged.
func BuildNotBlockedSQL(userColumn string) string {
	return userColumn + " <> ALL(ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = @viewer_id))"
}

// BindArgs adds @viewer_id and the other arguments of BuildVisibleSQL to args and returns args.
func (v Viewer) BindArgs(args postgres.NamedArgs) postgres.NamedArgs {
	args["viewer_id"] = v.UserID
	args["viewer_is_moderator"] = v.IsModerator
	return args
}
