package access

import (
	"fmt"

	"github.com/jackc/pgx/v5"
)

// Status is the moderation state of a post, comment, review or store.
type Status string

// The content statuses.
const (
	StatusActive  Status = "active"
	StatusHidden  Status = "hidden"
	StatusDeleted Status = "deleted"
)

// BuildVisibleSQL returns the predicate that every content query applies: deleted content is
// visible to nobody, and hidden content only to its author and to moderators. The query's
// arguments must come from Viewer.BindArgs.
//
// The first comparison is a literal so that the planner can use the partial indexes.
func BuildVisibleSQL(statusColumn, authorColumn string) string {
	return fmt.Sprintf(`(
		%[1]s <> 'deleted'
		AND (%[1]s = 'active' OR %[2]s = @viewer_id OR @viewer_is_moderator)
	)`, statusColumn, authorColumn)
}

// BindArgs adds @viewer_id and the other arguments of BuildVisibleSQL to args and returns args.
func (v Viewer) BindArgs(args pgx.NamedArgs) pgx.NamedArgs {
	args["viewer_id"] = v.UserID
	args["viewer_is_moderator"] = v.IsModerator
	return args
}
