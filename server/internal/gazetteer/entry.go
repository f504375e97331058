package gazetteer

import "github.com/paulmach/orb"

// entry is an administrative area, a city, a shopping area or a station.
type entry struct {
	englishName string
	koreanName  string
	// keys are the search keys of both names and of the alternate names.
	keys []string
	// parent is the enclosing area, or nil for a Korean province or a country.
	parent *entry
	// center is nil if the entry only names the region of others, as a country does.
	center *orb.Point
	zoom   int
	// prominence is the ranking weight, from 0 to 100.
	prominence float64
	timeZone   string
	// Only a Korean neighbourhood has a boundary and its boundingBox.
	boundary    orb.MultiPolygon
	boundingBox orb.Bound
}

func (e *entry) formatName(language Language) string {
	if language == Korean {
		return e.koreanName
	}
	return e.englishName
}

// formatRegion returns the address of the enclosing area, or "" if there is none.
func (e *entry) formatRegion(language Language) string {
	if e.parent == nil {
		return ""
	}
	return e.parent.formatAddress(language)
}

// formatAddress starts with the largest area in Korean and with the smallest in English.
func (e *entry) formatAddress(language Language) string {
	name, region := e.formatName(language), e.formatRegion(language)
	switch {
	case region == "":
		return name
	case language == Korean:
		return region + " " + name
	default:
		return name + ", " + region
	}
}
