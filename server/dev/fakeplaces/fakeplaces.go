// Package fakeplaces is a stand-in for the gazetteer, for tests that need fixed or failing answers.
package fakeplaces

import (
	"context"

	"github.com/paulmach/orb"

	"degul.app/server/internal/gazetteer"
)

// Gazetteer answers every call with its fields, whatever the arguments are.
type Gazetteer struct {
	Places   []gazetteer.Place
	Location gazetteer.Location
	// Err makes both methods fail if it is not nil.
	Err error
}

// SuggestPlaces returns g.Places, or g.Err if it is set.
func (g Gazetteer) SuggestPlaces(context.Context, string, *orb.Point, gazetteer.Language) ([]gazetteer.Place, error) {
	if g.Err != nil {
		return nil, g.Err
	}
	return g.Places, nil
}

// ReverseGeocode returns g.Location, or g.Err if it is set.
func (g Gazetteer) ReverseGeocode(context.Context, orb.Point, gazetteer.Language) (gazetteer.Location, error) {
	if g.Err != nil {
		return gazetteer.Location{}, g.Err
	}
	return g.Location, nil
}
