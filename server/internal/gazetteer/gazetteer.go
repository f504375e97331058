// Package gazetteer suggests places by name and finds the address of a point, from embedded data:
// Korea to neighbourhood level, and world cities. tools/geodata generates the data.
package gazetteer

import (
	_ "embed"
	"fmt"
	"sync"
)

//go:embed gazetteer.json.gz
var embeddedData []byte

var loadOnce = sync.OnceValues(func() (*Gazetteer, error) { return parseGazetteer(embeddedData) })

// Gazetteer is immutable and safe for concurrent use.
type Gazetteer struct {
	names nameIndex
	// neighborhoods are the reverse geocoding results that have a boundary, cities the others.
	neighborhoods []*entry
	cities        []*entry
}

// Load returns the process-wide Gazetteer. The first call parses the embedded data.
func Load() (*Gazetteer, error) {
	return loadOnce()
}

func parseGazetteer(data []byte) (*Gazetteer, error) {
	entries, err := decodeEntries(data)
	if err != nil {
		return nil, fmt.Errorf("decode gazetteer data: %w", err)
	}

	gazetteer := &Gazetteer{names: buildNameIndex(entries)}
	for _, entry := range entries {
		switch {
		case len(entry.boundary) > 0:
			gazetteer.neighborhoods = append(gazetteer.neighborhoods, entry)
		case entry.timeZone != "":
			gazetteer.cities = append(gazetteer.cities, entry)
		}
	}
	return gazetteer, nil
}
