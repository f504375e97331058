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

	slices.SortFunc(index, func(first, second indexedName) int { return strings.Compare(first.key, second.key) })
	return index
}

// findByPrefix returns the names whose key starts with prefix.
func (n nameIndex) findByPrefix(prefix string) nameIndex {
	tail := n[sort.Search(len(n), func(index int) bool { return n[index].key >= prefix }):]
	return tail[:sort.Search(len(tail), func(index int) bool { return !strings.HasPrefix(tail[index].key, prefix) })]
}

// findByKey returns the names whose key equals key.
func (n nameIndex) findByKey(key string) nameIndex {
	names := n.findByPrefix(key)
	return names[:sort.Search(len(names), func(index int) bool { return names[index].key != key })]
}
