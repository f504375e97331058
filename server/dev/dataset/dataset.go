// Package dataset generates the seeded databases that load tests read.
package dataset

import (
	"encoding/binary"
	"hash/crc32"
	"strconv"
	"time"

	"github.com/google/uuid"
)

const (
	day             = 24 * time.Hour
	historyDuration = 365 * day
)

// Dataset describes one database. Equal values generate equal rows.
type Dataset struct {
	// Scale is 1 for the usual size of 100,000 posts and 5,000 stores.
	Scale int
	Seed  uint64
	// EndTime is the time of the newest row.
	EndTime time.Time

	Users      Sequence
	Stores     Sequence
	Posts      Sequence
	Vocabulary *Vocabulary
}

// Sequence identifies the rows of a table by index, oldest first.
type Sequence struct {
	Count   int
	seed    uint64
	endTime time.Time
}

// New returns the data set of scale and seed whose history ends at the start of the current UTC day.
func New(scale int, seed uint64) Dataset {
	d := Dataset{Scale: scale, Seed: seed, EndTime: time.Now().UTC().Truncate(day)}
	d.Users = Sequence{20_000 * scale, d.NewRandom("user IDs").Uint64(), d.EndTime}
	d.Stores = Sequence{5_000 * scale, d.NewRandom("store IDs").Uint64(), d.EndTime}
	d.Posts = Sequence{100_000 * scale, d.NewRandom("post IDs").Uint64(), d.EndTime}
	d.Vocabulary = newVocabulary(d.NewRandom("vocabulary"))
	return d
}

// NewRandom returns a generator that depends only on the seed and on streamName.
func (d Dataset) NewRandom(streamName string) Random {
	return newRandom(d.Seed, uint64(crc32.ChecksumIEEE([]byte(streamName))))
}

// GetTime returns the creation time of the row at index.
func (s Sequence) GetTime(index int) time.Time {
	return s.endTime.Add(-historyDuration / time.Duration(s.Count) * time.Duration(s.Count-index))
}

// GetID returns the ID of the row at index.
func (s Sequence) GetID(index int) uuid.UUID {
	return newRandom(s.seed, uint64(index)).buildID(s.GetTime(index))
}

// BuildSignInToken returns the token with which the fake verifier signs in the user at index.
// The user at index 0 is the moderator.
func BuildSignInToken(index int) string {
	if index == 0 {
		return "moderator"
	}
	return "member" + strconv.Itoa(index)
}

// getStatus hides one row in a hundred, and deletes another.
func getStatus(index int) string {
	switch index % 100 {
	case 33:
		return "hidden"
	case 66:
		return "deleted"
	default:
		return "active"
	}
}

// buildID returns a UUIDv7 of creationTime.
func (r Random) buildID(creationTime time.Time) uuid.UUID {
	const versionBits, variantBits = 0x7000, 1 << 63
	var id uuid.UUID
	binary.BigEndian.PutUint64(id[:8], uint64(creationTime.UnixMilli())<<16|versionBits|r.Uint64()>>52)
	binary.BigEndian.PutUint64(id[8:], variantBits|r.Uint64()>>2)
	return id
}
