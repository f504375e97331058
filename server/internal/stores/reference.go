package stores

import (
	"github.com/google/uuid"

	"degul.app/server/internal/access"
)

// IsReferableSQL is the condition of the outer join that ReferenceColumnsSQL reads.
var IsReferableSQL = access.BuildStatusVisibleSQL("stores.status", "stores.owner_id")

// ReferenceColumnsSQL selects the fields of a Reference, in order.
var ReferenceColumnsSQL = `
	stores.id, stores.owner_id, coalesce(stores.name, ''), stores.image_ids[1],
	(` + access.BuildNotBlockedSQL("stores.owner_id") + `) IS FALSE`

// Reference is the part of a store that other content shows. It is the zero value if the content
// has no store, or if the store is deleted or hidden from the viewer.
type Reference struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	Name         string
	CoverImageID uuid.UUID
	// IsOwnerBlocked means that the other fields must not reach the viewer.
	IsOwnerBlocked bool
}
