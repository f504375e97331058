package gazetteer

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"errors"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
)

// unitsPerDegree equals the constant of that name in tools/geodata/buildGazetteer.ts.
const unitsPerDegree = 100_000

// record is the serialized form of an entry.
type record struct {
	EnglishName    string   `json:"englishName"`
	KoreanName     string   `json:"koreanName"`
	AlternateNames []string `json:"alternateNames"`
	// ParentIndex refers to an earlier record.
	ParentIndex *int       `json:"parentIndex"`
	Center      *orb.Point `json:"center"`
	Zoom        int        `json:"zoom"`
	Prominence  float64    `json:"prominence"`
	TimeZone    string     `json:"timeZone"`
	Polygons    [][]string `json:"polygons"`
}

// decodeEntries decodes a gzipped JSON array of records.
func decodeEntries(data []byte) ([]*entry, error) {
	reader, err := gzip.NewReader(bytes.NewReader(data))
	if err != nil {
		return nil, err
	}

	// Decoding one record at a time, after the opening bracket, keeps the peak heap small.
	decoder := json.NewDecoder(reader)
	if _, err := decoder.Token(); err != nil {
		return nil, err
	}

	var entries []*entry
	for decoder.More() {
		var source record
		if err := decoder.Decode(&source); err != nil {
			return nil, err
		}

		decoded, err := decodeEntry(source)
		if err != nil {
			return nil, err
		}
		if source.ParentIndex != nil {
			decoded.parent = entries[*source.ParentIndex]
		}
		entries = append(entries, decoded)
	}

	// More is also false after a read error, so only the closing bracket proves that the data is complete.
	if _, err := decoder.Token(); err != nil {
		return nil, err
	}
	return entries, nil
}

func decodeEntry(source record) (*entry, error) {
	names := slices.Compact(append([]string{source.EnglishName, source.KoreanName}, source.AlternateNames...))
	keys := make([]string, len(names))
	for index, name := range names {
		keys[index] = buildSearchKey(name)
	}

	boundary := make(orb.MultiPolygon, len(source.Polygons))
	for index, rings := range source.Polygons {
		for _, encodedRing := range rings {
			ring, err := decodeRing(encodedRing)
			if err != nil {
				return nil, err
			}
			boundary[index] = append(boundary[index], ring)
		}
	}

	return &entry{
		englishName: source.EnglishName,
		koreanName:  source.KoreanName,
		keys:        keys,
		center:      source.Center,
		zoom:        source.Zoom,
		prominence:  source.Prominence,
		timeZone:    source.TimeZone,
		boundary:    boundary,
		boundingBox: boundary.Bound(),
	}, nil
}

// decodeRing parses "lng lat lng lat ...": integer units, each relative to the previous vertex.
// A string decodes several times faster than a JSON array of numbers.
func decodeRing(encodedRing string) (orb.Ring, error) {
	fields := strings.Fields(encodedRing)
	ring := make(orb.Ring, len(fields)/2)

	var lng, lat int
	for index := range ring {
		lngDelta, lngErr := strconv.Atoi(fields[2*index])
		latDelta, latErr := strconv.Atoi(fields[2*index+1])
		if err := errors.Join(lngErr, latErr); err != nil {
			return nil, err
		}

		lng, lat = lng+lngDelta, lat+latDelta
		ring[index] = orb.Point{float64(lng) / unitsPerDegree, float64(lat) / unitsPerDegree}
	}
	return ring, nil
}
