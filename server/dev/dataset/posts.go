package dataset

import (
	"time"

	"github.com/google/uuid"
)

func (d Dataset) generatePosts(random Random, addRow rowWriter) {
	for index := range d.Posts.Count {
		createdAt := d.Posts.GetTime(index)
		text, textKey := d.Vocabulary.DrawText(random)
		if term := d.drawKnownTerm(random, index); term != "" {
			text, textKey = text+" "+term, textKey+term
		}

		authorIndex, kind := random.DrawPopularIndex(d.Users), "feed"
		var storeID any
		if random.DrawBool(0.4) {
			storeIndex := random.DrawPopularIndex(d.Stores)
			storeID = d.Stores.GetID(storeIndex)
			if random.DrawBool(0.2) {
				authorIndex, kind = d.getOwnerIndex(storeIndex), "store"
			}
		}
		addRow(d.Posts.GetID(index), d.Users.GetID(authorIndex), storeID, kind, text, textKey,
			random.drawImageIDs(createdAt), getStatus(index), createdAt)
	}
}

// drawKnownTerm returns the search term that the post at index has, or an empty string.
func (d Dataset) drawKnownTerm(random Random, index int) string {
	switch {
	case index%100_000 == 50_000:
		return RareTerm
	case index < d.Posts.Count/10 && random.DrawBool(0.1):
		return OldTerm
	default:
		return ""
	}
}

func (r Random) drawImageIDs(createdAt time.Time) []uuid.UUID {
	imageIDs := make([]uuid.UUID, min(r.drawCount(1), 4))
	for index := range imageIDs {
		imageIDs[index] = r.buildID(createdAt)
	}
	return imageIDs
}

// generateReactions generates the rows of likes or of post_views.
func (d Dataset) generateReactions(random Random, addRow rowWriter) {
	for index := range d.Posts.Count {
		for position, userIndex := range random.drawDistinctIndexes(d.Users, 2) {
			addRow(d.Posts.GetID(index), d.Users.GetID(userIndex), d.getReactionTime(index, position))
		}
	}
}

func (d Dataset) generateComments(random Random, addRow rowWriter) {
	for index := range d.Posts.Count {
		var threadID uuid.UUID
		for position := range random.drawCount(1) {
			createdAt := d.getReactionTime(index, position)
			commentID := random.buildID(createdAt)
			var parentID any
			if position > 0 && random.DrawBool(0.3) {
				parentID = threadID
			} else {
				threadID = commentID
			}

			text, _ := d.Vocabulary.DrawText(random)
			addRow(commentID, d.Posts.GetID(index), d.Users.GetID(random.DrawPopularIndex(d.Users)), parentID,
				text, getStatus(random.Int()), createdAt)
		}
	}
}

func (d Dataset) getReactionTime(postIndex, position int) time.Time {
	return d.Posts.GetTime(postIndex).Add(time.Duration(position+1) * time.Second)
}
