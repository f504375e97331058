package gazetteer

import (
	"slices"
	"sort"
	"strings"
)

type indexedName struct {
	key   string
	entry *entry
}

// nameIndex is sorted by key, so the names with a common prefix are adjacent.
type nameIndex []indexedName

// buildNameIndex indexes every key of the entries that have a center.
func buildNameIndex(entries []*entry) nameIndex {
	var index nameIndex
	for _, entry := range entries {
		if entry.center == nil {
			continue
		}
		for _, key := range entry.keys {
			index = append(index, indexedName{key: key, entry: entry})
		}
	}

	slices.SortFunc(index, func(a, b indexedName) int { return strings.Compare(a.key, b.key) })
	return index
}

// findByPrefix returns the names whose key starts with prefix.
func (n nameIndex) findByPrefix(prefix string) nameIndex {
	tail := n[sort.Search(len(n), func(i int) bool { return n[i].key >= prefix }):]
	return tail[:sort.Search(len(tail), func(i int) bool { return !strings.HasPrefix(tail[i].key, prefix) })]
}

// findByKey returns the names whose key equals key.
func (n nameIndex) findByKey(key string) nameIndex {
	names := n.findByPrefix(key)
	return names[:sort.Search(len(names), func(i int) bool { return names[i].key != key })]
}
