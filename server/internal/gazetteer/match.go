package gazetteer

import "strings"

var stationSuffixKeys = []string{buildSearchKey("역"), buildSearchKey("Station")}

type match struct {
	entry *entry
	// isExact is false if the query is unfinished, or matches only without its station suffix.
	isExact bool
}

// findMatches parses queryKey as "[regions] name [station suffix] [regions]", of which the last
// part may be unfinished. A key has no spaces, so the name can start and end at any character.
// An entry can match more than once.
func (n nameIndex) findMatches(queryKey string) []match {
	var matches []match
	for start := range queryKey {
		leadingKey, remainder := queryKey[:start], queryKey[start:]
		matches = append(matches, n.matchNamePrefix(leadingKey, remainder)...)
		matches = append(matches, n.matchQualifiedName(leadingKey, remainder)...)
	}
	return matches
}

// matchNamePrefix finds the names that start with nameKey, in the regions of leadingKey.
func (n nameIndex) matchNamePrefix(leadingKey, nameKey string) []match {
	var matches []match
	for _, name := range n.findByPrefix(nameKey) {
		if matchesRegions(name.entry.parent, leadingKey, isEqual) {
			matches = append(matches, match{entry: name.entry, isExact: name.key == nameKey})
		}
	}
	return matches
}

// matchQualifiedName finds the complete names, in the regions of leadingKey, that remainder
// follows with a station suffix or with more regions.
func (n nameIndex) matchQualifiedName(leadingKey, remainder string) []match {
	var matches []match
	candidates := n
	for end := range remainder {
		nameKey, trailingKey := remainder[:end], remainder[end:]
		candidates = candidates.findByPrefix(nameKey)

		for _, name := range candidates.findByKey(nameKey) {
			region := name.entry.parent
			if matchesRegions(region, leadingKey, isEqual) &&
				matchesRegions(region, trimStationSuffix(trailingKey), strings.HasPrefix) {
				matches = append(matches, match{entry: name.entry, isExact: matchesRegions(region, trailingKey, isEqual)})
			}
		}
	}
	return matches
}

// matchesRegions reports whether text consists of names of region and its ancestors, largest or
// smallest first, any of which may be omitted. matchesKey compares the last remaining name.
func matchesRegions(region *entry, text string, matchesKey func(key, text string) bool) bool {
	if text == "" {
		return true
	}
	if region == nil {
		return false
	}

	for _, key := range region.keys {
		if matchesKey(key, text) {
			return true
		}
		if rest, found := strings.CutPrefix(text, key); found && matchesRegions(region.parent, rest, matchesKey) {
			return true
		}
		if rest, found := strings.CutSuffix(text, key); found && matchesRegions(region.parent, rest, matchesKey) {
			return true
		}
	}
	return matchesRegions(region.parent, text, matchesKey)
}

func isEqual(key, text string) bool {
	return key == text
}

// trimStationSuffix removes a complete or unfinished "역" or "Station" from the start of
// trailingKey, the part of a query after the name.
func trimStationSuffix(trailingKey string) string {
	for _, suffixKey := range stationSuffixKeys {
		if rest, found := strings.CutPrefix(trailingKey, suffixKey); found {
			return rest
		}
		if strings.HasPrefix(suffixKey, trailingKey) {
			return ""
		}
	}
	return trailingKey
}
