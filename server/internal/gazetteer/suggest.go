package gazetteer

import (
	"cmp"
	"context"
	"math"
	"slices"
	"unicode/utf8"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
	maxSuggestions = 8
	// maxQueryKeyLength exceeds the longest address and bounds the quadratic cost of findMatches.
	maxQueryKeyLength = 120

	// exactMatchBonus ranks a fully typed neighbourhood above a shopping area that matches only by prefix.
	exactMatchBonus = 30
	// distancePenalty applies per tenfold distance. Across Korea it totals about 10, which orders
	// places of equal prominence and does not rank a village above a shopping area of its name.
	distancePenalty = 4
)

// Place is a suggested destination for the map.
type Place struct {
	Name string
	// Region lists the enclosing areas or the country. It is empty for a Korean province.
	Region   string
	Lat, Lng float64
	// Zoom is the Web Mercator level that fits the place on a phone screen.
	Zoom int
}

type rankedEntry struct {
	entry *entry
	score float64
}

// SuggestPlaces returns up to 8 distinct places for a possibly unfinished query, best first.
// A query in either language matches; language selects that of the result. If near is not nil,
// closer places rank higher. An empty query has no suggestions. The error is always nil.
func (g *Gazetteer) SuggestPlaces(_ context.Context, query string, near *orb.Point, language Language) ([]Place, error) {
	places := make([]Place, 0, maxSuggestions)

	queryKey := buildSearchKey(query)
	if utf8.RuneCountInString(queryKey) > maxQueryKeyLength {
		return places, nil
	}

	for _, ranked := range rankMatches(g.names.findMatches(queryKey), near) {
		place := buildPlace(ranked.entry, language)
		if !slices.ContainsFunc(places, place.isDuplicateOf) {
			places = append(places, place)
		}
		if len(places) == maxSuggestions {
			break
		}
	}
	return places, nil
}

func rankMatches(matches []match, near *orb.Point) []rankedEntry {
	ranking := make([]rankedEntry, len(matches))
	for index, match := range matches {
		ranking[index] = rankedEntry{entry: match.entry, score: match.computeScore(near)}
	}

	slices.SortFunc(ranking, func(first, second rankedEntry) int { return cmp.Compare(second.score, first.score) })
	return ranking
}

func (m match) computeScore(near *orb.Point) float64 {
	score := m.entry.prominence
	if m.isExact {
		score += exactMatchBonus
	}
	if near != nil {
		kilometers := geo.Distance(*near, *m.entry.center) / 1000
		score -= distancePenalty * math.Log10(1+kilometers)
	}
	return score
}

func buildPlace(source *entry, language Language) Place {
	return Place{
		Name:   source.formatName(language),
		Region: source.formatRegion(language),
		Lat:    source.center.Lat(),
		Lng:    source.center.Lon(),
		Zoom:   source.zoom,
	}
}

// isDuplicateOf reports whether both places have the same label or the same position, as the
// shopping area 이태원 and the neighbourhood 이태원동 do.
func (p Place) isDuplicateOf(other Place) bool {
	return (p.Name == other.Name && p.Region == other.Region) || (p.Lat == other.Lat && p.Lng == other.Lng)
}
