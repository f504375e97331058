package httpapi

import (
	"context"

	"github.com/paulmach/orb"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/gazetteer"
	"degul.app/server/internal/stores"
)

// Gazetteer finds places by name and by coordinate.
type Gazetteer interface {
	stores.Geocoder
	SuggestPlaces(ctx context.Context, query string, near *orb.Point, language gazetteer.Language) ([]gazetteer.Place, error)
}

func (a *API) SuggestPlaces(
	ctx context.Context, request apigen.SuggestPlacesRequestObject,
) (apigen.SuggestPlacesResponseObject, error) {
	params := request.Params
	var near *orb.Point
	if params.Lat != nil && params.Lng != nil {
		near = &orb.Point{*params.Lng, *params.Lat}
	}

	language := gazetteer.ParseLanguage(getOrZero(params.AcceptLanguage))
	places, err := a.Gazetteer.SuggestPlaces(ctx, getOrZero(params.Q), near, language)
	if err != nil {
		return nil, err
	}
	return apigen.SuggestPlaces200JSONResponse{Items: mapSlice(places, presentPlace)}, nil
}

func (a *API) ReverseGeocode(
	ctx context.Context, request apigen.ReverseGeocodeRequestObject,
) (apigen.ReverseGeocodeResponseObject, error) {
	params := request.Params
	language := gazetteer.ParseLanguage(getOrZero(params.AcceptLanguage))
	location, err := a.Gazetteer.ReverseGeocode(ctx, orb.Point{params.Lng, params.Lat}, language)
	if err != nil {
		return nil, err
	}
	return apigen.ReverseGeocode200JSONResponse{Address: location.Address}, nil
}

func presentPlace(place gazetteer.Place) apigen.Place {
	return apigen.Place{Name: place.Name, Region: place.Region, Lat: place.Lat, Lng: place.Lng, Zoom: place.Zoom}
}
