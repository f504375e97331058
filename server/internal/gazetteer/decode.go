package gazetteer

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"slices"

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
	ParentIndex *int            `json:"parentIndex"`
	Center      *orb.Point      `json:"center"`
	Zoom        int             `json:"zoom"`
	Prominence  float64         `json:"prominence"`
	TimeZone    string          `json:"timeZone"`
	Polygons    [][]encodedRing `json:"polygons"`
}

// encodedRing is [lng, lat, lng, lat, ...] in units, each relative to the previous vertex.
type encodedRing []int32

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

		decoded := buildEntry(source)
		if source.ParentIndex != nil {
			decoded.parent = entries[*source.ParentIndex]
		}
		entries = append(entries, decoded)
	}
	return entries, nil
}

func buildEntry(source record) *entry {
	names := slices.Compact(append([]string{source.EnglishName, source.KoreanName}, source.AlternateNames...))
	keys := make([]string, len(names))
	for i, name := range names {
		keys[i] = buildSearchKey(name)
	}

	boundary := make(orb.MultiPolygon, len(source.Polygons))
	for i, rings := range source.Polygons {
		for _, ring := range rings {
			boundary[i] = append(boundary[i], decodeRing(ring))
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
	}
}

func decodeRing(deltas encodedRing) orb.Ring {
	ring := make(orb.Ring, len(deltas)/2)
	var lng, lat int32
	for i := range ring {
		lng += deltas[2*i]
		lat += deltas[2*i+1]
		ring[i] = orb.Point{float64(lng) / unitsPerDegree, float64(lat) / unitsPerDegree}
	}
	return ring
}
